import {
  type GradientStop,
  getSkyColors,
  getSkyGradient,
  getSkyStyle,
  type Theme,
} from "@noonmark/domain";
import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement } from "react";
import { View, type ViewStyle } from "react-native";

import { withOpacity } from "../../theme/palettes";
import { Stars } from "./Stars";

type AtLeastTwo<Item> = [Item, Item, ...Item[]];

type VerticalGradientProps = { stops: GradientStop[]; style: ViewStyle };

// An SVG gradient of this size would be redrawn in software on every frame of a time preview.
function VerticalGradient({ stops, style }: VerticalGradientProps): ReactElement {
  return (
    <LinearGradient
      colors={stops.map(({ color }) => color) as AtLeastTwo<string>}
      locations={stops.map(({ offset }) => offset) as AtLeastTwo<number>}
      style={style}
    />
  );
}

type SkyBackdropProps = {
  theme: Theme;
  paletteMinute: number;
  width: number;
  horizonY: number;
  starOpacity?: number;
};

/** The sky, the stars and the ground. It fills its parent, behind the other children. */
export const SkyBackdrop = memo(function SkyBackdrop({
  theme,
  paletteMinute,
  width,
  horizonY,
  starOpacity = 0,
}: SkyBackdropProps): ReactElement {
  const { sky, ground } = getSkyGradient(getSkyColors(theme, paletteMinute));
  const horizonColor = withOpacity(theme.foreground, theme.highContrast ? 1 : 0.12);

  return (
    <View aria-hidden className="absolute inset-0">
      <VerticalGradient stops={sky} style={{ height: horizonY }} />
      <VerticalGradient stops={ground} style={{ flex: 1 }} />
      <View
        className="absolute w-full"
        style={{ top: horizonY, height: 1, backgroundColor: horizonColor }}
      />
      {getSkyStyle(theme).hasStars && starOpacity > 0 && (
        <View className="absolute" style={{ opacity: starOpacity }}>
          <Stars width={width} horizonY={horizonY} />
        </View>
      )}
    </View>
  );
});
