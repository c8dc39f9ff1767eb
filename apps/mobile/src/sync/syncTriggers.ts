import type { AlertSync } from "./alertSync";
import { createSyncKey, readSyncContext, type SyncDependencies } from "./syncContext";
import type { WidgetSync } from "./widgetSync";

// The snapshot covers a year, so it waits until the frame that shows the change has been drawn.
const WIDGET_SYNC_DELAY_MS = 400;

/**
 * Runs each job now and whenever one of its inputs changes. The returned function stops that and
 * runs a delayed job at once, because timers do not fire in the background.
 */
export function startSyncTriggers(
  dependencies: SyncDependencies,
  alertSync: AlertSync,
  widgetSync: WidgetSync,
): () => void {
  const { adapters, settingsStore, clockStore, locationStore } = dependencies;
  let lastAlertKey: string | undefined;
  let lastWidgetKey: string | undefined;
  let cancelWidgetTimer: (() => void) | undefined;

  function runDelayedWidgetSync(): void {
    if (cancelWidgetTimer) {
      cancelWidgetTimer();
      cancelWidgetTimer = undefined;
      void widgetSync.refresh();
    }
  }

  function runChangedJobs(): void {
    const context = readSyncContext(dependencies);
    const { alerts, themeId, liveActivityEnabled } = context.settings;
    const resumeCount = clockStore.resumeCount.get();
    const isRead = settingsStore.isRead();

    const rules = alerts.map(({ enabled, offsetMinutes }) => [enabled, offsetMinutes]);
    const alertKey = createSyncKey(context, resumeCount, isRead, rules);
    if (alertKey !== lastAlertKey) {
      lastAlertKey = alertKey;
      void alertSync.reschedule();
    }

    const widgetKey = createSyncKey(context, resumeCount, isRead, themeId, liveActivityEnabled);
    if (widgetKey !== lastWidgetKey) {
      lastWidgetKey = widgetKey;
      cancelWidgetTimer?.();
      cancelWidgetTimer = adapters.clock.startTimer(runDelayedWidgetSync, WIDGET_SYNC_DELAY_MS);
    }
  }

  const unsubscribers = [
    settingsStore.settings,
    locationStore.state,
    clockStore.minuteMs,
    clockStore.locale,
    clockStore.resumeCount,
  ].map((source) => source.subscribe(runChangedJobs));
  runChangedJobs();

  return () => {
    for (const unsubscribe of unsubscribers) {
      unsubscribe();
    }
    runDelayedWidgetSync();
  };
}
