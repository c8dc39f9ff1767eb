import { MINUTES_PER_DAY } from "../theme/paletteMinute";
import { getSkyColors, getSkyGradient, type SkyGradient } from "../theme/skyGradient";
import { getSkyStyle, type SkyStyle } from "../theme/skyStyle";
import type { Theme } from "../theme/themes";

/** The top-to-bottom gradient colors at one palette minute. */
type PaletteFrame = { sky: string[]; ground: string[] };

export type WidgetTheme = SkyStyle & {
  foreground: string;
  accent: string;
  solarAware: boolean;
  /** The gradient offsets of the colors of every frame. */
  skyOffsets: number[];
  groundOffsets: number[];
  /** Evenly spaced over palette minutes 0 to 1440. */
  frames: PaletteFrame[];
};

const FRAME_STEP_MINUTES = 10;

export function buildWidgetTheme(theme: Theme): WidgetTheme {
  const getGradient = (minute: number): SkyGradient => getSkyGradient(getSkyColors(theme, minute));
  const firstGradient = getGradient(0);
  return {
    ...getSkyStyle(theme),
    foreground: theme.foreground,
    accent: theme.accent,
    solarAware: theme.solarAware,
    skyOffsets: firstGradient.sky.map(({ offset }) => offset),
    groundOffsets: firstGradient.ground.map(({ offset }) => offset),
    frames: Array.from({ length: MINUTES_PER_DAY / FRAME_STEP_MINUTES }, (_, index) => {
      const { sky, ground } = getGradient(index * FRAME_STEP_MINUTES);
      return { sky: sky.map(({ color }) => color), ground: ground.map(({ color }) => color) };
    }),
  };
}
