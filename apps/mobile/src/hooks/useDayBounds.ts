import { getDayBounds, type Interval } from "@noonmark/domain";
import { useMemo } from "react";

/** Returns the same object for every instant of one day, so that dependent work is memoized. */
export function useDayBounds(epochMs: number, timeZone: string): Interval {
  const { startMs, endMs } = useMemo(() => getDayBounds(epochMs, timeZone), [epochMs, timeZone]);
  return useMemo(() => ({ startMs, endMs }), [startMs, endMs]);
}
