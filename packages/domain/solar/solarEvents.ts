import { DAY_MS, type Interval } from "../day/interval";
import type { Coordinates } from "../places/place";
import { createSolarTable, listCrossings } from "./altitudeCrossings";

export const SOLAR_EVENT_KINDS = ["sunrise", "sunset"] as const;

export type SolarEventKind = (typeof SOLAR_EVENT_KINDS)[number];

export type SolarEvent = { kind: SolarEventKind; epochMs: number };

// Consecutive spans, so that the cost grows with the distance to the event. They cover the longest
// period without one, which is the polar day at the North Pole: 191 days.
const SEARCH_SPANS_MS = [DAY_MS, ...Array<number>(25).fill(8 * DAY_MS)];

/** Returns the sunrises and sunsets within `interval` in ascending order. Kinds alternate. */
export function listSolarEvents(coordinates: Coordinates, interval: Interval): SolarEvent[] {
  const { crossings } = listCrossings(createSolarTable(coordinates, interval), "horizon");
  return crossings.map(({ epochMs, isRising }) => ({
    kind: isRising ? "sunrise" : "sunset",
    epochMs,
  }));
}

/** Returns the first event at or after `epochMs`, however many days away. */
export function findNextSolarEvent(coordinates: Coordinates, epochMs: number): SolarEvent {
  let startMs = epochMs;
  for (const spanMs of SEARCH_SPANS_MS) {
    const event = listSolarEvents(coordinates, { startMs, endMs: startMs + spanMs })[0];
    if (event) {
      return event;
    }
    startMs += spanMs;
  }
  throw new RangeError(`No solar event after epochMs ${epochMs} at lat ${coordinates.lat}`);
}

/** Returns the last event before `epochMs`, however many days ago. */
export function findPreviousSolarEvent(coordinates: Coordinates, epochMs: number): SolarEvent {
  let endMs = epochMs;
  for (const spanMs of SEARCH_SPANS_MS) {
    const event = listSolarEvents(coordinates, { startMs: endMs - spanMs, endMs }).pop();
    if (event) {
      return event;
    }
    endMs -= spanMs;
  }
  throw new RangeError(`No solar event before epochMs ${epochMs} at lat ${coordinates.lat}`);
}
