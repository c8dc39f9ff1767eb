import { describe, expect, test } from "vitest";

import { getDayBounds } from "../day/dayBounds";
import { DAY_MS, getDurationMs } from "../day/interval";
import { formatLocalTime } from "../test/localTime";
import { BERLIN, REYKJAVIK, type TestLocation, TROMSO } from "../test/locations";
import { type DayDetails, findNextDayEventKind, getDayDetails } from "./dayDetails";

// Expected times are from astronomy-engine.

function getDetailsOn(location: TestLocation, date: string): DayDetails {
  return getDayDetails(
    location,
    getDayBounds(Date.parse(`${date}T12:00Z`), location.tz),
    location.tz,
  );
}

/** Maps each event kind to its occurrences as local "HH:mm" or "HH:mm-HH:mm". */
function getEventTimes(location: TestLocation, date: string): Record<string, string[]> {
  const formatTime = (epochMs: number): string => formatLocalTime(epochMs, location.tz).slice(-5);
  return Object.fromEntries(
    getDetailsOn(location, date).events.map(({ kind, occurrences }) => [
      kind,
      occurrences.map(({ startMs, endMs }) =>
        [...new Set([startMs, endMs])].map(formatTime).join("-"),
      ),
    ]),
  );
}

describe("getDayDetails events", () => {
  test("lists every event of an ordinary day in order", () => {
    expect(Object.entries(getEventTimes(BERLIN, "2027-03-16"))).toEqual([
      ["firstLight", ["05:45"]],
      ["sunrise", ["06:19"]],
      ["morningGoldenHour", ["06:19-07:04"]],
      ["solarNoon", ["12:15"]],
      ["eveningGoldenHour", ["17:27-18:12"]],
      ["sunset", ["18:12"]],
      ["lastLight", ["18:46"]],
    ]);
  });

  test("has no first or last light on a date without civil dusk", () => {
    expect(getEventTimes(REYKJAVIK, "2027-06-21")).toMatchObject({
      firstLight: [],
      sunrise: ["02:55"],
      sunset: ["00:03"],
      lastLight: [],
    });
  });

  test("lists both sunsets of a date with two", () => {
    expect(getEventTimes(TROMSO, "2027-07-28").sunset).toEqual(["00:02", "23:50"]);
  });

  test("has only twilight and solar noon in the polar night", () => {
    expect(getEventTimes(TROMSO, "2027-12-21")).toEqual({
      firstLight: ["09:31"],
      sunrise: [],
      morningGoldenHour: [],
      solarNoon: ["11:42"],
      eveningGoldenHour: [],
      sunset: [],
      lastLight: ["13:53"],
    });
  });

  test("extends the golden hours to solar midnight in the polar day", () => {
    expect(getEventTimes(TROMSO, "2027-06-21")).toEqual({
      firstLight: [],
      sunrise: [],
      morningGoldenHour: ["00:46-02:57"],
      solarNoon: ["12:46"],
      eveningGoldenHour: ["22:35-00:46"],
      sunset: [],
      lastLight: [],
    });
  });

  test("extends the golden hours to solar noon when the sun stays below 6°", () => {
    expect(getEventTimes(TROMSO, "2027-01-25")).toMatchObject({
      morningGoldenHour: [expect.stringMatching(/-11:56$/)],
      eveningGoldenHour: ["11:56-13:49"],
    });
  });
});

describe("getDayDetails daylight", () => {
  test("lasts from sunrise to sunset", () => {
    const errorMs = getDetailsOn(BERLIN, "2027-03-16").daylightMs - 42_762_467;

    expect(Math.abs(errorMs)).toBeLessThan(10_000);
  });

  test.each([
    { date: "2027-03-16", expectedSeconds: 247.3 },
    { date: "2027-03-28", expectedSeconds: 246.5 },
    { date: "2027-06-21", expectedSeconds: 4 },
  ])("is $expectedSeconds s longer on $date than the day before", ({ date, expectedSeconds }) => {
    expect(getDetailsOn(BERLIN, date).daylightChangeMs / 1000).toBeCloseTo(expectedSeconds, 0);
  });

  test("has a negative change in autumn", () => {
    expect(getDetailsOn(BERLIN, "2027-10-31").daylightChangeMs).toBeLessThan(0);
  });

  test.each([
    { date: "2027-06-21", daylightMs: DAY_MS },
    { date: "2027-12-21", daylightMs: 0 },
  ])("is a constant $daylightMs ms in Tromsø on $date", ({ date, daylightMs }) => {
    expect(getDetailsOn(TROMSO, date)).toMatchObject({ daylightMs, daylightChangeMs: 0 });
  });

  test("has only a twilight band in the polar night", () => {
    const { twilight, horizon, golden } = getDetailsOn(TROMSO, "2027-12-21").lightBands;

    expect(twilight.map((band) => Math.round(getDurationMs(band) / 60_000))).toEqual([262]);
    expect([horizon, golden]).toEqual([[], []]);
  });
});

describe("findNextDayEventKind", () => {
  test.each([
    ["00:00", "firstLight"],
    ["06:00", "sunrise"],
    ["06:30", "solarNoon"],
    ["13:00", "eveningGoldenHour"],
    ["17:30", "sunset"],
    ["18:30", "lastLight"],
    ["19:00", null],
  ])("at %s returns %s", (time, expected) => {
    const { events } = getDetailsOn(BERLIN, "2027-03-16");

    expect(findNextDayEventKind(events, Date.parse(`2027-03-16T${time}+01:00`))).toBe(expected);
  });

  test("returns a sunset that precedes the sunrise", () => {
    const { events } = getDetailsOn(REYKJAVIK, "2027-06-21");

    expect(findNextDayEventKind(events, Date.parse("2027-06-21T00:00Z"))).toBe("sunset");
  });
});
