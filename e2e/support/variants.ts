import { THEME_IDS } from "@noonmark/domain";

import type { PreviewOptions } from "./preview";

const LOCALES = ["en-US", "es-ES", "fr-FR", "de-DE", "ja-JP"];

function createVariants<Item extends string>(
  prefix: string,
  items: readonly Item[],
  getOptions: (item: Item) => PreviewOptions,
): Record<string, PreviewOptions> {
  return Object.fromEntries(items.map((item) => [`${prefix}-${item}`, getOptions(item)]));
}

/** The sizes, languages and text scales in which layout can break. */
export const LAYOUT_VARIANTS: Record<string, PreviewOptions> = {
  ...createVariants("small", LOCALES, (locale) => ({ screen: "small", parameters: { locale } })),
  ...createVariants("small-200", LOCALES, (locale) => ({
    screen: "small",
    parameters: { locale, fontScale: 2 },
  })),
  ...createVariants("regular", LOCALES, (locale) => ({ parameters: { locale } })),
  "compact-115-de-DE": { screen: "compact", parameters: { locale: "de-DE", fontScale: 1.15 } },
  "regular-130-de-DE": { parameters: { locale: "de-DE", fontScale: 1.3 } },
  "regular-200-en-GB": { parameters: { fontScale: 2 } },
  large: { screen: "large" },
  tablet: { screen: "tablet" },
  "tablet-landscape": { screen: "tabletLandscape" },
};

/** The color schemes and themes. */
export const COLOR_VARIANTS: Record<string, PreviewOptions> = {
  ...createVariants("dark", ["en-GB", "de-DE", "ja-JP"], (locale) => ({
    colorScheme: "dark",
    parameters: { locale },
  })),
  ...createVariants("theme", THEME_IDS, (themeId) => ({ settings: { themeId } })),
};
