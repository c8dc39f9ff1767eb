import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { RELEASE_OUTPUT_DIRECTORY } from "./expoExport";

export type ReleaseBundle = {
  platform: string;
  byteCount: number;
  /** The path of each module from the repository root, with a leading slash. */
  modulePaths: string[];
};

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** Reads the output of the last `exportRelease`. */
export function readReleaseBundles(): ReleaseBundle[] {
  const metadataPath = path.join(RELEASE_OUTPUT_DIRECTORY, "metadata.json");
  const { fileMetadata } = readJson<ExportMetadata>(metadataPath);
  return Object.entries(fileMetadata).map(([platform, { bundle }]) => {
    const bundlePath = path.join(RELEASE_OUTPUT_DIRECTORY, bundle);
    return {
      platform,
      byteCount: statSync(bundlePath).size,
      modulePaths: readJson<{ sources: string[] }>(`${bundlePath}.map`).sources,
    };
  });
}
