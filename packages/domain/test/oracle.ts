import {
  type AstroTime,
  Body,
  Observer,
  SearchAltitude,
  SearchHourAngle,
  SearchMoonPhase,
  SearchRiseSet,
} from "astronomy-engine";

import { DAY_MS, type Interval, MINUTE_MS, SECOND_MS } from "../day/interval";
import type { Coordinates } from "../places/place";

// Expected values from astronomy-engine, which shares no code or series with suncalc.

/** The altitude of the sun's center at sunrise and sunset: zenith 90.833°. */
export const HORIZON_ALTITUDE = -0.833;

type Direction = "rising" | "setting";

const SIGN_BY_DIRECTION = { rising: 1, setting: -1 };

function listSearchResults(
  interval: Interval,
  search: (start: Date, limitDays: number) => AstroTime | null,
): number[] {
  const result = search(new Date(interval.startMs), (interval.endMs - interval.startMs) / DAY_MS);
  const epochMs = result?.date.getTime();
  if (epochMs === undefined || epochMs >= interval.endMs) {
    return [];
  }
  const remainder = {
    startMs: Math.min(epochMs + MINUTE_MS, interval.endMs),
    endMs: interval.endMs,
  };
  return [epochMs, ...listSearchResults(remainder, search)];
}

/** Returns the instants at which the sun's center passes `altitude` degrees. */
export function listOracleSunCrossings(
  { lat, lon }: Coordinates,
  interval: Interval,
  direction: Direction,
  altitude: number,
): number[] {
  const observer = new Observer(lat, lon, 0);
  return listSearchResults(interval, (start, limitDays) =>
    SearchAltitude(Body.Sun, observer, SIGN_BY_DIRECTION[direction], start, limitDays, altitude),
  );
}

export function listOracleMoonCrossings(
  { lat, lon }: Coordinates,
  interval: Interval,
  direction: Direction,
): number[] {
  const observer = new Observer(lat, lon, 0);
  return listSearchResults(interval, (start, limitDays) =>
    SearchRiseSet(Body.Moon, observer, SIGN_BY_DIRECTION[direction], start, limitDays),
  );
}

/** Returns the first solar noon after `epochMs`. */
export function findOracleSolarNoon({ lat, lon }: Coordinates, epochMs: number): number {
  return SearchHourAngle(
    Body.Sun,
    new Observer(lat, lon, 0),
    0,
    new Date(epochMs),
  ).time.date.getTime();
}

export function listOracleFullMoons(interval: Interval): number[] {
  return listSearchResults(interval, (start, limitDays) => SearchMoonPhase(180, start, limitDays));
}

/** Returns the largest difference between paired instants, or Infinity when the counts differ. */
export function getMaxErrorSeconds(actualMs: number[], expectedMs: number[]): number {
  if (actualMs.length !== expectedMs.length) {
    return Number.POSITIVE_INFINITY;
  }
  const errorsMs = actualMs.map((epochMs, index) => Math.abs(epochMs - Number(expectedMs[index])));
  return Math.max(0, ...errorsMs) / SECOND_MS;
}
