import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";

import { buildWidgetSnapshot, type Interval, type WidgetSnapshot } from "@noonmark/domain";
import { MESSAGES } from "@noonmark/i18n";
import { inject } from "vitest";

export const NATIVE_LANGUAGES = ["Swift", "Kotlin"] as const;

export type NativeLanguage = (typeof NATIVE_LANGUAGES)[number];

export type Point = [x: number, y: number];

/** What the native code would display at one instant. */
export type ProbeResult = {
  day: Interval;
  elapsedFraction: number;
  foreground: string;
  background: string[];
  sky: string[];
  nextRefreshMs: number;
  caption?: string;
  marker?: {
    body: "sun" | "moon";
    position: number;
    color: string;
    accessibilityLabel: string;
    /** In a sky of 360 by 200 points. */
    center: Point;
    /** The outline of the lit part around the origin. */
    moonPoints: Point[];
  };
  nextEvent?: { label: string; value: string };
  /** Swift only. */
  timelineMs?: number[];
  /** Kotlin only. */
  alarmWindow?: Interval;
  /** Kotlin only, keyed by the size in dp. */
  layouts?: Record<string, string>;
};

type ProbeRequest = { timeZone: string; epochMs: number };

type SnapshotInput = Omit<Parameters<typeof buildWidgetSnapshot>[0], "labels">;

/** Builds a snapshot as the app does. The default is Berlin on 16 March 2027, in English. */
export function createSnapshot(overrides: Partial<SnapshotInput> = {}): WidgetSnapshot {
  const input: SnapshotInput = {
    nowMs: Date.parse("2027-03-16T09:00:00Z"),
    timeZone: "Europe/Berlin",
    coordinates: { lat: 52.52, lon: 13.41 },
    themeId: "daylightGradient",
    language: "en",
    uses24HourClock: true,
    ...overrides,
  };
  return buildWidgetSnapshot({ ...input, labels: MESSAGES[input.language].widget });
}

export function runProbeBatch(
  language: NativeLanguage,
  snapshotJson: string,
  requests: ProbeRequest[],
): ProbeResult[] {
  const directory = inject("probeOutputDirectory");
  const snapshotPath = path.join(directory, `${randomUUID()}.json`);
  writeFileSync(snapshotPath, snapshotJson);
  const options = {
    input: requests
      .map(({ timeZone, epochMs }) => `${snapshotPath}\t${timeZone}\t${epochMs}\n`)
      .join(""),
    encoding: "utf8",
    maxBuffer: Number.POSITIVE_INFINITY,
  } as const;
  const output =
    language === "Swift"
      ? execFileSync(path.join(directory, "probe"), options)
      : execFileSync("java", ["-jar", path.join(directory, "probe.jar")], options);
  return output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

export function runProbe(
  language: NativeLanguage,
  snapshotJson: string,
  isoTime: string,
  timeZone = "Europe/Berlin",
): ProbeResult {
  const [result] = runProbeBatch(language, snapshotJson, [
    { timeZone, epochMs: Date.parse(isoTime) },
  ]);
  if (!result) {
    throw new Error(`The ${language} probe printed no result for ${isoTime}`);
  }
  return result;
}

/** Returns the lit fraction of a disc of radius 15 and its side, from the lit outline. */
export function measureMoon(points: Point[]): { illumination: number; litSide: "left" | "right" } {
  const doubleArea = points.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length] ?? [x, y];
    return sum + x * nextY - nextX * y;
  }, 0);
  return {
    illumination: Math.abs(doubleArea) / 2 / (Math.PI * 15 ** 2),
    litSide: points.reduce((sum, [x]) => sum + x, 0) < 0 ? "left" : "right",
  };
}
