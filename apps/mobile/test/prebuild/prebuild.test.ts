import { readdirSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import { LANGUAGES } from "@noonmark/domain";
import { IOSConfig } from "expo/config-plugins";
import { beforeAll, describe, expect, test } from "vitest";

import appConfig from "../../app.config";
import { createPrebuiltProject, type PrebuiltProject } from "./prebuiltProject";

const BUNDLE_ID = appConfig.ios?.bundleIdentifier;

let project: PrebuiltProject;

beforeAll(() => {
  project = createPrebuiltProject("ABCDE12345");
  return project.remove;
}, 180_000);

function readPlist(relativePath: string): Record<string, unknown> {
  return { ...plist.parse(project.readFile(relativePath)) };
}

function readReleaseSettings(targetName: string): Record<string, unknown> {
  const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project.directory);
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcodeProject, { targetName })
    ?.buildSettings as Record<string, unknown>;
}

function listPermissions(state: "declared" | "removed"): string[] {
  const manifest = project.readFile("android/app/src/main/AndroidManifest.xml");
  return [...manifest.matchAll(/<uses-permission android:name="([^"]+)"([^>]*)>/g)]
    .filter((match) => match[2]?.includes('tools:node="remove"') === (state === "removed"))
    .map((match) => String(match[1]).replace("android.permission.", ""));
}

describe("iOS", () => {
  test.each([
    ["Noonmark", BUNDLE_ID],
    ["NoonmarkWidget", `${BUNDLE_ID}.widget`],
  ])("the %s target has the bundle ID, the team and iOS 17", (targetName, bundleId) => {
    expect(readReleaseSettings(targetName)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: bundleId,
      DEVELOPMENT_TEAM: "ABCDE12345",
      IPHONEOS_DEPLOYMENT_TARGET: "17.0",
    });
  });

  test("the extension has the app's version and build number", () => {
    const { CFBundleShortVersionString, CFBundleVersion } = readPlist("ios/Noonmark/Info.plist");
    const { MARKETING_VERSION, CURRENT_PROJECT_VERSION } = readReleaseSettings("NoonmarkWidget");

    expect([MARKETING_VERSION, String(CURRENT_PROJECT_VERSION)]).toEqual([
      CFBundleShortVersionString,
      CFBundleVersion,
    ]);
  });

  test("the app adopts the scene life cycle that the iOS 27 SDK requires", () => {
    expect(readPlist("ios/Noonmark/Info.plist")).toHaveProperty("UIApplicationSceneManifest");
    expect(project.readFile("ios/Noonmark/AppDelegate.swift")).toContain(
      "ExpoReactNativeFactoryProvider",
    );
  });

  test("the Podfile targets iOS 17, below which autolinking skips the module's pod", () => {
    expect(JSON.parse(project.readFile("ios/Podfile.properties.json"))).toMatchObject({
      "ios.deploymentTarget": "17.0",
    });
  });

  test("the app embeds the extension", () => {
    expect(project.readFile("ios/Noonmark.xcodeproj/project.pbxproj")).toContain(
      "NoonmarkWidget.appex in Embed Foundation Extensions",
    );
  });

  test.each(["Noonmark", "NoonmarkWidget"])("the App Group is %s's only entitlement", (name) => {
    const entitlementsPath = `ios/${readReleaseSettings(name).CODE_SIGN_ENTITLEMENTS}`;

    expect(readPlist(entitlementsPath)).toEqual({
      "com.apple.security.application-groups": [`group.${BUNDLE_ID}`],
    });
  });

  test("the app declares Live Activities, reduced accuracy and five languages", () => {
    expect(readPlist("ios/Noonmark/Info.plist")).toMatchObject({
      NSSupportsLiveActivities: true,
      NSLocationDefaultAccuracyReduced: true,
      CFBundleLocalizations: ["en", "es", "fr", "de", "ja"],
    });
  });

  test("the app asks for no background location", () => {
    expect(project.readFile("ios/Noonmark/Info.plist")).not.toMatch(/NSLocationAlways|>location</);
  });

  test.each(LANGUAGES)("the permission texts exist in %s", (language) => {
    const strings = project.readFile(`ios/Noonmark/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(strings.match(/^\w+(?= = ".+";$)/gm)).toEqual([
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  test.each([
    ["ios/Noonmark", [{ NSPrivacyAccessedAPITypeReasons: ["CA92.1"] }]],
    ["targets/widget", []],
  ])("the privacy manifest of %s declares no tracking and no data", (directory, apiTypes) => {
    expect(readPlist(`${directory}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: apiTypes,
    });
  });

  test("the extension has every font that it declares", () => {
    expect(readdirSync(path.join(project.directory, "targets/widget/Fonts"))).toEqual(
      readPlist("targets/widget/Info.plist").UIAppFonts,
    );
  });

  test("autolinking finds the module and its pod", () => {
    expect(project.resolveAutolinking("apple").modules).toContainEqual(
      expect.objectContaining({
        pods: [expect.objectContaining({ podName: "DayCountdown" })],
        modules: [expect.objectContaining({ class: "DayCountdownModule" })],
      }),
    );
  });
});

describe("Android", () => {
  test("the app's manifest declares three permissions", () => {
    expect(listPermissions("declared")).toEqual([
      "ACCESS_COARSE_LOCATION",
      "INTERNET",
      "SCHEDULE_EXACT_ALARM",
    ]);
  });

  test.each([
    "ACCESS_FINE_LOCATION",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
    "com.google.android.c2dm.permission.RECEIVE",
  ])("the manifest merger removes %s", (permission) => {
    expect(listPermissions("removed")).toContain(permission);
  });

  test.each([
    ["backups are off", 'android:allowBackup="false"'],
    ["Back reaches BackHandler", 'android:enableOnBackInvokedCallback="false"'],
  ])("%s", (_, attribute) => {
    expect(project.readFile("android/app/src/main/AndroidManifest.xml")).toContain(attribute);
  });

  test("minSdk includes java.time", () => {
    expect(project.readFile("android/gradle.properties")).toMatch(/^android\.minSdkVersion=26$/m);
  });

  test("autolinking finds the module", () => {
    expect(project.resolveAutolinking("android").modules).toContainEqual(
      expect.objectContaining({
        projects: [
          expect.objectContaining({
            modules: [
              expect.objectContaining({
                classifier: "app.noonmark.daycountdown.DayCountdownModule",
              }),
            ],
          }),
        ],
      }),
    );
  });
});
