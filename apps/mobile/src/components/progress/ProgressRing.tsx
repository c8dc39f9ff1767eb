import { getIntervalFraction } from "@noonmark/domain";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { useLocale } from "../../contexts/LocaleContext";
import { usePalette } from "../../contexts/PaletteContext";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import type { Point } from "../sky/arcGeometry";
import type { TimelineDay } from "../sky/useSkyTimeline";
import {
  DAYLIGHT_BAND_OPACITY,
  getElapsedPercent,
  type ProgressViewProps,
} from "./progressViewProps";

// Lengths in the view box, which is centered on the origin.
const VIEW_BOX_SIZE = 200;
const BAND_RADIUS = 98;
const RING_RADIUS = 85;
const TICK_RADIUS = 71;

/** `fraction` runs clockwise from the top. */
function getRingPoint(radius: number, fraction: number): Point {
  const angle = 2 * Math.PI * fraction;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Draws the sweep as two arcs, because one SVG arc cannot be a full circle. */
function getSweepPath(radius: number, startFraction: number, endFraction: number): string {
  const start = getRingPoint(radius, startFraction);
  const arcs = [(startFraction + endFraction) / 2, endFraction]
    .map((fraction) => getRingPoint(radius, fraction))
    .map(({ x, y }) => `A${radius} ${radius} 0 0 1 ${x} ${y}`);
  return `M${start.x} ${start.y}${arcs.join("")}`;
}

const RingDial = memo(function RingDial({ day }: { day: TimelineDay }): ReactElement {
  const { colors } = usePalette();
  const getFraction = (epochMs: number): number => getIntervalFraction(day.bounds, epochMs);
  return (
    <>
      <Circle r={RING_RADIUS} fill="none" stroke={colors.divider} strokeWidth={12} />
      {day.hourMarks.slice(0, -1).map(({ hour, epochMs }) => {
        const isMajor = hour % 6 === 0;
        const outer = getRingPoint(TICK_RADIUS, getFraction(epochMs));
        const inner = getRingPoint(TICK_RADIUS - (isMajor ? 7 : 3.5), getFraction(epochMs));
        return (
          <Line
            key={hour}
            x1={outer.x}
            y1={outer.y}
            x2={inner.x}
            y2={inner.y}
            stroke={colors.primary}
            strokeOpacity={isMajor ? 0.7 : 0.35}
            strokeWidth={isMajor ? 1.4 : 1}
          />
        );
      })}
      {day.daylight?.map(({ startMs, endMs }) => (
        <Path
          key={startMs}
          testID={TEST_IDS.progress.daylight}
          d={getSweepPath(BAND_RADIUS, getFraction(startMs), getFraction(endMs))}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={DAYLIGHT_BAND_OPACITY}
          strokeWidth={2}
          strokeLinecap="round"
        />
      ))}
    </>
  );
});

export function ProgressRing({ day, progress, height }: ProgressViewProps): ReactElement {
  const { t } = useTranslation("main");
  const { formatter } = useLocale();
  const { colors } = usePalette();
  const ringScale = height / VIEW_BOX_SIZE;
  const origin = -VIEW_BOX_SIZE / 2;

  return (
    <View>
      <Svg
        width={height}
        height={height}
        viewBox={`${origin} ${origin} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <RingDial day={day} />
        <Path
          d={getSweepPath(RING_RADIUS, 0, progress.fraction)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={12}
          strokeLinecap="round"
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <AppText size={36 * ringScale} weight="light" isNumeric>
          {formatter.formatPercent(getElapsedPercent(progress))}
        </AppText>
        <AppText size={Math.max(11, 13 * ringScale)} tone="secondary" className="-mt-0.5">
          {t("progress.ringCaption")}
        </AppText>
      </View>
    </View>
  );
}
