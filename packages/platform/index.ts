import type { AlertScheduler, ExactAlarmAccess } from "./alerts";
import type {
  AppLifecycle,
  AppShell,
  BackButton,
  Clock,
  Display,
  Haptics,
  KeyValueStorage,
  Localization,
  ScreenReader,
} from "./device";
import type { Geocoder, LocationProvider } from "./location";
import type { LiveCountdown, WidgetStore } from "./widgets";

export type * from "./alerts";
export type * from "./device";
export type * from "./location";
export type * from "./widgets";

/** Everything that the app needs from a device. An entry point passes one set to `<App>`. */
export type Adapters = {
  alertScheduler: AlertScheduler;
  backButton: BackButton;
  clock: Clock;
  display: Display;
  exactAlarms: ExactAlarmAccess;
  geocoder: Geocoder;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  liveCountdown: LiveCountdown;
  localization: Localization;
  location: LocationProvider;
  screenReader: ScreenReader;
  shell: AppShell;
  storage: KeyValueStorage;
  widgetStore: WidgetStore;
};
