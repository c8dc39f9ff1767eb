import fc from "fast-check";
import { expect, test } from "vitest";

import { getDayBounds } from "../../day/dayBounds";
import { clipIntervals, containsInstant, DAY_MS } from "../../day/interval";
import { getDayDetails } from "../../solar/dayDetails";
import { solarDaySchema } from "../../solar/solarDay";
import { listSolarEvents, type SolarEvent } from "../../solar/solarEvents";
import { computeSkyArcAt, computeSolarDayAt } from "../locations";
import {
  assertProperty,
  coordinatesArbitrary,
  createDegreesArbitrary,
  instantArbitrary,
  locationArbitrary,
  longitudeArbitrary,
} from "./arbitraries";

/** Returns the events that repeat the kind of their predecessor or do not come after it. */
function listMisorderedEvents(events: SolarEvent[]): SolarEvent[] {
  return events.slice(1).filter(({ kind, epochMs }, index) => {
    return kind === events[index].kind || epochMs <= events[index].epochMs;
  });
}

test("sunrises and sunsets alternate in ascending order for a year", () => {
  assertProperty(
    fc.property(coordinatesArbitrary, instantArbitrary, (coordinates, startMs) => {
      const events = listSolarEvents(coordinates, { startMs, endMs: startMs + 366 * DAY_MS });

      expect(events.length).toBeGreaterThanOrEqual(2);
      expect(listMisorderedEvents(events)).toEqual([]);
    }),
    40,
  );
});

test("sunrises and sunsets alternate near a pole around an equinox", () => {
  const polarCoordinatesArbitrary = fc.record({
    lat: fc.oneof(createDegreesArbitrary(89.5, 90), createDegreesArbitrary(-90, -89.5)),
    lon: longitudeArbitrary,
  });
  const startArbitrary = fc.constantFrom(Date.parse("2027-03-15"), Date.parse("2027-09-17"));
  assertProperty(
    fc.property(polarCoordinatesArbitrary, startArbitrary, (coordinates, startMs) => {
      const events = listSolarEvents(coordinates, { startMs, endMs: startMs + 12 * DAY_MS });

      expect(events.length % 2).toBe(1);
      expect(listMisorderedEvents(events)).toEqual([]);
    }),
    1000,
  );
});

test("splitting an interval neither loses nor repeats an event", () => {
  assertProperty(
    fc.property(coordinatesArbitrary, instantArbitrary, (coordinates, splitMs) => {
      const startMs = splitMs - 3 * DAY_MS;
      const endMs = splitMs + 3 * DAY_MS;

      expect([
        ...listSolarEvents(coordinates, { startMs, endMs: splitMs }),
        ...listSolarEvents(coordinates, { startMs: splitMs, endMs }),
      ]).toEqual(listSolarEvents(coordinates, { startMs, endMs }));
    }),
    500,
  );
});

test("the marker position is within 0..1 for any coordinates and instant", () => {
  assertProperty(
    fc.property(locationArbitrary, instantArbitrary, (location, nowMs) => {
      const { position } = computeSkyArcAt(location, nowMs);

      expect(position).toBeGreaterThanOrEqual(0);
      expect(position).toBeLessThanOrEqual(1);
    }),
    200,
  );
});

test("the arc spans the instant between two events of opposite kinds", () => {
  assertProperty(
    fc.property(locationArbitrary, instantArbitrary, (location, nowMs) => {
      const { previousEvent, nextEvent } = computeSkyArcAt(location, nowMs);

      expect(previousEvent.epochMs).toBeLessThanOrEqual(nowMs);
      expect(nextEvent.epochMs).toBeGreaterThan(nowMs);
      expect(nextEvent.kind).not.toBe(previousEvent.kind);
    }),
    100,
  );
});

test("a solar day survives a JSON round trip through its schema", () => {
  assertProperty(
    fc.property(locationArbitrary, instantArbitrary, (location, nowMs) => {
      const solarDay = computeSolarDayAt(location, nowMs);

      expect(solarDaySchema.parse(JSON.parse(JSON.stringify(solarDay)))).toEqual(solarDay);
    }),
    50,
  );
});

test("the day details and the arc agree about whether the sun is up", () => {
  assertProperty(
    fc.property(locationArbitrary, instantArbitrary, (location, nowMs) => {
      const { lightBands } = getDayDetails(location, getDayBounds(nowMs, location.tz), location.tz);
      const isInDaylight = lightBands.horizon.some((band) => containsInstant(band, nowMs));

      expect(isInDaylight).toBe(computeSkyArcAt(location, nowMs).body === "sun");
    }),
    100,
  );
});

test("each light band lies within the band of the next lower threshold", () => {
  assertProperty(
    fc.property(locationArbitrary, instantArbitrary, (location, nowMs) => {
      const { lightBands } = getDayDetails(location, getDayBounds(nowMs, location.tz), location.tz);
      const { twilight, horizon, golden } = lightBands;

      expect(horizon.flatMap((band) => clipIntervals(golden, band))).toEqual(golden);
      expect(twilight.flatMap((band) => clipIntervals(horizon, band))).toEqual(horizon);
    }),
    500,
  );
});
