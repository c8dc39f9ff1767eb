import { type DayDetails, SECOND_MS } from "@noonmark/domain";
import type { ReactElement } from "react";
import { Trans, useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { useDisplayPreferences } from "../../hooks/useDisplayPreferences";
import { AppText } from "../common/AppText";
import { LightStrip } from "./LightStrip";
import type { SelectedDay } from "./useDayDetails";

const DURATION_FONT_SIZE = 36;
const MAX_DURATION_SCALE = 1.1;

function getChangeDirection(changeMs: number): "more" | "less" | "same" {
  if (Math.abs(changeMs) < SECOND_MS / 2) {
    return "same";
  }
  return changeMs > 0 ? "more" : "less";
}

type DaylightSummaryProps = { day: SelectedDay; details: DayDetails };

export function DaylightSummary({ day, details }: DaylightSummaryProps): ReactElement {
  const { t } = useTranslation("details");
  const { formatter } = useLocale();
  const { fontScale } = useDisplayPreferences();
  const { daylightMs, daylightChangeMs } = details;

  return (
    <View className="gap-2.5">
      <View accessible>
        <AppText
          size={DURATION_FONT_SIZE * Math.min(fontScale, MAX_DURATION_SCALE)}
          weight="light"
          className="text-center"
        >
          {formatter.formatDuration(daylightMs)}
        </AppText>
        <AppText size="detail" tone="secondary" className="text-center">
          <Trans
            t={t}
            i18nKey={`change.${day.isToday ? "today" : "otherDay"}.${getChangeDirection(daylightChangeMs)}`}
            values={{ duration: formatter.formatPreciseDuration(Math.abs(daylightChangeMs)) }}
            components={{ strong: <AppText size="detail" weight="medium" tone="accent" /> }}
          />
        </AppText>
      </View>
      <LightStrip day={day} lightBands={details.lightBands} />
    </View>
  );
}
