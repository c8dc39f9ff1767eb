import { getWallClock, type Interval, type Language, roundToMinute } from "@noonmark/domain";
import type { TFunction } from "i18next";

export type ClockFormatter = {
  /** Rounds to the nearest minute and uses the UTC offset at that instant. */
  formatTime: (epochMs: number, timeZone: string) => string;
  formatTimeRange: (interval: Interval, timeZone: string) => string;
  /** Formats an axis label for `hour` 0 to 24: "6" or "6 AM". */
  formatHour: (hour: number) => string;
  /** Formats a label of a column of times: "06" or "6 AM", with minutes only when they are not 0. */
  formatColumnTime: (epochMs: number, timeZone: string) => string;
};

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

// Intl is not used here: its 12-hour output contains U+202F, which Outfit lacks.
export function createClockFormatter(
  t: TFunction<"format">,
  language: Language,
  uses24HourClock: boolean,
): ClockFormatter {
  function convertTo12Hour(hour: number): number {
    // Japanese counts the first hour of each half day as 0.
    return hour % 12 || (language === "ja" ? 0 : 12);
  }

  function formatWallClock(wallClock: Date): string {
    const hour = wallClock.getUTCHours();
    const minutes = padToTwoDigits(wallClock.getUTCMinutes());
    return uses24HourClock
      ? `${padToTwoDigits(hour)}:${minutes}`
      : t(hour < 12 ? "timeAm" : "timePm", { time: `${convertTo12Hour(hour)}:${minutes}` });
  }

  function formatTime(epochMs: number, timeZone: string): string {
    return formatWallClock(getWallClock(roundToMinute(epochMs), timeZone));
  }

  function formatHour(hour: number): string {
    return uses24HourClock
      ? String(hour)
      : t(hour % 24 < 12 ? "hourAm" : "hourPm", { hour: convertTo12Hour(hour) });
  }

  return {
    formatTime,
    formatHour,
    formatTimeRange: ({ startMs, endMs }, timeZone) =>
      t("timeRange", { start: formatTime(startMs, timeZone), end: formatTime(endMs, timeZone) }),
    formatColumnTime(epochMs, timeZone) {
      const wallClock = getWallClock(roundToMinute(epochMs), timeZone);
      if (wallClock.getUTCMinutes() !== 0) {
        return formatWallClock(wallClock);
      }
      const hour = wallClock.getUTCHours();
      return uses24HourClock ? padToTwoDigits(hour) : formatHour(hour);
    },
  };
}
