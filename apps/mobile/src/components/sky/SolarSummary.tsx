import { MINUTE_MS, roundToMinute, type SkyArc, type SolarEvent } from "@noonmark/domain";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { useIsLargeText } from "../../hooks/useScreenSpace";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { SOLAR_EVENT_GLYPHS } from "./solarEventGlyphs";
import type { TimelineDay } from "./useSkyTimeline";

type SolarSummaryProps = { arc: SkyArc; day: TimelineDay; epochMs: number };

type EventLabelProps = { event: SolarEvent; timeZone: string; side: "left" | "right" };

const EventLabel = memo(function EventLabel({
  event,
  timeZone,
  side,
}: EventLabelProps): ReactElement {
  const { t } = useTranslation("main");
  const { formatter } = useLocale();
  const isLargeText = useIsLargeText();
  const alignmentClass = side === "left" ? "items-start" : "items-end";
  return (
    <View
      accessible
      className={isLargeText ? "max-w-full items-center" : `flex-1 ${alignmentClass}`}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={SOLAR_EVENT_GLYPHS[event.kind]} size={14} tone="secondary" />
        <AppText size="caption" tone="secondary" className="shrink">
          {t(`arcEvent.${event.kind}`)}
        </AppText>
      </View>
      <AppText weight="medium">{formatter.formatTime(event.epochMs, timeZone)}</AppText>
    </View>
  );
});

function TimeUntilEvent({ event, epochMs }: { event: SolarEvent; epochMs: number }): ReactElement {
  const { t } = useTranslation("main");
  const { formatter } = useLocale();
  // Rounded like the event's label, and never "0 min" while the event is still ahead.
  const durationMs = Math.max(MINUTE_MS, roundToMinute(event.epochMs) - epochMs);
  const duration = formatter.formatSpokenDuration(durationMs);
  return (
    <View
      accessible
      role="group"
      aria-label={t(`timeUntilLabel.${event.kind}`, { duration })}
      className="items-center"
    >
      <AppText size="caption" tone="secondary" className="text-center">
        {t(`timeUntil.${event.kind}`)}
      </AppText>
      <AppText weight="medium" tone="accent" className="text-center">
        {formatter.formatDuration(durationMs)}
      </AppText>
    </View>
  );
}

/** The labels when a neighboring event is more than 24 hours away. */
function PolarSummary({ arc: { nextEvent }, day }: SolarSummaryProps): ReactElement {
  const { t } = useTranslation("main");
  const { formatter } = useLocale();
  const { kind, epochMs } = nextEvent;
  const date = formatter.formatDate(epochMs, day.timeZone, "dayAndMonth");
  const eventToday = day.solarDay?.events.filter((event) => event.kind === kind).pop();
  const time = eventToday && formatter.formatTime(eventToday.epochMs, day.timeZone);

  return (
    <View accessible className="items-center">
      <AppText weight="medium" tone="accent" className="text-center">
        {time ? t(`eventToday.${kind}`, { time }) : t(`missingEvent.${kind}`)}
      </AppText>
      {epochMs >= day.bounds.endMs && (
        <AppText size="caption" tone="secondary" className="text-center">
          {t(`nextEventOn.${kind}`, { date })}
        </AppText>
      )}
    </View>
  );
}

export function SolarSummary(props: SolarSummaryProps): ReactElement {
  const { arc, day, epochMs } = props;
  const isLargeText = useIsLargeText();
  if (arc.isFixed) {
    return <PolarSummary {...props} />;
  }

  const previousLabel = (
    <EventLabel event={arc.previousEvent} timeZone={day.timeZone} side="left" />
  );
  const nextLabel = <EventLabel event={arc.nextEvent} timeZone={day.timeZone} side="right" />;
  const timeUntilNext = <TimeUntilEvent event={arc.nextEvent} epochMs={epochMs} />;
  return isLargeText ? (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-around gap-x-3">
        {previousLabel}
        {nextLabel}
      </View>
      {timeUntilNext}
    </View>
  ) : (
    <View className="flex-row">
      {previousLabel}
      {timeUntilNext}
      {nextLabel}
    </View>
  );
}
