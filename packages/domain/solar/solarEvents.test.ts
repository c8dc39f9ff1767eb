import { describe, expect, test } from "vitest";

import { getCivilDate } from "../day/timeZone";
import { BERLIN, TROMSO } from "../test/locations";
import { getMaxErrorSeconds } from "../test/oracle";
import { findNextSolarEvent, findPreviousSolarEvent, listSolarEvents } from "./solarEvents";

const YEAR_2027 = { startMs: Date.parse("2027-01-01"), endMs: Date.parse("2028-01-01") };

describe("listSolarEvents", () => {
  test("lists one sunrise and one sunset for each day of a year in Berlin", () => {
    expect(listSolarEvents(BERLIN, YEAR_2027)).toHaveLength(730);
  });

  test("includes an event at startMs and excludes one at endMs", () => {
    const [sunrise, sunset] = listSolarEvents(BERLIN, YEAR_2027);

    expect(listSolarEvents(BERLIN, { startMs: sunrise.epochMs, endMs: sunset.epochMs })).toEqual([
      sunrise,
    ]);
  });

  // At the longitudes other than 0, one of the two events falls within seconds of solar midnight.
  test.each([
    { lat: 90, lon: 0, expected: ["sunrise 2027-03-18", "sunset 2027-09-25"] },
    { lat: 90, lon: 94.54, expected: ["sunrise 2027-03-18", "sunset 2027-09-25"] },
    { lat: 90, lon: -141.1, expected: ["sunrise 2027-03-18", "sunset 2027-09-25"] },
    { lat: -90, lon: 0, expected: ["sunset 2027-03-22", "sunrise 2027-09-21"] },
    { lat: -90, lon: 16.52, expected: ["sunset 2027-03-22", "sunrise 2027-09-21"] },
  ])("lists two events a year at lat $lat, lon $lon", ({ lat, lon, expected }) => {
    const labels = listSolarEvents({ lat, lon }, YEAR_2027).map(
      ({ kind, epochMs }) => `${kind} ${getCivilDate(epochMs, "UTC")}`,
    );

    expect(labels).toEqual(expected);
  });

  test("lists the same times on both sides of the date line", () => {
    const [west, east] = [-180, 180].map((lon) =>
      listSolarEvents({ lat: -16.8, lon }, YEAR_2027).map(({ epochMs }) => epochMs),
    );

    expect(getMaxErrorSeconds(west, east)).toBeLessThan(1);
  });
});

test("findNextSolarEvent finds the sunrise that ends the polar night", () => {
  const { kind, epochMs } = findNextSolarEvent(TROMSO, Date.parse("2026-12-01"));

  expect([kind, getCivilDate(epochMs, TROMSO.tz)]).toEqual(["sunrise", "2027-01-15"]);
});

test("findPreviousSolarEvent finds the sunrise that began the polar day", () => {
  const { kind, epochMs } = findPreviousSolarEvent(TROMSO, Date.parse("2027-07-15"));

  expect([kind, getCivilDate(epochMs, TROMSO.tz)]).toEqual(["sunrise", "2027-05-18"]);
});

test("findNextSolarEvent spans the whole polar day at the North Pole", () => {
  const { kind, epochMs } = findNextSolarEvent({ lat: 90, lon: 0 }, Date.parse("2027-03-19"));

  expect([kind, getCivilDate(epochMs, "UTC")]).toEqual(["sunset", "2027-09-25"]);
});
