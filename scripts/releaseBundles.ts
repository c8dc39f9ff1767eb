import { readFileSync } from "node:fs";
import path from "node:path";

import { exportRelease, RELEASE_OUTPUT_DIRECTORY } from "./expoExport";

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** Exports the iOS and Android bundles and returns the path of each by platform. */
export function exportBundles(options: { hasSourceMaps: boolean }): Map<string, string> {
  exportRelease(options);
  const metadataPath = path.join(RELEASE_OUTPUT_DIRECTORY, "metadata.json");
  const { fileMetadata } = readJson<ExportMetadata>(metadataPath);
  return new Map(
    Object.entries(fileMetadata).map(([platform, { bundle }]) => [
      platform,
      path.join(RELEASE_OUTPUT_DIRECTORY, bundle),
    ]),
  );
}

/** Exports both bundles and returns their modules' paths, such as /apps/mobile/index.ts. */
export function listBundledModulePaths(): string[] {
  return [...exportBundles({ hasSourceMaps: true }).values()].flatMap(
    (bundlePath) => readJson<{ sources: string[] }>(`${bundlePath}.map`).sources,
  );
}
