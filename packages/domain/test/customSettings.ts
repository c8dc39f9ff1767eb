import type { Settings } from "../settings/settings";
import { createPlace } from "./locations";

/** Every field except schemaVersion differs from its default, so a reset is always visible. */
export const CUSTOM_SETTINGS: Settings = {
  schemaVersion: 2,
  onboardingCompleted: true,
  progressStyle: "matrix",
  countdownMode: "elapsed",
  themeId: "nebula",
  language: "ja",
  liveActivityEnabled: true,
  destination: createPlace({ region: "Land Berlin", source: "geocoder" }),
  recentDestinations: [createPlace({ id: "1" }), createPlace({ id: "2" })],
  manualSolarPlace: createPlace(),
  lastKnownLocation: { lat: 47.61, lon: -122.33, at: "2027-01-10T08:00:00.000Z" },
  lastLocationLookupSucceeded: true,
  factCursor: { solar: [3, 0], lunar: [14] },
  alerts: [
    { event: "sunrise", enabled: true, offsetMinutes: -15, scheduledIds: ["sunrise-1"] },
    { event: "sunset", enabled: true, offsetMinutes: 120, scheduledIds: [] },
  ],
};
