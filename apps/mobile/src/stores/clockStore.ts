import { floorToMinute, MINUTE_MS, SECOND_MS } from "@noonmark/domain";
import type { Adapters, DeviceLocale } from "@noonmark/platform";

import { createObservable, type Observable, setIfChanged } from "./observable";

export type ClockStore = {
  /** The current instant, floored to the second. Only the countdown digits subscribe to it. */
  secondMs: Observable<number>;
  minuteMs: Observable<number>;
  locale: Observable<DeviceLocale>;
  /** Increases whenever time was not continuous: on each start and after a clock change. */
  resumeCount: Observable<number>;
  /** Reads the clock and the locale once, without starting the timer. */
  refresh: () => void;
  start: () => void;
  stop: () => void;
};

function floorToSecond(epochMs: number): number {
  return Math.floor(epochMs / SECOND_MS) * SECOND_MS;
}

export function createClockStore({ clock, localization }: Adapters): ClockStore {
  const secondMs = createObservable(floorToSecond(clock.getNowMs()));
  const minuteMs = createObservable(floorToMinute(secondMs.get()));
  const locale = createObservable(localization.getLocale());
  const resumeCount = createObservable(0);
  let cancelTimer: (() => void) | undefined;

  function refresh(): void {
    const nowMs = clock.getNowMs();
    setIfChanged(locale, localization.getLocale());
    secondMs.set(floorToSecond(nowMs));
    minuteMs.set(floorToMinute(nowMs));
  }

  /** Precedes the notifications, so that a listener that throws does not stop the clock. */
  function scheduleTick(nowMs: number): void {
    cancelTimer = clock.startTimer(handleTick, SECOND_MS - (nowMs % SECOND_MS));
  }

  function stop(): void {
    cancelTimer?.();
  }

  function start(): void {
    stop();
    scheduleTick(clock.getNowMs());
    refresh();
    resumeCount.set(resumeCount.get() + 1);
  }

  function handleTick(): void {
    const nowMs = clock.getNowMs();
    const elapsedMs = nowMs - secondMs.get();
    if (elapsedMs < 0 || elapsedMs > MINUTE_MS) {
      start();
      return;
    }
    scheduleTick(nowMs);
    if (floorToMinute(nowMs) === minuteMs.get()) {
      secondMs.set(floorToSecond(nowMs));
    } else {
      refresh();
    }
  }

  return { secondMs, minuteMs, locale, resumeCount, refresh, start, stop };
}
