import * as z from "zod/mini";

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

export const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));
export const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));

export const alertOffsetSchema = z
  .int()
  .check(
    z.gte(-MAX_ALERT_OFFSET_MINUTES),
    z.lte(MAX_ALERT_OFFSET_MINUTES),
    z.multipleOf(ALERT_OFFSET_STEP_MINUTES),
  );

const placeSchema = z.object({
  id: z.string(),
  name: z.string().check(z.minLength(1)),
  country: z.string(),
  region: z.optional(z.string()),
  lat: latitudeSchema,
  lon: longitudeSchema,
  tz: z.string().check(z.minLength(1)),
  source: z.enum(["catalog", "geocoder"]),
});

const alertRuleSchema = z.object({
  event: z.enum(["sunrise", "sunset"]),
  enabled: z.catch(z.boolean(), false),
  offsetMinutes: z.catch(alertOffsetSchema, 0),
  scheduledIds: z.catch(z.array(z.string()), []),
});

/** Parses an array by dropping its invalid items, then passes the rest to `normalize`. */
function createListSchema<Item>(
  itemSchema: z.ZodMiniType<Item>,
  normalize: (items: Item[]) => Item[],
): z.ZodMiniType<Item[]> {
  return z.pipe(
    z.catch(z.array(z.catch(z.nullable(itemSchema), null)), []),
    z.transform((items) => normalize(items.filter((item): item is Item => item !== null))),
  );
}

function completeAlertRules(rules: AlertRule[]): AlertRule[] {
  return defaults.alerts.map(
    (defaultRule) => rules.find(({ event }) => event === defaultRule.event) ?? defaultRule,
  );
}

const factIdsSchema = createListSchema(z.int().check(z.gte(0), z.lt(FACT_COUNT)), (ids) => [
  ...new Set(ids),
]);

/** Every field has its own fallback, so one invalid value never resets another. */
export const settingsSchema: z.ZodMiniType<Settings> = z.object({
  schemaVersion: z.catch(z.int().check(z.gte(SETTINGS_SCHEMA_VERSION)), defaults.schemaVersion),
  onboardingCompleted: z.catch(z.boolean(), defaults.onboardingCompleted),
  progressStyle: z.catch(z.enum(PROGRESS_STYLES), defaults.progressStyle),
  countdownMode: z.catch(z.enum(COUNTDOWN_MODES), defaults.countdownMode),
  themeId: z.catch(z.enum(THEME_IDS), defaults.themeId),
  language: z.catch(z.enum(["system", ...LANGUAGES]), defaults.language),
  liveActivityEnabled: z.catch(z.boolean(), defaults.liveActivityEnabled),
  destination: z.catch(z.nullable(placeSchema), null),
  recentDestinations: createListSchema(placeSchema, (places) =>
    places.slice(0, MAX_RECENT_DESTINATION_COUNT),
  ),
  manualSolarPlace: z.catch(z.nullable(placeSchema), null),
  lastKnownLocation: z.catch(
    z.nullable(
      z.object({ lat: latitudeSchema, lon: longitudeSchema, at: z.iso.datetime({ offset: true }) }),
    ),
    null,
  ),
  lastLocationLookupSucceeded: z.catch(z.boolean(), defaults.lastLocationLookupSucceeded),
  factCursor: z.catch(
    z.object({ solar: factIdsSchema, lunar: factIdsSchema }),
    defaults.factCursor,
  ),
  alerts: createListSchema(alertRuleSchema, completeAlertRules),
});
