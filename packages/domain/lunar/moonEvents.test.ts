import { describe, expect, test } from "vitest";

import { getDayBounds } from "../day/dayBounds";
import { formatLocalTime } from "../test/localTime";
import { BERLIN, type TestLocation, TROMSO } from "../test/locations";
import { getMaxErrorSeconds } from "../test/oracle";
import { findNextFullMoon, getMoonEvents } from "./moonEvents";

// Expected times are from astronomy-engine.

function getMoonTimesOn(
  location: TestLocation,
  date: string,
): Record<"rise" | "set", string | null> {
  const dayBounds = getDayBounds(Date.parse(`${date}T12:00Z`), location.tz);
  const { riseMs, setMs } = getMoonEvents(location, dayBounds);
  const [rise, set] = [riseMs, setMs].map((epochMs) =>
    epochMs === null ? null : formatLocalTime(epochMs, location.tz),
  );
  return { rise, set };
}

describe("getMoonEvents", () => {
  test("returns the rise and the set of an ordinary date", () => {
    expect(getMoonTimesOn(BERLIN, "2027-01-10")).toEqual({
      rise: "2027-01-10 09:35",
      set: "2027-01-10 19:05",
    });
  });

  test("has no rise on the date that the moonrise skips", () => {
    expect(getMoonTimesOn(BERLIN, "2027-01-28")).toEqual({ rise: null, set: "2027-01-28 09:45" });
  });

  test("assigns a set just after midnight to the new date", () => {
    expect(getMoonTimesOn(BERLIN, "2027-01-14").set).toBeNull();
    expect(getMoonTimesOn(BERLIN, "2027-01-15").set).toBe("2027-01-15 00:02");
  });

  test.each(["2027-01-05", "2027-01-19"])("has neither event in Tromsø on %s", (date) => {
    expect(getMoonTimesOn(TROMSO, date)).toEqual({ rise: null, set: null });
  });

  test("finds a rise in the last hour of a 25-hour day", () => {
    const newYork = { lat: 40.71, lon: -74.01, tz: "America/New_York" };

    expect(getMoonTimesOn(newYork, "2026-11-01").rise).toBe("2026-11-01 23:14");
  });
});

test.each([
  { from: "2027-01-10T00:00Z", expected: "2027-01-22T12:17:50Z" },
  { from: "2027-01-22T12:10Z", expected: "2027-01-22T12:17:50Z" },
  { from: "2027-01-22T12:25Z", expected: "2027-02-20T23:24:07Z" },
])("findNextFullMoon from $from is within 3 minutes of $expected", ({ from, expected }) => {
  const fullMoonMs = findNextFullMoon(Date.parse(from));

  expect(getMaxErrorSeconds([fullMoonMs], [Date.parse(expected)])).toBeLessThanOrEqual(180);
});
