import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { useLocale } from "../../contexts/LocaleContext";
import { AppText } from "../common/AppText";
import { CurrentDotHalo } from "./CurrentDotHalo";
import { MatrixDots } from "./MatrixDots";
import {
  getDotCenter,
  getDotInstant,
  getMatrixLayout,
  MATRIX_COLUMN_COUNT,
  MATRIX_ROW_COUNT,
} from "./matrixLayout";
import type { ProgressViewProps } from "./progressViewProps";

const SIDE_MARGIN = 22;
const LABEL_SIZE = 11;
// The average advance of a label's character, in ems.
const LATIN_CHARACTER_WIDTH = 0.62;
const JAPANESE_CHARACTER_WIDTH = 0.9;

export function ProgressMatrix({
  day,
  progress,
  width,
  height,
  scale,
  isVisible,
}: ProgressViewProps): ReactElement {
  const { formatter, language } = useLocale();
  // On a DST day a row does not start on the hour, and its label includes the minutes.
  const rows = useMemo(
    () =>
      Array.from({ length: MATRIX_ROW_COUNT }, (_, row) => {
        const startMs = getDotInstant(day.bounds, row * MATRIX_COLUMN_COUNT);
        return { startMs, label: formatter.formatColumnTime(startMs, day.timeZone) };
      }),
    [day, formatter],
  );

  const fontSize = LABEL_SIZE * scale;
  const characterWidth = language === "ja" ? JAPANESE_CHARACTER_WIDTH : LATIN_CHARACTER_WIDTH;
  const labelWidth = Math.max(...rows.map(({ label }) => label.length)) * characterWidth * fontSize;
  const gridWidth = width - 2 * SIDE_MARGIN - labelWidth;
  const layout = useMemo(() => getMatrixLayout(gridWidth, height), [gridWidth, height]);

  return (
    <View className="flex-row">
      <View>
        {rows.map(({ startMs, label }) => (
          <View
            key={startMs}
            className="items-end justify-center"
            style={{ height: layout.rowPitch }}
          >
            <AppText size={fontSize} tone="secondary" isNumeric>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View>
        <CurrentDotHalo
          center={getDotCenter(layout, progress.filledDotCount)}
          radius={0.58 * layout.columnPitch}
          isVisible={isVisible}
        />
        <Svg width={gridWidth} height={MATRIX_ROW_COUNT * layout.rowPitch}>
          <MatrixDots day={day} filledDotCount={progress.filledDotCount} layout={layout} />
        </Svg>
      </View>
    </View>
  );
}
