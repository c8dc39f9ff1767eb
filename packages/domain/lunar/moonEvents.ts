import { getMoonTimes } from "suncalc";

import { containsInstant, DAY_MS, type Interval, MINUTE_MS } from "../day/interval";
import type { Coordinates } from "../places/place";
import { getMoonState } from "./moonState";

const SYNODIC_MONTH_MS = 29.530589 * DAY_MS;
// Each iteration cuts the error, at first up to a day, by a factor of about 5.
const FULL_MOON_ITERATION_COUNT = 5;

/** A moonrise or moonset is null on the one day a month that lacks it, and near the poles. */
export type MoonEvents = { riseMs: number | null; setMs: number | null };

export function getMoonEvents({ lat, lon }: Coordinates, dayBounds: Interval): MoonEvents {
  // suncalc scans 24 hours from the midnight of a UTC offset. A longer day needs a second scan.
  const offsetMinutes = -(dayBounds.startMs % DAY_MS) / MINUTE_MS;
  const scans = [dayBounds.startMs, dayBounds.startMs + DAY_MS]
    .filter((scanStartMs) => scanStartMs < dayBounds.endMs)
    .map((scanStartMs) => getMoonTimes(new Date(scanStartMs), lat, lon, offsetMinutes));

  const findEventMs = (name: "rise" | "set"): number | null =>
    scans
      .flatMap((scan) => scan[name]?.getTime() ?? [])
      .find((epochMs) => containsInstant(dayBounds, epochMs)) ?? null;

  return { riseMs: findEventMs("rise"), setMs: findEventMs("set") };
}

/** Returns the first full moon at or after `epochMs`. */
export function findNextFullMoon(epochMs: number): number {
  const phaseUntilFull = (1.5 - getMoonState(epochMs).phase) % 1;
  let fullMoonMs = epochMs + phaseUntilFull * SYNODIC_MONTH_MS;
  for (let iteration = 0; iteration < FULL_MOON_ITERATION_COUNT; iteration++) {
    fullMoonMs += (0.5 - getMoonState(fullMoonMs).phase) * SYNODIC_MONTH_MS;
  }
  return Math.round(fullMoonMs);
}
