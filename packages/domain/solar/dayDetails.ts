import { addDays } from "../day/dayBounds";
import {
  clipIntervals,
  containsInstant,
  DAY_MS,
  getDurationMs,
  getMidpointMs,
  type Interval,
} from "../day/interval";
import type { Coordinates } from "../places/place";
import {
  type AltitudeThreshold,
  type CrossingSeries,
  createSolarTable,
  listCrossings,
  listIntervalsAbove,
  type SolarTable,
} from "./altitudeCrossings";

export type DayEventKind =
  | "firstLight"
  | "sunrise"
  | "morningGoldenHour"
  | "solarNoon"
  | "eveningGoldenHour"
  | "sunset"
  | "lastLight";

/** `occurrences` is empty when the event does not occur. An instant has `startMs === endMs`. */
export type DayEvent = { kind: DayEventKind; occurrences: Interval[] };

export type DayDetails = {
  daylightMs: number;
  /** Positive when the date has more daylight than the date before it. */
  daylightChangeMs: number;
  /** The parts of the date during which the sun is above each threshold. */
  lightBands: Record<AltitudeThreshold, Interval[]>;
  events: DayEvent[];
};

function createInstant(epochMs: number): Interval {
  return { startMs: epochMs, endMs: epochMs };
}

function sumDurations(intervals: Interval[]): number {
  return intervals.reduce((totalMs, interval) => totalMs + getDurationMs(interval), 0);
}

function findNearestNoonMs(table: SolarTable, epochMs: number): number {
  return table.days
    .map((day) => day.solarNoon.getTime())
    .reduce((nearestMs, noonMs) =>
      Math.abs(noonMs - epochMs) < Math.abs(nearestMs - epochMs) ? noonMs : nearestMs,
    );
}

/**
 * Returns the part of `halfDay` (solar midnight to noon, or noon to solar midnight) during which
 * the sun is up but below 6°. It extends to noon when the sun stays low, and to solar midnight
 * when the sun does not set.
 */
function listGoldenHours(sunUp: Interval[], sunHigh: Interval[], halfDay: Interval): Interval[] {
  const [up] = clipIntervals(sunUp, halfDay);
  const [high] = clipIntervals(sunHigh, halfDay);
  if (!up || !high) {
    return up ? [up] : [];
  }
  return [
    { startMs: up.startMs, endMs: high.startMs },
    { startMs: high.endMs, endMs: up.endMs },
  ].filter((interval) => getDurationMs(interval) > 0);
}

export function getDayDetails(
  coordinates: Coordinates,
  dayBounds: Interval,
  timeZone: string,
): DayDetails {
  const previousDayBounds = addDays(dayBounds, -1, timeZone);
  // The evening golden hour can end up to half a day after the civil date.
  const interval = { startMs: previousDayBounds.startMs, endMs: dayBounds.endMs + DAY_MS / 2 };
  const table = createSolarTable(coordinates, interval);
  const twilightSeries = listCrossings(table, "twilight");
  const horizonSeries = listCrossings(table, "horizon");
  const sunUp = listIntervalsAbove(horizonSeries, interval);
  const sunHigh = listIntervalsAbove(listCrossings(table, "golden"), interval);

  const noonMs = findNearestNoonMs(table, getMidpointMs(dayBounds));
  const morning = { startMs: noonMs - DAY_MS / 2, endMs: noonMs };
  const evening = { startMs: noonMs, endMs: noonMs + DAY_MS / 2 };
  const daylight = clipIntervals(sunUp, dayBounds);

  const listInstants = (series: CrossingSeries, direction: "rising" | "setting"): Interval[] =>
    series.crossings
      .filter(({ isRising }) => isRising === (direction === "rising"))
      .filter(({ epochMs }) => containsInstant(dayBounds, epochMs))
      .map(({ epochMs }) => createInstant(epochMs));

  return {
    daylightMs: sumDurations(daylight),
    daylightChangeMs:
      sumDurations(daylight) - sumDurations(clipIntervals(sunUp, previousDayBounds)),
    lightBands: {
      twilight: clipIntervals(listIntervalsAbove(twilightSeries, interval), dayBounds),
      horizon: daylight,
      golden: clipIntervals(sunHigh, dayBounds),
    },
    events: [
      { kind: "firstLight", occurrences: listInstants(twilightSeries, "rising") },
      { kind: "sunrise", occurrences: listInstants(horizonSeries, "rising") },
      { kind: "morningGoldenHour", occurrences: listGoldenHours(sunUp, sunHigh, morning) },
      { kind: "solarNoon", occurrences: [createInstant(noonMs)] },
      { kind: "eveningGoldenHour", occurrences: listGoldenHours(sunUp, sunHigh, evening) },
      { kind: "sunset", occurrences: listInstants(horizonSeries, "setting") },
      { kind: "lastLight", occurrences: listInstants(twilightSeries, "setting") },
    ],
  };
}

/** Returns the kind of the first event that starts after `nowMs`, or null after the last one. */
export function findNextDayEventKind(events: DayEvent[], nowMs: number): DayEventKind | null {
  const [nextEvent] = events
    .flatMap(({ kind, occurrences }) => occurrences.map(({ startMs }) => ({ kind, startMs })))
    .filter(({ startMs }) => startMs > nowMs)
    .sort((first, second) => first.startMs - second.startMs);
  return nextEvent?.kind ?? null;
}
