import { HOUR_MS, MINUTE_MS } from "@noonmark/domain";
import { describe, expect, test } from "vitest";

import { createSnapshot, NATIVE_LANGUAGES, runProbe } from "./nativeProbe";

const SNAPSHOT_JSON = JSON.stringify(createSnapshot());
// From astronomy-engine.
const SUNSET_MS = Date.parse("2027-03-16T17:11:55Z");
const SUNRISE_MS = Date.parse("2027-03-17T05:16:52Z");

describe.each(NATIVE_LANGUAGES)("%s", (language) => {
  test.each([
    ["the next quarter hour", "2027-03-16T09:05:00Z", "2027-03-16T09:15:00Z"],
    ["the following quarter hour on the dot", "2027-03-16T09:15:00Z", "2027-03-16T09:30:00Z"],
    ["midnight", "2027-03-16T22:59:59Z", "2027-03-16T23:00:00Z"],
  ])("refreshes at %s", (_, isoTime, expectedTime) => {
    expect(runProbe(language, SNAPSHOT_JSON, isoTime).nextRefreshMs).toBe(Date.parse(expectedTime));
  });

  test("refreshes at a sunset that precedes the quarter hour", () => {
    const { nextRefreshMs } = runProbe(language, SNAPSHOT_JSON, "2027-03-16T17:00:00Z");

    expect(Math.abs(nextRefreshMs - SUNSET_MS)).toBeLessThan(10_000);
  });

  test("shows the moon from the sunset refresh on", () => {
    const { nextRefreshMs } = runProbe(language, SNAPSHOT_JSON, "2027-03-16T17:00:00Z");

    const { marker } = runProbe(language, SNAPSHOT_JSON, new Date(nextRefreshMs).toISOString());

    expect(marker).toMatchObject({ body: "moon", position: 0 });
  });
});

// Midnight in Berlin is 23:00:00 UTC.
test.each([
  ["lasts 10 minutes during the day", "09:05:00", "09:15:00", "09:25:00"],
  ["starts halfway to midnight in the last quarter hour", "22:45:00", "22:52:30", "23:00:01"],
  ["keeps the last quarter-hour refresh", "22:30:00", "22:45:00", "22:55:00"],
  ["shrinks after an early delivery", "22:59:00", "22:59:30", "23:00:01"],
  ["has a positive length in the last millisecond", "22:59:59.999", "23:00:00", "23:00:01"],
])("the Kotlin alarm window %s", (_, utcTime, expectedStart, expectedEnd) => {
  expect(runProbe("Kotlin", SNAPSHOT_JSON, `2027-03-16T${utcTime}Z`).alarmWindow).toEqual({
    startMs: Date.parse(`2027-03-16T${expectedStart}Z`),
    endMs: Date.parse(`2027-03-16T${expectedEnd}Z`),
  });
});

describe("the Swift timeline", () => {
  const startTime = "2027-03-16T09:05:00Z";
  const listTimelineMs = (snapshotJson: string): number[] =>
    runProbe("Swift", snapshotJson, startTime).timelineMs ?? [];

  test("has the start and 96 quarter hours without a snapshot", () => {
    const firstQuarterMs = Date.parse("2027-03-16T09:15:00Z");

    expect(listTimelineMs("")).toEqual([
      Date.parse(startTime),
      ...Array.from({ length: 96 }, (_, index) => firstQuarterMs + index * 15 * MINUTE_MS),
    ]);
  });

  test("adds the sunset and the sunrise", () => {
    const eventsMs = listTimelineMs(SNAPSHOT_JSON)
      .slice(1)
      .filter((epochMs) => epochMs % (HOUR_MS / 4) !== 0);

    expect(eventsMs).toEqual([expect.closeTo(SUNSET_MS, -4), expect.closeTo(SUNRISE_MS, -4)]);
  });
});
