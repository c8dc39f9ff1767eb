import {
  addDays,
  getMoonLitSide,
  getMoonState,
  getSkyArc,
  type HourMark,
  type Interval,
  listDaylightIntervals,
  listHourMarks,
  type MoonState,
  type SolarDay,
} from "@noonmark/domain";
import { useCallback, useMemo } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useDayBounds } from "../../hooks/useDayBounds";
import { useObservable } from "../../hooks/useObservable";
import type { ActiveLocation } from "../../hooks/useSolarLocation";
import type { MoonShape } from "./MoonDisc";

export type TimelineDay = {
  bounds: Interval;
  timeZone: string;
  hourMarks: HourMark[];
  /** Both are null without a location. */
  solarDay: SolarDay | null;
  daylight: Interval[] | null;
};

/** Everything that Main needs to draw any instant of `range` without a solar calculation. */
export type SkyTimeline = {
  nowMs: number;
  /** The instants that the arc stands for: event to event, or today when it has no such ends. */
  range: Interval;
  today: TimelineDay;
  /** The other dates that `range` reaches into. */
  adjacentDays: TimelineDay[];
  moon: MoonState & MoonShape;
};

export function useSkyTimeline({ timeZone, location }: ActiveLocation): SkyTimeline {
  const { clockStore, solarDayCache } = useServices();
  const nowMs = useObservable(clockStore.minuteMs);
  const todayBounds = useDayBounds(nowMs, timeZone);
  const coordinates = location?.coordinates;

  const createDay = useCallback(
    (bounds: Interval): TimelineDay => {
      const solarDay = coordinates
        ? solarDayCache.getSolarDay(coordinates, bounds, timeZone)
        : null;
      return {
        bounds,
        timeZone,
        hourMarks: listHourMarks(bounds, timeZone),
        solarDay,
        daylight: solarDay && listDaylightIntervals(solarDay, bounds),
      };
    },
    [solarDayCache, coordinates, timeZone],
  );
  const today = useMemo(() => createDay(todayBounds), [createDay, todayBounds]);

  const arc = today.solarDay && getSkyArc(today.solarDay, nowMs);
  const { startMs, endMs } =
    arc && !arc.isFixed
      ? { startMs: arc.previousEvent.epochMs, endMs: arc.nextEvent.epochMs }
      : todayBounds;

  const adjacentDays = useMemo(
    () =>
      [-1, 1]
        .map((dayCount) => addDays(todayBounds, dayCount, timeZone))
        .filter((bounds) => bounds.startMs < endMs && bounds.endMs > startMs)
        .map(createDay),
    [createDay, todayBounds, timeZone, startMs, endMs],
  );

  const latitude = coordinates?.lat ?? 0;
  const moon = useMemo(() => {
    const state = getMoonState(nowMs);
    return { ...state, litSide: getMoonLitSide(state.phase, latitude) };
  }, [nowMs, latitude]);

  return useMemo(
    () => ({ nowMs, range: { startMs, endMs }, today, adjacentDays, moon }),
    [nowMs, startMs, endMs, today, adjacentDays, moon],
  );
}
