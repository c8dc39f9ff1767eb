import { addDays } from "../day/dayBounds";
import { getDurationMs, HOUR_MS, type Interval } from "../day/interval";
import { listTimeZoneNames } from "../day/timeZoneAliases";
import { getMoonLitSide, getMoonState } from "../lunar/moonState";
import type { Coordinates } from "../places/place";
import {
  findNextSolarEvent,
  findPreviousSolarEvent,
  listSolarEvents,
  type SolarEvent,
} from "../solar/solarEvents";

/** Valid from `startMs` until `endMs`, while the device zone is one of `timeZoneNames`. */
export type WidgetSolarData = Interval & {
  timeZoneNames: string[];
  /** Ascending, with one event before `startMs` and one at or after `endMs`. */
  events: SolarEvent[];
  moonStepMs: number;
  /** The illuminated percentage at each step from `startMs`; negative when lit on the left. */
  moonSamples: number[];
};

const DAY_COUNT = 366;
// The nearest sample is then within 4 percentage points of the exact illumination.
const MOON_STEP_MS = 12 * HOUR_MS;

function getMoonSample(epochMs: number, latitude: number): number {
  const { phase, illumination } = getMoonState(epochMs);
  const percent = Math.round(illumination * 100);
  return getMoonLitSide(phase, latitude) === "left" && percent > 0 ? -percent : percent;
}

export function buildWidgetSolarData(
  coordinates: Coordinates,
  today: Interval,
  timeZone: string,
): WidgetSolarData {
  const interval = { startMs: today.startMs, endMs: addDays(today, DAY_COUNT, timeZone).startMs };
  const moonSampleCount = Math.ceil(getDurationMs(interval) / MOON_STEP_MS) + 1;
  return {
    ...interval,
    timeZoneNames: listTimeZoneNames(timeZone),
    events: [
      findPreviousSolarEvent(coordinates, interval.startMs),
      ...listSolarEvents(coordinates, interval),
      findNextSolarEvent(coordinates, interval.endMs),
    ],
    moonStepMs: MOON_STEP_MS,
    moonSamples: Array.from({ length: moonSampleCount }, (_, index) =>
      getMoonSample(interval.startMs + index * MOON_STEP_MS, coordinates.lat),
    ),
  };
}
