import path from "node:path";

import { LANGUAGES } from "@noonmark/domain";
import { MESSAGES } from "@noonmark/i18n";
import { expect, test } from "vitest";

import { ANDROID_DIRECTORY, KOTLIN_CORE_DIRECTORY, listFiles } from "../native/nativeFiles";
import { listMatches } from "./sourceText";

const RESOURCE_DIRECTORY = path.join(ANDROID_DIRECTORY, "res");
const MANIFEST_FILES = [path.join(ANDROID_DIRECTORY, "AndroidManifest.xml")];
const RESOURCE_FILES = listFiles(RESOURCE_DIRECTORY, ".xml");
const LAYOUT_FILES = listFiles(path.join(RESOURCE_DIRECTORY, "layout"), ".xml");
const VALUE_FILES = listFiles(path.join(RESOURCE_DIRECTORY, "values"), ".xml");
const KOTLIN_FILES = listFiles(ANDROID_DIRECTORY, ".kt");

// The subset of the RemoteViews classes that exists from API 26, and the include tag.
const ALLOWED_LAYOUT_TAGS = [
  "Button",
  "Chronometer",
  "FrameLayout",
  "GridLayout",
  "ImageButton",
  "ImageView",
  "LinearLayout",
  "ProgressBar",
  "RelativeLayout",
  "TextView",
  "include",
];

function getStringsFile(language: string): string {
  const directory = language === "en" ? "values" : `values-${language}`;
  return path.join(RESOURCE_DIRECTORY, directory, "strings.xml");
}

function listDefinedResources(): string[] {
  const fileResources = ["drawable", "layout", "xml"].flatMap((type) =>
    listFiles(path.join(RESOURCE_DIRECTORY, type), ".xml").map(
      (file) => `${type}/${path.basename(file, ".xml")}`,
    ),
  );
  const valueResources = listMatches(
    VALUE_FILES,
    /<((?:color|dimen|string|style) name="\w+)"/g,
  ).map((declaration) => declaration.replace(' name="', "/"));
  return [...fileResources, ...valueResources, ...listMatches(LAYOUT_FILES, /"@\+(id\/\w+)"/g)];
}

function listReferencedResources(): string[] {
  return [
    ...listMatches([...MANIFEST_FILES, ...RESOURCE_FILES], /[">]@(\w+\/\w+)["<]/g),
    ...listMatches(KOTLIN_FILES, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace(".", "/")),
  ];
}

test("the referenced resources are exactly the defined ones", () => {
  expect(new Set(listReferencedResources())).toEqual(new Set(listDefinedResources()));
});

test("layouts use only classes that RemoteViews can inflate", () => {
  expect(ALLOWED_LAYOUT_TAGS).toEqual(
    expect.arrayContaining(listMatches(LAYOUT_FILES, /<([A-Za-z][\w.]*)/g)),
  );
});

test.each(LANGUAGES)("%s has every translatable string", (language) => {
  expect(listMatches([getStringsFile(language)], /<string name="(\w+)">/g)).toEqual([
    "countdown_large_description",
    "countdown_large_name",
    "countdown_left_today",
    "countdown_medium_description",
    "countdown_medium_name",
    "countdown_preview_event",
    "countdown_small_description",
    "countdown_small_name",
  ]);
});

test.each(LANGUAGES)("the %s caption is the same with and without a snapshot", (language) => {
  expect(listMatches([getStringsFile(language)], /"countdown_left_today">([^<]+)/g)).toEqual([
    MESSAGES[language].widget.leftToday,
  ]);
});

test("no string has an unescaped quote, which the resource compiler rejects", () => {
  expect(listMatches(LANGUAGES.map(getStringsFile), />([^<]*(?<!\\)['"][^<]*)<\//g)).toEqual([]);
});

test("every receiver in the manifest is a Kotlin class", () => {
  expect(listMatches(MANIFEST_FILES, /android:name="\.(\w+)"/g)).toEqual(
    listMatches(KOTLIN_FILES, /^class (\w+) : (?:BroadcastReceiver|CountdownWidgetProvider)/gm),
  );
});

test("the module declares only notification and boot permissions", () => {
  expect(listMatches(MANIFEST_FILES, /"android\.permission\.(\w+)"/g)).toEqual([
    "POST_NOTIFICATIONS",
    "POST_PROMOTED_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
  ]);
});

test("the module listens for boot, locale, update, zone and clock changes", () => {
  expect(listMatches(MANIFEST_FILES, /"android\.intent\.action\.(\w+)"/g)).toEqual([
    "BOOT_COMPLETED",
    "LOCALE_CHANGED",
    "MY_PACKAGE_REPLACED",
    "TIMEZONE_CHANGED",
    "TIME_SET",
  ]);
});

test("a device transfer excludes the settings database and the snapshot", () => {
  const rulesFile = path.join(RESOURCE_DIRECTORY, "xml/countdown_data_extraction_rules.xml");

  expect(listMatches([rulesFile], /<exclude domain="(\w+)" path="\."/g)).toEqual([
    "database",
    "sharedpref",
  ]);
});

test("the core package imports only the standard libraries", () => {
  expect(listMatches(listFiles(KOTLIN_CORE_DIRECTORY, ".kt"), /^import (\w+)/gm)).toEqual([
    "java",
    "kotlin",
  ]);
});
