import type {
  AppLifecycle,
  AppShell,
  BackButton,
  DeviceLocale,
  Display,
  DisplayPreferences,
  Localization,
  ScreenReader,
} from "@noonmark/platform";

type EventSource<Result> = {
  listeners: Set<() => Result>;
  subscribe: (listener: () => Result) => () => void;
};

function createEventSource<Result>(): EventSource<Result> {
  const listeners = new Set<() => Result>();
  return {
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function emitEvent<Result>({ listeners }: EventSource<Result>): Result[] {
  return [...listeners].map((listener) => listener());
}

export type FakeLifecycle = AppLifecycle &
  EventSource<void> & { setForeground: (isForeground: boolean) => void };

export function createFakeLifecycle(): FakeLifecycle {
  const source = createEventSource<void>();
  let isInForeground = true;
  return {
    ...source,
    isForeground: () => isInForeground,
    setForeground(isForeground) {
      isInForeground = isForeground;
      emitEvent(source);
    },
  };
}

export type FakeDisplay = Display &
  EventSource<void> & { setPreferences: (changes: Partial<DisplayPreferences>) => void };

export function createFakeDisplay(): FakeDisplay {
  const source = createEventSource<void>();
  let preferences: DisplayPreferences = { colorScheme: "light", fontScale: 1, reduceMotion: false };
  return {
    ...source,
    getPreferences: async () => preferences,
    setPreferences(changes) {
      preferences = { ...preferences, ...changes };
      emitEvent(source);
    },
  };
}

/** `press` returns true when the app handled it, and false when the system would close the app. */
export type FakeBackButton = BackButton & EventSource<boolean> & { press: () => boolean };

export function createFakeBackButton(): FakeBackButton {
  const source = createEventSource<boolean>();
  return { ...source, press: () => emitEvent(source).includes(true) };
}

export type FakeLocalization = Localization & { locale: DeviceLocale };

export function createFakeLocalization(locale: DeviceLocale): FakeLocalization {
  const fake: FakeLocalization = { locale, getLocale: () => ({ ...fake.locale }) };
  return fake;
}

export type FakeScreenReader = ScreenReader & { announcements: string[]; focusedViews: object[] };

export function createFakeScreenReader(): FakeScreenReader {
  const fake: FakeScreenReader = {
    announcements: [],
    focusedViews: [],
    announce: (message) => void fake.announcements.push(message),
    focus: (view) => void fake.focusedViews.push(view),
  };
  return fake;
}

export type FakeShell = AppShell & {
  isSplashScreenVisible: boolean;
  navigationButtonColor: "light" | "dark" | null;
  openSystemSettingsCount: number;
  openedUrls: string[];
};

export function createFakeShell(): FakeShell {
  const fake: FakeShell = {
    version: "1.2.3",
    isSplashScreenVisible: true,
    navigationButtonColor: null,
    openSystemSettingsCount: 0,
    openedUrls: [],
    loadFonts: async () => {},
    hideSplashScreen() {
      fake.isSplashScreenVisible = false;
    },
    setNavigationButtonColor(color) {
      fake.navigationButtonColor = color;
    },
    openSystemSettings() {
      fake.openSystemSettingsCount++;
    },
    openUrl: (url) => void fake.openedUrls.push(url),
  };
  return fake;
}
