import { buildWidgetSnapshot } from "@noonmark/domain";
import { MESSAGES } from "@noonmark/i18n";
import type { LiveCountdownStatus } from "@noonmark/platform";

import { createObservable, type Observable } from "../stores/observable";
import { createSerialTask } from "../stores/serialTask";
import { createSyncKey, readSyncContext, type SyncDependencies } from "./syncContext";

export type WidgetSync = {
  /** The result of the last start; null while the live countdown is off. */
  liveCountdownStatus: Observable<LiveCountdownStatus | null>;
  /** Writes the snapshot if an input changed, then restarts or ends the live countdown. */
  refresh: () => Promise<void>;
};

export function createWidgetSync(dependencies: SyncDependencies): WidgetSync {
  const { settingsStore } = dependencies;
  const { widgetStore, liveCountdown, lifecycle } = dependencies.adapters;
  const liveCountdownStatus = createObservable<LiveCountdownStatus | null>(null);
  let writtenSnapshotKey: string | undefined;

  async function writeSnapshot(): Promise<void> {
    const context = readSyncContext(dependencies);
    const { nowMs, timeZone, coordinates, language, uses24HourClock } = context;
    const { themeId } = context.settings;
    const snapshotKey = createSyncKey(context, themeId);
    if (snapshotKey === writtenSnapshotKey || !settingsStore.isFieldKnown("themeId")) {
      return;
    }
    const snapshot = buildWidgetSnapshot({
      nowMs,
      timeZone,
      coordinates,
      themeId,
      language,
      uses24HourClock,
      labels: MESSAGES[language].widget,
    });
    await widgetStore.write(JSON.stringify(snapshot));
    writtenSnapshotKey = snapshotKey;
  }

  async function updateLiveCountdown(): Promise<void> {
    if (!settingsStore.isFieldKnown("liveActivityEnabled")) {
      return;
    }
    if (await liveCountdown.consumeStopRequest()) {
      settingsStore.update({ liveActivityEnabled: false });
    }
    const { settings, dayBounds } = readSyncContext(dependencies);
    if (!settings.liveActivityEnabled) {
      await liveCountdown.end();
      liveCountdownStatus.set(null);
    } else if (lifecycle.isForeground()) {
      // iOS accepts a start only from the foreground.
      liveCountdownStatus.set(await liveCountdown.start(new Date(dayBounds.endMs)));
    }
  }

  const refresh = createSerialTask(async () => {
    // After a failed write the widgets keep the previous snapshot, and the next run writes again.
    await writeSnapshot().catch((error) => console.warn("widgetStore.write failed", error));
    await updateLiveCountdown().catch(() => liveCountdownStatus.set("failed"));
  });

  return { liveCountdownStatus, refresh };
}
