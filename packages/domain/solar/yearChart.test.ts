import { describe, expect, test } from "vitest";

import { DAY_MS } from "../day/interval";
import { formatLocalTime } from "../test/localTime";
import { BERLIN, REYKJAVIK, TROMSO } from "../test/locations";
import { computeYearChart, type DayRange, getYearPosition } from "./yearChart";

// Expected times are from astronomy-engine.

function formatRanges(ranges: DayRange[]): string[] {
  const formatTime = (fraction: number): string =>
    formatLocalTime(fraction * DAY_MS, "UTC").slice(-5);
  return ranges.map(({ start, end }) => `${formatTime(start)}-${formatTime(end)}`);
}

describe("computeYearChart", () => {
  const berlinChart = computeYearChart(BERLIN, 2027, BERLIN.tz);
  const tromsoChart = computeYearChart(TROMSO, 2027, TROMSO.tz);

  test.each([
    [2027, 365],
    [2028, 366],
  ])("has one entry for each date of %i", (year, dayCount) => {
    expect(computeYearChart(BERLIN, year, BERLIN.tz).days).toHaveLength(dayCount);
  });

  test.each([
    { dayIndex: 0, twilight: ["07:36-16:44"], daylight: ["08:17-16:03"] },
    { dayIndex: 364, twilight: ["07:36-16:43"], daylight: ["08:17-16:01"] },
  ])("gives the wall-clock ranges of day $dayIndex", ({ dayIndex, twilight, daylight }) => {
    const day = berlinChart.days[dayIndex];

    expect([formatRanges(day.twilight), formatRanges(day.daylight)]).toEqual([twilight, daylight]);
  });

  test("steps by an hour on the date of a DST change", () => {
    const ranges = berlinChart.days.slice(85, 87).flatMap(({ daylight }) => daylight);

    expect(formatRanges(ranges)).toEqual(["05:53-18:31", "06:51-19:33"]);
  });

  test("wraps a sunset after midnight to the start of the column", () => {
    const { daylight } = computeYearChart(REYKJAVIK, 2027, REYKJAVIK.tz).days[171];

    expect(formatRanges(daylight)).toEqual(["00:00-00:03", "02:55-00:00"]);
  });

  test("fills the column in the polar day", () => {
    expect(tromsoChart.days[171].daylight).toEqual([{ start: 0, end: 1 }]);
  });

  test("has twilight and no daylight in the polar night", () => {
    const { twilight, daylight } = tromsoChart.days[354];

    expect([formatRanges(twilight), daylight]).toEqual([["09:31-13:53"], []]);
  });

  test.each([
    { lat: 1.87, lon: -157.43, tz: "Pacific/Kiritimati" },
    { lat: -14.28, lon: -170.7, tz: "Pacific/Pago_Pago" },
  ])("has one daylight range on every date in $tz", (location) => {
    const { days } = computeYearChart(location, 2027, location.tz);

    expect(new Set(days.map(({ daylight }) => daylight.length))).toEqual(new Set([1]));
  });

  // The solstices of 2027 are on 21 June at 14:11 UTC and on 22 December at 02:42 UTC.
  test.each([
    { timeZone: "Europe/Berlin", expected: [171, 355] },
    { timeZone: "America/New_York", expected: [171, 354] },
    { timeZone: "Pacific/Auckland", expected: [172, 355] },
  ])("marks the solstices on their civil dates in $timeZone", ({ timeZone, expected }) => {
    const { solstices } = computeYearChart(BERLIN, 2027, timeZone);

    expect(solstices.map(({ dayIndex }) => dayIndex)).toEqual(expected);
  });
});

test.each([
  { timeZone: "UTC", expected: { year: 2027, dayIndex: 364, dayCount: 365 } },
  { timeZone: "Asia/Tokyo", expected: { year: 2028, dayIndex: 0, dayCount: 366 } },
])("getYearPosition uses the civil date of $timeZone", ({ timeZone, expected }) => {
  expect(getYearPosition(Date.parse("2027-12-31T20:00Z"), timeZone)).toEqual(expected);
});
