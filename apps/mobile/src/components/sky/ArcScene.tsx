import type { Theme } from "@noonmark/domain";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { useDisplayPreferences } from "../../hooks/useDisplayPreferences";
import { type ArcGeometry, getArcPath, getArcPoint } from "./arcGeometry";
import type { MoonShape } from "./MoonDisc";
import { GLOW_SCALE, SkyMarker } from "./SkyMarker";

const EASING_DURATION_MS = 900;
/** A minute moves the marker by less than this, which is not worth an animation. */
const MIN_EASED_DISTANCE = 0.01;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export type ArcMarker = {
  position: number;
  /** null is the sun. */
  moon: MoonShape | null;
  /** Whether the arc is solid behind the marker. */
  hasTrail: boolean;
};

type ArcSceneProps = {
  theme: Theme;
  geometry: ArcGeometry;
  width: number;
  marker: ArcMarker | null;
  markerRadius: number;
  /** When true the marker eases to its position, from the left horizon on mount. */
  isEased: boolean;
};

function MarkerLayer({
  theme,
  geometry,
  width,
  marker,
  markerRadius,
  isEased,
}: ArcSceneProps & { marker: ArcMarker }): ReactElement {
  const shouldEase = !useDisplayPreferences().reduceMotion && isEased;
  const position = useSharedValue(shouldEase ? 0 : marker.position);
  const glowRadius = markerRadius * GLOW_SCALE;

  useEffect(() => {
    const timing = { duration: EASING_DURATION_MS, easing: Easing.out(Easing.cubic) };
    const isVisibleMove = Math.abs(marker.position - position.get()) > MIN_EASED_DISTANCE;
    position.set(
      shouldEase && isVisibleMove ? withTiming(marker.position, timing) : marker.position,
    );
  }, [position, marker.position, shouldEase]);

  const trailProps = useAnimatedProps(() => ({ d: getArcPath(geometry, position.get()) }));
  const markerStyle = useAnimatedStyle(() => {
    const { x, y } = getArcPoint(geometry, position.get());
    return { transform: [{ translateX: x - glowRadius }, { translateY: y - glowRadius }] };
  });

  return (
    <View className="absolute inset-0">
      <Svg width={width} height={geometry.horizonY}>
        <AnimatedPath
          animatedProps={trailProps}
          fill="none"
          stroke={theme.foreground}
          strokeOpacity={marker.hasTrail ? 1 : 0}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <Animated.View style={[{ position: "absolute", top: 0, left: 0 }, markerStyle]}>
        <SkyMarker theme={theme} radius={markerRadius} moon={marker.moon} />
      </Animated.View>
    </View>
  );
}

/** The arc and its marker, at the top of the parent and clipped by the horizon. */
export function ArcScene(props: ArcSceneProps): ReactElement {
  const { theme, geometry, width, marker } = props;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute overflow-hidden"
      style={{ top: 0, left: 0, width, height: geometry.horizonY }}
    >
      <Svg width={width} height={geometry.horizonY}>
        <Path
          d={getArcPath(geometry, 1)}
          fill="none"
          stroke={theme.foreground}
          strokeOpacity={theme.highContrast ? 1 : 0.6}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeDasharray="0.1 7"
        />
      </Svg>
      {/* The key restarts the marker at the left horizon when the sun and the moon swap. */}
      {marker && <MarkerLayer key={marker.moon ? "moon" : "sun"} {...props} marker={marker} />}
    </View>
  );
}
