import type { DayProgress } from "@noonmark/domain";

import type { TimelineDay } from "../sky/useSkyTimeline";

export type ProgressViewProps = {
  day: TimelineDay;
  progress: DayProgress;
  /** The space of one page. Text in a view scales with it, because the page height is fixed. */
  width: number;
  height: number;
  scale: number;
  /** False while the page is off screen or covered, where it must not animate. */
  isVisible: boolean;
};

export const DAYLIGHT_BAND_OPACITY = 0.6;

/** Floored, so that the day reads 100% only when it has ended. */
export function getElapsedPercent({ fraction }: DayProgress): number {
  return Math.floor(fraction * 100);
}
