import type { Language } from "@noonmark/domain";
import type { i18n } from "i18next";

import { type ClockFormatter, createClockFormatter } from "./clockFormatter";
import { createDateFormatter, type DateFormatter } from "./dateFormatter";
import { createQuantityFormatter, type QuantityFormatter } from "./quantityFormatter";

export type Formatter = ClockFormatter & DateFormatter & QuantityFormatter;

type FormatterOptions = { language: Language; languageTags: string[]; uses24HourClock: boolean };

export function createFormatter(
  instance: i18n,
  { language, languageTags, uses24HourClock }: FormatterOptions,
): Formatter {
  const t = instance.getFixedT(language, "format");
  return {
    ...createClockFormatter(t, language, uses24HourClock),
    ...createDateFormatter(language, languageTags),
    ...createQuantityFormatter(t),
  };
}
