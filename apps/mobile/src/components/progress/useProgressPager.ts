import { PROGRESS_STYLES, type ProgressStyle } from "@noonmark/domain";
import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useServices } from "../../contexts/ServicesContext";
import { useSetting } from "../../hooks/useSetting";
import { useSpringConfig } from "../../hooks/useSpringConfig";
import { TEST_IDS } from "../../testing/testIds";
import { projectDrag } from "../common/projectDrag";

const LAST_PAGE_INDEX = PROGRESS_STYLES.length - 1;
/** The part of the page width that a swipe must cover to change the page. */
const PAGE_CHANGE_FRACTION = 0.25;
const OVERSCROLL_RESISTANCE = 0.3;

type ProgressPagerState = {
  currentStyle: ProgressStyle;
  pageIndex: number;
  /** The fractional page index, which follows the finger. */
  scrollPosition: SharedValue<number>;
  swipe: PanGesture;
  trackStyle: AnimatedStyle<ViewStyle>;
  /** Ignores an index outside the pages. */
  selectPage: (index: number) => void;
};

function clampPageIndex(index: number): number {
  "worklet";
  return Math.min(LAST_PAGE_INDEX, Math.max(0, index));
}

export function useProgressPager(pageWidth: number): ProgressPagerState {
  const { settingsStore, adapters } = useServices();
  const springConfig = useSpringConfig();
  const currentStyle = useSetting("progressStyle");
  const pageIndex = PROGRESS_STYLES.indexOf(currentStyle);
  const scrollPosition = useSharedValue(pageIndex);
  const dragStartPosition = useSharedValue(pageIndex);

  useEffect(() => {
    scrollPosition.set(withSpring(pageIndex, springConfig));
  }, [scrollPosition, pageIndex, springConfig]);

  function selectPage(index: number): void {
    const progressStyle = PROGRESS_STYLES[index];
    if (progressStyle && progressStyle !== currentStyle) {
      adapters.haptics.playSelection();
      settingsStore.update({ progressStyle });
    }
  }

  const swipe = Gesture.Pan()
    .withTestId(TEST_IDS.progress.pager)
    .activeOffsetX([-10, 10])
    .failOffsetY([-24, 24])
    .onStart(() => {
      dragStartPosition.set(scrollPosition.get());
    })
    .onUpdate(({ translationX }) => {
      const position = dragStartPosition.get() - translationX / pageWidth;
      const overscroll = position - clampPageIndex(position);
      scrollPosition.set(clampPageIndex(position) + overscroll * OVERSCROLL_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const distance = -projectDrag(translationX, velocityX) / pageWidth;
      const changesPage = isSuccessful && Math.abs(distance) > PAGE_CHANGE_FRACTION;
      const targetIndex = clampPageIndex(pageIndex + (changesPage ? Math.sign(distance) : 0));
      scrollPosition.set(
        withSpring(targetIndex, { ...springConfig, velocity: -velocityX / pageWidth }),
      );
      scheduleOnRN(selectPage, targetIndex);
    });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollPosition.get() * pageWidth }],
  }));

  return { currentStyle, pageIndex, scrollPosition, swipe, trackStyle, selectPage };
}
