import { getDayProgress, MATRIX_DOT_COUNT, PROGRESS_STYLES } from "@noonmark/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { TEST_IDS } from "../../testing/testIds";
import { useAdjustableProps } from "../common/useAdjustableProps";
import type { MainLayout } from "../main/mainLayout";
import type { SkyFrame } from "../sky/skyFrame";
import type { SkyTimeline } from "../sky/useSkyTimeline";
import { PageIndicator } from "./PageIndicator";
import { ProgressPage } from "./ProgressPage";
import { getElapsedPercent } from "./progressViewProps";
import { useProgressPager } from "./useProgressPager";

type ProgressPagerProps = {
  frame: SkyFrame;
  timeline: SkyTimeline;
  layout: MainLayout;
  isVisible: boolean;
};

export function ProgressPager({
  frame,
  timeline,
  layout,
  isVisible,
}: ProgressPagerProps): ReactElement {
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
              const isCurrent = pageStyle === currentStyle;
              // Pages that are off screen stay at the present, so a preview frame skips them.
              return (
                <ProgressPage
                  key={pageStyle}
                  progressStyle={pageStyle}
                  day={isCurrent ? frame.day : timeline.today}
                  epochMs={isCurrent ? frame.epochMs : timeline.nowMs}
                  layout={layout}
                  isCurrent={isCurrent}
                  isVisible={isVisible && isCurrent}
                />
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
