import { clamp } from "../math/clamp";
import { getDurationMs, type Interval, SECOND_MS } from "./interval";

export const MATRIX_DOT_COUNT = 144;

export type DayProgress = {
  elapsedSeconds: number;
  remainingSeconds: number;
  fraction: number;
  filledDotCount: number;
};

export function getDayProgress(nowMs: number, dayBounds: Interval): DayProgress {
  const daySeconds = getDurationMs(dayBounds) / SECOND_MS;
  const secondsSinceStart = Math.floor((nowMs - dayBounds.startMs) / SECOND_MS);
  const elapsedSeconds = clamp(secondsSinceStart, 0, daySeconds);
  return {
    elapsedSeconds,
    remainingSeconds: daySeconds - elapsedSeconds,
    fraction: elapsedSeconds / daySeconds,
    filledDotCount: Math.floor((MATRIX_DOT_COUNT * elapsedSeconds) / daySeconds),
  };
}

/** Formats a duration as HH:MM:SS. */
export function formatCountdown(totalSeconds: number): string {
  return [Math.floor(totalSeconds / 3600), Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((field) => String(field).padStart(2, "0"))
    .join(":");
}
