import { useEffect } from "react";
import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { useSpringConfig } from "../../hooks/useSpringConfig";
import { projectDrag } from "./projectDrag";

const DISMISS_DISTANCE = 110;

type BottomSheetState = {
  sheetStyle: AnimatedStyle<ViewStyle>;
  backdropStyle: AnimatedStyle<ViewStyle>;
  handleLayout: (event: LayoutChangeEvent) => void;
  createDismissGesture: () => PanGesture;
  /** Slides the sheet out, then calls `onClosed`. */
  dismiss: (velocity?: number) => void;
};

export function useBottomSheet(onClosed: () => void): BottomSheetState {
  const springConfig = useSpringConfig();
  const sheetHeight = useSharedValue(useSafeAreaFrame().height);
  /** 0 when the sheet is open and 1 when it is below the screen. */
  const hiddenFraction = useSharedValue(1);

  useEffect(() => {
    hiddenFraction.set(withSpring(0, springConfig));
  }, [hiddenFraction, springConfig]);

  function dismiss(velocity = 0): void {
    "worklet";
    hiddenFraction.set(
      withSpring(1, { ...springConfig, velocity }, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(onClosed);
        }
      }),
    );
  }

  function createDismissGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY(10)
      .failOffsetY(-10)
      .failOffsetX([-20, 20])
      .onUpdate(({ translationY }) => {
        hiddenFraction.set(Math.max(0, translationY) / sheetHeight.get());
      })
      .onEnd(({ translationY, velocityY }, isSuccessful) => {
        if (isSuccessful && projectDrag(translationY, velocityY) > DISMISS_DISTANCE) {
          dismiss(velocityY / sheetHeight.get());
        } else {
          hiddenFraction.set(withSpring(0, springConfig));
        }
      });
  }

  return {
    sheetStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: hiddenFraction.get() * sheetHeight.get() }],
    })),
    backdropStyle: useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() })),
    handleLayout: ({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height),
    createDismissGesture,
    dismiss,
  };
}
