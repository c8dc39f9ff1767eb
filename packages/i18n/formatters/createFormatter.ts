import { type Language, roundToMinute } from "@noonmark/domain";
import type { i18n } from "i18next";

import { type ClockFormatter, createClockFormatter } from "./clockFormatter";
import { createDateFormatter, type DateFormatter } from "./dateFormatter";
import { createQuantityFormatter, type QuantityFormatter } from "./quantityFormatter";

export type Formatter = ClockFormatter &
  DateFormatter &
  QuantityFormatter & {
    /** Returns the values of a message with {{weekday}} and {{time}}. */
    formatWeekdayAndTime: (epochMs: number, timeZone: string) => { weekday: string; time: string };
  };

type FormatterOptions = { language: Language; languageTags: string[]; uses24HourClock: boolean };

export function createFormatter(
  instance: i18n,
  { language, languageTags, uses24HourClock }: FormatterOptions,
): Formatter {
  const t = instance.getFixedT(language, "format");
  const clockFormatter = createClockFormatter(t, language, uses24HourClock);
  const dateFormatter = createDateFormatter(language, languageTags);
  return {
    ...clockFormatter,
    ...dateFormatter,
    ...createQuantityFormatter(t),
    formatWeekdayAndTime: (epochMs, timeZone) => ({
      // formatTime rounds to the minute, which can cross midnight.
      weekday: dateFormatter.formatDate(roundToMinute(epochMs), timeZone, "weekday"),
      time: clockFormatter.formatTime(epochMs, timeZone),
    }),
  };
}
