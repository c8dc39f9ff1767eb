import { describe, expect, test } from "vitest";

import { getDayBounds } from "../day/dayBounds";
import { MINUTE_MS } from "../day/interval";
import { getUtcOffsetMinutes } from "../day/timeZone";
import { getFixturePath } from "../test/fixturePath";
import { formatLocalTime } from "../test/localTime";
import { computeSolarDayAt, REYKJAVIK, type TestLocation, TROMSO } from "../test/locations";
import { getMaxErrorSeconds } from "../test/oracle";
import { readCsv } from "../test/readCsv";
import { getSolarPlaceId, listDaylightIntervals, type SolarDay } from "./solarDay";

function getLocalNoonMs(date: string, timeZone: string): number {
  const utcNoonMs = Date.parse(`${date}T12:00Z`);
  return utcNoonMs - getUtcOffsetMinutes(utcNoonMs, timeZone) * MINUTE_MS;
}

function computeSolarDayOn(location: TestLocation, date: string): SolarDay {
  return computeSolarDayAt(location, getLocalNoonMs(date, location.tz));
}

function listEventLabels(location: TestLocation, date: string): string[] {
  return computeSolarDayOn(location, date).events.map(
    ({ kind, epochMs }) => `${kind} ${formatLocalTime(epochMs, location.tz)}`,
  );
}

describe("computeSolarDay", () => {
  const rows = readCsv(getFixturePath("solar_cases.csv"), [
    "name",
    "latitude",
    "longitude",
    "tz",
    "local_date",
    "sunrises_utc",
    "sunsets_utc",
    "polar",
  ]);

  test.each(rows)("matches astronomy-engine for $name on $local_date", (row) => {
    const location = { lat: Number(row.latitude), lon: Number(row.longitude), tz: row.tz };
    const toleranceSeconds = Math.abs(location.lat) <= 60 ? 10 : 120;

    const solarDay = computeSolarDayOn(location, row.local_date);

    expect(solarDay).toMatchObject({ date: row.local_date, polar: row.polar });
    for (const kind of ["sunrise", "sunset"] as const) {
      const actualMs = solarDay.events
        .filter((event) => event.kind === kind)
        .map(({ epochMs }) => epochMs);
      const expectedMs = row[`${kind}s_utc`].split(";").filter(Boolean).map(Date.parse);
      expect(getMaxErrorSeconds(actualMs, expectedMs), kind).toBeLessThanOrEqual(toleranceSeconds);
    }
  });

  test("keeps both events on their civil date near the date line", () => {
    const apia = { lat: -13.83, lon: -171.77, tz: "Pacific/Apia" };

    expect(listEventLabels(apia, "2027-01-10")).toEqual([
      "sunrise 2027-01-10 06:08",
      "sunset 2027-01-10 19:01",
    ]);
  });

  test("moves the sunset by an hour across a DST change", () => {
    const london = { lat: 51.51, lon: -0.13, tz: "Europe/London" };

    expect(listEventLabels(london, "2027-10-30")).toContain("sunset 2027-10-30 17:38");
    expect(listEventLabels(london, "2027-10-31")).toContain("sunset 2027-10-31 16:36");
  });

  test("has a sunrise and no sunset on the date before the polar day", () => {
    expect(computeSolarDayOn(TROMSO, "2027-05-17")).toMatchObject({
      sunrise: expect.stringMatching(/^2027-05-16T23:21/),
      sunset: null,
      polar: "none",
    });
  });

  test("reports the later of two sunsets", () => {
    expect(computeSolarDayOn(TROMSO, "2027-07-28").sunset).toMatch(/^2027-07-28T21:50/);
  });

  test("reports the earlier of two sunrises", () => {
    const vorkuta = { lat: 67.4988, lon: 64.0525, tz: "Europe/Moscow" };

    expect(computeSolarDayOn(vorkuta, "2027-05-22").sunrise).toMatch(/^2027-05-21T21:05/);
  });
});

describe("listDaylightIntervals", () => {
  function listDaylightLabels(location: TestLocation, date: string): string[][] {
    const dayBounds = getDayBounds(getLocalNoonMs(date, location.tz), location.tz);
    return listDaylightIntervals(computeSolarDayOn(location, date), dayBounds).map(
      ({ startMs, endMs }) =>
        [startMs, endMs].map((epochMs) => formatLocalTime(epochMs, location.tz)),
    );
  }

  test("has two parts when the sun sets after midnight", () => {
    expect(listDaylightLabels(REYKJAVIK, "2027-06-21")).toEqual([
      ["2027-06-21 00:00", "2027-06-21 00:03"],
      ["2027-06-21 02:55", "2027-06-22 00:00"],
    ]);
  });

  test("covers the whole date in the polar day", () => {
    expect(listDaylightLabels(TROMSO, "2027-06-21")).toEqual([
      ["2027-06-21 00:00", "2027-06-22 00:00"],
    ]);
  });

  test("is empty in the polar night", () => {
    expect(listDaylightLabels(TROMSO, "2027-12-21")).toEqual([]);
  });
});

test("getSolarPlaceId rounds the coordinates to two decimals", () => {
  expect(getSolarPlaceId({ lat: 51.50853, lon: -0.00149 })).toBe("51.51,0");
});
