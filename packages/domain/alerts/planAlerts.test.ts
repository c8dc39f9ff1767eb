import { describe, expect, test } from "vitest";

import type { SolarEventKind } from "../solar/solarEvents";
import { formatLocalTime } from "../test/localTime";
import { BERLIN, type TestLocation, TROMSO } from "../test/locations";
import type { AlertRule } from "./alertRule";
import { type PlannedAlert, planAlerts } from "./planAlerts";

// astronomy-engine gives sunrise 06:19 and sunset 18:12 for Berlin on 16 March 2027.
const BERLIN_MIDNIGHT = "2027-03-16T00:00+01:00";

function createRule(event: SolarEventKind, offsetMinutes = 0): AlertRule {
  return { event, enabled: true, offsetMinutes, scheduledIds: [] };
}

function planAt(location: TestLocation, isoTime: string, rules: AlertRule[]): PlannedAlert[] {
  return planAlerts({ rules, coordinates: location, nowMs: Date.parse(isoTime) });
}

function listFireTimes(location: TestLocation, isoTime: string, rule: AlertRule): string[] {
  return planAt(location, isoTime, [rule]).map(({ fireMs }) =>
    formatLocalTime(fireMs, location.tz),
  );
}

describe("planAlerts", () => {
  test("fires 15 minutes before the next sunrise", () => {
    const [alert] = planAt(BERLIN, BERLIN_MIDNIGHT, [createRule("sunrise", -15)]);

    expect(formatLocalTime(alert.eventMs, BERLIN.tz)).toBe("2027-03-16 06:19");
    expect(alert.eventMs - alert.fireMs).toBe(900_000);
  });

  test("fires 15 minutes before the sunset in Seattle", () => {
    const seattle = { lat: 47.61, lon: -122.33, tz: "America/Los_Angeles" };
    const [{ fireMs }] = planAt(seattle, "2027-01-10T09:00-08:00", [createRule("sunset", -15)]);

    expect(Math.abs(fireMs - Date.parse("2027-01-10T16:23-08:00"))).toBeLessThanOrEqual(60_000);
  });

  test("plans 7 days of both rules, earliest first", () => {
    const alerts = planAt(BERLIN, BERLIN_MIDNIGHT, [createRule("sunset"), createRule("sunrise")]);

    expect(alerts.map(({ event }) => event)).toEqual(Array(7).fill(["sunrise", "sunset"]).flat());
  });

  test("gives every alert its own ID", () => {
    const alerts = planAt(BERLIN, BERLIN_MIDNIGHT, [createRule("sunrise"), createRule("sunset")]);

    expect(new Set(alerts.map(({ id }) => id)).size).toBe(14);
  });

  test("plans nothing for a disabled rule", () => {
    expect(planAt(BERLIN, BERLIN_MIDNIGHT, [{ ...createRule("sunrise"), enabled: false }])).toEqual(
      [],
    );
  });

  test("keeps an alert after an event that has just passed", () => {
    const [fireTime] = listFireTimes(BERLIN, "2027-03-16T18:30+01:00", createRule("sunset", 30));

    expect(fireTime).toBe("2027-03-16 18:42");
  });

  test("skips an alert whose fire time has passed before its event", () => {
    const [fireTime] = listFireTimes(BERLIN, "2027-03-15T18:00+01:00", createRule("sunset", -30));

    expect(fireTime).toBe("2027-03-16 17:42");
  });

  test("skips an alert that is under a second away, which iOS would reject", () => {
    const rules = [createRule("sunrise")];
    const [first, second] = planAt(BERLIN, BERLIN_MIDNIGHT, rules);

    expect(planAlerts({ rules, coordinates: BERLIN, nowMs: first.fireMs - 999 })[0]).toEqual(
      second,
    );
  });

  test("follows the sun across a DST change", () => {
    const fireTimes = listFireTimes(BERLIN, "2027-03-27T00:00+01:00", createRule("sunrise"));

    expect(fireTimes.slice(0, 2)).toEqual(["2027-03-27 05:53", "2027-03-28 06:51"]);
  });

  test("plans both sunsets of a date with two", () => {
    const fireTimes = listFireTimes(TROMSO, "2027-07-28T00:00+02:00", createRule("sunset"));

    expect(fireTimes.slice(0, 2)).toEqual(["2027-07-28 00:02", "2027-07-28 23:50"]);
  });

  test("plans nothing in the polar day", () => {
    expect(planAt(TROMSO, "2027-06-21", [createRule("sunrise"), createRule("sunset")])).toEqual([]);
  });
});
