import type { Language } from "@noonmark/domain";
import { describe, expect, it } from "vitest";

import { createI18n } from "../createI18n";
import { type ClockFormatter, createClockFormatter } from "./clockFormatter";

function createTestFormatter(language: Language, hourCycle: 12 | 24): ClockFormatter {
  const t = createI18n(language).getFixedT(language, "format");
  return createClockFormatter(t, language, hourCycle === 24);
}

describe("formatTime", () => {
  it.each([
    ["en", 24, "00:05", "00:05"],
    ["en", 24, "18:24", "18:24"],
    ["ja", 24, "06:12", "06:12"],
    ["en", 12, "00:05", "12:05 AM"],
    ["en", 12, "11:59", "11:59 AM"],
    ["en", 12, "12:00", "12:00 PM"],
    ["en", 12, "18:24", "6:24 PM"],
    ["es", 12, "01:05", "1:05\u00a0a.m."],
    ["fr", 12, "18:24", "6:24\u00a0PM"],
    ["de", 12, "06:12", "6:12\u00a0AM"],
    ["ja", 12, "00:05", "午前0:05"],
    ["ja", 12, "12:05", "午後0:05"],
    ["ja", 12, "18:24", "午後6:24"],
  ] as const)(
    "in %s on a %i-hour clock formats %s as %s",
    (language, hourCycle, time, expected) => {
      const { formatTime } = createTestFormatter(language, hourCycle);

      expect(formatTime(Date.parse(`2027-03-16T${time}Z`), "UTC")).toBe(expected);
    },
  );

  it.each([
    ["06:12:29.999", "6:12 AM"],
    ["06:12:30", "6:13 AM"],
    ["11:59:30", "12:00 PM"],
    ["23:59:30", "12:00 AM"],
  ])("rounds %s to %s", (time, expected) => {
    const { formatTime } = createTestFormatter("en", 12);

    expect(formatTime(Date.parse(`2027-03-16T${time}Z`), "UTC")).toBe(expected);
  });

  it.each([
    ["2027-03-28T00:59:00Z", "Europe/Berlin", "01:59"],
    ["2027-03-28T00:59:45Z", "Europe/Berlin", "03:00"],
    ["2027-10-31T00:30:00Z", "Europe/London", "01:30"],
    ["2027-10-31T01:30:00Z", "Europe/London", "01:30"],
    ["2027-03-16T00:00:00Z", "Asia/Kathmandu", "05:45"],
    ["2027-01-10T00:00:00Z", "America/St_Johns", "20:30"],
  ])("uses the UTC offset at %s in %s", (instant, timeZone, expected) => {
    expect(createTestFormatter("en", 24).formatTime(Date.parse(instant), timeZone)).toBe(expected);
  });
});

describe("formatTimeRange", () => {
  it.each([
    ["en", "01:30 – 03:30"],
    ["ja", "01:30〜03:30"],
  ] as const)("in %s formats each endpoint with its own UTC offset", (language, expected) => {
    const { formatTimeRange } = createTestFormatter(language, 24);
    const startMs = Date.parse("2027-03-28T00:30Z");
    const endMs = Date.parse("2027-03-28T01:30Z");

    expect(formatTimeRange({ startMs, endMs }, "Europe/Berlin")).toBe(expected);
  });
});

describe("formatHour", () => {
  it.each([
    ["en", 24, ["0", "6", "12", "18", "24"]],
    ["en", 12, ["12 AM", "6 AM", "12 PM", "6 PM", "12 AM"]],
    ["ja", 12, ["午前0時", "午前6時", "午後0時", "午後6時", "午前0時"]],
  ] as const)("in %s labels the axis of a %i-hour clock", (language, hourCycle, expected) => {
    const { formatHour } = createTestFormatter(language, hourCycle);

    expect([0, 6, 12, 18, 24].map(formatHour)).toEqual(expected);
  });
});

describe("formatColumnTime", () => {
  it.each([
    [24, "06:00:00", "06"],
    [24, "05:59:45", "06"],
    [24, "03:52:30", "03:53"],
    [12, "15:00:00", "3 PM"],
    [12, "15:30:00", "3:30 PM"],
  ] as const)("on a %i-hour clock formats %s as %s", (hourCycle, time, expected) => {
    const { formatColumnTime } = createTestFormatter("en", hourCycle);

    expect(formatColumnTime(Date.parse(`2027-03-16T${time}Z`), "UTC")).toBe(expected);
  });
});
