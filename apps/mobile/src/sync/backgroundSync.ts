import type { Adapters } from "@noonmark/platform";

import { getAppServices } from "../stores/appServices";

/** Extends the alert plan and the widget snapshot from stored coordinates. Needs no screen. */
export async function runBackgroundSync(adapters: Adapters): Promise<void> {
  const { settingsStore, clockStore, alertSync, widgetSync } = getAppServices(adapters);
  clockStore.refresh();
  await settingsStore.synchronize();
  await Promise.all([alertSync.reschedule(), widgetSync.refresh()]);
  // The system may suspend the process as soon as this promise resolves.
  await settingsStore.synchronize();
}
