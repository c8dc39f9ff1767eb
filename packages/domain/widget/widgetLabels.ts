import type { Language } from "../settings/language";

/** Translated text. Native code replaces {{percent}} with an integer from 0 to 100. */
export type WidgetLabels = {
  leftToday: string;
  sunrise: string;
  sunset: string;
  noSunriseToday: string;
  noSunsetToday: string;
  /** The screen-reader label of the sun marker, with {{percent}}. */
  sunPosition: string;
  /** Replaces sunPosition during polar day. */
  fixedSun: string;
  /** The screen-reader label of the moon marker, with {{percent}}. */
  moonIllumination: string;
  /** The stale state of the Live Activity. */
  dayEnded: string;
  openToRestart: string;
  /** The Android notification. */
  notificationChannel: string;
  notificationTitle: string;
  stop: string;
};

/** Unicode date patterns, which Foundation and java.time both accept. */
export type WidgetPatterns = { time: string; date: string };

const PATTERNS: Record<Language, { time12: string; date: string }> = {
  en: { time12: "h:mm a", date: "MMM d" },
  es: { time12: "h:mm a", date: "d MMM" },
  fr: { time12: "h:mm a", date: "d MMM" },
  de: { time12: "h:mm a", date: "d. MMM" },
  ja: { time12: "aK:mm", date: "M月d日" },
};

export function getWidgetPatterns(language: Language, uses24HourClock: boolean): WidgetPatterns {
  const { time12, date } = PATTERNS[language];
  return { time: uses24HourClock ? "HH:mm" : time12, date };
}
