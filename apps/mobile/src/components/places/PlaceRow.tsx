import {
  findMatchRange,
  formatUtcOffset,
  getUtcOffsetMinutes,
  isSunUp,
  MINUTE_MS,
  type Place,
} from "@noonmark/domain";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { useServices } from "../../contexts/ServicesContext";
import { useIsLargeText } from "../../hooks/useDisplayPreferences";
import { useObservable } from "../../hooks/useObservable";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { ROW_CLASSES } from "../common/Rows";
import { Touchable } from "../common/Touchable";

function HighlightedName({ name, query }: { name: string; query: string }): ReactElement {
  const range = findMatchRange(name, query);
  if (!range) {
    return <AppText weight="medium">{name}</AppText>;
  }
  return (
    <AppText weight="medium">
      {name.slice(0, range.start)}
      <AppText weight="medium" tone="accent">
        {name.slice(range.start, range.end)}
      </AppText>
      {name.slice(range.end)}
    </AppText>
  );
}

type PlaceRowProps = {
  place: Place;
  query?: string;
  showsRegion?: boolean;
  onSelect: (place: Place) => void;
  /** Makes this a recent city: removable, and with its difference from here as the offset. */
  onRemove?: (place: Place) => void;
};

export function PlaceRow({
  place,
  query = "",
  showsRegion = false,
  onSelect,
  onRemove,
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation("places");
  const { formatter } = useLocale();
  const { clockStore } = useServices();
  const nowMs = useObservable(clockStore.minuteMs);
  const { timeZone } = useObservable(clockStore.locale);
  const isLargeText = useIsLargeText();
  const offsetMinutes = getUtcOffsetMinutes(nowMs, place.tz);
  const area = [showsRegion && place.region, place.country].filter(Boolean).join(", ");

  function describeDifference(): string {
    const minutes = offsetMinutes - getUtcOffsetMinutes(nowMs, timeZone);
    if (minutes === 0) {
      return t("difference.same");
    }
    const duration = formatter.formatDuration(Math.abs(minutes) * MINUTE_MS);
    return t(minutes > 0 ? "difference.ahead" : "difference.behind", { duration });
  }

  return (
    <View className="flex-row items-center">
      <Touchable
        onPress={() => onSelect(place)}
        testID={TEST_IDS.places.row(place.id)}
        className={`flex-1 ${isLargeText ? "py-2.5" : ROW_CLASSES}`}
      >
        <View className={isLargeText ? "" : "flex-1"}>
          <HighlightedName name={place.name} query={query} />
          {area !== "" && (
            <AppText size="caption" tone="secondary">
              {area}
            </AppText>
          )}
        </View>
        <View className={isLargeText ? "" : "items-end"}>
          <View className="flex-row items-center gap-1.5">
            <Icon glyph={isSunUp(place, nowMs) ? Sun : Moon} size={14} tone="secondary" />
            <AppText className="shrink">{formatter.formatTime(nowMs, place.tz)}</AppText>
          </View>
          <AppText size="caption" tone="secondary">
            {onRemove ? describeDifference() : formatUtcOffset(offsetMinutes)}
          </AppText>
        </View>
      </Touchable>
      {onRemove && (
        <View className="-mr-3">
          <IconButton
            variant="quiet"
            glyph={X}
            label={t("removeRecent", { city: place.name })}
            onPress={() => onRemove(place)}
          />
        </View>
      )}
    </View>
  );
}
