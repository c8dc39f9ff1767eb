import type { Clock } from "@noonmark/platform";

export type FakeClock = Clock & {
  getTimerCount: () => number;
  /** Lets `durationMs` pass and runs the timers that become due, in order. */
  advance: (durationMs: number) => void;
  /** Sets the wall clock, as a user or the network does. Timers keep their remaining delay. */
  setNowMs: (epochMs: number) => void;
};

type Timer = { dueMs: number; callback: () => void };

export function createFakeClock(startMs: number): FakeClock {
  const timers = new Set<Timer>();
  let nowMs = startMs;

  function findNextTimer(endMs: number): Timer | undefined {
    return [...timers]
      .filter(({ dueMs }) => dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  return {
    getNowMs: () => nowMs,
    getTimerCount: () => timers.size,
    startTimer(callback, delayMs) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(durationMs) {
      const endMs = nowMs + durationMs;
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        nowMs = timer.dueMs;
        timer.callback();
      }
      nowMs = endMs;
    },
    setNowMs(epochMs) {
      for (const timer of timers) {
        timer.dueMs += epochMs - nowMs;
      }
      nowMs = epochMs;
    },
  };
}
