import { beforeEach, expect, test, vi } from "vitest";

import { createAppShell } from "./appShell";

const { splashScreen, Linking, NavigationBar, Platform } = vi.hoisted(() => ({
  splashScreen: { preventAutoHideAsync: vi.fn(), hide: vi.fn() },
  NavigationBar: { setStyle: vi.fn() },
  Platform: { OS: "android" },
  Linking: { openSettings: vi.fn(), openURL: vi.fn() },
}));

vi.mock("expo-constants", () => ({ default: { expoConfig: { version: "2.4.1" } } }));
vi.mock("expo-splash-screen", () => splashScreen);
vi.mock("react-native", () => ({ Linking, Platform }));
vi.mock("expo-navigation-bar", () => ({ NavigationBar }));
vi.mock("./fonts", () => ({ loadFonts: vi.fn() }));

beforeEach(() => {
  vi.resetAllMocks();
});

test("the splash screen stays until hideSplashScreen", () => {
  const shell = createAppShell();
  expect(splashScreen.preventAutoHideAsync).toHaveBeenCalledOnce();
  expect(splashScreen.hide).not.toHaveBeenCalled();

  shell.hideSplashScreen();

  expect(splashScreen.hide).toHaveBeenCalledOnce();
});

test("the version comes from the app configuration", () => {
  expect(createAppShell().version).toBe("2.4.1");
});

test("openSystemSettings opens the app's page in the system settings", () => {
  createAppShell().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledOnce();
});

test("openUrl passes the URL to the system", () => {
  createAppShell().openUrl("https://example.com/credits");

  expect(Linking.openURL).toHaveBeenCalledWith("https://example.com/credits");
});

test.each([
  ["android", [["light"]]],
  ["ios", []],
])("setNavigationButtonColor on %s makes the calls %j", (os, expectedCalls) => {
  Platform.OS = os;

  createAppShell().setNavigationButtonColor("light");

  expect(NavigationBar.setStyle.mock.calls).toEqual(expectedCalls);
});
