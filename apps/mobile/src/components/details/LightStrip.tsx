import {
  clamp,
  containsInstant,
  type DayDetails,
  getDurationMs,
  getIntervalFraction,
} from "@noonmark/domain";
import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { usePalette } from "../../contexts/PaletteContext";
import { LIGHT_BAND_COLORS } from "../../theme/palettes";
import { useSheetContentWidth } from "../common/BottomSheet";
import type { SelectedDay } from "./useDayDetails";

const STRIP_HEIGHT = 14;
/** One sample every 20 minutes: the gradient between samples softens the band edges. */
const SAMPLE_COUNT = 72;

type LightBands = DayDetails["lightBands"];

function getLightColor(lightBands: LightBands, epochMs: number): string {
  const band = (["golden", "horizon", "twilight"] as const).find((threshold) =>
    lightBands[threshold].some((interval) => containsInstant(interval, epochMs)),
  );
  return LIGHT_BAND_COLORS[band ?? "night"];
}

type LightStripProps = { day: SelectedDay; lightBands: LightBands };

/** The day's light from midnight to midnight. The rows below it give the same facts as text. */
export function LightStrip({ day, lightBands }: LightStripProps): ReactElement {
  const gradientId = useId();
  const { colors } = usePalette();
  const width = useSheetContentWidth();
  const radius = STRIP_HEIGHT / 2;
  const offsets = Array.from({ length: SAMPLE_COUNT }, (_, index) => (index + 0.5) / SAMPLE_COUNT);
  const nowX = getIntervalFraction(day.bounds, day.nowMs) * width;

  return (
    <View aria-hidden>
      <Svg width={width} height={STRIP_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {offsets.map((offset) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={getLightColor(
                  lightBands,
                  day.bounds.startMs + offset * getDurationMs(day.bounds),
                )}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={STRIP_HEIGHT} rx={radius} fill={`url(#${gradientId})`} />
        {day.isToday && (
          <Circle
            cx={clamp(nowX, radius, width - radius)}
            cy={radius}
            r={radius - 2}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}
