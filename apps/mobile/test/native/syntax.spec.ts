import { spawnSync } from "node:child_process";

import { expect, test } from "vitest";

import {
  ANDROID_DIRECTORY,
  APP_DIRECTORY,
  listFiles,
  MODULE_DIRECTORY,
  PROBE_DIRECTORY,
  WIDGET_DIRECTORY,
} from "./nativeFiles";

// These files import the platform SDKs, so they are parsed but not type-checked.
test.each([
  {
    subject: "the widget extension's Swift",
    command: "swiftc",
    options: ["-parse"],
    files: listFiles(WIDGET_DIRECTORY, ".swift"),
  },
  {
    subject: "the module's Swift",
    command: "swiftc",
    options: ["-parse"],
    files: listFiles(MODULE_DIRECTORY, ".swift"),
  },
  {
    subject: "Kotlin",
    command: "ktlint",
    options: [],
    files: [...listFiles(ANDROID_DIRECTORY, ".kt"), ...listFiles(PROBE_DIRECTORY, ".kt")],
  },
  {
    subject: "XML",
    command: "xmllint",
    options: ["--noout", "--nonet"],
    files: [
      ...listFiles(ANDROID_DIRECTORY, ".xml"),
      ...listFiles(WIDGET_DIRECTORY, ".plist"),
      ...listFiles(WIDGET_DIRECTORY, ".xcprivacy"),
    ],
  },
])("$command accepts $subject", ({ command, options, files }) => {
  const result = spawnSync(command, [...options, ...files], {
    cwd: APP_DIRECTORY,
    encoding: "utf8",
  });

  expect(files).not.toEqual([]);
  expect(result.status, result.error?.message ?? result.stdout + result.stderr).toBe(0);
});
