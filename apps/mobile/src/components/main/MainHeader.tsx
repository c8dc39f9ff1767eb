import { formatUtcOffset, getUtcOffsetMinutes } from "@noonmark/domain";
import Eye from "lucide-react-native/icons/eye";
import Globe from "lucide-react-native/icons/globe";
import Settings from "lucide-react-native/icons/settings";
import X from "lucide-react-native/icons/x";
import { memo, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { useNavigation } from "../../contexts/NavigationContext";
import { useDisplayPreferences } from "../../hooks/useDisplayPreferences";
import { useIsNarrowScreen } from "../../hooks/useScreenSpace";
import { useDestination } from "../../hooks/useSolarLocation";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Touchable } from "../common/Touchable";
import type { SkyFrame } from "../sky/skyFrame";

// Text must stay in the top third of the sky to keep its contrast, which limits its size.
const MAX_TEXT_SCALE = 1.15;
const NARROW_TEXT_SCALE = 0.92;
const CHIP_CLASSES = "h-9 shrink flex-row items-center gap-1.5 rounded-full px-3";

type MainHeaderProps = {
  frame: SkyFrame;
  chipRef: Ref<View>;
  onPressDestination: () => void;
  onEndPreview: () => void;
};

function HeaderTitle({
  frame: { epochMs, day, isPreview },
  chipRef,
  onPressDestination,
  onEndPreview,
}: MainHeaderProps): ReactElement {
  const { t } = useTranslation("main");
  const { formatter } = useLocale();
  const destination = useDestination();
  const { fontScale } = useDisplayPreferences();
  const isNarrow = useIsNarrowScreen();
  const baseScale = isNarrow ? NARROW_TEXT_SCALE : 1;
  const dateScale = Math.min(baseScale * fontScale, MAX_TEXT_SCALE);
  // The date can wrap; a chip cannot, and has no space to grow on a narrow screen.
  const chipScale = isNarrow ? baseScale : dateScale;
  const hasSpaceForIcon = !isNarrow && fontScale <= 1;

  if (isPreview) {
    return (
      <Touchable
        accessibilityHint={t("preview.end")}
        onPress={onEndPreview}
        testID={TEST_IDS.main.previewBadge}
        className="shrink flex-row items-center"
      >
        <View className={`${CHIP_CLASSES} bg-primary`}>
          {hasSpaceForIcon && <Icon glyph={Eye} size={15} tone="inverse" />}
          <AppText
            size={14 * chipScale}
            weight="medium"
            tone="inverse"
            numberOfLines={1}
            className="shrink"
          >
            {t("preview.badge", formatter.formatWeekdayAndTime(epochMs, day.timeZone))}
          </AppText>
        </View>
      </Touchable>
    );
  }

  if (destination) {
    const offset = formatUtcOffset(getUtcOffsetMinutes(epochMs, destination.tz));
    return (
      <Touchable
        ref={chipRef}
        aria-label={t("destination.label", { city: destination.name, offset })}
        accessibilityHint={t("destination.hint")}
        onPress={onPressDestination}
        testID={TEST_IDS.main.destinationChip}
        className="shrink flex-row items-center"
      >
        <View className={`${CHIP_CLASSES} border border-secondary`}>
          {hasSpaceForIcon && <Icon glyph={Globe} size={15} />}
          {/* The middle is cut from a long name, so that the offset stays visible. */}
          <AppText
            size={15 * chipScale}
            weight="medium"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="shrink"
          >
            {`${destination.name} · ${offset}`}
          </AppText>
          <Icon glyph={X} size={15} />
        </View>
      </Touchable>
    );
  }

  return (
    <AppText role="heading" size={17 * dateScale} weight="medium" className="shrink">
      {formatter.formatDate(epochMs, day.timeZone, "weekdayAndDate")}
    </AppText>
  );
}

const HeaderButtons = memo(function HeaderButtons(): ReactElement {
  const { t } = useTranslation("main");
  const { push } = useNavigation();
  return (
    <View className="ml-auto flex-row">
      <IconButton
        glyph={Globe}
        label={t("openDestination")}
        onPress={() => push("destination")}
        testID={TEST_IDS.main.destination}
      />
      <IconButton
        glyph={Settings}
        label={t("openSettings")}
        onPress={() => push("settings")}
        testID={TEST_IDS.main.settings}
      />
    </View>
  );
});

export function MainHeader(props: MainHeaderProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <View className={`min-h-12 flex-row items-center ${isNarrow ? "pl-4 pr-1" : "pl-6 pr-3"}`}>
      <HeaderTitle {...props} />
      <HeaderButtons />
    </View>
  );
}
