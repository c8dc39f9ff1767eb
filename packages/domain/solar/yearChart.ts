import { clipIntervals, DAY_MS, getIntervalFraction, MINUTE_MS } from "../day/interval";
import { getUtcOffsetMinutes, getWallClock } from "../day/timeZone";
import type { Coordinates } from "../places/place";
import { createSolarTable, listCrossings, listIntervalsAbove } from "./altitudeCrossings";
import { getSolstices } from "./solstice";

/** A part of a day on the wall clock: 0 is 00:00 and 1 is 24:00. */
export type DayRange = { start: number; end: number };

export type YearChartDay = { twilight: DayRange[]; daylight: DayRange[] };

export type YearChart = {
  /** One entry per date; index 0 is 1 January. */
  days: YearChartDay[];
  solstices: { epochMs: number; dayIndex: number }[];
};

export type YearPosition = { year: number; dayIndex: number; dayCount: number };

function countDaysInYear(year: number): number {
  return (Date.UTC(year + 1, 0, 1) - Date.UTC(year, 0, 1)) / DAY_MS;
}

export function getYearPosition(epochMs: number, timeZone: string): YearPosition {
  const wallClock = getWallClock(epochMs, timeZone);
  const year = wallClock.getUTCFullYear();
  return {
    year,
    dayIndex: Math.floor((wallClock.getTime() - Date.UTC(year, 0, 1)) / DAY_MS),
    dayCount: countDaysInYear(year),
  };
}

export function computeYearChart(
  coordinates: Coordinates,
  year: number,
  timeZone: string,
): YearChart {
  const yearStartMs = Date.UTC(year, 0, 1);
  const interval = { startMs: yearStartMs - DAY_MS, endMs: Date.UTC(year + 1, 0, 2) };
  const table = createSolarTable(coordinates, interval);
  const twilight = listIntervalsAbove(listCrossings(table, "twilight"), interval);
  const daylight = listIntervalsAbove(listCrossings(table, "horizon"), interval);

  const days: YearChartDay[] = [];
  let offsetMs = getUtcOffsetMinutes(yearStartMs, timeZone) * MINUTE_MS;
  for (let dayIndex = 0; dayIndex < countDaysInYear(year); dayIndex++) {
    const wallMidnightMs = yearStartMs + dayIndex * DAY_MS;
    // The offset at local noon applies to the whole column, so DST shows as a step between dates.
    offsetMs = getUtcOffsetMinutes(wallMidnightMs + DAY_MS / 2 - offsetMs, timeZone) * MINUTE_MS;
    const column = {
      startMs: wallMidnightMs - offsetMs,
      endMs: wallMidnightMs - offsetMs + DAY_MS,
    };
    const listRanges = (intervals: typeof daylight): DayRange[] =>
      clipIntervals(intervals, column).map(({ startMs, endMs }) => ({
        start: getIntervalFraction(column, startMs),
        end: getIntervalFraction(column, endMs),
      }));
    days.push({ twilight: listRanges(twilight), daylight: listRanges(daylight) });
  }

  const solstices = Object.values(getSolstices(year)).map((epochMs) => ({
    epochMs,
    dayIndex: getYearPosition(epochMs, timeZone).dayIndex,
  }));
  return { days, solstices };
}
