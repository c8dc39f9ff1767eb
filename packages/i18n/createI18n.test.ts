import { describe, expect, it } from "vitest";

import { createI18n } from "./createI18n";

describe("createI18n", () => {
  it.each([
    ["en", "Sunrise"],
    ["es", "Amanecer"],
    ["fr", "Lever du soleil"],
    ["de", "Sonnenaufgang"],
    ["ja", "日の出"],
  ] as const)("translates synchronously in %s", (language, expected) => {
    expect(createI18n(language).t("sunrise")).toBe(expected);
  });

  it("keeps the language of an earlier instance", () => {
    const germanInstance = createI18n("de");
    createI18n("ja");

    expect(germanInstance.t("cancel")).toBe("Abbrechen");
  });

  it.each([
    "{{x}} $t(appName) <b>",
    "$t(common:appName)",
    "{{offset}}",
    "{{- offset}}",
    "{{city}}",
    "$& $1 $$",
    "St. John's & Biel/Bienne",
  ])("interpolates %s as literal text", (city) => {
    const t = createI18n("en").getFixedT("en", "main");

    expect(t("destination.label", { city, offset: "UTC+9" })).toBe(`Destination: ${city}, UTC+9`);
  });
});
