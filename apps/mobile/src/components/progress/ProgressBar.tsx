import { getIntervalFraction } from "@noonmark/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { HourAxis } from "./HourAxis";
import {
  DAYLIGHT_BAND_OPACITY,
  getElapsedPercent,
  type ProgressViewProps,
} from "./progressViewProps";

const SIDE_MARGIN = 32;
const BAR_HEIGHT = 28;

export function ProgressBar({ day, progress, width, scale }: ProgressViewProps): ReactElement {
  const { t } = useTranslation("main");
  const { formatter } = useLocale();
  const barWidth = width - 2 * SIDE_MARGIN;
  const getX = (epochMs: number): number => getIntervalFraction(day.bounds, epochMs) * barWidth;

  return (
    <View style={{ width: barWidth }}>
      <View className="flex-row items-baseline justify-between gap-3 pb-2">
        <AppText size={28 * scale} weight="light" isNumeric>
          {formatter.formatPercent(getElapsedPercent(progress))}
        </AppText>
        <AppText size={14 * scale} tone="secondary" className="shrink text-right">
          {t("progress.barCaption")}
        </AppText>
      </View>
      <View
        className="overflow-hidden rounded-full bg-divider"
        style={{ height: BAR_HEIGHT * scale }}
      >
        {/* A full-width capsule slid in from the left keeps its round end at any fraction. */}
        <View
          className="h-full w-full rounded-full bg-accent"
          style={{ transform: [{ translateX: (progress.fraction - 1) * barWidth }] }}
        />
      </View>
      <View className="h-3.5">
        {day.daylight?.map(({ startMs, endMs }) => (
          <View
            key={startMs}
            testID={TEST_IDS.progress.daylight}
            className="absolute top-1.5 rounded-full bg-accent"
            style={{
              left: getX(startMs),
              width: getX(endMs) - getX(startMs),
              height: 2.5,
              opacity: DAYLIGHT_BAND_OPACITY,
            }}
          />
        ))}
      </View>
      <HourAxis
        hourMarks={day.hourMarks}
        dayBounds={day.bounds}
        width={barWidth}
        fontSize={12 * scale}
      />
    </View>
  );
}
