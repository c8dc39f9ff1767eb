import { containsInstant, MATRIX_DOT_COUNT, type Theme } from "@noonmark/domain";
import { memo, type ReactElement } from "react";
import { Circle } from "react-native-svg";

import { useTheme } from "../../hooks/useTheme";
import { TEST_IDS } from "../../testing/testIds";
import type { TimelineDay } from "../sky/useSkyTimeline";
import { getDotCenter, getDotInstant, type MatrixLayout } from "./matrixLayout";

const DOT_INDEXES = Array.from({ length: MATRIX_DOT_COUNT }, (_, index) => index);

type DotState = "filled" | "current" | "empty";

/** "unknown" is every dot without a location. */
type DotLight = "day" | "night" | "unknown";

type DotProps = {
  index: number;
  state: DotState;
  light: DotLight;
  layout: MatrixLayout;
  theme: Theme;
};

/** Size and the halo tell the states apart, so that color is free to show daylight. */
const Dot = memo(function Dot({ index, state, light, layout, theme }: DotProps): ReactElement {
  const { x, y } = getDotCenter(layout, index);
  const styleByState = {
    filled:
      light === "night"
        ? { fill: theme.foreground, radius: 0.33, opacity: 0.6 }
        : { fill: theme.accent, radius: 0.33, opacity: 1 },
    current: { fill: theme.foreground, radius: 0.33, opacity: 1 },
    empty:
      light === "day"
        ? { fill: theme.accent, radius: 0.16, opacity: 0.85 }
        : { fill: theme.foreground, radius: 0.16, opacity: theme.highContrast ? 0.6 : 0.35 },
  };
  const { fill, radius, opacity } = styleByState[state];
  return (
    <Circle
      testID={TEST_IDS.progress.dot(state)}
      cx={x}
      cy={y}
      r={radius * layout.columnPitch}
      fill={fill}
      fillOpacity={opacity}
    />
  );
});

function getDotState(index: number, filledDotCount: number): DotState {
  if (index === filledDotCount) {
    return "current";
  }
  return index < filledDotCount ? "filled" : "empty";
}

function getDotLight(index: number, { bounds, daylight }: TimelineDay): DotLight {
  if (!daylight) {
    return "unknown";
  }
  const midpointMs = getDotInstant(bounds, index + 0.5);
  return daylight.some((interval) => containsInstant(interval, midpointMs)) ? "day" : "night";
}

type MatrixDotsProps = { day: TimelineDay; filledDotCount: number; layout: MatrixLayout };

export const MatrixDots = memo(function MatrixDots({
  day,
  filledDotCount,
  layout,
}: MatrixDotsProps): ReactElement {
  const theme = useTheme();
  return (
    <>
      {DOT_INDEXES.map((index) => (
        <Dot
          key={index}
          index={index}
          state={getDotState(index, filledDotCount)}
          light={getDotLight(index, day)}
          layout={layout}
          theme={theme}
        />
      ))}
    </>
  );
});
