import type { AppLifecycle, BackButton, Display, ScreenReader } from "@noonmark/platform";
import {
  AccessibilityInfo,
  Appearance,
  AppState,
  BackHandler,
  Dimensions,
  type HostInstance,
} from "react-native";

export function createAppLifecycle(): AppLifecycle {
  return {
    // iOS reports "inactive" under a system prompt or Control Center, where the app is still visible.
    isForeground: () => AppState.currentState !== "background",
    subscribe(listener) {
      const subscription = AppState.addEventListener("change", listener);
      return () => subscription.remove();
    },
  };
}

export function createDisplay(): Display {
  return {
    async getPreferences() {
      return {
        reduceMotion: await AccessibilityInfo.isReduceMotionEnabled(),
        colorScheme: Appearance.getColorScheme() === "dark" ? "dark" : "light",
        fontScale: Dimensions.get("window").fontScale,
      };
    },
    subscribe(listener) {
      const subscriptions = [
        AccessibilityInfo.addEventListener("reduceMotionChanged", listener),
        Appearance.addChangeListener(listener),
        Dimensions.addEventListener("change", listener),
      ];
      return () => {
        for (const subscription of subscriptions) {
          subscription.remove();
        }
      };
    },
  };
}

export function createScreenReader(): ScreenReader {
  return {
    announce: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view as HostInstance, "focus"),
  };
}

export function createBackButton(): BackButton {
  return {
    subscribe(listener) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", listener);
      return () => subscription.remove();
    },
  };
}
