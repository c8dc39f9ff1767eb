import type { ExpoConfig } from "expo/config";

import englishPermissionTexts from "./locales/en.json";
import { version } from "./package.json";

// The App Group, the widget extension's ID and the Android package all derive from BUNDLE_ID.
const BUNDLE_ID = "app.noonmark";
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID;
// Both stores require a higher number for each upload.
const BUILD_NUMBER = 1;

const LANGUAGES = ["en", "es", "fr", "de", "ja"];
const SPLASH_BACKGROUND = "#221c52";

/** Declared by the Expo template or by a library, and not used by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // WorkManager, through expo-background-task. The task is never a foreground service.
  "android.permission.FOREGROUND_SERVICE",
  // Firebase Messaging and ShortcutBadger, through expo-notifications: push and icon badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const config: ExpoConfig = {
  name: "Noonmark",
  slug: "noonmark",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: SPLASH_BACKGROUND,
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: BUNDLE_ID,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: String(BUILD_NUMBER),
    deploymentTarget: "17.0",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          // The app's own defaults, which React Native and the Expo libraries use.
          NSPrivacyAccessedAPITypeReasons: ["CA92.1"],
        },
      ],
    },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: BUILD_NUMBER,
    // The settings record contains coordinates.
    allowBackup: false,
    // The screen stack handles Back through React Native's BackHandler.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
    },
    // Without it, expo-notifications can deliver an alert up to an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order, so this plugin must precede expo-notifications.
    "./plugins/withoutPushEntitlement",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#d97706" }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: englishPermissionTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location 57 always links CoreMotion, and an upload without this string is rejected.
        motionUsagePermission: englishPermissionTexts.ios.NSMotionUsageDescription,
      },
    ],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    "expo-background-task",
    // Otherwise Android draws a light band behind its navigation buttons, over the dark ground.
    ["expo-navigation-bar", { enforceContrast: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 288, backgroundColor: SPLASH_BACKGROUND },
    ],
    [
      "expo-build-properties",
      {
        // The widgets use java.time, which needs API 26.
        android: { minSdkVersion: 26 },
        // An app built with Xcode 27 crashes at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    "./modules/day-countdown/app.plugin.js",
    "@bacons/apple-targets",
  ],
};

export default config;
