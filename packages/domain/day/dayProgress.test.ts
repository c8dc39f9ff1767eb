import { describe, expect, test } from "vitest";

import { getDayBounds } from "./dayBounds";
import { type DayProgress, formatCountdown, getDayProgress } from "./dayProgress";

function getProgressAt(isoTime: string, timeZone = "UTC"): DayProgress {
  const nowMs = Date.parse(isoTime);
  return getDayProgress(nowMs, getDayBounds(nowMs, timeZone));
}

describe("getDayProgress", () => {
  test("has 6 hours remaining and 18 elapsed at 18:00", () => {
    expect(getProgressAt("2027-01-10T18:00Z")).toEqual({
      elapsedSeconds: 64_800,
      remainingSeconds: 21_600,
      fraction: 0.75,
      filledDotCount: 108,
    });
  });

  test.each([
    { time: "00:00:00.000", expected: "24:00:00" },
    { time: "00:00:00.999", expected: "24:00:00" },
    { time: "00:00:05.000", expected: "23:59:55" },
    { time: "23:59:59.999", expected: "00:00:01" },
  ])("has $expected remaining at $time", ({ time, expected }) => {
    expect(formatCountdown(getProgressAt(`2027-01-10T${time}Z`).remainingSeconds)).toBe(expected);
  });

  test.each([
    { time: "00:09:59", expected: 0 },
    { time: "00:10:00", expected: 1 },
    { time: "10:05:00", expected: 60 },
    { time: "23:59:59", expected: 143 },
  ])("fills $expected dots at $time", ({ time, expected }) => {
    expect(getProgressAt(`2027-01-10T${time}Z`).filledDotCount).toBe(expected);
  });

  test("fills half of the dots halfway through a 23-hour day", () => {
    expect(getProgressAt("2027-03-28T12:30+02:00", "Europe/Berlin").filledDotCount).toBe(72);
  });

  test("has 25 hours remaining at the start of a 25-hour day", () => {
    expect(getProgressAt("2027-10-31T00:00+02:00", "Europe/Berlin").remainingSeconds).toBe(90_000);
  });

  test("has one hour remaining at 23:00 when DST skips the next midnight", () => {
    expect(getProgressAt("2027-09-04T23:00-04:00", "America/Santiago").remainingSeconds).toBe(3600);
  });

  test.each([
    { nowMs: -5000, expected: { elapsedSeconds: 0, fraction: 0 } },
    { nowMs: 86_405_000, expected: { remainingSeconds: 0, fraction: 1 } },
  ])("clamps nowMs $nowMs, which is outside dayBounds", ({ nowMs, expected }) => {
    expect(getDayProgress(nowMs, { startMs: 0, endMs: 86_400_000 })).toMatchObject(expected);
  });
});

test.each([
  [0, "00:00:00"],
  [3723, "01:02:03"],
  [93_600, "26:00:00"],
])("formatCountdown formats %i seconds as %s", (totalSeconds, expected) => {
  expect(formatCountdown(totalSeconds)).toBe(expected);
});
