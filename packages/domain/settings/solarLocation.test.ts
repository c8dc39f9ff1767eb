import { describe, expect, test } from "vitest";

import { createPlace } from "../test/locations";
import { resolveDestination, resolveLocalSolarLocation } from "./solarLocation";

describe("resolveLocalSolarLocation", () => {
  const manualSolarPlace = createPlace();
  const lastKnownLocation = { lat: 47.61, lon: -122.33, at: "2027-01-10T08:00:00Z" };

  test("prefers the device position", () => {
    const location = resolveLocalSolarLocation(
      { lat: 0, lon: 0 },
      { manualSolarPlace, lastKnownLocation },
    );

    expect(location).toEqual({ source: "device", coordinates: { lat: 0, lon: 0 } });
  });

  test("prefers the manual city to the last known location", () => {
    expect(resolveLocalSolarLocation(null, { manualSolarPlace, lastKnownLocation })).toMatchObject({
      source: "manual",
      coordinates: { lat: 52.52, lon: 13.41 },
      place: { name: "Berlin" },
    });
  });

  test("falls back to the last known location", () => {
    expect(
      resolveLocalSolarLocation(null, { manualSolarPlace: null, lastKnownLocation }),
    ).toMatchObject({
      source: "lastKnown",
      coordinates: { lat: 47.61, lon: -122.33 },
    });
  });

  test("returns null without any location", () => {
    expect(
      resolveLocalSolarLocation(null, { manualSolarPlace: null, lastKnownLocation: null }),
    ).toBeNull();
  });
});

describe("resolveDestination", () => {
  test("keeps a destination with a supported zone", () => {
    expect(resolveDestination(createPlace())).toEqual(createPlace());
  });

  test("drops a destination with an unusable zone", () => {
    expect(resolveDestination(createPlace({ tz: "Mars/Olympus" }))).toBeNull();
  });
});
