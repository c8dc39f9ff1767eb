import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useHasTightMargins, useIsLargeText } from "../../hooks/useScreenSpace";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { type Glyph, Icon, IconBadge } from "./Icon";

type MessageProps = { glyph: Glyph; title: string; body: string };

type BannerProps = MessageProps & { actionLabel: string; onAction: () => void };

/** A problem and the action that solves it. Screen readers announce it when it appears. */
export function Banner({ glyph, title, body, actionLabel, onAction }: BannerProps): ReactElement {
  const isLargeText = useIsLargeText();
  const paddingClass = useHasTightMargins() ? "px-2.5" : "px-4";
  useAnnouncement(title);
  return (
    <View
      className={`gap-3 rounded-card border border-divider bg-accentBackground pb-1 pt-4 ${paddingClass} ${isLargeText ? "" : "flex-row"}`}
    >
      <Icon glyph={glyph} size={22} tone="accent" />
      <View className={isLargeText ? "" : "flex-1"}>
        <AppText size={isLargeText ? "detail" : "body"} weight="medium">
          {title}
        </AppText>
        <AppText size="detail" tone="secondary">
          {body}
        </AppText>
        <Button variant="text" label={actionLabel} onPress={onAction} className="self-start" />
      </View>
    </View>
  );
}

export function EmptyState({
  glyph,
  title,
  body,
  children,
}: MessageProps & { children?: ReactNode }): ReactElement {
  return (
    <View className="items-center gap-2 px-2 py-8">
      <IconBadge glyph={glyph} />
      <AppText role="heading" size="heading" weight="medium" className="max-w-full text-center">
        {title}
      </AppText>
      <AppText size="detail" tone="secondary" className="max-w-full text-center">
        {body}
      </AppText>
      {children && <View className="max-w-full pt-3">{children}</View>}
    </View>
  );
}

/** One line of secondary text with an icon. */
export function StatusLine({ glyph, text }: { glyph: Glyph; text: string }): ReactElement {
  const hasTightMargins = useHasTightMargins();
  return (
    <View className="flex-row items-center gap-2">
      {!hasTightMargins && <Icon glyph={glyph} size={16} tone="secondary" />}
      <AppText size="detail" tone="secondary" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
