import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createSystemClock } from "./systemClock";

beforeEach(() => {
  vi.useFakeTimers({ now: new Date("2027-03-16T23:00:00Z") });
});

afterEach(() => {
  vi.useRealTimers();
});

test("getNowMs returns the wall clock", () => {
  expect(createSystemClock().getNowMs()).toBe(1_805_238_000_000);
});

test("a timer runs once after its delay", () => {
  const runTimes: number[] = [];
  createSystemClock().startTimer(() => runTimes.push(Date.now()), 400);

  vi.advanceTimersByTime(2000);

  expect(runTimes).toEqual([1_805_238_000_400]);
});

test("a canceled timer does not run", () => {
  const callback = vi.fn();
  const cancelTimer = createSystemClock().startTimer(callback, 400);

  cancelTimer();
  vi.advanceTimersByTime(2000);

  expect(callback).not.toHaveBeenCalled();
});
