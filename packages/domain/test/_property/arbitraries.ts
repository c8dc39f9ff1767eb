import fc from "fast-check";

import type { Coordinates } from "../../places/place";
import type { TestLocation } from "../locations";
import { TIME_ZONES } from "../timeZones";

/** Runs `property` with a fixed seed, so that a failure repeats on every machine. */
export function assertProperty<Values>(property: fc.IProperty<Values>, numRuns: number): void {
  fc.assert(property, { seed: 20270110, numRuns });
}

// fc.double() is uniform over bit patterns, so nearly all of its values would be close to 0.
export function createDegreesArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.integer({ min: min * 1000, max: max * 1000 })).map((value) => value / 1000);
}

export const instantArbitrary = fc.noBias(
  fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2040, 0) }),
);

export const timeZoneArbitrary = fc.constantFrom(...TIME_ZONES);

export const longitudeArbitrary = fc.oneof(
  { weight: 3, arbitrary: createDegreesArbitrary(-180, 180) },
  { weight: 1, arbitrary: fc.constantFrom(-180, -179.99, 0, 179.99, 180) },
);

/** Any coordinates, weighted toward the polar circles, the poles and the date line. */
export const coordinatesArbitrary: fc.Arbitrary<Coordinates> = fc.record({
  lat: fc.oneof(
    createDegreesArbitrary(-90, 90),
    createDegreesArbitrary(64, 72),
    createDegreesArbitrary(-90, -88),
    fc.constantFrom(-90, -89.99, 0, 89.9, 89.99, 90),
  ),
  lon: longitudeArbitrary,
});

/** The zone is independent of the coordinates, so midnight falls at any solar time. */
export const locationArbitrary: fc.Arbitrary<TestLocation> = fc
  .tuple(coordinatesArbitrary, timeZoneArbitrary)
  .map(([coordinates, tz]) => ({ ...coordinates, tz }));
