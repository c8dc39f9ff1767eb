import {
  formatUtcOffset,
  getUtcOffsetMinutes,
  isSunUp,
  MINUTE_MS,
  type Place,
} from "@noonmark/domain";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { useServices } from "../../contexts/ServicesContext";
import { useObservable } from "../../hooks/useObservable";
import { useIsLargeText } from "../../hooks/useScreenSpace";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";

type PlaceTimeProps = Pick<Place, "lat" | "lon" | "tz"> & {
  /** Shows the difference from the device's zone instead of the UTC offset. */
  showsDifference: boolean;
};

/** A city's local time. Its props are primitives, so a keystroke does not render it again. */
export const PlaceTime = memo(function PlaceTime({
  lat,
  lon,
  tz,
  showsDifference,
}: PlaceTimeProps): ReactElement {
  const { t } = useTranslation("places");
  const { formatter } = useLocale();
  const { clockStore } = useServices();
  const nowMs = useObservable(clockStore.minuteMs);
  const { timeZone } = useObservable(clockStore.locale);
  const isLargeText = useIsLargeText();
  const offsetMinutes = getUtcOffsetMinutes(nowMs, tz);

  function describeDifference(): string {
    const minutes = offsetMinutes - getUtcOffsetMinutes(nowMs, timeZone);
    if (minutes === 0) {
      return t("difference.same");
    }
    const duration = formatter.formatDuration(Math.abs(minutes) * MINUTE_MS);
    return t(minutes > 0 ? "difference.ahead" : "difference.behind", { duration });
  }

  return (
    <View className={isLargeText ? "" : "items-end"}>
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={isSunUp({ lat, lon }, nowMs) ? Sun : Moon} size={14} tone="secondary" />
        <AppText className="shrink">{formatter.formatTime(nowMs, tz)}</AppText>
      </View>
      <AppText size="caption" tone="secondary">
        {showsDifference ? describeDifference() : formatUtcOffset(offsetMinutes)}
      </AppText>
    </View>
  );
});
