import { z } from "zod/v3";

import type { AlertRule } from "../alerts/alertRule";
import { findNearestCity, type Place } from "../places";
import type { SolarEventKind } from "../solar/solarEvents";
import { SETTINGS_SCHEMA_VERSION } from "./settings";
import { alertOffsetSchema, latitudeSchema, longitudeSchema } from "./settingsSchema";

const PROGRESS_STYLE_BY_VERSION_1_STYLE = new Map<unknown, string>([
  ["capsule", "bar"],
  ["ring", "ring"],
  ["dots", "matrix"],
]);

const citySchema = z.object({
  name: z.string(),
  country: z.string().catch(""),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  timezone: z.string(),
});

function migrateDestination(destinationCity: unknown): Place | null {
  const { data: city } = citySchema.safeParse(destinationCity);
  if (!city) {
    return null;
  }
  const { name, country, latitude: lat, longitude: lon, timezone: tz } = city;
  // Version 1 stored no ID. A catalog ID lets the name follow the app's language.
  const nearestCity = findNearestCity({ lat, lon }, "en");
  return nearestCity.name === name
    ? { id: nearestCity.id, name, country, lat, lon, tz, source: "catalog" }
    : { id: `${lat},${lon}`, name, country, lat, lon, tz, source: "geocoder" };
}

function migrateAlert(event: SolarEventKind, minutes: unknown): AlertRule {
  const { data: offsetMinutes = 0 } = alertOffsetSchema.safeParse(minutes);
  return { event, enabled: typeof minutes === "number", offsetMinutes, scheduledIds: [] };
}

function convertToCamelCase(snakeCaseName: string): string {
  return snakeCaseName.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase());
}

/** Renames the keys of a version 1 record. The caller validates the values. */
export function migrateVersion1(record: Record<string, unknown>): Record<string, unknown> {
  return {
    schemaVersion: SETTINGS_SCHEMA_VERSION,
    onboardingCompleted: true,
    progressStyle: PROGRESS_STYLE_BY_VERSION_1_STYLE.get(record.style),
    countdownMode: record.showElapsed === true ? "elapsed" : "remaining",
    themeId: typeof record.theme === "string" ? convertToCamelCase(record.theme) : undefined,
    language: record.locale,
    liveActivityEnabled: record.liveActivity,
    destination: migrateDestination(record.destinationCity),
    alerts: [
      migrateAlert("sunrise", record.sunriseAlertMinutes),
      migrateAlert("sunset", record.sunsetAlertMinutes),
    ],
  };
}
