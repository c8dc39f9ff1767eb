import { MINUTE_MS } from "./interval";
import { listTimeZoneNames } from "./timeZoneAliases";

// Constructing a formatter costs far more than using one. null marks a rejected zone.
const formatterCache = new Map<string, Intl.DateTimeFormat | null>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  for (const name of listTimeZoneNames(timeZone)) {
    try {
      return new Intl.DateTimeFormat("en-US", {
        timeZone: name,
        hour12: false,
        year: "numeric",
        month: "numeric",
        day: "numeric",
        hour: "numeric",
        minute: "numeric",
      });
    } catch {
      // Intl throws a RangeError for a name that this platform lacks; the next alias may exist.
    }
  }
  return null;
}

function getFormatter(timeZone: string): Intl.DateTimeFormat | null {
  let formatter = formatterCache.get(timeZone);
  if (formatter === undefined) {
    formatter = createFormatter(timeZone);
    formatterCache.set(timeZone, formatter);
  }
  return formatter;
}

/** True when the platform accepts `timeZone` or one of its aliases. */
export function isTimeZoneSupported(timeZone: string): boolean {
  return getFormatter(timeZone) !== null;
}

/** Returns the minutes by which `timeZone` is ahead of UTC at `epochMs`. */
export function getUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  // Hermes on iOS mislabels formatToParts() output, so the fields are parsed from format().
  const fields = getFormatter(timeZone)?.format(epochMs).match(/\d+/g);
  if (!fields) {
    throw new RangeError(`Unsupported timeZone "${timeZone}"`);
  }
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = fields.map(Number);
  // With hour12: false, some engines print the first hour of the day as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

/**
 * Returns a Date whose UTC fields are the wall clock of `timeZone` at `epochMs`.
 * Hermes caches the device UTC offset, so local Date getters are never used.
 */
export function getWallClock(epochMs: number, timeZone: string): Date {
  return new Date(epochMs + getUtcOffsetMinutes(epochMs, timeZone) * MINUTE_MS);
}

/** Returns the civil date as YYYY-MM-DD. */
export function getCivilDate(epochMs: number, timeZone: string): string {
  return getWallClock(epochMs, timeZone).toISOString().slice(0, 10);
}

/** Formats an offset as UTC, UTC+9, UTC+5:45 or UTC−3:30. */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) {
    return "UTC";
  }
  const sign = offsetMinutes > 0 ? "+" : "−";
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${sign}${hours}${minutes === 0 ? "" : `:${String(minutes).padStart(2, "0")}`}`;
}
