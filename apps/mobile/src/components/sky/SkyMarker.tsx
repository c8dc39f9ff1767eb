import { getSkyStyle, type Theme } from "@noonmark/domain";
import { memo, type ReactElement, useId } from "react";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { TEST_IDS } from "../../testing/testIds";
import { MoonDisc, type MoonShape } from "./MoonDisc";

/** The radius of the glow as a multiple of the marker's radius. */
export const GLOW_SCALE = 4.4;

const GLOW_STOPS = [
  { offset: 0.18, opacity: 0.6 },
  { offset: 0.34, opacity: 0.3 },
  { offset: 0.55, opacity: 0.11 },
  { offset: 0.78, opacity: 0.03 },
  { offset: 1, opacity: 0 },
];

type SkyMarkerProps = {
  theme: Theme;
  radius: number;
  /** null draws the sun. */
  moon: MoonShape | null;
};

export const SkyMarker = memo(function SkyMarker({
  theme,
  radius,
  moon,
}: SkyMarkerProps): ReactElement {
  const glowId = useId();
  const skyStyle = getSkyStyle(theme);
  const glowColor = moon ? skyStyle.moonGlowColor : skyStyle.sunGlowColor;
  const glowStrength = moon ? 0.25 + 0.45 * moon.illumination : 1;
  const glowRadius = radius * GLOW_SCALE;
  const size = 2 * glowRadius;

  return (
    <Svg width={size} height={size} viewBox={`${-glowRadius} ${-glowRadius} ${size} ${size}`}>
      {glowColor && (
        <>
          <Defs>
            <RadialGradient id={glowId}>
              {GLOW_STOPS.map(({ offset, opacity }) => (
                <Stop
                  key={offset}
                  offset={offset}
                  stopColor={glowColor}
                  stopOpacity={opacity * glowStrength}
                />
              ))}
            </RadialGradient>
          </Defs>
          <Circle r={glowRadius} fill={`url(#${glowId})`} />
        </>
      )}
      {moon ? (
        <MoonDisc shape={moon} radius={radius} skyStyle={skyStyle} />
      ) : (
        <Circle testID={TEST_IDS.main.sun} r={radius} fill={skyStyle.sunColor} />
      )}
    </Svg>
  );
});
