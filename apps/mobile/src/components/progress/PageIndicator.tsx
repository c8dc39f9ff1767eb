import { PROGRESS_STYLES } from "@noonmark/domain";
import { memo, type ReactElement } from "react";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { usePalette } from "../../contexts/PaletteContext";
import { Touchable } from "../common/Touchable";

const DOT_SIZE = 6;
const CURRENT_DOT_WIDTH = 20;

type PageDotProps = { index: number; scrollPosition: SharedValue<number> };

const PageDot = memo(function PageDot({ index, scrollPosition }: PageDotProps): ReactElement {
  const { colors } = usePalette();
  const dotStyle = useAnimatedStyle(() => {
    const proximity = Math.max(0, 1 - Math.abs(scrollPosition.get() - index));
    return {
      width: DOT_SIZE + proximity * (CURRENT_DOT_WIDTH - DOT_SIZE),
      opacity: 0.42 + proximity * 0.58,
    };
  });
  return (
    <Animated.View
      style={[
        { height: DOT_SIZE, borderRadius: DOT_SIZE / 2, backgroundColor: colors.primary },
        dotStyle,
      ]}
    />
  );
});

type PageIndicatorProps = {
  label: string;
  scrollPosition: SharedValue<number>;
  onPress: () => void;
};

export function PageIndicator({
  label,
  scrollPosition,
  onPress,
}: PageIndicatorProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="flex-row items-center gap-2 self-center px-6"
    >
      {PROGRESS_STYLES.map((style, index) => (
        <PageDot key={style} index={index} scrollPosition={scrollPosition} />
      ))}
    </Touchable>
  );
}
