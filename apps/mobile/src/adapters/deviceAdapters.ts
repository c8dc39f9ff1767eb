import type { Adapters } from "@noonmark/platform";

import { createAlertScheduler } from "./alertScheduler";
import { createAppShell } from "./appShell";
import { createHaptics } from "./haptics";
import { createLocalization } from "./localization";
import { createLocationProvider } from "./locationProvider";
import { createExactAlarmAccess, createLiveCountdown, createWidgetStore } from "./nativeWidgets";
import { createOpenMeteoGeocoder } from "./openMeteoGeocoder";
import {
  createAppLifecycle,
  createBackButton,
  createDisplay,
  createScreenReader,
} from "./reactNativeSystem";
import { createStorage } from "./storage";
import { createSystemClock } from "./systemClock";

export function createDeviceAdapters(): Adapters {
  return {
    alertScheduler: createAlertScheduler(),
    backButton: createBackButton(),
    clock: createSystemClock(),
    display: createDisplay(),
    exactAlarms: createExactAlarmAccess(),
    geocoder: createOpenMeteoGeocoder(),
    haptics: createHaptics(),
    lifecycle: createAppLifecycle(),
    liveCountdown: createLiveCountdown(),
    localization: createLocalization(),
    location: createLocationProvider(),
    screenReader: createScreenReader(),
    shell: createAppShell(),
    storage: createStorage(),
    widgetStore: createWidgetStore(),
  };
}
