import { readFileSync } from "node:fs";
import path from "node:path";

import { LANGUAGES } from "@noonmark/domain";
import { MESSAGES } from "@noonmark/i18n";
import { expect, test } from "vitest";

import {
  listFiles,
  MODULE_DIRECTORY,
  SWIFT_CORE_DIRECTORY,
  WIDGET_DIRECTORY,
} from "../native/nativeFiles";
import { listMatches } from "./sourceText";

type StringCatalog = {
  strings: Record<string, { localizations: Record<string, { stringUnit: { value: string } }> }>;
};

const WIDGET_FILES = listFiles(WIDGET_DIRECTORY, ".swift");
const MODULE_FILES = listFiles(MODULE_DIRECTORY, ".swift");
const CATALOG: StringCatalog = JSON.parse(
  readFileSync(path.join(WIDGET_DIRECTORY, "Localizable.xcstrings"), "utf8"),
);

function readTranslations(language: string): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.entries(CATALOG.strings).map(([key, { localizations }]) => [
      key,
      localizations[language]?.stringUnit.value,
    ]),
  );
}

test("the two copies of the activity attributes are identical", () => {
  expect(readFileSync(path.join(MODULE_DIRECTORY, "ios/DayCountdownAttributes.swift"))).toEqual(
    readFileSync(path.join(WIDGET_DIRECTORY, "DayCountdownAttributes.swift")),
  );
});

test("the extension reads the file that the module writes", () => {
  const pattern = /appendingPathComponent\("([^"]+)"/g;

  expect([listMatches(WIDGET_FILES, pattern), listMatches(MODULE_FILES, pattern)]).toEqual([
    ["widgetSnapshot.json"],
    ["widgetSnapshot.json"],
  ]);
});

test("the string catalog has exactly the keys that the extension uses", () => {
  const pattern = /(?:String\(localized: |\.configurationDisplayName\(|\.description\()"([^"]+)"/g;

  expect(Object.keys(CATALOG.strings).sort()).toEqual(listMatches(WIDGET_FILES, pattern));
});

test.each(LANGUAGES)("the string catalog is complete in %s and matches the labels", (language) => {
  const { leftToday, dayEnded, openToRestart } = MESSAGES[language].widget;

  expect(readTranslations(language)).toEqual({
    leftToday,
    dayEnded,
    openToRestart,
    "widget.name": expect.any(String),
    "widget.homeScreen.description": expect.any(String),
    "widget.lockScreen.description": expect.any(String),
  });
});

test("the core files import only Foundation", () => {
  expect(listMatches(listFiles(SWIFT_CORE_DIRECTORY, ".swift"), /^import (\w+)/gm)).toEqual([
    "Foundation",
  ]);
});
