import {
  type AlertRule,
  type Coordinates,
  countDaysBetween,
  planAlerts,
  roundToMinute,
} from "@noonmark/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useServices } from "../../contexts/ServicesContext";
import { useObservable } from "../../hooks/useObservable";

export type AlertConditions = {
  rule: AlertRule;
  coordinates: Coordinates | null;
  isPermitted: boolean;
  hasFailure: boolean;
};

type AlertCardTexts = {
  /** When the event itself next occurs; undefined without a location. */
  eventText: string | undefined;
  /** When the alert next fires, or why it does not. */
  statusText: string;
  willFire: boolean;
};

const RELATIVE_DAYS = ["today", "tomorrow"] as const;

function useNextFireMs(
  { event, offsetMinutes }: Pick<AlertRule, "event" | "offsetMinutes">,
  coordinates: Coordinates | null,
  nowMs: number,
): number | undefined {
  return useMemo(() => {
    const rules = [{ event, offsetMinutes, enabled: true, scheduledIds: [] }];
    return coordinates ? planAlerts({ rules, coordinates, nowMs })[0]?.fireMs : undefined;
  }, [event, offsetMinutes, coordinates, nowMs]);
}

export function useAlertCard(conditions: AlertConditions): AlertCardTexts {
  const { rule, coordinates, isPermitted, hasFailure } = conditions;
  const { t } = useTranslation("alerts");
  const { formatter } = useLocale();
  const { clockStore } = useServices();
  const nowMs = useObservable(clockStore.minuteMs);
  const { timeZone } = useObservable(clockStore.locale);
  const eventMs = useNextFireMs({ event: rule.event, offsetMinutes: 0 }, coordinates, nowMs);
  const fireMs = useNextFireMs(rule, coordinates, nowMs);

  function describeTime(key: "eventTime" | "nextAlert", epochMs: number | undefined): string {
    if (epochMs === undefined) {
      return t(`noAlert.noEvent.${rule.event}`);
    }
    const shownMs = roundToMinute(epochMs);
    const day = RELATIVE_DAYS[countDaysBetween(nowMs, shownMs, timeZone)] ?? "later";
    return t(`${key}.${day}`, {
      time: formatter.formatTime(shownMs, timeZone),
      date: formatter.formatDate(shownMs, timeZone, "dayAndMonth"),
    });
  }

  function getProblemText(): string | null {
    if (!coordinates) {
      return t("noAlert.noLocation");
    }
    if (!isPermitted) {
      return t("noAlert.noPermission");
    }
    return hasFailure ? t("noAlert.failed") : null;
  }

  const problemText = getProblemText();
  return {
    eventText: coordinates ? describeTime("eventTime", eventMs) : undefined,
    statusText: problemText ?? describeTime("nextAlert", fireMs),
    willFire: problemText === null && fireMs !== undefined,
  };
}
