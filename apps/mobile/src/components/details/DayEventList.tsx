import type { DayEvent, DayEventKind, Interval } from "@noonmark/domain";
import Camera from "lucide-react-native/icons/camera";
import CloudMoon from "lucide-react-native/icons/cloud-moon";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { useHasTightMargins, useIsNarrowScreen } from "../../hooks/useScreenSpace";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { DividedList } from "../common/Card";
import { type Glyph, Icon } from "../common/Icon";
import { SOLAR_EVENT_GLYPHS } from "../sky/solarEventGlyphs";
import type { SelectedDay } from "./useDayDetails";

const GLYPHS: Record<DayEventKind, Glyph> = {
  ...SOLAR_EVENT_GLYPHS,
  firstLight: CloudSun,
  morningGoldenHour: Camera,
  solarNoon: Sun,
  eveningGoldenHour: Camera,
  lastLight: CloudMoon,
};

type DayEventRowProps = { event: DayEvent; timeZone: string; isNext: boolean };

function DayEventRow({ event, timeZone, isNext }: DayEventRowProps): ReactElement {
  const { t } = useTranslation("details");
  const { formatter } = useLocale();
  const formatOccurrence = (occurrence: Interval): string =>
    occurrence.startMs === occurrence.endMs
      ? formatter.formatTime(occurrence.startMs, timeZone)
      : formatter.formatTimeRange(occurrence, timeZone);
  const times = event.occurrences.map(formatOccurrence).join(" · ");
  const hasSpaceForBadge = !useIsNarrowScreen();
  const hasSpaceForIcon = !useHasTightMargins();
  const emphasisTone = isNext ? "accent" : "primary";

  return (
    <View
      accessible
      accessibilityHint={isNext && !hasSpaceForBadge ? t("nextEvent") : undefined}
      testID={TEST_IDS.details.event(event.kind)}
      className="min-h-9 flex-row items-center gap-2.5 py-1.5"
    >
      {hasSpaceForIcon && <Icon glyph={GLYPHS[event.kind]} size={18} tone="accent" />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <AppText
          size="detail"
          weight={isNext ? "semibold" : "regular"}
          tone={emphasisTone}
          className="max-w-full"
        >
          {t(`events.${event.kind}`)}
        </AppText>
        {isNext && hasSpaceForBadge && (
          <View className="rounded-full bg-accentBackground px-2">
            <AppText size="caption" weight="medium" tone="accent">
              {t("nextEvent")}
            </AppText>
          </View>
        )}
        <AppText
          size="detail"
          weight={times ? "medium" : "regular"}
          tone={times ? emphasisTone : "secondary"}
          className="max-w-full grow text-right"
        >
          {times || t("absentEvent")}
        </AppText>
      </View>
    </View>
  );
}

type DayEventListProps = {
  day: SelectedDay;
  events: DayEvent[];
  nextEventKind: DayEventKind | null;
};

export function DayEventList({ day, events, nextEventKind }: DayEventListProps): ReactElement {
  return (
    <View>
      <DividedList>
        {events.map((event) => (
          <DayEventRow
            key={event.kind}
            event={event}
            timeZone={day.timeZone}
            isNext={event.kind === nextEventKind}
          />
        ))}
      </DividedList>
    </View>
  );
}
