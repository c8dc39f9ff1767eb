import { getDayBounds } from "../day/dayBounds";
import type { Coordinates } from "../places/place";
import type { Language } from "../settings/language";
import { computeSolarDay } from "../solar/solarDay";
import { THEMES, type ThemeId } from "../theme/themes";
import { getWidgetPatterns, type WidgetLabels, type WidgetPatterns } from "./widgetLabels";
import { buildWidgetSolarData, type WidgetSolarData } from "./widgetSolarData";
import { buildWidgetTheme, type WidgetTheme } from "./widgetTheme";

// WidgetSnapshot.swift and WidgetSnapshot.kt reject every other version.
const SCHEMA_VERSION = 1;

export type WidgetSnapshot = {
  schemaVersion: number;
  writtenAt: string;
  /** The events of the date of `writtenAt`. Widgets use `solar`, which outlasts that date. */
  sunrise: string | null;
  sunset: string | null;
  themeId: ThemeId;
  language: Language;
  labels: WidgetLabels;
  patterns: WidgetPatterns;
  theme: WidgetTheme;
  /** null without a location. */
  solar: WidgetSolarData | null;
};

/** `timeZone` and `coordinates` are the device's, never the destination's. */
export function buildWidgetSnapshot(input: {
  nowMs: number;
  timeZone: string;
  coordinates: Coordinates | null;
  themeId: ThemeId;
  language: Language;
  uses24HourClock: boolean;
  labels: WidgetLabels;
}): WidgetSnapshot {
  const { nowMs, timeZone, coordinates, themeId, language, uses24HourClock, labels } = input;
  const today = getDayBounds(nowMs, timeZone);
  const solarDay = coordinates && computeSolarDay(coordinates, today, timeZone);
  return {
    schemaVersion: SCHEMA_VERSION,
    writtenAt: new Date(nowMs).toISOString(),
    sunrise: solarDay?.sunrise ?? null,
    sunset: solarDay?.sunset ?? null,
    themeId,
    language,
    labels,
    patterns: getWidgetPatterns(language, uses24HourClock),
    theme: buildWidgetTheme(THEMES[themeId]),
    solar: coordinates && buildWidgetSolarData(coordinates, today, timeZone),
  };
}
