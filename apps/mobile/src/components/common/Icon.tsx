import { type ComponentType, memo, type ReactElement } from "react";
import { View } from "react-native";

import { usePalette } from "../../contexts/PaletteContext";
import { useDisplayPreferences } from "../../hooks/useDisplayPreferences";
import type { Tone } from "./AppText";

const MAX_ICON_SCALE = 1.25;

export type Glyph = ComponentType<{ size: number; color: string; strokeWidth: number }>;

type IconProps = { glyph: Glyph; size?: number; tone?: Tone };

/** A decorative Lucide icon; the control around it carries the label. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  size = 20,
  tone = "primary",
}: IconProps): ReactElement {
  const { colors } = usePalette();
  const scale = Math.min(useDisplayPreferences().fontScale, MAX_ICON_SCALE);
  const color = tone === "inverse" ? colors.background : colors[tone];
  return (
    <View aria-hidden>
      <Glyph size={size * scale} color={color} strokeWidth={1.8} />
    </View>
  );
});

export function IconBadge({ glyph }: { glyph: Glyph }): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-accentBackground">
      <Icon glyph={glyph} tone="accent" />
    </View>
  );
}
