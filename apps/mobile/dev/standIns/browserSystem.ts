import type {
  AppLifecycle,
  AppShell,
  BackButton,
  Clock,
  Display,
  Localization,
} from "@noonmark/platform";

import { version } from "../../package.json";
import { loadFonts } from "../../src/adapters/fonts";
import { createSystemClock } from "../../src/adapters/systemClock";
import type { PreviewParameters } from "../previewParameters";

/** Timers keep their real rate, so debouncing and animations work while the clock is frozen. */
export function createPreviewClock({ startMs, speed }: PreviewParameters): Clock {
  const launchMs = Date.now();
  return {
    ...createSystemClock(),
    getNowMs: () => Math.floor((startMs ?? launchMs) + (Date.now() - launchMs) * speed),
  };
}

export function createPreviewLocalization({
  timeZone,
  languageTags,
}: PreviewParameters): Localization {
  const { hour12 } = new Intl.DateTimeFormat(languageTags, { hour: "numeric" }).resolvedOptions();
  return { getLocale: () => ({ timeZone, languageTags, uses24HourClock: !hour12 }) };
}

function subscribeToEvent(targets: EventTarget[], type: string, listener: () => void): () => void {
  const controller = new AbortController();
  for (const target of targets) {
    target.addEventListener(type, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}

export function createPreviewLifecycle(): AppLifecycle {
  return {
    isForeground: () => !document.hidden,
    subscribe: (listener) => subscribeToEvent([document], "visibilitychange", listener),
  };
}

export function createPreviewDisplay({ fontScale }: PreviewParameters): Display {
  const darkQuery = matchMedia("(prefers-color-scheme: dark)");
  const motionQuery = matchMedia("(prefers-reduced-motion: reduce)");
  // Font sizes are in rem, so this enlarges text as a phone's text size setting does.
  document.documentElement.style.fontSize = `${16 * fontScale}px`;
  return {
    getPreferences: async () => ({
      colorScheme: darkQuery.matches ? "dark" : "light",
      reduceMotion: motionQuery.matches,
      fontScale,
    }),
    subscribe: (listener) => subscribeToEvent([darkQuery, motionQuery], "change", listener),
  };
}

/** Escape stands in for Android Back. */
export function createPreviewBackButton(): BackButton {
  return {
    subscribe(listener) {
      const handleKey = ({ key }: KeyboardEvent): void => void (key === "Escape" && listener());
      document.addEventListener("keydown", handleKey, true);
      return () => document.removeEventListener("keydown", handleKey, true);
    },
  };
}

export function createPreviewShell(): AppShell {
  return {
    version,
    loadFonts,
    hideSplashScreen: () => performance.mark("splashScreenHidden"),
    setNavigationButtonColor: () => undefined,
    openSystemSettings: () => console.info("A phone opens the system settings here."),
    openUrl: (url) => void window.open(url, "_blank", "noopener"),
  };
}
