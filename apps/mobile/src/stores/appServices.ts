import type { Adapters, DisplayPreferences } from "@noonmark/platform";

import { createSettingsStore } from "../repositories/settingsStore";
import { createSolarDayCache, type SolarDayCache } from "../repositories/solarDayCache";
import { type AlertSync, createAlertSync } from "../sync/alertSync";
import type { SyncDependencies } from "../sync/syncContext";
import { createWidgetSync, type WidgetSync } from "../sync/widgetSync";
import { createClockStore } from "./clockStore";
import { createLocationStore } from "./locationStore";
import { createObservable, type WritableObservable } from "./observable";

export type AppServices = SyncDependencies & {
  displayPreferences: WritableObservable<DisplayPreferences>;
  solarDayCache: SolarDayCache;
  alertSync: AlertSync;
  widgetSync: WidgetSync;
};

const servicesByAdapters = new WeakMap<Adapters, AppServices>();

function createAppServices(adapters: Adapters): AppServices {
  const settingsStore = createSettingsStore(adapters.storage);
  const dependencies = {
    adapters,
    settingsStore,
    clockStore: createClockStore(adapters),
    locationStore: createLocationStore(adapters, settingsStore),
  };
  return {
    ...dependencies,
    displayPreferences: createObservable<DisplayPreferences>({
      colorScheme: "light",
      fontScale: 1,
      reduceMotion: false,
    }),
    solarDayCache: createSolarDayCache(adapters.storage),
    alertSync: createAlertSync(dependencies),
    widgetSync: createWidgetSync(dependencies),
  };
}

/**
 * Returns the one set of services for `adapters`. The screens and the background task share it,
 * which keeps their settings writes and their scheduling in order.
 */
export function getAppServices(adapters: Adapters): AppServices {
  const services = servicesByAdapters.get(adapters) ?? createAppServices(adapters);
  servicesByAdapters.set(adapters, services);
  return services;
}
