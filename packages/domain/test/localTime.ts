import { roundToMinute } from "../day/interval";
import { getWallClock } from "../day/timeZone";

/** Formats an instant as "YYYY-MM-DD HH:mm" in `timeZone`, rounded to the nearest minute. */
export function formatLocalTime(epochMs: number, timeZone: string): string {
  return getWallClock(roundToMinute(epochMs), timeZone)
    .toISOString()
    .slice(0, 16)
    .replace("T", " ");
}
