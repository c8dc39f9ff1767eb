export type Unsubscribe = () => void;

export type Clock = {
  getNowMs: () => number;
  /** Runs `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
};

export type DeviceLocale = {
  /** IANA zone name. */
  timeZone: string;
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  uses24HourClock: boolean;
};

export type Localization = {
  /** Reads the current values on every call. */
  getLocale: () => DeviceLocale;
};

export type AppLifecycle = {
  isForeground: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
};

export type DisplayPreferences = {
  colorScheme: "light" | "dark";
  fontScale: number;
  reduceMotion: boolean;
};

export type Display = {
  getPreferences: () => Promise<DisplayPreferences>;
  subscribe: (listener: () => void) => Unsubscribe;
};

export type ScreenReader = {
  /** Has no effect while no screen reader is running. */
  announce: (message: string) => void;
  /** Moves the screen reader's focus to a mounted view. */
  focus: (view: object) => void;
};

export type Haptics = {
  playSelection: () => void;
  playImpact: () => void;
};

export type BackButton = {
  /** `listener` returns true when it has handled the press. */
  subscribe: (listener: () => boolean) => Unsubscribe;
};

export type AppShell = {
  version: string;
  loadFonts: () => Promise<void>;
  hideSplashScreen: () => void;
  /** Colors the buttons of Android's navigation bar. Has no effect on iOS. */
  setNavigationButtonColor: (color: "light" | "dark") => void;
  openSystemSettings: () => void;
  openUrl: (url: string) => void;
};

export type KeyValueStorage = {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
};
