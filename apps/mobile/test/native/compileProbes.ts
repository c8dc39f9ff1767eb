import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import type { TestProject } from "vitest/node";

import {
  KOTLIN_CORE_DIRECTORY,
  listFiles,
  PROBE_DIRECTORY,
  SWIFT_CORE_DIRECTORY,
} from "./nativeFiles";

declare module "vitest" {
  interface ProvidedContext {
    probeOutputDirectory: string;
  }
}

const runCommand = promisify(execFile);

/** Compiles each platform's core files with its probe, in the app's language versions. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "noonmark-native-"));
  await Promise.all([
    runCommand("swiftc", [
      ...["-swift-version", "5", "-warnings-as-errors", "-O"],
      ...listFiles(SWIFT_CORE_DIRECTORY, ".swift"),
      ...listFiles(PROBE_DIRECTORY, ".swift"),
      ...["-o", path.join(outputDirectory, "probe")],
    ]),
    runCommand("kotlinc", [
      ...["-language-version", "2.1", "-api-version", "2.1", "-Werror", "-include-runtime"],
      ...listFiles(KOTLIN_CORE_DIRECTORY, ".kt"),
      ...listFiles(PROBE_DIRECTORY, ".kt"),
      ...["-d", path.join(outputDirectory, "probe.jar")],
    ]),
  ]);
  project.provide("probeOutputDirectory", outputDirectory);
  return () => rm(outputDirectory, { recursive: true });
}
