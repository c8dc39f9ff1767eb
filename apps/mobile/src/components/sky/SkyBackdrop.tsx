import {
  type GradientStop,
  getSkyColors,
  getSkyGradient,
  getSkyStyle,
  type Theme,
} from "@noonmark/domain";
import { memo, type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, G, Line, LinearGradient, Rect, Stop } from "react-native-svg";

import { Stars } from "./Stars";

type SkyBackdropProps = {
  theme: Theme;
  paletteMinute: number;
  width: number;
  height: number;
  horizonY: number;
  starOpacity?: number;
};

function renderGradient(id: string, stops: GradientStop[]): ReactElement {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      {stops.map(({ offset, color }) => (
        <Stop key={offset} offset={offset} stopColor={color} />
      ))}
    </LinearGradient>
  );
}

/** The sky, the stars and the ground, behind the other children of its parent. */
export const SkyBackdrop = memo(function SkyBackdrop({
  theme,
  paletteMinute,
  width,
  height,
  horizonY,
  starOpacity = 0,
}: SkyBackdropProps): ReactElement {
  const id = useId();
  const colors = getSkyColors(theme, paletteMinute);
  const { sky, ground } = getSkyGradient(colors);
  const [, , groundColor] = colors;

  return (
    <View aria-hidden className="absolute inset-0" style={{ backgroundColor: groundColor }}>
      <Svg width={width} height={height}>
        <Defs>
          {renderGradient(`${id}sky`, sky)}
          {renderGradient(`${id}ground`, ground)}
        </Defs>
        <Rect width={width} height={horizonY} fill={`url(#${id}sky)`} />
        <Rect y={horizonY} width={width} height={height - horizonY} fill={`url(#${id}ground)`} />
        {getSkyStyle(theme).hasStars && starOpacity > 0 && (
          <G opacity={starOpacity}>
            <Stars width={width} horizonY={horizonY} />
          </G>
        )}
        <Line
          x2={width}
          y1={horizonY + 0.5}
          y2={horizonY + 0.5}
          stroke={theme.foreground}
          strokeOpacity={theme.highContrast ? 1 : 0.12}
        />
      </Svg>
    </View>
  );
});
