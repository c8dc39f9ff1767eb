import {
  clamp,
  containsInstant,
  getIntervalFraction,
  getPaletteMinute,
  getSkyArc,
  getSolarPaletteMinute,
  isDaytimeMinute,
  MINUTES_PER_DAY,
  type SkyArc,
  SUNRISE_STOP_MINUTE,
  type Theme,
} from "@noonmark/domain";

import type { ArcMarker } from "./ArcScene";
import type { SkyTimeline, TimelineDay } from "./useSkyTimeline";

const STAR_FADE_MINUTES = 70;

/** What Main shows for one instant: the present or a previewed time. */
export type SkyFrame = {
  epochMs: number;
  isPreview: boolean;
  day: TimelineDay;
  arc: SkyArc | null;
  marker: ArcMarker | null;
  isDaytime: boolean;
  paletteMinute: number;
  starOpacity: number;
};

/** Stars fade in after sunset and out before sunrise. */
function getStarOpacity(solarMinute: number): number {
  const minutesFromMidnight = Math.min(solarMinute, MINUTES_PER_DAY - solarMinute);
  return clamp((SUNRISE_STOP_MINUTE - minutesFromMidnight) / STAR_FADE_MINUTES, 0, 1);
}

export function getSkyFrame(
  timeline: SkyTimeline,
  theme: Theme,
  previewMs: number | null,
): SkyFrame {
  const epochMs = previewMs ?? timeline.nowMs;
  const isPreview = previewMs !== null;
  const day =
    timeline.adjacentDays.find(({ bounds }) => containsInstant(bounds, epochMs)) ?? timeline.today;
  const arc = day.solarDay && getSkyArc(day.solarDay, epochMs);
  const paletteMinute = getPaletteMinute(theme, arc, epochMs, day.timeZone);
  const solarMinute = arc ? getSolarPaletteMinute(arc, epochMs) : paletteMinute;
  const isDaytime = isDaytimeMinute(solarMinute);

  const moon = isDaytime ? null : timeline.moon;
  const marker = isPreview
    ? { moon, position: getIntervalFraction(timeline.range, epochMs), hasTrail: true }
    : arc && { moon, position: arc.position, hasTrail: !arc.isFixed };

  return {
    epochMs,
    isPreview,
    day,
    arc,
    marker,
    isDaytime,
    paletteMinute,
    starOpacity: getStarOpacity(solarMinute),
  };
}
