import { MINUTE_MS, SECOND_MS } from "@noonmark/domain";
import type { TFunction } from "i18next";

export type QuantityFormatter = {
  /** "2 h 14 min", rounded to the minute. */
  formatDuration: (durationMs: number) => string;
  /** Like `formatDuration`, but in seconds below one minute. */
  formatPreciseDuration: (durationMs: number) => string;
  /** "2 hours 14 minutes", for screen readers. */
  formatSpokenDuration: (durationMs: number) => string;
  formatPercent: (percent: number) => string;
};

type UnitFormatter = (value: number) => string;

export function createQuantityFormatter(t: TFunction<"format">): QuantityFormatter {
  function joinUnits(
    durationMs: number,
    formatHours: UnitFormatter,
    formatMinutes: UnitFormatter,
  ): string {
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return formatMinutes(minutes);
    }
    if (minutes === 0) {
      return formatHours(hours);
    }
    return t("hoursAndMinutes", { hours: formatHours(hours), minutes: formatMinutes(minutes) });
  }

  function formatDuration(durationMs: number): string {
    return joinUnits(
      durationMs,
      (value) => t("short.hours", { value }),
      (value) => t("short.minutes", { value }),
    );
  }

  return {
    formatDuration,
    formatPreciseDuration(durationMs) {
      const seconds = Math.round(durationMs / SECOND_MS);
      return seconds < 60 ? t("short.seconds", { value: seconds }) : formatDuration(durationMs);
    },
    // Hermes lacks Intl.PluralRules, so the singular forms are separate keys.
    formatSpokenDuration: (durationMs) =>
      joinUnits(
        durationMs,
        (value) => (value === 1 ? t("spoken.oneHour") : t("spoken.hours", { value })),
        (value) => (value === 1 ? t("spoken.oneMinute") : t("spoken.minutes", { value })),
      ),
    formatPercent: (percent) => t("percent", { value: percent }),
  };
}
