import { DAY_MS, MINUTE_MS, SECOND_MS } from "../day/interval";
import type { Coordinates } from "../places/place";
import { listSolarEvents, type SolarEventKind } from "../solar/solarEvents";
import type { AlertRule } from "./alertRule";

const ALERT_PLAN_DURATION_MS = 7 * DAY_MS;

// iOS converts a fire time to whole seconds from now and rejects a result of zero.
const MIN_LEAD_TIME_MS = 3 * SECOND_MS;

export type PlannedAlert = { id: string; event: SolarEventKind; eventMs: number; fireMs: number };

type PlanAlertsInput = { rules: AlertRule[]; coordinates: Coordinates; nowMs: number };

function planRule(rule: AlertRule, coordinates: Coordinates, nowMs: number): PlannedAlert[] {
  const offsetMs = rule.offsetMinutes * MINUTE_MS;
  // The window applies to the fire time, so an alert after an event that has just passed is kept.
  const eventInterval = {
    startMs: nowMs + MIN_LEAD_TIME_MS - offsetMs,
    endMs: nowMs + ALERT_PLAN_DURATION_MS - offsetMs,
  };
  return listSolarEvents(coordinates, eventInterval)
    .filter(({ kind }) => kind === rule.event)
    .map(({ kind, epochMs }) => ({
      id: `${kind}-${epochMs + offsetMs}`,
      event: kind,
      eventMs: epochMs,
      fireMs: epochMs + offsetMs,
    }));
}

/** Returns the alerts of the enabled rules for the next 7 days, earliest first. */
export function planAlerts({ rules, coordinates, nowMs }: PlanAlertsInput): PlannedAlert[] {
  return rules
    .filter((rule) => rule.enabled)
    .flatMap((rule) => planRule(rule, coordinates, nowMs))
    .sort((first, second) => first.fireMs - second.fireMs);
}
