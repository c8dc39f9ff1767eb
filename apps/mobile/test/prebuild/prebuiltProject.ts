import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { APP_DIRECTORY } from "../native/nativeFiles";

export type PrebuiltProject = {
  directory: string;
  readFile: (relativePath: string) => string;
  /** Returns the JSON that autolinking gives to CocoaPods or Gradle. */
  resolveAutolinking: (platform: "apple" | "android") => { modules: unknown[] };
  remove: () => void;
};

const NODE_MODULES_DIRECTORY = path.join(APP_DIRECTORY, "../../node_modules");
const PREBUILD_INPUTS = [
  "app.config.ts",
  "package.json",
  "assets",
  "locales",
  "modules",
  "plugins",
  "targets",
];

/** Runs `expo prebuild` offline in a temporary copy, so the working tree stays unchanged. */
export function createPrebuiltProject(appleTeamId: string): PrebuiltProject {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), "noonmark-prebuild-"));
  const directory = path.join(rootDirectory, "mobile");
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(NODE_MODULES_DIRECTORY, path.join(rootDirectory, "node_modules"), "junction");

  function runExpoScript(script: string, scriptArguments: string[]): string {
    const scriptPath = path.join(NODE_MODULES_DIRECTORY, "expo/bin", script);
    return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
      cwd: directory,
      encoding: "utf8",
      stdio: "pipe",
      env: {
        ...process.env,
        APPLE_TEAM_ID: appleTeamId,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    });
  }

  const templatePath = path.join(NODE_MODULES_DIRECTORY, "expo/template.tgz");
  runExpoScript("cli", ["prebuild", "--clean", "--no-install", "--template", templatePath]);

  return {
    directory,
    readFile: (relativePath) => readFileSync(path.join(directory, relativePath), "utf8"),
    resolveAutolinking: (platform) =>
      JSON.parse(runExpoScript("autolinking", ["resolve", "--platform", platform, "--json"])),
    remove: () => rmSync(rootDirectory, { recursive: true }),
  };
}
