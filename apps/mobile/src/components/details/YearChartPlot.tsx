import type { DayRange, YearChart } from "@noonmark/domain";
import { type ReactElement, useMemo } from "react";
import Svg, { Circle, Line, Path, Rect } from "react-native-svg";

import { LIGHT_BAND_COLORS } from "../../theme/palettes";

export const PLOT_HEIGHT = 116;
export const GRID_HOURS = [6, 12, 18];
export const TODAY_COLOR = "#f59e0b";
export const SOLSTICE_COLOR = "#5f7fd6";

// Columns overlap by this many days, so that antialiasing leaves no seam between them.
const COLUMN_OVERLAP = 0.6;

/** Returns one rectangle per range, with dates from left to right and the time of day downward. */
function getBandPath(rangesByDay: DayRange[][], width: number): string {
  const dayWidth = width / rangesByDay.length;
  const columnWidth = (dayWidth * (1 + COLUMN_OVERLAP)).toFixed(2);
  return rangesByDay
    .flatMap((ranges, dayIndex) =>
      ranges.map(({ start, end }) => {
        const [left, top, bottom] = [
          dayIndex * dayWidth,
          start * PLOT_HEIGHT,
          end * PLOT_HEIGHT,
        ].map((value) => value.toFixed(2));
        return `M${left} ${top}h${columnWidth}V${bottom}H${left}Z`;
      }),
    )
    .join("");
}

type YearChartPlotProps = {
  chart: YearChart;
  width: number;
  selectedIndex: number;
  /** null when the chart shows another year. */
  todayIndex: number | null;
};

export function YearChartPlot({
  chart,
  width,
  selectedIndex,
  todayIndex,
}: YearChartPlotProps): ReactElement {
  const [twilightPath, daylightPath] = useMemo(
    () =>
      (["twilight", "daylight"] as const).map((band) =>
        getBandPath(
          chart.days.map((day) => day[band]),
          width,
        ),
      ),
    [chart, width],
  );
  const getX = (dayIndex: number): number => ((dayIndex + 0.5) / chart.days.length) * width;
  const getColumn = (dayIndex: number): { x1: number; x2: number; y2: number } => ({
    x1: getX(dayIndex),
    x2: getX(dayIndex),
    y2: PLOT_HEIGHT,
  });

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Rect width={width} height={PLOT_HEIGHT} fill={LIGHT_BAND_COLORS.night} />
      <Path d={twilightPath} fill={LIGHT_BAND_COLORS.twilight} />
      <Path d={daylightPath} fill={LIGHT_BAND_COLORS.golden} />
      {GRID_HOURS.map((hour) => {
        const y = (hour / 24) * PLOT_HEIGHT;
        return (
          <Line key={hour} x2={width} y1={y} y2={y} stroke={SOLSTICE_COLOR} strokeOpacity={0.3} />
        );
      })}
      {chart.solstices.map(({ dayIndex }) => (
        <Line
          key={dayIndex}
          {...getColumn(dayIndex)}
          stroke={SOLSTICE_COLOR}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
      ))}
      {todayIndex !== null && (
        <Line {...getColumn(todayIndex)} stroke={TODAY_COLOR} strokeWidth={2} />
      )}
      {selectedIndex !== todayIndex && (
        <Line {...getColumn(selectedIndex)} stroke="#ffffff" strokeWidth={2} />
      )}
      <Circle
        cx={getX(selectedIndex)}
        cy={PLOT_HEIGHT / 2}
        r={6}
        fill="#ffffff"
        stroke={LIGHT_BAND_COLORS.night}
        strokeWidth={2}
      />
    </Svg>
  );
}
