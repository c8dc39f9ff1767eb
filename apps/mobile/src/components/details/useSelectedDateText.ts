import { getYearPosition } from "@noonmark/domain";

import { useLocale } from "../../contexts/LocaleContext";
import type { SelectedDay } from "./useDayDetails";

/** Includes the year only when it is not the current one. */
export function useSelectedDateText({ bounds, timeZone, nowMs }: SelectedDay): string {
  const { formatter } = useLocale();
  const isCurrentYear =
    getYearPosition(bounds.startMs, timeZone).year === getYearPosition(nowMs, timeZone).year;
  const style = isCurrentYear ? "weekdayAndDate" : "dateWithYear";
  return formatter.formatDate(bounds.startMs, timeZone, style);
}
