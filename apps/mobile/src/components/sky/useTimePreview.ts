import {
  clamp,
  containsInstant,
  floorToMinute,
  getDurationMs,
  type Interval,
  MINUTE_MS,
  roundToMinute,
} from "@noonmark/domain";
import { useEffect, useState } from "react";

import { useServices } from "../../contexts/ServicesContext";

const ACCESSIBILITY_STEP_MS = 30 * MINUTE_MS;

export type TimePreview = {
  /** null while Main shows the present. */
  previewMs: number | null;
  /** `position` is 0..1 along the arc. */
  moveTo: (position: number) => void;
  step: (direction: -1 | 1) => void;
  end: () => void;
};

export function useTimePreview(range: Interval, nowMs: number): TimePreview {
  const { resumeCount } = useServices().clockStore;
  const [requestedMs, setRequestedMs] = useState<number | null>(null);
  // The range changes under a preview at sunrise, at sunset and with the destination.
  const previewMs =
    requestedMs !== null && containsInstant(range, requestedMs) ? requestedMs : null;

  // A preview set with a screen reader has no release, so it ends when the app returns.
  useEffect(() => resumeCount.subscribe(() => setRequestedMs(null)), [resumeCount]);

  function showInstant(epochMs: number): void {
    const firstMinuteMs = floorToMinute(range.startMs + MINUTE_MS - 1);
    const lastMinuteMs = floorToMinute(range.endMs - 1);
    setRequestedMs(clamp(roundToMinute(epochMs), firstMinuteMs, lastMinuteMs));
  }

  return {
    previewMs,
    moveTo: (position) => showInstant(range.startMs + position * getDurationMs(range)),
    step: (direction) => showInstant((previewMs ?? nowMs) + direction * ACCESSIBILITY_STEP_MS),
    end: () => setRequestedMs(null),
  };
}
