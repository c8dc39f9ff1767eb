import fc from "fast-check";
import { expect, test } from "vitest";

import { DAY_MS, HOUR_MS, type Interval } from "../../day/interval";
import { findNextFullMoon, getMoonEvents } from "../../lunar/moonEvents";
import { type DayEventKind, getDayDetails } from "../../solar/dayDetails";
import { listSolarEvents } from "../../solar/solarEvents";
import {
  findOracleSolarNoon,
  getMaxErrorSeconds,
  HORIZON_ALTITUDE,
  listOracleFullMoons,
  listOracleMoonCrossings,
  listOracleSunCrossings,
} from "../oracle";
import {
  assertProperty,
  createDegreesArbitrary,
  instantArbitrary,
  longitudeArbitrary,
} from "./arbitraries";

/** Coordinates up to 60° latitude and a day in the fixed-offset zone nearest to their longitude. */
const sampleArbitrary = fc
  .record({
    lat: fc.oneof(createDegreesArbitrary(-60, 60), fc.constantFrom(-60, 60)),
    lon: longitudeArbitrary,
    epochMs: instantArbitrary,
  })
  .map(({ lat, lon, epochMs }) => {
    const offsetHours = Math.round(lon / 15);
    const startMs = Math.floor(epochMs / DAY_MS) * DAY_MS - offsetHours * HOUR_MS;
    return {
      coordinates: { lat, lon },
      day: { startMs, endMs: startMs + DAY_MS },
      // The sign of an Etc/GMT name is the opposite of its UTC offset.
      timeZone: `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`,
    };
  });

type Sample = typeof sampleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listOccurrences({ coordinates, day, timeZone }: Sample, kind: DayEventKind): Interval[] {
  const { events } = getDayDetails(coordinates, day, timeZone);
  return events.filter((event) => event.kind === kind).flatMap((event) => event.occurrences);
}

test.each([
  { kind: "sunrise", direction: "rising" },
  { kind: "sunset", direction: "setting" },
] as const)("$kind is within 10 s of astronomy-engine", ({ kind, direction }) => {
  assertProperty(
    fc.property(sampleArbitrary, ({ coordinates, day }) => {
      const actualMs = listSolarEvents(coordinates, day)
        .filter((event) => event.kind === kind)
        .map((event) => event.epochMs);
      const expectedMs = listOracleSunCrossings(coordinates, day, direction, HORIZON_ALTITUDE);

      expect(getMaxErrorSeconds(actualMs, expectedMs)).toBeLessThanOrEqual(10);
    }),
    500,
  );
});

test.each([
  { kind: "firstLight", bound: "startMs", direction: "rising", altitude: -6 },
  { kind: "lastLight", bound: "startMs", direction: "setting", altitude: -6 },
  { kind: "morningGoldenHour", bound: "startMs", direction: "rising", altitude: HORIZON_ALTITUDE },
  { kind: "morningGoldenHour", bound: "endMs", direction: "rising", altitude: 6 },
  { kind: "eveningGoldenHour", bound: "startMs", direction: "setting", altitude: 6 },
  { kind: "eveningGoldenHour", bound: "endMs", direction: "setting", altitude: HORIZON_ALTITUDE },
] as const)(
  "$bound of $kind is within 60 s of astronomy-engine",
  ({ kind, bound, direction, altitude }) => {
    assertProperty(
      fc.property(sampleArbitrary, (sample) => {
        const actualMs = listOccurrences(sample, kind).map((occurrence) => occurrence[bound]);
        const expectedMs = listOracleSunCrossings(
          sample.coordinates,
          sample.day,
          direction,
          altitude,
        );

        expect(getMaxErrorSeconds(actualMs, expectedMs)).toBeLessThanOrEqual(60);
      }),
      200,
    );
  },
);

test("solar noon is within 60 s of astronomy-engine", () => {
  assertProperty(
    fc.property(sampleArbitrary, (sample) => {
      const actualMs = listOccurrences(sample, "solarNoon").map(({ startMs }) => startMs);
      const expectedMs = findOracleSolarNoon(sample.coordinates, sample.day.startMs);

      expect(getMaxErrorSeconds(actualMs, [expectedMs])).toBeLessThanOrEqual(60);
    }),
    200,
  );
});

test.each([
  { field: "riseMs", direction: "rising" },
  { field: "setMs", direction: "setting" },
] as const)("the moon's $field is within 3 minutes of astronomy-engine", ({ field, direction }) => {
  assertProperty(
    fc.property(sampleArbitrary, ({ coordinates, day }) => {
      const epochMs = getMoonEvents(coordinates, day)[field];
      const expectedMs = listOracleMoonCrossings(coordinates, day, direction).slice(0, 1);

      expect(getMaxErrorSeconds(epochMs === null ? [] : [epochMs], expectedMs)).toBeLessThanOrEqual(
        180,
      );
    }),
    300,
  );
});

test("the next full moon is within 3 minutes of astronomy-engine", () => {
  assertProperty(
    fc.property(instantArbitrary, (startMs) => {
      const expectedMs = listOracleFullMoons({ startMs, endMs: startMs + 30 * DAY_MS }).slice(0, 1);

      expect(getMaxErrorSeconds([findNextFullMoon(startMs)], expectedMs)).toBeLessThanOrEqual(180);
    }),
    200,
  );
});
