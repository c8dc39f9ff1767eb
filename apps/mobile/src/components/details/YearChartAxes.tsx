import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { useLocale } from "../../contexts/LocaleContext";
import { AppText } from "../common/AppText";
import { GRID_HOURS, PLOT_HEIGHT, SOLSTICE_COLOR, TODAY_COLOR } from "./YearChartPlot";

const LABEL_SIZE = 11;
const MONTH_STARTS_MS = Array.from({ length: 12 }, (_, month) => Date.UTC(2000, month, 1));

export const TimeAxis = memo(function TimeAxis(): ReactElement {
  const { formatter } = useLocale();
  // Equal cells centered on the grid lines, which are a quarter of the height apart.
  const cellHeight = PLOT_HEIGHT / 4;
  return (
    <View aria-hidden className="justify-center pr-1.5" style={{ height: PLOT_HEIGHT }}>
      {GRID_HOURS.map((hour) => (
        <View key={hour} className="items-end justify-center" style={{ height: cellHeight }}>
          <AppText size={LABEL_SIZE} tone="secondary">
            {formatter.formatHour(hour)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

export const MonthAxis = memo(function MonthAxis(): ReactElement {
  const { formatter, language } = useLocale();
  return (
    <View aria-hidden className="flex-row pt-1">
      {MONTH_STARTS_MS.map((epochMs, month) => (
        <AppText key={epochMs} size={LABEL_SIZE} tone="secondary" className="flex-1 text-center">
          {/* Japanese months have numbers, and "10月" is wider than its column. */}
          {language === "ja" ? month + 1 : formatter.formatDate(epochMs, "UTC", "monthInitial")}
        </AppText>
      ))}
    </View>
  );
});

type LegendEntryProps = { label: string; color: string; dashPattern?: string };

function LegendEntry({ label, color, dashPattern }: LegendEntryProps): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Svg width={6} height={15}>
        <Line x1={3} x2={3} y2={15} stroke={color} strokeWidth={2} strokeDasharray={dashPattern} />
      </Svg>
      <AppText size="caption" tone="secondary" className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function ChartLegend(): ReactElement {
  const { t } = useTranslation("details");
  return (
    <View aria-hidden className="flex-row flex-wrap justify-end gap-x-3">
      <LegendEntry label={t("today")} color={TODAY_COLOR} />
      <LegendEntry label={t("chart.solstice")} color={SOLSTICE_COLOR} dashPattern="3 3" />
    </View>
  );
}
