import { z } from "zod/v3";

import type { Interval } from "../day/interval";
import { getCivilDate } from "../day/timeZone";
import { type Coordinates, roundCoordinates } from "../places/place";
import { listIntervalsAbove } from "./altitudeCrossings";
import {
  findNextSolarEvent,
  findPreviousSolarEvent,
  listSolarEvents,
  SOLAR_EVENT_KINDS,
  type SolarEvent,
  type SolarEventKind,
} from "./solarEvents";

const solarEventSchema = z.object({ kind: z.enum(SOLAR_EVENT_KINDS), epochMs: z.number().int() });

export const solarDaySchema = z.object({
  date: z.string().date(),
  /** The rounded coordinates as "lat,lon". */
  placeId: z.string(),
  /** The first sunrise of the date. */
  sunrise: z.string().datetime().nullable(),
  /** The last sunset of the date. */
  sunset: z.string().datetime().nullable(),
  polar: z.enum(["none", "day", "night"]),
  /** Every event of the date in order: there can be one event, two sunsets, or a sunset first. */
  events: z.array(solarEventSchema),
  /** The nearest events on other dates, so that any instant of the date has both neighbors. */
  previousEvent: solarEventSchema,
  nextEvent: solarEventSchema,
});

export type SolarDay = z.infer<typeof solarDaySchema>;

export function getSolarPlaceId(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinates(coordinates);
  return `${lat},${lon}`;
}

function formatEventTime(event: SolarEvent | undefined): string | null {
  return event ? new Date(event.epochMs).toISOString() : null;
}

function getPolarState(events: SolarEvent[], previousKind: SolarEventKind): SolarDay["polar"] {
  if (events.length > 0) {
    return "none";
  }
  return previousKind === "sunrise" ? "day" : "night";
}

export function computeSolarDay(
  coordinates: Coordinates,
  dayBounds: Interval,
  timeZone: string,
): SolarDay {
  const events = listSolarEvents(coordinates, dayBounds);
  const previousEvent = findPreviousSolarEvent(coordinates, dayBounds.startMs);
  return {
    date: getCivilDate(dayBounds.startMs, timeZone),
    placeId: getSolarPlaceId(coordinates),
    sunrise: formatEventTime(events.find(({ kind }) => kind === "sunrise")),
    sunset: formatEventTime(events.filter(({ kind }) => kind === "sunset").pop()),
    polar: getPolarState(events, previousEvent.kind),
    events,
    previousEvent,
    nextEvent: findNextSolarEvent(coordinates, dayBounds.endMs),
  };
}

/** Returns the parts of `dayBounds` during which the sun is up. */
export function listDaylightIntervals(solarDay: SolarDay, dayBounds: Interval): Interval[] {
  const crossings = solarDay.events.map(({ kind, epochMs }) => ({
    epochMs,
    isRising: kind === "sunrise",
  }));
  const isAboveAtStart = solarDay.previousEvent.kind === "sunrise";
  return listIntervalsAbove({ isAboveAtStart, crossings }, dayBounds);
}
