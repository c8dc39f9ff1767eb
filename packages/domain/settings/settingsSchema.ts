import { z } from "zod/v3";

import {
  ALERT_OFFSET_STEP_MINUTES,
  type AlertRule,
  MAX_ALERT_OFFSET_MINUTES,
} from "../alerts/alertRule";
import { FACT_COUNT } from "../facts/factCursor";
import { THEME_IDS } from "../theme/themes";
import { LANGUAGES } from "./language";
import { MAX_RECENT_DESTINATION_COUNT } from "./recentDestinations";
import {
  COUNTDOWN_MODES,
  DEFAULT_SETTINGS as defaults,
  PROGRESS_STYLES,
  SETTINGS_SCHEMA_VERSION,
  type Settings,
} from "./settings";

type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const alertOffsetSchema = z
  .number()
  .int()
  .min(-MAX_ALERT_OFFSET_MINUTES)
  .max(MAX_ALERT_OFFSET_MINUTES)
  .multipleOf(ALERT_OFFSET_STEP_MINUTES);

const placeSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  country: z.string(),
  region: z.string().optional(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  tz: z.string().min(1),
  source: z.enum(["catalog", "geocoder"]),
});

const alertRuleSchema = z.object({
  event: z.enum(["sunrise", "sunset"]),
  enabled: z.boolean().catch(false),
  offsetMinutes: alertOffsetSchema.catch(0),
  scheduledIds: z.array(z.string()).catch([]),
});

/** Parses an array by dropping its invalid items. Anything else becomes an empty array. */
function createListSchema<Item>(itemSchema: Schema<Item>): Schema<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .catch([])
    .transform((items) => items.filter((item): item is Item => item !== null));
}

function completeAlertRules(rules: AlertRule[]): AlertRule[] {
  return defaults.alerts.map(
    (defaultRule) => rules.find(({ event }) => event === defaultRule.event) ?? defaultRule,
  );
}

const factIdsSchema = createListSchema(z.number().int().min(0).lt(FACT_COUNT)).transform((ids) => [
  ...new Set(ids),
]);

/** Every field has its own fallback, so one invalid value never resets another. */
export const settingsSchema: Schema<Settings> = z.object({
  schemaVersion: z.number().int().safe().min(SETTINGS_SCHEMA_VERSION).catch(defaults.schemaVersion),
  onboardingCompleted: z.boolean().catch(defaults.onboardingCompleted),
  progressStyle: z.enum(PROGRESS_STYLES).catch(defaults.progressStyle),
  countdownMode: z.enum(COUNTDOWN_MODES).catch(defaults.countdownMode),
  themeId: z.enum(THEME_IDS).catch(defaults.themeId),
  language: z.enum(["system", ...LANGUAGES]).catch(defaults.language),
  liveActivityEnabled: z.boolean().catch(defaults.liveActivityEnabled),
  destination: placeSchema.nullable().catch(null),
  recentDestinations: createListSchema(placeSchema).transform((places) =>
    places.slice(0, MAX_RECENT_DESTINATION_COUNT),
  ),
  manualSolarPlace: placeSchema.nullable().catch(null),
  lastKnownLocation: z
    .object({
      lat: latitudeSchema,
      lon: longitudeSchema,
      at: z.string().datetime({ offset: true }),
    })
    .nullable()
    .catch(null),
  lastLocationLookupSucceeded: z.boolean().catch(defaults.lastLocationLookupSucceeded),
  factCursor: z.object({ solar: factIdsSchema, lunar: factIdsSchema }).catch(defaults.factCursor),
  alerts: createListSchema(alertRuleSchema).transform(completeAlertRules),
});
