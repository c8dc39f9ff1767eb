import { getIntervalFraction, type HourMark, type Interval } from "@noonmark/domain";
import { memo, type ReactElement } from "react";
import { type TextStyle, View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { AppText } from "../common/AppText";

const LABEL_INTERVAL_HOURS = 6;

type HourAxisProps = {
  hourMarks: HourMark[];
  dayBounds: Interval;
  width: number;
  fontSize: number;
};

/** Labels every sixth hour at its true position, which shifts on a DST day. */
export const HourAxis = memo(function HourAxis({
  hourMarks,
  dayBounds,
  width,
  fontSize,
}: HourAxisProps): ReactElement {
  const { formatter } = useLocale();
  const labelWidth = width / 4;

  function getLabelStyle(epochMs: number): TextStyle {
    const fraction = getIntervalFraction(dayBounds, epochMs);
    if (fraction === 0 || fraction === 1) {
      return fraction === 0 ? { left: 0 } : { right: 0 };
    }
    return { left: fraction * width - labelWidth / 2, width: labelWidth, textAlign: "center" };
  }

  return (
    <View style={{ height: fontSize * 1.4 }}>
      {hourMarks
        // The first mark is 1 when DST skips midnight.
        .filter(({ hour }, index) => index === 0 || hour % LABEL_INTERVAL_HOURS === 0)
        .map(({ hour, epochMs }) => (
          <AppText
            key={hour}
            size={fontSize}
            tone="secondary"
            className="absolute"
            style={getLabelStyle(epochMs)}
          >
            {formatter.formatHour(hour)}
          </AppText>
        ))}
    </View>
  );
});
