import { mixColors } from "./color";
import { MINUTES_PER_DAY } from "./paletteMinute";
import type { SkyColors, Theme } from "./themes";

export type GradientStop = { offset: number; color: string };

/** Top-to-bottom stops of the areas above and below the horizon. */
export type SkyGradient = { sky: GradientStop[]; ground: GradientStop[] };

const SKY_BLEND = [
  { offset: 0, horizonRatio: 0 },
  { offset: 0.34, horizonRatio: 0.06 },
  { offset: 0.56, horizonRatio: 0.24 },
  { offset: 0.8, horizonRatio: 0.6 },
  { offset: 1, horizonRatio: 1 },
];

const GROUND_BLEND = [
  { offset: 0, horizonRatio: 0.14 },
  { offset: 0.55, horizonRatio: 0 },
  { offset: 1, horizonRatio: 0 },
];

/** Interpolates the stops of `theme`, wrapping from the last stop to the first at midnight. */
export function getSkyColors(theme: Theme, paletteMinute: number): SkyColors {
  const [firstStop] = theme.stops;
  const from = theme.stops.filter((stop) => stop.minuteOfDay <= paletteMinute).pop() ?? firstStop;
  const to = theme.stops.find((stop) => stop.minuteOfDay > paletteMinute) ?? {
    minuteOfDay: MINUTES_PER_DAY,
    colors: firstStop.colors,
  };
  const ratio = (paletteMinute - from.minuteOfDay) / (to.minuteOfDay - from.minuteOfDay);
  const mixLayer = (index: 0 | 1 | 2): string =>
    mixColors(from.colors[index], to.colors[index], ratio);
  return [mixLayer(0), mixLayer(1), mixLayer(2)];
}

export function getSkyGradient([zenith, horizon, ground]: SkyColors): SkyGradient {
  const blendWithHorizon = (base: string, blend: typeof SKY_BLEND): GradientStop[] =>
    blend.map(({ offset, horizonRatio }) => ({
      offset,
      color: mixColors(base, horizon, horizonRatio),
    }));
  return {
    sky: blendWithHorizon(zenith, SKY_BLEND),
    ground: blendWithHorizon(ground, GROUND_BLEND),
  };
}
