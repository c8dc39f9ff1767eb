import { type Coordinates, computeYearChart, type YearChart } from "@noonmark/domain";
import { useEffect, useState } from "react";

import { useServices } from "../../contexts/ServicesContext";

// Long enough for the sheet's first frame and for its slide to start on the UI thread.
const COMPUTE_DELAY_MS = 250;

/** Returns null until the chart has been computed, which never delays the caller's first frame. */
export function useYearChart(
  coordinates: Coordinates,
  year: number,
  timeZone: string,
): YearChart | null {
  const { clock } = useServices().adapters;
  const [chart, setChart] = useState<YearChart | null>(null);

  useEffect(() => {
    setChart(null);
    return clock.startTimer(
      () => setChart(computeYearChart(coordinates, year, timeZone)),
      COMPUTE_DELAY_MS,
    );
  }, [clock, coordinates, year, timeZone]);

  return chart;
}
