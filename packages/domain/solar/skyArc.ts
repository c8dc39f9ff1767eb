import { DAY_MS, getIntervalFraction } from "../day/interval";
import type { SolarDay } from "./solarDay";
import type { SolarEvent } from "./solarEvents";

/** The marker position at the top of the arc. */
const FIXED_MARKER_POSITION = 0.5;

/** The path from the previous solar event to the next one, whatever their civil dates. */
export type SkyArc = {
  body: "sun" | "moon";
  previousEvent: SolarEvent;
  nextEvent: SolarEvent;
  /** True when either event is more than 24 hours away. */
  isFixed: boolean;
  /** 0 at the left horizon, 1 at the right horizon. */
  position: number;
};

export function createSkyArc(
  previousEvent: SolarEvent,
  nextEvent: SolarEvent,
  nowMs: number,
): SkyArc {
  const isFixed = nowMs - previousEvent.epochMs > DAY_MS || nextEvent.epochMs - nowMs > DAY_MS;
  const interval = { startMs: previousEvent.epochMs, endMs: nextEvent.epochMs };
  return {
    body: previousEvent.kind === "sunrise" ? "sun" : "moon",
    previousEvent,
    nextEvent,
    isFixed,
    position: isFixed ? FIXED_MARKER_POSITION : getIntervalFraction(interval, nowMs),
  };
}

/** Looks up the arc for an instant within the date of `solarDay`; it calculates no sun position. */
export function getSkyArc(solarDay: SolarDay, nowMs: number): SkyArc {
  const previousEvent = solarDay.events.filter(({ epochMs }) => epochMs <= nowMs).pop();
  const nextEvent = solarDay.events.find(({ epochMs }) => epochMs > nowMs);
  return createSkyArc(
    previousEvent ?? solarDay.previousEvent,
    nextEvent ?? solarDay.nextEvent,
    nowMs,
  );
}
