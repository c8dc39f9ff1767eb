import type { Theme } from "@noonmark/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { ArcScene } from "../sky/ArcScene";
import { SkyBackdrop } from "../sky/SkyBackdrop";
import { getSkyFrame } from "../sky/skyFrame";
import type { SkyTimeline } from "../sky/useSkyTimeline";

const SUN_WITHOUT_LOCATION = { position: 0.68, moon: null, hasTrail: true };

type ThemeSwatchProps = { theme: Theme; timeline: SkyTimeline; size: number };

/** A miniature of Main as it would look right now in `theme`. */
export const ThemeSwatch = memo(function ThemeSwatch({
  theme,
  timeline,
  size,
}: ThemeSwatchProps): ReactElement {
  const { paletteMinute, marker } = getSkyFrame(timeline, theme, null);
  const horizonY = Math.round(size * 0.7);
  return (
    <View className="overflow-hidden rounded-control" style={{ width: size, height: size }}>
      <SkyBackdrop theme={theme} paletteMinute={paletteMinute} width={size} horizonY={horizonY} />
      <ArcScene
        theme={theme}
        geometry={{ left: size * 0.14, right: size * 0.86, horizonY, height: size * 0.42 }}
        width={size}
        marker={marker ?? SUN_WITHOUT_LOCATION}
        markerRadius={size * 0.075}
        isEased={false}
      />
      <View className="absolute inset-0 rounded-control border border-divider" />
    </View>
  );
});
