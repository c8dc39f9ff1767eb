import type { SolarEventKind } from "../solar/solarEvents";

export const MAX_ALERT_OFFSET_MINUTES = 120;
export const ALERT_OFFSET_STEP_MINUTES = 5;

export type AlertRule = {
  event: SolarEventKind;
  enabled: boolean;
  /** Negative before the event, positive after it. */
  offsetMinutes: number;
  scheduledIds: string[];
};

/** Moves `offsetMinutes` one step in `direction`, stopping at ±120. */
export function stepAlertOffset(offsetMinutes: number, direction: -1 | 1): number {
  const steppedMinutes = offsetMinutes + direction * ALERT_OFFSET_STEP_MINUTES;
  return Math.abs(steppedMinutes) > MAX_ALERT_OFFSET_MINUTES ? offsetMinutes : steppedMinutes;
}

export function updateAlertRule(
  rules: AlertRule[],
  event: SolarEventKind,
  changes: Partial<AlertRule>,
): AlertRule[] {
  return rules.map((rule) => (rule.event === event ? { ...rule, ...changes } : rule));
}
