import { getPosition, getTimes, type SunTimes } from "suncalc";

import { containsInstant, DAY_MS, HOUR_MS, type Interval, SECOND_MS } from "../day/interval";
import type { Coordinates } from "../places/place";

/**
 * suncalc's event names for each altitude threshold. `apparentAltitude` is the threshold as
 * getPosition() reports it, which includes refraction.
 */
const THRESHOLDS = {
  /** −6°: civil twilight. */
  twilight: { morning: "dawn", evening: "dusk", apparentAltitude: -5.516 },
  /** −0.833°: sunrise and sunset. */
  horizon: { morning: "sunrise", evening: "sunset", apparentAltitude: -0.349 },
  /** +6°: the upper limit of the golden hour. */
  golden: { morning: "goldenHourEnd", evening: "goldenHour", apparentAltitude: 6.14 },
} as const;

export type AltitudeThreshold = keyof typeof THRESHOLDS;

export type Crossing = { epochMs: number; isRising: boolean };

export type CrossingSeries = { isAboveAtStart: boolean; crossings: Crossing[] };

/** suncalc's results for every solar day (nadir to nadir) that overlaps `interval`. */
export type SolarTable = { coordinates: Coordinates; interval: Interval; days: SunTimes[] };

// Apparent solar noon differs from mean solar noon by at most 17 minutes.
const NOON_MARGIN_MS = HOUR_MS / 2;

// suncalc scans 24 hours for each solar day, which can be 22 s shorter, so adjacent scans overlap.
const SCAN_OVERLAP_MS = 30 * SECOND_MS;

export function createSolarTable(coordinates: Coordinates, interval: Interval): SolarTable {
  const meanMidnightMs = (-coordinates.lon / 360) * DAY_MS;
  const firstIndex = Math.floor((interval.startMs - NOON_MARGIN_MS - meanMidnightMs) / DAY_MS);
  const lastIndex = Math.floor((interval.endMs + NOON_MARGIN_MS - meanMidnightMs) / DAY_MS);
  const days: SunTimes[] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    const meanNoon = new Date(meanMidnightMs + (index + 0.5) * DAY_MS);
    days.push(getTimes(meanNoon, coordinates.lat, coordinates.lon));
  }
  return { coordinates, interval, days };
}

/** Near a pole the sun can set in the morning, so a lone event's name does not give its direction. */
function isAboveAtNoon(
  day: SunTimes,
  { lat, lon }: Coordinates,
  threshold: AltitudeThreshold,
): boolean {
  const { morning, evening, apparentAltitude } = THRESHOLDS[threshold];
  if (day[morning] && day[evening]) {
    return true;
  }
  const nadir = day[evening] ? new Date(day.nadir.getTime() + DAY_MS) : day.nadir;
  const noonAltitude = getPosition(day.solarNoon, lat, lon).altitude;
  const nadirAltitude = getPosition(nadir, lat, lon).altitude;
  return day[morning] || day[evening]
    ? noonAltitude > nadirAltitude
    : (noonAltitude + nadirAltitude) / 2 > apparentAltitude;
}

/** Returns the crossings of `threshold` within the table's interval. Directions always alternate. */
export function listCrossings(table: SolarTable, threshold: AltitudeThreshold): CrossingSeries {
  const { morning, evening } = THRESHOLDS[threshold];
  const crossings: Crossing[] = [];
  let isAbove: boolean | undefined;
  let isAboveAtStart = false;

  function recordState(epochMs: number, isAboveFromNow: boolean): void {
    if (epochMs < table.interval.startMs) {
      isAboveAtStart = isAboveFromNow;
    } else if (isAboveFromNow !== isAbove && containsInstant(table.interval, epochMs)) {
      crossings.push({ epochMs, isRising: isAboveFromNow });
    }
    isAbove = isAboveFromNow;
  }

  for (const day of table.days) {
    const isHigh = isAboveAtNoon(day, table.coordinates, threshold);
    // Adjacent days can disagree about a grazing nadir; recording its state restores the lost event.
    // The state is recorded after the overlap, in which both days can report the same event.
    const overlapEndMs = day.nadir.getTime() + SCAN_OVERLAP_MS;
    if (!day[morning] || day[morning].getTime() > overlapEndMs) {
      recordState(overlapEndMs, day[morning] ? !isHigh : isHigh);
    }
    if (day[morning]) {
      recordState(day[morning].getTime(), isHigh);
    }
    if (day[evening]) {
      recordState(day[evening].getTime(), !isHigh);
    }
  }
  return { isAboveAtStart, crossings };
}

/** Returns the parts of `interval` during which the sun is above the threshold of `series`. */
export function listIntervalsAbove(series: CrossingSeries, interval: Interval): Interval[] {
  const intervals: Interval[] = [];
  let startMs = series.isAboveAtStart ? interval.startMs : null;
  for (const { epochMs, isRising } of series.crossings) {
    if (startMs !== null) {
      intervals.push({ startMs, endMs: epochMs });
    }
    startMs = isRising ? epochMs : null;
  }
  return startMs === null ? intervals : [...intervals, { startMs, endMs: interval.endMs }];
}

export function isSunUp({ lat, lon }: Coordinates, epochMs: number): boolean {
  return getPosition(new Date(epochMs), lat, lon).altitude > THRESHOLDS.horizon.apparentAltitude;
}
