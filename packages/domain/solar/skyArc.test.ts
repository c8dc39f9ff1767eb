import { describe, expect, test } from "vitest";

import { HOUR_MS } from "../day/interval";
import { formatLocalTime } from "../test/localTime";
import { BERLIN, computeSkyArcAt, REYKJAVIK, TROMSO } from "../test/locations";
import { createSkyArc } from "./skyArc";

describe("getSkyArc", () => {
  test("continues the previous evening's night after midnight", () => {
    const arc = computeSkyArcAt(BERLIN, Date.parse("2027-01-11T00:30+01:00"));

    expect(arc).toMatchObject({ body: "moon", position: expect.closeTo(0.52, 2) });
    expect(formatLocalTime(arc.previousEvent.epochMs, BERLIN.tz)).toBe("2027-01-10 16:14");
    expect(formatLocalTime(arc.nextEvent.epochMs, BERLIN.tz)).toBe("2027-01-11 08:13");
  });

  test("runs to a sunset that follows midnight", () => {
    const arc = computeSkyArcAt(REYKJAVIK, Date.parse("2027-06-21T23:30Z"));
    const sunsetErrorMs = arc.nextEvent.epochMs - Date.parse("2027-06-22T00:04Z");

    expect(arc).toMatchObject({ body: "sun", position: expect.closeTo(0.97, 2) });
    expect(Math.abs(sunsetErrorMs)).toBeLessThanOrEqual(60_000);
  });

  test("has a finite position on a date without a sunset", () => {
    const arc = computeSkyArcAt(TROMSO, Date.parse("2027-05-17T12:00+02:00"));

    // From the sunrise at 01:21 to the sunset at 00:19 on the next date.
    expect(arc).toMatchObject({ body: "sun", isFixed: false, position: expect.closeTo(0.464, 2) });
  });

  test.each([
    { isoTime: "2027-06-21T00:00+02:00", body: "sun" },
    { isoTime: "2027-12-21T12:00+01:00", body: "moon" },
  ])("fixes the $body at the top of the arc in Tromsø at $isoTime", ({ isoTime, body }) => {
    const arc = computeSkyArcAt(TROMSO, Date.parse(isoTime));

    expect(arc).toMatchObject({ body, isFixed: true, position: 0.5 });
  });

  test("starts the night arc at the instant of sunset", () => {
    const sunsetMs = computeSkyArcAt(BERLIN, Date.parse("2027-03-16T12:00Z")).nextEvent.epochMs;

    expect(computeSkyArcAt(BERLIN, sunsetMs - 1).body).toBe("sun");
    expect(computeSkyArcAt(BERLIN, sunsetMs)).toMatchObject({ body: "moon", position: 0 });
  });
});

test.each([
  { nowHours: 5, isFixed: true },
  { nowHours: 6, isFixed: false },
  { nowHours: 24, isFixed: false },
  { nowHours: 25, isFixed: true },
])(
  "createSkyArc sets isFixed to $isFixed at hour $nowHours of a 30-hour arc",
  ({ nowHours, isFixed }) => {
    const sunrise = { kind: "sunrise", epochMs: 0 } as const;
    const sunset = { kind: "sunset", epochMs: 30 * HOUR_MS } as const;

    expect(createSkyArc(sunrise, sunset, nowHours * HOUR_MS).isFixed).toBe(isFixed);
  },
);
