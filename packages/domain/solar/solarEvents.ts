import { DAY_MS, type Interval } from "../day/interval";
import type { Coordinates } from "../places/place";
import { createSolarTable, listCrossings } from "./altitudeCrossings";

export const SOLAR_EVENT_KINDS = ["sunrise", "sunset"] as const;

export type SolarEventKind = (typeof SOLAR_EVENT_KINDS)[number];

export type SolarEvent = { kind: SolarEventKind; epochMs: number };

// The longest period without an event is the polar day at the North Pole: 191 days.
const SEARCH_SPANS_MS = [1, 16, 200].map((dayCount) => dayCount * DAY_MS);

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
  for (const spanMs of SEARCH_SPANS_MS) {
    const event = listSolarEvents(coordinates, { startMs: epochMs, endMs: epochMs + spanMs })[0];
    if (event) {
      return event;
    }
  }
  throw new RangeError(`No solar event after epochMs ${epochMs} at lat ${coordinates.lat}`);
}

/** Returns the last event before `epochMs`, however many days ago. */
export function findPreviousSolarEvent(coordinates: Coordinates, epochMs: number): SolarEvent {
  for (const spanMs of SEARCH_SPANS_MS) {
    const event = listSolarEvents(coordinates, { startMs: epochMs - spanMs, endMs: epochMs }).pop();
    if (event) {
      return event;
    }
  }
  throw new RangeError(`No solar event before epochMs ${epochMs} at lat ${coordinates.lat}`);
}
