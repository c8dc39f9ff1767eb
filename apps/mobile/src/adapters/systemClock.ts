import type { Clock } from "@noonmark/platform";

export function createSystemClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    startTimer(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
