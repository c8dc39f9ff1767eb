import {
  type CountdownMode,
  formatCountdown,
  getDayProgress,
  type Interval,
} from "@noonmark/domain";
import type { ReactElement } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useObservable } from "../../hooks/useObservable";
import { AppText } from "../common/AppText";

export function getCountdownSeconds(
  mode: CountdownMode,
  epochMs: number,
  dayBounds: Interval,
): number {
  const { elapsedSeconds, remainingSeconds } = getDayProgress(epochMs, dayBounds);
  return mode === "remaining" ? remainingSeconds : elapsedSeconds;
}

type CountdownDigitsProps = {
  /** What a screen reader says instead of the digits. It changes once a minute. */
  label: string;
  mode: CountdownMode;
  dayBounds: Interval;
  previewMs: number | null;
  fontSize: number;
};

/** The only component that renders every second. */
export function CountdownDigits({
  label,
  mode,
  dayBounds,
  previewMs,
  fontSize,
}: CountdownDigitsProps): ReactElement {
  const secondMs = useObservable(useServices().clockStore.secondMs);
  return (
    <AppText
      role="timer"
      aria-label={label}
      size={fontSize}
      weight="light"
      tone={previewMs === null ? "primary" : "accent"}
      isNumeric
      numberOfLines={1}
      className="text-center"
      style={{ letterSpacing: -0.02 * fontSize }}
    >
      {formatCountdown(getCountdownSeconds(mode, previewMs ?? secondMs, dayBounds))}
    </AppText>
  );
}
