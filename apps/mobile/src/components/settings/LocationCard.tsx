import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useNavigation } from "../../contexts/NavigationContext";
import { useLocationAccess } from "../../hooks/useLocationAccess";
import { useIsLargeText, useIsNarrowScreen } from "../../hooks/useScreenSpace";
import { useManualSolarPlace } from "../../hooks/useSolarLocation";
import { TEST_IDS } from "../../testing/testIds";
import { Button } from "../common/Button";
import { LabeledCard } from "../common/Card";
import { LinkRow, ROW_CLASSES, RowText } from "../common/Rows";

export function LocationCard(): ReactElement {
  const { t } = useTranslation(["settings", "places"]);
  const { push } = useNavigation();
  const { permission, position, isLookingUp, changeAccess } = useLocationAccess();
  const manualPlace = useManualSolarPlace();
  const isLargeText = useIsLargeText();
  const isStacked = useIsNarrowScreen() || isLargeText;
  const isUnavailable = permission === "granted" && !position && !isLookingUp;

  return (
    <LabeledCard glyph={MapPin} label={t("location.title")}>
      <View className={isStacked ? "items-start pt-2.5" : ROW_CLASSES}>
        <View className={`flex-row ${isStacked ? "self-stretch" : "flex-1"}`}>
          <RowText
            title={t(`location.status.${permission}`)}
            description={isUnavailable ? t("location.unavailable") : t("location.purpose")}
          />
        </View>
        <Button
          variant="text"
          label={permission === "undetermined" ? t("location.allow") : t("location.systemSettings")}
          onPress={changeAccess}
        />
      </View>
      <LinkRow
        title={t("places:title.manual")}
        description={manualPlace && position ? t("location.manualCityFallback") : undefined}
        value={manualPlace?.name ?? t("location.noManualCity")}
        onPress={() => push("manualCity")}
        testID={TEST_IDS.settings.manualCity}
      />
    </LabeledCard>
  );
}
