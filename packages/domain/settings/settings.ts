import type { AlertRule } from "../alerts/alertRule";
import type { FactKind } from "../facts/factCursor";
import type { Coordinates, Place } from "../places/place";
import type { ThemeId } from "../theme/themes";
import type { LanguageSetting } from "./language";

export const SETTINGS_SCHEMA_VERSION = 2;

export const PROGRESS_STYLES = ["bar", "ring", "matrix"] as const;
export const COUNTDOWN_MODES = ["remaining", "elapsed"] as const;

export type ProgressStyle = (typeof PROGRESS_STYLES)[number];
export type CountdownMode = (typeof COUNTDOWN_MODES)[number];

export type Settings = {
  schemaVersion: number;
  onboardingCompleted: boolean;
  progressStyle: ProgressStyle;
  countdownMode: CountdownMode;
  themeId: ThemeId;
  language: LanguageSetting;
  liveActivityEnabled: boolean;
  destination: Place | null;
  /** Most recent first. */
  recentDestinations: Place[];
  manualSolarPlace: Place | null;
  lastKnownLocation: (Coordinates & { at: string }) | null;
  /** True when the last foreground lookup returned a position, now in `lastKnownLocation`. */
  lastLocationLookupSucceeded: boolean;
  /** The IDs of the facts shown since the last reset, in order. */
  factCursor: Record<FactKind, number[]>;
  /** The sunrise rule, then the sunset rule. */
  alerts: AlertRule[];
};

export const DEFAULT_SETTINGS: Settings = {
  schemaVersion: SETTINGS_SCHEMA_VERSION,
  onboardingCompleted: false,
  progressStyle: "ring",
  countdownMode: "remaining",
  themeId: "daylightGradient",
  language: "system",
  liveActivityEnabled: false,
  destination: null,
  recentDestinations: [],
  manualSolarPlace: null,
  lastKnownLocation: null,
  lastLocationLookupSucceeded: false,
  factCursor: { solar: [], lunar: [] },
  alerts: [
    { event: "sunrise", enabled: false, offsetMinutes: 0, scheduledIds: [] },
    { event: "sunset", enabled: false, offsetMinutes: 0, scheduledIds: [] },
  ],
};
