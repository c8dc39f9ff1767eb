import { expect, test } from "vitest";

import { clipIntervals, containsInstant, getIntervalFraction, roundToMinute } from "./interval";

const INTERVAL = { startMs: 100, endMs: 200 };

test("containsInstant includes the start and excludes the end", () => {
  const results = [99, 100, 199, 200].map((epochMs) => containsInstant(INTERVAL, epochMs));

  expect(results).toEqual([false, true, true, false]);
});

test("getIntervalFraction clamps to 0..1", () => {
  const fractions = [0, 125, 300].map((epochMs) => getIntervalFraction(INTERVAL, epochMs));

  expect(fractions).toEqual([0, 0.25, 1]);
});

test("roundToMinute rounds up from 30 seconds", () => {
  expect([29_999, 30_000].map(roundToMinute)).toEqual([0, 60_000]);
});

test("clipIntervals trims the intervals that overlap the bounds", () => {
  const intervals = [
    { startMs: 50, endMs: 120 },
    { startMs: 180, endMs: 250 },
  ];

  expect(clipIntervals(intervals, INTERVAL)).toEqual([
    { startMs: 100, endMs: 120 },
    { startMs: 180, endMs: 200 },
  ]);
});

test("clipIntervals drops the intervals that only touch the bounds", () => {
  const intervals = [
    { startMs: 50, endMs: 100 },
    { startMs: 200, endMs: 250 },
  ];

  expect(clipIntervals(intervals, INTERVAL)).toEqual([]);
});
