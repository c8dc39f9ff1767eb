import { HOUR_MS } from "../day/interval";
import { getWallClock } from "../day/timeZone";
import type { SkyArc } from "../solar/skyArc";
import type { Theme } from "./themes";

export const MINUTES_PER_DAY = 1440;
export const SUNRISE_STOP_MINUTE = 360;
const SUNSET_STOP_MINUTE = 1080;

const QUARTER_DAY_MINUTES = 360;
const MAX_RAMP_MS = 6 * HOUR_MS;

/**
 * Maps an instant on `arc` to the palette so that sunrise is minute 360 and sunset is minute 1080.
 * An arc longer than 12 hours holds the noon or midnight color between two 6-hour ramps, which
 * keeps twilight at its natural length and gives polar day and night the day and night colors.
 */
export function getSolarPaletteMinute(arc: SkyArc, nowMs: number): number {
  const sincePreviousMs = nowMs - arc.previousEvent.epochMs;
  const untilNextMs = arc.nextEvent.epochMs - nowMs;
  const rampMs = Math.min(MAX_RAMP_MS, (sincePreviousMs + untilNextMs) / 2);
  const firstRampFraction = Math.min(1, sincePreviousMs / rampMs);
  const secondRampFraction = Math.max(0, 1 - untilNextMs / rampMs);
  const startMinute = arc.body === "sun" ? SUNRISE_STOP_MINUTE : SUNSET_STOP_MINUTE;
  const offsetMinutes = (firstRampFraction + secondRampFraction) * QUARTER_DAY_MINUTES;
  return (startMinute + offsetMinutes) % MINUTES_PER_DAY;
}

/** Returns the position among the stops of `theme`. `arc` is null without a location. */
export function getPaletteMinute(
  theme: Theme,
  arc: SkyArc | null,
  nowMs: number,
  timeZone: string,
): number {
  if (theme.solarAware && arc) {
    return getSolarPaletteMinute(arc, nowMs);
  }
  const wallClock = getWallClock(nowMs, timeZone);
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

/** True between the sunrise and sunset stops, which stand for 06:00 and 18:00 without a location. */
export function isDaytimeMinute(paletteMinute: number): boolean {
  return paletteMinute >= SUNRISE_STOP_MINUTE && paletteMinute < SUNSET_STOP_MINUTE;
}
