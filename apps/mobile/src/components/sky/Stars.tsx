import { memo, type ReactElement } from "react";
import Svg, { Circle } from "react-native-svg";

const STAR_COUNT = 46;
// Stars stay below the header text and above the brightest part of the horizon.
const TOP_FRACTION = 0.35;
const BOTTOM_FRACTION = 0.9;

/** Returns a fixed pseudorandom value in 0..1 for `seed`. */
function getPseudorandomFraction(seed: number): number {
  return Math.abs(Math.sin(seed * 91.37) * 4375.85) % 1;
}

const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  x: (index + getPseudorandomFraction(index + 1)) / STAR_COUNT,
  y: TOP_FRACTION + getPseudorandomFraction(index + 101) * (BOTTOM_FRACTION - TOP_FRACTION),
  brightness: getPseudorandomFraction(index + 201) ** 2,
}));

type StarsProps = { width: number; horizonY: number };

export const Stars = memo(function Stars({ width, horizonY }: StarsProps): ReactElement {
  return (
    <Svg width={width} height={horizonY}>
      {STARS.map(({ x, y, brightness }) => (
        <Circle
          key={x}
          cx={x * width}
          cy={y * horizonY}
          r={0.5 + brightness * 0.7}
          fill="#ffffff"
          fillOpacity={0.25 + brightness * 0.6}
        />
      ))}
    </Svg>
  );
});
