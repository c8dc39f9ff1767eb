import { execSync } from "node:child_process";
import path from "node:path";

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, "..");
export const PREVIEW_OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dist/preview");
export const RELEASE_OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dist/release");

// Two Metro processes clear each other's NativeWind cache, so exports run one at a time.
function runExpoExport(workspace: string, outputDirectory: string, options: string): void {
  execSync(`npx expo export --output-dir "${outputDirectory}" ${options}`, {
    cwd: path.join(REPOSITORY_DIRECTORY, workspace),
    stdio: "inherit",
    env: {
      ...process.env,
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
    },
  });
}

export function exportPreview(): void {
  runExpoExport("apps/mobile/dev", PREVIEW_OUTPUT_DIRECTORY, "--platform web");
}

export function exportRelease({ hasSourceMaps }: { hasSourceMaps: boolean }): void {
  const options = `--platform ios --platform android ${hasSourceMaps ? "--source-maps" : ""}`;
  runExpoExport("apps/mobile", RELEASE_OUTPUT_DIRECTORY, options);
}
