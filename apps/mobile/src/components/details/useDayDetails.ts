import {
  addDays,
  type Coordinates,
  containsInstant,
  countDaysBetween,
  type DayDetails,
  type DayEventKind,
  findNextDayEventKind,
  getDayDetails,
  getMidpointMs,
  type Interval,
  roundCoordinates,
} from "@noonmark/domain";
import { useMemo, useState } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useDayBounds } from "../../hooks/useDayBounds";
import { useObservable } from "../../hooks/useObservable";

/** The date and the place that every part of the sheet describes. */
export type SelectedDay = {
  bounds: Interval;
  timeZone: string;
  coordinates: Coordinates;
  nowMs: number;
  isToday: boolean;
};

type DayDetailsState = {
  day: SelectedDay;
  details: DayDetails;
  /** null on other dates and after today's last event. */
  nextEventKind: DayEventKind | null;
  stepDays: (dayCount: number) => void;
  selectToday: () => void;
};

export function useDayDetails({ lat, lon }: Coordinates, timeZone: string): DayDetailsState {
  const { clockStore, adapters } = useServices();
  const nowMs = useObservable(clockStore.minuteMs);
  /** null follows today, also across midnight. */
  const [selectedMs, setSelectedMs] = useState<number | null>(null);
  const bounds = useDayBounds(selectedMs ?? nowMs, timeZone);
  // Rounded as on Main, so that both show the same minute.
  const coordinates = useMemo(() => roundCoordinates({ lat, lon }), [lat, lon]);
  const details = useMemo(
    () => getDayDetails(coordinates, bounds, timeZone),
    [coordinates, bounds, timeZone],
  );
  const isToday = containsInstant(bounds, nowMs);

  function stepDays(dayCount: number): void {
    const middayMs = getMidpointMs(addDays(bounds, dayCount, timeZone));
    adapters.haptics.playSelection();
    setSelectedMs(countDaysBetween(nowMs, middayMs, timeZone) === 0 ? null : middayMs);
  }

  return {
    day: { bounds, timeZone, coordinates, nowMs, isToday },
    details,
    nextEventKind: isToday ? findNextDayEventKind(details.events, nowMs) : null,
    stepDays,
    selectToday: () => setSelectedMs(null),
  };
}
