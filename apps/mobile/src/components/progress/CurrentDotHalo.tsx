import { type ReactElement, useEffect } from "react";
import Animated, {
  cancelAnimation,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { usePalette } from "../../contexts/PaletteContext";
import { useDisplayPreferences } from "../../hooks/useDisplayPreferences";
import type { Point } from "../sky/arcGeometry";

const PULSE_TIMING = { duration: 1100, reduceMotion: ReduceMotion.Never };
const REPEAT_FOREVER = -1;

type CurrentDotHaloProps = { center: Point; radius: number; isVisible: boolean };

export function CurrentDotHalo({ center, radius, isVisible }: CurrentDotHaloProps): ReactElement {
  const { colors } = usePalette();
  const isPulsing = !useDisplayPreferences().reduceMotion && isVisible;
  const pulse = useSharedValue(0);

  useEffect(() => {
    pulse.set(0);
    if (isPulsing) {
      const pulseOnce = withTiming(1, PULSE_TIMING);
      pulse.set(withRepeat(pulseOnce, REPEAT_FOREVER, true, undefined, ReduceMotion.Never));
    }
    return () => cancelAnimation(pulse);
  }, [pulse, isPulsing]);

  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.3 - 0.18 * pulse.get(),
    transform: [{ scale: 1 + 0.22 * pulse.get() }],
  }));

  return (
    <Animated.View
      style={[
        {
          position: "absolute",
          left: center.x - radius,
          top: center.y - radius,
          width: 2 * radius,
          height: 2 * radius,
          borderRadius: radius,
          backgroundColor: colors.primary,
        },
        pulseStyle,
      ]}
    />
  );
}
