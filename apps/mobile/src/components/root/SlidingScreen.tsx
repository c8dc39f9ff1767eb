import { type ReactElement, type ReactNode, useEffect } from "react";
import { Platform, StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { useSpringConfig } from "../../hooks/useSpringConfig";
import { TEST_IDS } from "../../testing/testIds";
import { projectDrag } from "../common/projectDrag";

const EDGE_SWIPE_WIDTH = 32;

type SlidingScreenProps = {
  isClosing: boolean;
  onBack: () => void;
  onClosed: () => void;
  children: ReactNode;
};

/** Slides in from the right on mount and out while `isClosing`. On iOS it follows an edge swipe. */
export function SlidingScreen({
  isClosing,
  onBack,
  onClosed,
  children,
}: SlidingScreenProps): ReactElement {
  const { width } = useSafeAreaFrame();
  const springConfig = useSpringConfig();
  /** 0 when the screen is open and 1 when it is beyond the right edge. */
  const hiddenFraction = useSharedValue(1);

  useEffect(() => {
    hiddenFraction.set(
      withSpring(isClosing ? 1 : 0, springConfig, (isFinished) => {
        if (isFinished && isClosing) {
          scheduleOnRN(onClosed);
        }
      }),
    );
  }, [hiddenFraction, isClosing, onClosed, springConfig]);

  const edgeSwipe = Gesture.Pan()
    .withTestId(TEST_IDS.navigation.edgeSwipe)
    .enabled(Platform.OS === "ios" && !isClosing)
    .hitSlop({ left: 0, width: EDGE_SWIPE_WIDTH })
    .activeOffsetX(10)
    .failOffsetY([-20, 20])
    .onUpdate(({ translationX }) => {
      hiddenFraction.set(Math.max(0, translationX) / width);
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      if (isSuccessful && projectDrag(translationX, velocityX) > width / 2) {
        // The slide continues at once; the effect takes it over when the stack has changed.
        hiddenFraction.set(withSpring(1, { ...springConfig, velocity: velocityX / width }));
        scheduleOnRN(onBack);
      } else {
        hiddenFraction.set(withSpring(0, springConfig));
      }
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: hiddenFraction.get() * width }],
  }));

  return (
    <GestureDetector gesture={edgeSwipe}>
      <Animated.View
        onAccessibilityEscape={onBack}
        style={[styles.screen, { pointerEvents: isClosing ? "none" : "auto" }, slideStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  screen: { position: "absolute", inset: 0, boxShadow: "0 0 16px #00000026" },
});
