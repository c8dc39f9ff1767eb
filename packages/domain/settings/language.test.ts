import { expect, test } from "vitest";

import { parseLanguageTag, resolveLanguage } from "./language";

test.each([
  ["es-MX", "es"],
  ["DE_at", "de"],
  ["ja", "ja"],
  ["fry", undefined],
  ["", undefined],
])("parseLanguageTag maps '%s' to %s", (languageTag, expected) => {
  expect(parseLanguageTag(languageTag)).toBe(expected);
});

test("resolveLanguage prefers an explicit setting to the device language", () => {
  expect(resolveLanguage("fr", ["de-DE"])).toBe("fr");
});

test("resolveLanguage uses the first supported device language", () => {
  expect(resolveLanguage("system", ["pt-BR", "es-AR", "en-US"])).toBe("es");
});

test("resolveLanguage falls back to English", () => {
  expect(resolveLanguage("system", ["pt-BR"])).toBe("en");
});
