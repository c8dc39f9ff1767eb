import {
  getDayProgress,
  MATRIX_DOT_COUNT,
  PROGRESS_STYLES,
  type ProgressStyle,
} from "@noonmark/domain";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { TEST_IDS } from "../../testing/testIds";
import { useAdjustableProps } from "../common/useAdjustableProps";
import type { MainLayout } from "../main/mainLayout";
import type { SkyFrame } from "../sky/skyFrame";
import { PageIndicator } from "./PageIndicator";
import { ProgressBar } from "./ProgressBar";
import { ProgressMatrix } from "./ProgressMatrix";
import { ProgressRing } from "./ProgressRing";
import { getElapsedPercent, type ProgressViewProps } from "./progressViewProps";
import { useProgressPager } from "./useProgressPager";

const VIEWS: Record<ProgressStyle, ComponentType<ProgressViewProps>> = {
  bar: ProgressBar,
  ring: ProgressRing,
  matrix: ProgressMatrix,
};

type ProgressPagerProps = { frame: SkyFrame; layout: MainLayout; isVisible: boolean };

export function ProgressPager({ frame, layout, isVisible }: ProgressPagerProps): ReactElement {
  const { t } = useTranslation("main");
  const { currentStyle, pageIndex, scrollPosition, swipe, trackStyle, selectPage } =
    useProgressPager(layout.width);
  const progress = getDayProgress(frame.epochMs, frame.day.bounds);
  const style = t(`progress.styles.${currentStyle}`);
  const valueText =
    currentStyle === "matrix"
      ? t("progress.matrixValue", {
          style,
          filled: progress.filledDotCount,
          total: MATRIX_DOT_COUNT,
        })
      : t("progress.value", { style, percent: getElapsedPercent(progress) });

  const adjustableProps = useAdjustableProps({
    label: t("progress.label"),
    hint: t("progress.hint"),
    valueText,
    onAdjust: (direction) => selectPage(pageIndex + direction),
  });

  return (
    <View>
      <GestureDetector gesture={swipe}>
        <View
          testID={TEST_IDS.progress.pager}
          collapsable={false}
          className="overflow-hidden"
          {...adjustableProps}
        >
          <Animated.View
            style={[
              { flexDirection: "row", width: PROGRESS_STYLES.length * layout.width },
              trackStyle,
            ]}
          >
            {PROGRESS_STYLES.map((pageStyle) => {
              const ProgressView = VIEWS[pageStyle];
              return (
                <View
                  key={pageStyle}
                  testID={TEST_IDS.progress.page(pageStyle)}
                  aria-hidden={pageStyle !== currentStyle}
                  className="items-center justify-center"
                  style={{ width: layout.width, height: layout.pagerHeight }}
                >
                  <ProgressView
                    day={frame.day}
                    progress={progress}
                    width={layout.contentWidth}
                    height={layout.pagerHeight}
                    scale={layout.progressScale}
                    isVisible={isVisible && pageStyle === currentStyle}
                  />
                </View>
              );
            })}
          </Animated.View>
        </View>
      </GestureDetector>
      <PageIndicator
        label={t("progress.showStyle", { style })}
        scrollPosition={scrollPosition}
        onPress={() => selectPage((pageIndex + 1) % PROGRESS_STYLES.length)}
      />
    </View>
  );
}
