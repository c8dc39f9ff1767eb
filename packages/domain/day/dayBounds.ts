import { DAY_MS, floorToMinute, HOUR_MS, type Interval, MINUTE_MS } from "./interval";
import { getUtcOffsetMinutes, getWallClock } from "./timeZone";

/** The UTC offsets around an instant. Without a transition both offsets are equal. */
type OffsetWindow = { offsetBeforeMs: number; offsetAfterMs: number; transitionMs: number };

// Covers a 26-hour day in both directions. No zone has two transitions within 60 hours.
const WINDOW_RADIUS_MS = 30 * HOUR_MS;

function getOffsetWindow(centerMs: number, timeZone: string): OffsetWindow {
  let lowMs = floorToMinute(centerMs) - WINDOW_RADIUS_MS;
  let highMs = floorToMinute(centerMs) + WINDOW_RADIUS_MS;
  const offsetBefore = getUtcOffsetMinutes(lowMs, timeZone);
  const offsetAfter = getUtcOffsetMinutes(highMs, timeZone);

  while (offsetBefore !== offsetAfter && highMs - lowMs > MINUTE_MS) {
    const middleMs = floorToMinute((lowMs + highMs) / 2);
    if (getUtcOffsetMinutes(middleMs, timeZone) === offsetBefore) {
      lowMs = middleMs;
    } else {
      highMs = middleMs;
    }
  }
  return {
    offsetBeforeMs: offsetBefore * MINUTE_MS,
    offsetAfterMs: offsetAfter * MINUTE_MS,
    transitionMs: highMs,
  };
}

/** Returns the first instant at which the wall clock reads `wallClockMs` or later. */
function findFirstInstant(wallClockMs: number, window: OffsetWindow): number {
  const beforeTransitionMs = wallClockMs - window.offsetBeforeMs;
  return beforeTransitionMs < window.transitionMs
    ? beforeTransitionMs
    : Math.max(window.transitionMs, wallClockMs - window.offsetAfterMs);
}

function getWallClockMs(epochMs: number, window: OffsetWindow): number {
  return epochMs + (epochMs < window.transitionMs ? window.offsetBeforeMs : window.offsetAfterMs);
}

function floorToDay(wallClockMs: number): number {
  return Math.floor(wallClockMs / DAY_MS) * DAY_MS;
}

/** Returns the civil day of `timeZone` that contains `nowMs`. It lasts 22 to 26 hours. */
export function getDayBounds(nowMs: number, timeZone: string): Interval {
  const window = getOffsetWindow(nowMs, timeZone);
  const midnightMs = floorToDay(getWallClockMs(nowMs, window));
  return {
    startMs: findFirstInstant(midnightMs, window),
    endMs: findFirstInstant(midnightMs + DAY_MS, window),
  };
}

/** Returns the civil day `dayCount` days after `dayBounds`; a negative count goes back. */
export function addDays(dayBounds: Interval, dayCount: number, timeZone: string): Interval {
  // Stepping from midday keeps a DST shift from crossing a date boundary.
  return getDayBounds(dayBounds.startMs + dayCount * DAY_MS + 12 * HOUR_MS, timeZone);
}

/** Returns the number of civil dates from `fromMs` to `toMs`: 0 for today, 1 for tomorrow. */
export function countDaysBetween(fromMs: number, toMs: number, timeZone: string): number {
  const fromDateMs = floorToDay(getWallClock(fromMs, timeZone).getTime());
  const toDateMs = floorToDay(getWallClock(toMs, timeZone).getTime());
  return (toDateMs - fromDateMs) / DAY_MS;
}

export type HourMark = { hour: number; epochMs: number };

/** Returns the instants at which the wall clock first reads 0 to 24. Skipped hours are absent. */
export function listHourMarks(dayBounds: Interval, timeZone: string): HourMark[] {
  const window = getOffsetWindow(dayBounds.startMs, timeZone);
  const midnightMs = floorToDay(getWallClockMs(dayBounds.startMs, window));
  return Array.from({ length: 25 }, (_, hour) => ({
    hour,
    epochMs: findFirstInstant(midnightMs + hour * HOUR_MS, window),
  })).filter(
    ({ hour, epochMs }) =>
      hour === 24 || getWallClockMs(epochMs, window) === midnightMs + hour * HOUR_MS,
  );
}
