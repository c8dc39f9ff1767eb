import type { AppShell } from "@noonmark/platform";
import Constants from "expo-constants";
import { NavigationBar } from "expo-navigation-bar";
import * as SplashScreen from "expo-splash-screen";
import { Linking, Platform } from "react-native";

import { loadFonts } from "./fonts";

export function createAppShell(): AppShell {
  // The splash screen stays until the app calls hideSplashScreen.
  void SplashScreen.preventAutoHideAsync();

  return {
    version: Constants.expoConfig?.version ?? "",
    loadFonts,
    hideSplashScreen: () => SplashScreen.hide(),
    setNavigationButtonColor(color) {
      if (Platform.OS === "android") {
        NavigationBar.setStyle(color);
      }
    },
    openSystemSettings: () => void Linking.openSettings(),
    openUrl: (url) => void Linking.openURL(url),
  };
}
