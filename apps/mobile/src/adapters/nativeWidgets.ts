import type { ExactAlarmAccess, LiveCountdown, WidgetStore } from "@noonmark/platform";

import { getDayCountdownModule } from "../../modules/day-countdown";

export function createLiveCountdown(): LiveCountdown {
  const nativeModule = getDayCountdownModule();
  return {
    start: (endDate) => nativeModule.startLiveCountdown(endDate.getTime()),
    end: () => nativeModule.endLiveCountdown(),
    consumeStopRequest: () => nativeModule.consumeStopRequest(),
  };
}

export function createWidgetStore(): WidgetStore {
  const nativeModule = getDayCountdownModule();
  return { write: (snapshotJson) => nativeModule.writeSnapshot(snapshotJson) };
}

export function createExactAlarmAccess(): ExactAlarmAccess {
  const nativeModule = getDayCountdownModule();
  return {
    isAllowed: () => nativeModule.canScheduleExactAlarms(),
    openSettings: () => nativeModule.openExactAlarmSettings(),
  };
}
