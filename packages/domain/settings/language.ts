export const LANGUAGES = ["en", "es", "fr", "de", "ja"] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguageSetting = Language | "system";

/** Returns the app language of a BCP 47 tag such as es-MX, or undefined when it is unsupported. */
export function parseLanguageTag(languageTag: string): Language | undefined {
  const primarySubtag = languageTag.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find((language) => language === primarySubtag);
}

/** `deviceLanguageTags` is ordered by preference. Without a supported tag the result is English. */
export function resolveLanguage(setting: LanguageSetting, deviceLanguageTags: string[]): Language {
  if (setting !== "system") {
    return setting;
  }
  return deviceLanguageTags.map(parseLanguageTag).find((language) => language) ?? "en";
}
