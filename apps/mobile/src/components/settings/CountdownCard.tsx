import { COUNTDOWN_MODES } from "@noonmark/domain";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useNavigation } from "../../contexts/NavigationContext";
import { useIsLargeText } from "../../hooks/useScreenSpace";
import { useDestination } from "../../hooks/useSolarLocation";
import { TEST_IDS } from "../../testing/testIds";
import { useAlertsSummary } from "../alerts/useAlertTexts";
import { AppText } from "../common/AppText";
import { LabeledCard } from "../common/Card";
import { LinkRow } from "../common/Rows";
import { getRadioProps } from "../common/radioProps";
import { Touchable } from "../common/Touchable";
import { LiveCountdownRow } from "./LiveCountdownRow";
import { useSettingChoice } from "./useSettingChoice";

function CountdownModeControl(): ReactElement {
  const { t } = useTranslation("settings");
  const [selectedMode, selectMode] = useSettingChoice("countdownMode");
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t("countdown.title")}
      className={`gap-2 py-3 ${isLargeText ? "" : "flex-row"}`}
    >
      {COUNTDOWN_MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        const colorClasses = isSelected ? "border-accent bg-accentBackground" : "border-divider";
        return (
          <Touchable
            key={mode}
            {...getRadioProps(isSelected)}
            onPress={() => selectMode(mode)}
            className={`items-center justify-center rounded-control border ${colorClasses} ${isLargeText ? "" : "flex-1"}`}
          >
            <AppText size="detail" weight="medium" tone={isSelected ? "accent" : "secondary"}>
              {t(`countdown.${mode}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function CountdownCard(): ReactElement {
  const { t } = useTranslation(["settings", "alerts", "places"]);
  const { push } = useNavigation();
  const alertsSummary = useAlertsSummary();
  const destination = useDestination();
  return (
    <LabeledCard glyph={Timer} label={t("countdown.title")}>
      <CountdownModeControl />
      <LiveCountdownRow />
      <LinkRow
        title={t("alerts:title")}
        value={alertsSummary}
        onPress={() => push("alerts")}
        testID={TEST_IDS.settings.alerts}
      />
      <LinkRow
        title={t("places:title.destination")}
        value={destination?.name ?? t("destination.none")}
        onPress={() => push("destination")}
        testID={TEST_IDS.settings.destination}
      />
    </LabeledCard>
  );
}
