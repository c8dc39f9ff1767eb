import type { LanguageSetting, Place, ThemeId } from "@noonmark/domain";
import { DateTime } from "luxon";

// What the app must do, written without its stores, its sync jobs or its calculations.

export type ModelSettings = {
  themeId: ThemeId;
  language: LanguageSetting;
  liveActivityEnabled: boolean;
  destination: Place | null;
  manualSolarPlace: Place | null;
  /** The offset of the alert in minutes; null when it is off. */
  sunrise: number | null;
  sunset: number | null;
  lastKnownLocation: Place | null;
  lastLocationLookupSucceeded: boolean;
};

/** The inputs at the last update of the alerts or the snapshot. */
export type SyncInputs = {
  settings: ModelSettings;
  city: Place | null;
  timeZone: string;
  nowMs: number;
};

export type AppModel = {
  timeZone: string;
  /** null while the device returns no fix. */
  deviceCity: Place | null;
  isLocationAllowed: boolean;
  areNotificationsAllowed: boolean;
  failsReads: boolean;
  failsWrites: boolean;
  isStopRequested: boolean;
  stored: ModelSettings;
  process: { isRead: boolean; unsaved: Partial<ModelSettings>; position: Place | null };
  isForeground: boolean;
  alerts: SyncInputs | null;
  snapshot: SyncInputs | null;
  liveCountdownEndMs: number | null;
};

const DEFAULTS: ModelSettings = {
  themeId: "daylightGradient",
  language: "system",
  liveActivityEnabled: false,
  destination: null,
  manualSolarPlace: null,
  sunrise: null,
  sunset: null,
  lastKnownLocation: null,
  lastLocationLookupSucceeded: false,
};

export function createProcessModel(): AppModel["process"] {
  return { isRead: false, unsaved: {}, position: null };
}

export function createAppModel(deviceCity: Place, stored: ModelSettings): AppModel {
  return {
    timeZone: deviceCity.tz,
    deviceCity,
    isLocationAllowed: true,
    areNotificationsAllowed: true,
    failsReads: false,
    failsWrites: false,
    isStopRequested: false,
    stored,
    process: createProcessModel(),
    isForeground: false,
    alerts: null,
    snapshot: null,
    liveCountdownEndMs: null,
  };
}

export function getCurrentSettings({ stored, process }: AppModel): ModelSettings {
  return { ...(process.isRead ? stored : DEFAULTS), ...process.unsaved };
}

/** Reads unless a read has succeeded, then writes `changes` with the earlier unsaved ones. */
export function saveSettings(model: AppModel, changes: Partial<ModelSettings> = {}): void {
  const { process } = model;
  Object.assign(process.unsaved, changes);
  process.isRead ||= !model.failsReads;
  if (process.isRead && !model.failsWrites) {
    model.stored = getCurrentSettings(model);
    process.unsaved = {};
  }
}

export function lookUpPosition(model: AppModel, reachesTimeout: boolean): void {
  const { process, deviceCity, isLocationAllowed } = model;
  process.position = isLocationAllowed ? (deviceCity ?? process.position) : null;
  if (isLocationAllowed && deviceCity) {
    saveSettings(model, { lastKnownLocation: deviceCity, lastLocationLookupSucceeded: true });
  } else if (!process.position && (reachesTimeout || !isLocationAllowed)) {
    saveSettings(model, { lastLocationLookupSucceeded: false });
  }
}

/** Updates each output whose setting was read or has been changed since the launch. */
export function syncOutputs(model: AppModel, nowMs: number): void {
  const { process, timeZone } = model;
  const isKnown = (field: keyof ModelSettings): boolean =>
    process.isRead || field in process.unsaved;
  if (model.isStopRequested && isKnown("liveActivityEnabled")) {
    model.isStopRequested = false;
    saveSettings(model, { liveActivityEnabled: false });
  }

  const settings = getCurrentSettings(model);
  const { manualSolarPlace, lastKnownLocation, lastLocationLookupSucceeded } = settings;
  const fallbackCity = lastLocationLookupSucceeded ? lastKnownLocation : manualSolarPlace;
  const city = process.position ?? fallbackCity ?? lastKnownLocation;
  const inputs = { settings, city, timeZone, nowMs };

  if (isKnown("sunrise") || isKnown("sunset")) {
    model.alerts = model.areNotificationsAllowed ? inputs : null;
  }
  if (isKnown("themeId")) {
    model.snapshot = inputs;
  }
  if (isKnown("liveActivityEnabled") && !settings.liveActivityEnabled) {
    model.liveCountdownEndMs = null;
  } else if (settings.liveActivityEnabled && model.isForeground) {
    model.liveCountdownEndMs =
      DateTime.fromMillis(nowMs, { zone: timeZone }).endOf("day").toMillis() + 1;
  }
}
