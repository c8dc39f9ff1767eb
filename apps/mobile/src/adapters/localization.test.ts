import { beforeEach, expect, test, vi } from "vitest";

import { createLocalization } from "./localization";

const library = vi.hoisted(() => ({ getCalendars: vi.fn(), getLocales: vi.fn() }));

vi.mock("expo-localization", () => library);

beforeEach(() => {
  library.getCalendars.mockReturnValue([{ timeZone: "Europe/Berlin", uses24hourClock: false }]);
  library.getLocales.mockReturnValue([{ languageTag: "pt-BR" }, { languageTag: "es-MX" }]);
});

test("getLocale returns the zone, the clock format and the languages in order", () => {
  expect(createLocalization().getLocale()).toEqual({
    timeZone: "Europe/Berlin",
    languageTags: ["pt-BR", "es-MX"],
    uses24HourClock: false,
  });
});

test("getLocale reads the zone on every call", () => {
  const localization = createLocalization();
  localization.getLocale();

  library.getCalendars.mockReturnValue([{ timeZone: "Asia/Tokyo", uses24hourClock: true }]);

  expect(localization.getLocale().timeZone).toBe("Asia/Tokyo");
});

test("a calendar without a zone or a clock format gives UTC and 24 hours", () => {
  library.getCalendars.mockReturnValue([{ timeZone: null, uses24hourClock: null }]);

  expect(createLocalization().getLocale()).toMatchObject({
    timeZone: "UTC",
    uses24HourClock: true,
  });
});
