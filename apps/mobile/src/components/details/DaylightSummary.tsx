import { type DayDetails, SECOND_MS, type SolarLocation } from "@noonmark/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { Trans, useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { useDisplayPreferences } from "../../hooks/useDisplayPreferences";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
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

type DaylightSummaryProps = { day: SelectedDay; details: DayDetails; location: SolarLocation };

export function DaylightSummary({ day, details, location }: DaylightSummaryProps): ReactElement {
  const { t } = useTranslation("details");
  const { formatter } = useLocale();
  const { fontScale } = useDisplayPreferences();
  const { daylightMs, daylightChangeMs } = details;
  const city = "place" in location ? location.place.name : "";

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
      <View className="flex-row items-center justify-center gap-1">
        <Icon glyph={MapPin} size={13} tone="secondary" />
        <AppText size="caption" tone="secondary" className="shrink">
          {t(`source.${location.source}`, { city })}
        </AppText>
      </View>
    </View>
  );
}
