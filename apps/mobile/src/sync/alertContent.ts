import type { PlannedAlert } from "@noonmark/domain";
import type { Formatter, TFunction } from "@noonmark/i18n";

export type AlertContent = { title: string; body: string };

type AlertContentOptions = {
  t: TFunction<"alerts">;
  formatter: Formatter;
  timeZone: string;
  /** The last planned alert asks the user to open the app, which plans further ones. */
  isLast: boolean;
};

function getTiming(offsetMs: number): "before" | "at" | "after" {
  if (offsetMs === 0) {
    return "at";
  }
  return offsetMs < 0 ? "before" : "after";
}

export function createAlertContent(
  { event, eventMs, fireMs }: PlannedAlert,
  { t, formatter, timeZone, isLast }: AlertContentOptions,
): AlertContent {
  const offsetMs = fireMs - eventMs;
  // Android can deliver late, so the body gives the clock time, which stays true.
  const body = t(`notification.body.${event}`, { time: formatter.formatTime(eventMs, timeZone) });
  return {
    title: t(`notification.title.${getTiming(offsetMs)}.${event}`, {
      duration: formatter.formatDuration(Math.abs(offsetMs)),
    }),
    body: isLast ? t("notification.lastBody", { body }) : body,
  };
}
