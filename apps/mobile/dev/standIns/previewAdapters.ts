import type { Adapters, KeyValueStorage, LiveCountdownStatus } from "@noonmark/platform";

import { createStorage } from "../../src/adapters/storage";
import { createFakeAlertScheduler } from "../../test/fakes/fakeAlertScheduler";
import {
  createFakeExactAlarms,
  createFakeHaptics,
  createFakeLiveCountdown,
  createFakeWidgetStore,
} from "../../test/fakes/recordingFakes";
import type { PreviewParameters } from "../previewParameters";
import { createPreviewScreenReader } from "./browserAccessibility";
import {
  createPreviewBackButton,
  createPreviewClock,
  createPreviewDisplay,
  createPreviewLifecycle,
  createPreviewLocalization,
  createPreviewShell,
} from "./browserSystem";
import { createPreviewGeocoder, createPreviewLocation } from "./previewLocation";

function createPreviewStorage({ storage }: PreviewParameters): KeyValueStorage {
  const rejectWrite = (): Promise<void> =>
    Promise.reject(new Error("The preview was started with storage=full"));
  return storage === "full" ? { ...createStorage(), set: rejectWrite } : createStorage();
}

export function createPreviewAdapters(parameters: PreviewParameters): Adapters {
  const alertScheduler = createFakeAlertScheduler();
  alertScheduler.permission = parameters.notifications === "denied" ? "denied" : "granted";
  const exactAlarms = createFakeExactAlarms();
  exactAlarms.allowed = parameters.exactAlarms !== "denied";
  const liveCountdown = createFakeLiveCountdown();
  liveCountdown.startStatus = (parameters.liveCountdown ?? "started") as LiveCountdownStatus;

  return {
    alertScheduler,
    backButton: createPreviewBackButton(),
    clock: createPreviewClock(parameters),
    display: createPreviewDisplay(parameters),
    exactAlarms,
    geocoder: createPreviewGeocoder(parameters),
    haptics: createFakeHaptics(),
    lifecycle: createPreviewLifecycle(),
    liveCountdown,
    localization: createPreviewLocalization(parameters),
    location: createPreviewLocation(parameters),
    screenReader: createPreviewScreenReader(),
    shell: createPreviewShell(),
    storage: createPreviewStorage(parameters),
    widgetStore: createFakeWidgetStore(),
  };
}
