import { getWallClock, type Language, parseLanguageTag } from "@noonmark/domain";

const DATE_STYLES = {
  weekdayAndDate: { weekday: "long", day: "numeric", month: "long" },
  dateWithYear: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  dayAndMonth: { day: "numeric", month: "long" },
  weekday: { weekday: "short" },
  monthInitial: { month: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** These stand alone, where Spanish and French capitalize the weekday. */
const HEADING_STYLES: DateStyle[] = ["weekdayAndDate", "dateWithYear"];

export type DateFormatter = {
  formatDate: (epochMs: number, timeZone: string, style: DateStyle) => string;
};

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Prefers the device's regional variant of `language`, which decides the order of day and month. */
function resolveDateLocale(language: Language, deviceLanguageTags: string[]): string {
  const deviceTag = deviceLanguageTags.find((tag) => parseLanguageTag(tag) === language);
  const region = deviceTag?.match(/[-_]([A-Z]{2}|\d{3})\b/)?.[1];
  if (region) {
    return `${language}-${region}`;
  }
  // Plain "en" puts the month first, which users outside the US do not expect.
  return language === "en" ? "en-GB" : language;
}

export function createDateFormatter(
  language: Language,
  deviceLanguageTags: string[],
): DateFormatter {
  const locale = resolveDateLocale(language, deviceLanguageTags);
  const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  return {
    formatDate(epochMs, timeZone, style) {
      // Formatting the wall clock in UTC lets one formatter serve every zone.
      formatters[style] ??= new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: "UTC",
      });
      const intlText = formatters[style].format(getWallClock(epochMs, timeZone));
      const text = HEADING_STYLES.includes(style) ? capitalizeFirstLetter(intlText) : intlText;
      // French requires an ordinal for day 1 ("1er mars"), which Intl does not produce.
      return language === "fr" ? text.replace(/\b1\b/, "1er") : text;
    },
  };
}
