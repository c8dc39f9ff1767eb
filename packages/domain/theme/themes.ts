export const THEME_IDS = [
  "daylightGradient",
  "midday",
  "sunset",
  "nebula",
  "dawn",
  "twilight",
  "minimalDark",
  "highContrast",
] as const;

export type ThemeId = (typeof THEME_IDS)[number];

export type SkyColors = readonly [zenith: string, horizon: string, ground: string];

export type ThemeStop = { minuteOfDay: number; colors: SkyColors };

export type Theme = {
  id: ThemeId;
  nameKey: `themes.${ThemeId}`;
  /** True when the stops at minutes 360 and 1080 follow the real sunrise and sunset. */
  solarAware: boolean;
  highContrast: boolean;
  /** True for dark text on a light sky. */
  isLight: boolean;
  foreground: string;
  accent: string;
  /** Ascending, starting at minute 0. */
  stops: readonly [ThemeStop, ...ThemeStop[]];
};

export const THEMES: Record<ThemeId, Theme> = {
  daylightGradient: {
    id: "daylightGradient",
    nameKey: "themes.daylightGradient",
    solarAware: true,
    highContrast: false,
    isLight: false,
    foreground: "#ffffff",
    accent: "#ffd58a",
    stops: [
      { minuteOfDay: 0, colors: ["#060a1f", "#1c2656", "#070a1c"] },
      { minuteOfDay: 290, colors: ["#0b1233", "#3a3a7c", "#0b0e28"] },
      { minuteOfDay: 360, colors: ["#2b3a80", "#ffa070", "#221c52"] },
      { minuteOfDay: 420, colors: ["#2450ac", "#ffc9c0", "#14337c"] },
      { minuteOfDay: 500, colors: ["#1757b4", "#b9dcff", "#0f3b82"] },
      { minuteOfDay: 720, colors: ["#1259b8", "#a3dcff", "#0d3f85"] },
      { minuteOfDay: 930, colors: ["#1753b0", "#b9d8ff", "#103a82"] },
      { minuteOfDay: 1015, colors: ["#2d47a3", "#ffbfae", "#1b2a70"] },
      { minuteOfDay: 1080, colors: ["#3a2d72", "#ff8a55", "#271446"] },
      { minuteOfDay: 1150, colors: ["#11143d", "#5b3c86", "#100d2b"] },
      { minuteOfDay: 1240, colors: ["#080c24", "#202a5e", "#080b1f"] },
    ],
  },
  midday: {
    id: "midday",
    nameKey: "themes.midday",
    solarAware: false,
    highContrast: false,
    isLight: true,
    foreground: "#0c2340",
    accent: "#8f3f06",
    stops: [
      { minuteOfDay: 0, colors: ["#8fb4e3", "#dbe8f8", "#eef2f8"] },
      { minuteOfDay: 720, colors: ["#74bdf7", "#e6f6ff", "#fffaf0"] },
    ],
  },
  sunset: {
    id: "sunset",
    nameKey: "themes.sunset",
    solarAware: true,
    highContrast: false,
    isLight: false,
    foreground: "#ffffff",
    accent: "#ffd58a",
    stops: [
      { minuteOfDay: 0, colors: ["#1d0a22", "#6b2140", "#17071a"] },
      { minuteOfDay: 360, colors: ["#5a1f52", "#f58a5e", "#33102f"] },
      { minuteOfDay: 720, colors: ["#a02f4a", "#ffc078", "#541636"] },
      { minuteOfDay: 1080, colors: ["#6d1c52", "#ff7a3d", "#360d2b"] },
    ],
  },
  nebula: {
    id: "nebula",
    nameKey: "themes.nebula",
    solarAware: false,
    highContrast: false,
    isLight: false,
    foreground: "#ffffff",
    accent: "#8ff0f5",
    stops: [
      { minuteOfDay: 0, colors: ["#0a0524", "#6a1f8f", "#070d26"] },
      { minuteOfDay: 720, colors: ["#1c0f5c", "#d052c4", "#0b1a45"] },
    ],
  },
  dawn: {
    id: "dawn",
    nameKey: "themes.dawn",
    solarAware: true,
    highContrast: false,
    isLight: true,
    foreground: "#2e1a3b",
    accent: "#8c2a44",
    stops: [
      { minuteOfDay: 0, colors: ["#a9a3d6", "#dccbe8", "#e9e2f2"] },
      { minuteOfDay: 360, colors: ["#bdb0ec", "#ffc3a6", "#fff0ea"] },
      { minuteOfDay: 720, colors: ["#c3c8f7", "#ffdcd2", "#fff7f0"] },
      { minuteOfDay: 1080, colors: ["#c0a9e2", "#ffb9b0", "#fbeaec"] },
    ],
  },
  twilight: {
    id: "twilight",
    nameKey: "themes.twilight",
    solarAware: true,
    highContrast: false,
    isLight: false,
    foreground: "#ffffff",
    accent: "#ffc9d6",
    stops: [
      { minuteOfDay: 0, colors: ["#04101f", "#17405e", "#040c18"] },
      { minuteOfDay: 360, colors: ["#12294f", "#c98fa6", "#0e1a35"] },
      { minuteOfDay: 720, colors: ["#173c66", "#7fb2cf", "#0e2542"] },
      { minuteOfDay: 1080, colors: ["#151f52", "#dd8a9b", "#111638"] },
    ],
  },
  minimalDark: {
    id: "minimalDark",
    nameKey: "themes.minimalDark",
    solarAware: false,
    highContrast: false,
    isLight: false,
    foreground: "#fafaf9",
    accent: "#f59e0b",
    stops: [
      { minuteOfDay: 0, colors: ["#0c0a09", "#1c1917", "#0c0a09"] },
      { minuteOfDay: 720, colors: ["#0c0a09", "#292524", "#0c0a09"] },
    ],
  },
  highContrast: {
    id: "highContrast",
    nameKey: "themes.highContrast",
    solarAware: false,
    highContrast: true,
    isLight: false,
    foreground: "#ffffff",
    accent: "#ffe100",
    stops: [
      { minuteOfDay: 0, colors: ["#000000", "#000000", "#000000"] },
      { minuteOfDay: 720, colors: ["#000000", "#1a1a1a", "#000000"] },
    ],
  },
};
