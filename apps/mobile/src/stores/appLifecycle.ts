import { startSyncTriggers } from "../sync/syncTriggers";
import type { AppServices } from "./appServices";
import { setIfChanged } from "./observable";

async function refreshDisplayPreferences(services: AppServices): Promise<void> {
  setIfChanged(services.displayPreferences, await services.adapters.display.getPreferences());
}

/** Loads what the first frame needs. Never rejects: system fonts and defaults take over. */
export async function prepareApp(services: AppServices): Promise<void> {
  void services.solarDayCache.load();
  await Promise.allSettled([
    services.adapters.shell.loadFonts(),
    services.settingsStore.synchronize(),
    refreshDisplayPreferences(services),
  ]);
  services.clockStore.refresh();
}

async function saveBeforeSuspension(services: AppServices): Promise<void> {
  const { settingsStore, alertSync, widgetSync } = services;
  const wasRead = settingsStore.isRead();
  await settingsStore.synchronize();
  // The sync triggers have stopped, so they miss the settings that a retried read returns.
  if (!wasRead && settingsStore.isRead()) {
    await Promise.all([alertSync.reschedule(), widgetSync.refresh()]);
  }
}

function startForegroundWork(services: AppServices): () => void {
  const { adapters, settingsStore, clockStore, locationStore, alertSync, widgetSync } = services;
  const handleDisplayChange = (): void => void refreshDisplayPreferences(services);

  clockStore.start();
  handleDisplayChange();
  void settingsStore.synchronize();
  void locationStore.refresh();
  const unsubscribeFromDisplay = adapters.display.subscribe(handleDisplayChange);
  const stopSyncTriggers = startSyncTriggers(services, alertSync, widgetSync);

  return () => {
    clockStore.stop();
    locationStore.stop();
    unsubscribeFromDisplay();
    stopSyncTriggers();
    void saveBeforeSuspension(services);
  };
}

/** Runs the clock, the location lookup and the sync jobs whenever the app is in the foreground. */
export function startApp(services: AppServices): () => void {
  const { lifecycle } = services.adapters;
  let stopForegroundWork: (() => void) | undefined;

  function handleLifecycleChange(): void {
    if (lifecycle.isForeground()) {
      stopForegroundWork ??= startForegroundWork(services);
    } else {
      stopForegroundWork?.();
      stopForegroundWork = undefined;
    }
  }

  const unsubscribe = lifecycle.subscribe(handleLifecycleChange);
  handleLifecycleChange();
  return () => {
    unsubscribe();
    stopForegroundWork?.();
  };
}
