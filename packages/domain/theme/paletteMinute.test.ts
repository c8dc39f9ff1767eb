import { describe, expect, test } from "vitest";

import { HOUR_MS } from "../day/interval";
import { createSkyArc } from "../solar/skyArc";
import { BERLIN, computeSkyArcAt, REYKJAVIK, type TestLocation, TROMSO } from "../test/locations";
import { getPaletteMinute, getSolarPaletteMinute, isDaytimeMinute } from "./paletteMinute";
import { THEMES, type Theme } from "./themes";

describe("getSolarPaletteMinute", () => {
  test.each([
    { dayHours: 8, nowHours: 0, expected: 360 },
    { dayHours: 8, nowHours: 2, expected: 540 },
    { dayHours: 8, nowHours: 4, expected: 720 },
    { dayHours: 8, nowHours: 8, expected: 1080 },
    { dayHours: 20, nowHours: 3, expected: 540 },
    { dayHours: 20, nowHours: 6, expected: 720 },
    { dayHours: 20, nowHours: 14, expected: 720 },
    { dayHours: 20, nowHours: 17, expected: 900 },
  ])(
    "is $expected at hour $nowHours of $dayHours hours of daylight",
    ({ dayHours, nowHours, expected }) => {
      const nowMs = nowHours * HOUR_MS;
      const sunset = { kind: "sunset", epochMs: dayHours * HOUR_MS } as const;
      const arc = createSkyArc({ kind: "sunrise", epochMs: 0 }, sunset, nowMs);

      expect(getSolarPaletteMinute(arc, nowMs)).toBe(expected);
    },
  );

  test.each([
    { nowHours: 0, expected: 1080 },
    { nowHours: 4, expected: 0 },
    { nowHours: 6, expected: 180 },
  ])("is $expected at hour $nowHours of an 8-hour night", ({ nowHours, expected }) => {
    const nowMs = nowHours * HOUR_MS;
    const sunrise = { kind: "sunrise", epochMs: 8 * HOUR_MS } as const;
    const arc = createSkyArc({ kind: "sunset", epochMs: 0 }, sunrise, nowMs);

    expect(getSolarPaletteMinute(arc, nowMs)).toBe(expected);
  });
});

describe("getPaletteMinute", () => {
  function getMinuteAt(theme: Theme, location: TestLocation, isoTime: string): number {
    const nowMs = Date.parse(isoTime);
    return getPaletteMinute(theme, computeSkyArcAt(location, nowMs), nowMs, location.tz);
  }

  test("places the sunrise stop on the real sunrise", () => {
    expect(getMinuteAt(THEMES.dawn, BERLIN, "2027-01-01T08:17:12+01:00")).toBeCloseTo(360, 0);
  });

  test("places the sunset stop on a sunset that follows midnight", () => {
    expect(getMinuteAt(THEMES.sunset, REYKJAVIK, "2027-06-21T00:03:20Z")).toBeCloseTo(1080, 0);
  });

  test("uses the noon colors at midnight in the polar day", () => {
    expect(getMinuteAt(THEMES.daylightGradient, TROMSO, "2027-06-21T00:00+02:00")).toBe(720);
  });

  test("uses the midnight colors at noon in the polar night", () => {
    expect(getMinuteAt(THEMES.daylightGradient, TROMSO, "2027-12-21T12:00+01:00")).toBe(0);
  });

  test("follows the wall clock for a theme that is not solar-aware", () => {
    expect(getMinuteAt(THEMES.nebula, BERLIN, "2027-01-01T08:17+01:00")).toBe(497);
  });

  test("follows the wall clock without a location", () => {
    const nowMs = Date.parse("2027-01-01T08:17+05:30");

    expect(getPaletteMinute(THEMES.daylightGradient, null, nowMs, "Asia/Kolkata")).toBe(497);
  });
});

test("isDaytimeMinute is true from 06:00 until 18:00", () => {
  expect([359, 360, 1079, 1080].map(isDaytimeMinute)).toEqual([false, true, true, false]);
});
