import { clamp } from "../math/clamp";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** `endMs` is exclusive. */
export type Interval = { startMs: number; endMs: number };

export function getDurationMs(interval: Interval): number {
  return interval.endMs - interval.startMs;
}

export function containsInstant(interval: Interval, epochMs: number): boolean {
  return epochMs >= interval.startMs && epochMs < interval.endMs;
}

/** Returns the position of `epochMs` in `interval`, clamped to 0..1. */
export function getIntervalFraction(interval: Interval, epochMs: number): number {
  return clamp((epochMs - interval.startMs) / getDurationMs(interval), 0, 1);
}

export function floorToMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

export function roundToMinute(epochMs: number): number {
  return Math.round(epochMs / MINUTE_MS) * MINUTE_MS;
}

/** Returns the parts of `intervals` that lie within `bounds`. */
export function clipIntervals(intervals: Interval[], bounds: Interval): Interval[] {
  return intervals
    .filter(({ startMs, endMs }) => startMs < bounds.endMs && endMs > bounds.startMs)
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }));
}

export function getMidpointMs(interval: Interval): number {
  return (interval.startMs + interval.endMs) / 2;
}
