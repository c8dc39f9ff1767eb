import {
  findNextFullMoon,
  getMidpointMs,
  getMoonEvents,
  getMoonLitSide,
  getMoonState,
  getSkyStyle,
} from "@noonmark/domain";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useLocale } from "../../contexts/LocaleContext";
import { useIsLargeText } from "../../hooks/useScreenSpace";
import { useTheme } from "../../hooks/useTheme";
import { LIGHT_BAND_COLORS } from "../../theme/palettes";
import { AppText } from "../common/AppText";
import { MoonDisc } from "../sky/MoonDisc";
import type { SelectedDay } from "./useDayDetails";

const BADGE_SIZE = 52;
const MOON_RADIUS = 19;

export function MoonCard({ day }: { day: SelectedDay }): ReactElement {
  const { t } = useTranslation(["details", "common"]);
  const { formatter } = useLocale();
  const skyStyle = getSkyStyle(useTheme());
  const isLargeText = useIsLargeText();
  const { bounds, coordinates, timeZone } = day;

  const { phase, phaseName, illumination } = getMoonState(
    day.isToday ? day.nowMs : getMidpointMs(bounds),
  );
  const { riseMs, setMs } = useMemo(
    () => getMoonEvents(coordinates, bounds),
    [coordinates, bounds],
  );
  const fullMoonMs = useMemo(() => findNextFullMoon(bounds.startMs), [bounds]);

  const formatTime = (epochMs: number): { time: string } => ({
    time: formatter.formatTime(epochMs, timeZone),
  });
  const riseText = riseMs === null ? t("moon.noRise") : t("moon.rises", formatTime(riseMs));
  const setText = setMs === null ? t("moon.noSet") : t("moon.sets", formatTime(setMs));
  const origin = -BADGE_SIZE / 2;

  return (
    <View
      accessible
      className={`gap-3 rounded-card bg-background px-3 py-2 ${isLargeText ? "" : "flex-row items-center"}`}
    >
      <Svg
        width={BADGE_SIZE}
        height={BADGE_SIZE}
        viewBox={`${origin} ${origin} ${BADGE_SIZE} ${BADGE_SIZE}`}
      >
        <Circle r={BADGE_SIZE / 2} fill={LIGHT_BAND_COLORS.night} />
        <MoonDisc
          shape={{ illumination, litSide: getMoonLitSide(phase, coordinates.lat) }}
          radius={MOON_RADIUS}
          skyStyle={skyStyle}
        />
      </Svg>
      <View className={isLargeText ? "" : "flex-1"}>
        <AppText size="detail" weight="medium">
          {t("moon.summary", {
            phase: t(`common:moonPhase.${phaseName}`),
            percent: formatter.formatPercent(Math.round(illumination * 100)),
          })}
        </AppText>
        <AppText size="caption" tone="secondary">
          {`${riseText} · ${setText}`}
        </AppText>
        <AppText size="caption" tone="secondary">
          {t("moon.nextFull", { date: formatter.formatDate(fullMoonMs, timeZone, "dayAndMonth") })}
        </AppText>
      </View>
    </View>
  );
}
