import type { Localization } from "@noonmark/platform";
import { getCalendars, getLocales } from "expo-localization";

export function createLocalization(): Localization {
  return {
    getLocale() {
      // Both fields are null only in a browser.
      const [{ timeZone, uses24hourClock }] = getCalendars();
      return {
        timeZone: timeZone ?? "UTC",
        languageTags: getLocales().map(({ languageTag }) => languageTag),
        uses24HourClock: uses24hourClock ?? true,
      };
    },
  };
}
