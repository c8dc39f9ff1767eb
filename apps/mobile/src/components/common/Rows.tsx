import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { Switch, View } from "react-native";

import { useIsLargeText } from "../../hooks/useScreenSpace";
import { SWITCH_COLORS } from "../../theme/palettes";
import { AppText } from "./AppText";
import { type Glyph, Icon, IconBadge } from "./Icon";
import { Touchable } from "./Touchable";

export const ROW_CLASSES = "min-h-13 flex-row items-center gap-3 py-2.5";

type RowTextProps = { title: string; description?: string };

export function RowText({ title, description }: RowTextProps): ReactElement {
  return (
    <View className="shrink grow basis-0">
      <AppText weight="medium">{title}</AppText>
      {description && (
        <AppText size="caption" tone="secondary">
          {description}
        </AppText>
      )}
    </View>
  );
}

type LinkRowProps = RowTextProps & {
  value?: string;
  /** Replaces the chevron, for a row that expands or leaves the app. */
  glyph?: Glyph;
  "aria-expanded"?: boolean;
  onPress: () => void;
  testID?: string;
};

export function LinkRow({
  title,
  description,
  value,
  glyph = ChevronRight,
  ...touchableProps
}: LinkRowProps): ReactElement {
  return (
    <Touchable className={ROW_CLASSES} {...touchableProps}>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText weight="medium" className="max-w-full">
            {title}
          </AppText>
          {value && (
            <AppText size="detail" tone="secondary" className="max-w-full">
              {value}
            </AppText>
          )}
        </View>
        {description && (
          <AppText size="caption" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
      <Icon glyph={glyph} size={17} tone="secondary" />
    </Touchable>
  );
}

type SwitchRowProps = RowTextProps & {
  glyph?: Glyph;
  /** The screen-reader label, when `title` alone does not say what the switch does. */
  label?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID: string;
};

/** The whole row is the control, because a platform switch is shorter than 44 points. */
export function SwitchRow({
  title,
  description,
  glyph,
  label = title,
  isOn,
  onChange,
  testID,
}: SwitchRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      testID={testID}
      className={isLargeText ? "items-start gap-2 py-3" : ROW_CLASSES}
    >
      <View className={`flex-row items-center gap-3 ${isLargeText ? "self-stretch" : "flex-1"}`}>
        {glyph && !isLargeText && <IconBadge glyph={glyph} />}
        <RowText title={title} description={description} />
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={isOn}
          trackColor={{ false: SWITCH_COLORS.trackOff, true: SWITCH_COLORS.trackOn }}
          thumbColor={SWITCH_COLORS.thumb}
          ios_backgroundColor={SWITCH_COLORS.trackOff}
        />
      </View>
    </Touchable>
  );
}

type ActionRowProps = { glyph: Glyph; title: string; onPress: () => void };

export function ActionRow({ glyph, title, onPress }: ActionRowProps): ReactElement {
  return (
    <Touchable className={ROW_CLASSES} onPress={onPress}>
      <Icon glyph={glyph} tone="accent" />
      <AppText weight="medium" tone="accent" className="flex-1">
        {title}
      </AppText>
    </Touchable>
  );
}
