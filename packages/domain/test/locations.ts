import { getDayBounds } from "../day/dayBounds";
import type { Coordinates, Place } from "../places/place";
import { getSkyArc, type SkyArc } from "../solar/skyArc";
import { computeSolarDay, type SolarDay } from "../solar/solarDay";

export type TestLocation = Coordinates & { tz: string };

export const BERLIN: TestLocation = { lat: 52.52, lon: 13.41, tz: "Europe/Berlin" };
export const REYKJAVIK: TestLocation = { lat: 64.14, lon: -21.9, tz: "Atlantic/Reykjavik" };
export const TROMSO: TestLocation = { lat: 69.65, lon: 18.96, tz: "Europe/Oslo" };

export function createPlace(fields: Partial<Place> = {}): Place {
  return {
    ...BERLIN,
    id: "2950159",
    name: "Berlin",
    country: "Germany",
    source: "catalog",
    ...fields,
  };
}

export function computeSolarDayAt(location: TestLocation, nowMs: number): SolarDay {
  return computeSolarDay(location, getDayBounds(nowMs, location.tz), location.tz);
}

export function computeSkyArcAt(location: TestLocation, nowMs: number): SkyArc {
  return getSkyArc(computeSolarDayAt(location, nowMs), nowMs);
}
