import path from "node:path";

import { expect, test } from "vitest";

import { listFiles, MODULE_DIRECTORY } from "../native/nativeFiles";
import { listMatches } from "./sourceText";

const DECLARATION_FILES = [path.join(MODULE_DIRECTORY, "index.ts")];
const IMPLEMENTATION_FILE_NAMES = ["DayCountdownModule.swift", "DayCountdownModule.kt"];

test.each(IMPLEMENTATION_FILE_NAMES)("%s defines the declared async functions", (fileName) => {
  expect(
    listMatches(listFiles(MODULE_DIRECTORY, fileName), /\bAsyncFunction(?:<\w+>)?\("(\w+)"/g),
  ).toEqual(listMatches(DECLARATION_FILES, /(\w+): \(.*\) => Promise/g));
});

test.each(IMPLEMENTATION_FILE_NAMES)(
  "%s defines the declared synchronous functions",
  (fileName) => {
    expect(
      listMatches(listFiles(MODULE_DIRECTORY, fileName), /\bFunction(?:<\w+>)?\("(\w+)"/g),
    ).toEqual(listMatches(DECLARATION_FILES, /(\w+): \(.*\) => (?!Promise)/g));
  },
);
