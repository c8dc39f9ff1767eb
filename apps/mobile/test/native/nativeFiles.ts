import { readdirSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const APP_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
export const PROBE_DIRECTORY = path.join(APP_DIRECTORY, "test/native/probes");
export const WIDGET_DIRECTORY = path.join(APP_DIRECTORY, "targets/widget");
export const MODULE_DIRECTORY = path.join(APP_DIRECTORY, "modules/day-countdown");
export const ANDROID_DIRECTORY = path.join(MODULE_DIRECTORY, "android/src/main");
export const SWIFT_CORE_DIRECTORY = path.join(WIDGET_DIRECTORY, "Core");
export const KOTLIN_CORE_DIRECTORY = path.join(
  ANDROID_DIRECTORY,
  "java/app/noonmark/daycountdown/core",
);

/** Returns the absolute paths of the files at any depth whose names end with `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(suffix))
    .map((file) => path.join(directory, file));
}
