import {
  type Coordinates,
  getDayBounds,
  type Interval,
  type Language,
  resolveLanguage,
  resolveLocalSolarLocation,
  roundCoordinates,
  type Settings,
} from "@noonmark/domain";
import type { Adapters, DeviceLocale } from "@noonmark/platform";

import type { SettingsStore } from "../repositories/settingsStore";
import type { ClockStore } from "../stores/clockStore";
import type { LocationStore } from "../stores/locationStore";

export type SyncDependencies = {
  adapters: Adapters;
  settingsStore: SettingsStore;
  clockStore: ClockStore;
  locationStore: LocationStore;
};

/** The inputs of every sync job. All are local to the device: the destination has no effect. */
export type SyncContext = DeviceLocale & {
  nowMs: number;
  dayBounds: Interval;
  coordinates: Coordinates | null;
  language: Language;
  settings: Settings;
};

export function readSyncContext(dependencies: SyncDependencies): SyncContext {
  const { adapters, settingsStore, clockStore, locationStore } = dependencies;
  const settings = settingsStore.settings.get();
  const locale = clockStore.locale.get();
  const nowMs = adapters.clock.getNowMs();

  // The stored position counts as the device's until a lookup fails. Otherwise every launch and
  // background run would move the alerts of a user who allows location to the manual city.
  const storedPosition = settings.lastLocationLookupSucceeded ? settings.lastKnownLocation : null;
  const devicePosition = locationStore.state.get().position ?? storedPosition;
  const location = resolveLocalSolarLocation(devicePosition, settings);

  return {
    ...locale,
    nowMs,
    dayBounds: getDayBounds(nowMs, locale.timeZone),
    coordinates: location && roundCoordinates(location.coordinates),
    language: resolveLanguage(settings.language, locale.languageTags),
    settings,
  };
}

/** Returns a string that changes whenever an input shared by all jobs or one of `values` does. */
export function createSyncKey(context: SyncContext, ...values: unknown[]): string {
  const { dayBounds, timeZone, coordinates, language, uses24HourClock } = context;
  return JSON.stringify([dayBounds, timeZone, coordinates, language, uses24HourClock, values]);
}
