import { clamp, DAY_MS, type DayDetails, getYearPosition, type YearChart } from "@noonmark/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useLocale } from "../../contexts/LocaleContext";
import { usePalette } from "../../contexts/PaletteContext";
import { useIsLargeText } from "../../hooks/useScreenSpace";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { useSheetContentWidth } from "../common/BottomSheet";
import { useAdjustableProps } from "../common/useAdjustableProps";
import type { SelectedDay } from "./useDayDetails";
import { useSelectedDateText } from "./useSelectedDateText";
import { useYearChart } from "./useYearChart";
import { ChartLegend, MonthAxis, TimeAxis } from "./YearChartAxes";
import { PLOT_HEIGHT, YearChartPlot } from "./YearChartPlot";

const ACCESSIBILITY_STEP_DAYS = 7;

/** Returns the text alternative of the chart: the daylight on both solstices. */
function useChartLabel(chart: YearChart | null, year: number, timeZone: string): string {
  const { t } = useTranslation("details");
  const { formatter } = useLocale();
  if (!chart) {
    return t("chart.loading");
  }
  const [first, second] = chart.solstices.map(({ epochMs, dayIndex }) => {
    const ranges = chart.days[dayIndex]?.daylight ?? [];
    const daylightMs = ranges.reduce((total, { start, end }) => total + (end - start) * DAY_MS, 0);
    return t("chart.solsticeDaylight", {
      date: formatter.formatDate(epochMs, timeZone, "dayAndMonth"),
      duration: formatter.formatSpokenDuration(daylightMs),
    });
  });
  return t("chart.label", { year, first, second });
}

type YearChartSectionProps = {
  day: SelectedDay;
  details: DayDetails;
  onStep: (dayCount: number) => void;
};

export function YearChartSection({ day, details, onStep }: YearChartSectionProps): ReactElement {
  const { t } = useTranslation("details");
  const { formatter } = useLocale();
  const isLargeText = useIsLargeText();
  const { colors } = usePalette();
  const { year, dayIndex, dayCount } = getYearPosition(day.bounds.startMs, day.timeZone);
  const today = getYearPosition(day.nowMs, day.timeZone);
  const chart = useYearChart(day.coordinates, year, day.timeZone);
  const label = useChartLabel(chart, year, day.timeZone);
  const selectionText = `${useSelectedDateText(day)} · ${formatter.formatDuration(details.daylightMs)}`;
  const [plotWidth, setPlotWidth] = useState(useSheetContentWidth());

  function selectDateAt({ x }: { x: number }): void {
    const index = clamp(Math.floor((x / plotWidth) * dayCount), 0, dayCount - 1);
    if (index !== dayIndex) {
      onStep(index - dayIndex);
    }
  }

  const drag = Gesture.Pan()
    .withTestId(TEST_IDS.details.chart)
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-10, 10])
    .onStart(selectDateAt)
    .onUpdate(selectDateAt);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(6).onStart(selectDateAt);

  const adjustableProps = useAdjustableProps({
    label,
    hint: t("chart.hint"),
    valueText: selectionText,
    onAdjust: (direction) => onStep(direction * ACCESSIBILITY_STEP_DAYS),
  });

  return (
    <View className="-mt-2 gap-1.5 border-t border-divider pt-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" size="detail" weight="medium" className="max-w-full">
          {t("chart.title", { year })}
        </AppText>
        {/* The date at the top of the sheet can be scrolled out of view during a drag. */}
        <AppText size="caption" tone="secondary" className={isLargeText ? "w-full" : ""}>
          {formatter.formatDate(day.bounds.startMs, day.timeZone, "dayAndMonth")}
        </AppText>
      </View>
      <View className="flex-row">
        <TimeAxis />
        <View className="flex-1">
          <GestureDetector gesture={Gesture.Race(drag, tap)}>
            <View
              testID={TEST_IDS.details.chart}
              collapsable={false}
              onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
              className="justify-center overflow-hidden rounded-control bg-background"
              style={{ height: PLOT_HEIGHT }}
              {...adjustableProps}
            >
              {chart ? (
                <YearChartPlot
                  chart={chart}
                  width={plotWidth}
                  selectedIndex={dayIndex}
                  todayIndex={today.year === year ? today.dayIndex : null}
                />
              ) : (
                <ActivityIndicator aria-hidden color={colors.secondary} />
              )}
            </View>
          </GestureDetector>
          <MonthAxis />
        </View>
      </View>
      <ChartLegend />
    </View>
  );
}
