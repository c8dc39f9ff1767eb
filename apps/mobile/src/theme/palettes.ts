import { getSkyStyle, type Theme } from "@noonmark/domain";

export type Palette = {
  isDark: boolean;
  colors: {
    background: string;
    surface: string;
    primary: string;
    secondary: string;
    divider: string;
    accent: string;
    accentBackground: string;
  };
};

const LIGHT_PALETTE: Palette = {
  isDark: false,
  colors: {
    background: "#f5f5f4",
    surface: "#ffffff",
    primary: "#1c1917",
    secondary: "#57534e",
    divider: "#e7e5e4",
    accent: "#b45309",
    accentBackground: "#fffbeb",
  },
};

const DARK_PALETTE: Palette = {
  isDark: true,
  colors: {
    background: "#1c1917",
    surface: "#292524",
    primary: "#fafaf9",
    secondary: "#d6d3d1",
    divider: "#44403c",
    accent: "#fbbf24",
    accentBackground: "#40291b",
  },
};

const HIGH_CONTRAST_PALETTE: Palette = {
  isDark: true,
  colors: {
    background: "#000000",
    surface: "#0f0f0f",
    primary: "#ffffff",
    secondary: "#ffffff",
    divider: "#8a8a8a",
    accent: "#ffe100",
    accentBackground: "#2b2600",
  },
};

export const SWITCH_COLORS = { trackOff: "#78716c", trackOn: "#d97706", thumb: "#ffffff" };

export const BACKDROP_COLOR = "#00000073";

/** The colors of the day strip and the year chart, by the highest threshold that the sun is above. */
export const LIGHT_BAND_COLORS = {
  night: "#1f2b66",
  twilight: "#8a5aa8",
  horizon: "#ffa866",
  golden: "#a3dcff",
};

/** Appends an alpha channel to a #rrggbb color. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, "0")}`;
}

/** Returns the palette of every screen, sheet and dialog that does not show the sky. */
export function getSurfacePalette(theme: Theme, colorScheme: "light" | "dark"): Palette {
  if (theme.highContrast) {
    return HIGH_CONTRAST_PALETTE;
  }
  return theme.id === "minimalDark" || colorScheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Returns the palette of text and controls drawn on the sky or the ground. */
export function getSkyPalette(theme: Theme): Palette {
  const { secondaryTextOpacity, trackOpacity } = getSkyStyle(theme);
  return {
    isDark: !theme.isLight,
    colors: {
      background: theme.stops[0].colors[2],
      surface: withOpacity(theme.foreground, 0.07),
      primary: theme.foreground,
      secondary: withOpacity(theme.foreground, secondaryTextOpacity),
      divider: withOpacity(theme.foreground, trackOpacity),
      accent: theme.accent,
      accentBackground: withOpacity(theme.accent, 0.12),
    },
  };
}
