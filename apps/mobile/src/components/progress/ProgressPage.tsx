import { getDayProgress, type ProgressStyle } from "@noonmark/domain";
import { type ComponentType, memo, type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";

import { TEST_IDS } from "../../testing/testIds";
import type { MainLayout } from "../main/mainLayout";
import type { TimelineDay } from "../sky/useSkyTimeline";
import { ProgressBar } from "./ProgressBar";
import { ProgressMatrix } from "./ProgressMatrix";
import { ProgressRing } from "./ProgressRing";
import type { ProgressViewProps } from "./progressViewProps";

const VIEWS: Record<ProgressStyle, ComponentType<ProgressViewProps>> = {
  bar: ProgressBar,
  ring: ProgressRing,
  matrix: ProgressMatrix,
};

type ProgressPageProps = {
  progressStyle: ProgressStyle;
  day: TimelineDay;
  epochMs: number;
  layout: MainLayout;
  isCurrent: boolean;
  isVisible: boolean;
};

export const ProgressPage = memo(function ProgressPage({
  progressStyle,
  day,
  epochMs,
  layout,
  isCurrent,
  isVisible,
}: ProgressPageProps): ReactElement {
  const ProgressView = VIEWS[progressStyle];
  // The pages beside the current one are drawn after Main's first frame.
  const hasContent = useDeferredValue(true, isCurrent);
  return (
    <View
      testID={TEST_IDS.progress.page(progressStyle)}
      aria-hidden={!isCurrent}
      className="items-center justify-center"
      style={{ width: layout.width, height: layout.pagerHeight }}
    >
      {hasContent && (
        <ProgressView
          day={day}
          progress={getDayProgress(epochMs, day.bounds)}
          width={layout.contentWidth}
          height={layout.pagerHeight}
          scale={layout.progressScale}
          isVisible={isVisible}
        />
      )}
    </View>
  );
});
