import type { Theme } from "./themes";

/** The colors and effects of everything drawn on the sky of one theme. */
export type SkyStyle = {
  secondaryTextOpacity: number;
  /** The opacity of the foreground in the unfilled part of the bar and the ring. */
  trackOpacity: number;
  sunColor: string;
  moonLitColor: string;
  moonShadowColor: string;
  /** null when the theme has no glow. */
  sunGlowColor: string | null;
  moonGlowColor: string | null;
  hasStars: boolean;
};

const DARK_SKY_STYLE: SkyStyle = {
  secondaryTextOpacity: 0.8,
  trackOpacity: 0.18,
  sunColor: "#fff4d6",
  moonLitColor: "#f4f1e4",
  moonShadowColor: "#2a3163",
  sunGlowColor: "#ffdf9e",
  moonGlowColor: "#8f9bd6",
  hasStars: true,
};

const LIGHT_SKY_STYLE: SkyStyle = {
  ...DARK_SKY_STYLE,
  trackOpacity: 0.15,
  sunColor: "#f59e0b",
  moonLitColor: "#fffdf5",
  moonShadowColor: "#454a7d",
  moonGlowColor: "#ffffff",
  hasStars: false,
};

const HIGH_CONTRAST_SKY_STYLE: SkyStyle = {
  secondaryTextOpacity: 1,
  trackOpacity: 0.38,
  sunColor: "#ffe100",
  moonLitColor: "#ffffff",
  moonShadowColor: "#333333",
  sunGlowColor: null,
  moonGlowColor: null,
  hasStars: false,
};

export function getSkyStyle(theme: Theme): SkyStyle {
  if (theme.highContrast) {
    return HIGH_CONTRAST_SKY_STYLE;
  }
  return theme.isLight ? LIGHT_SKY_STYLE : DARK_SKY_STYLE;
}
