import type { Language } from "@noonmark/domain";
import { describe, expect, it } from "vitest";

import { createI18n } from "../createI18n";
import { createFormatter, type Formatter } from "./createFormatter";

function createTestFormatter(language: Language): Formatter {
  return createFormatter(createI18n("en"), { language, languageTags: [], uses24HourClock: true });
}

describe("createFormatter", () => {
  it("uses the language option instead of the instance's language", () => {
    expect(createTestFormatter("de").formatSpokenDuration(7_200_000)).toBe("2 Stunden");
  });
});

describe("formatWeekdayAndTime", () => {
  it.each([
    ["en", "Wed"],
    ["es", "mié"],
    ["fr", "mer."],
    ["ja", "水"],
  ] as const)("returns the weekday and time of the time zone in %s", (language, weekday) => {
    const { formatWeekdayAndTime } = createTestFormatter(language);

    expect(formatWeekdayAndTime(Date.parse("2027-03-16T16:30Z"), "Asia/Tokyo")).toEqual({
      weekday,
      time: "01:30",
    });
  });

  it("advances the weekday when the time rounds up to midnight", () => {
    const { formatWeekdayAndTime } = createTestFormatter("en");

    expect(formatWeekdayAndTime(Date.parse("2027-03-16T23:59:45Z"), "UTC")).toEqual({
      weekday: "Wed",
      time: "00:00",
    });
  });
});
