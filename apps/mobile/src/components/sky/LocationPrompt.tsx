import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useNavigation } from "../../contexts/NavigationContext";
import { usePalette } from "../../contexts/PaletteContext";
import { useServices } from "../../contexts/ServicesContext";
import { useObservable } from "../../hooks/useObservable";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Touchable } from "../common/Touchable";

/** Replaces the sunrise and sunset labels while no location is known. */
export function LocationPrompt(): ReactElement {
  const { t } = useTranslation(["main", "common"]);
  const { colors } = usePalette();
  const { push } = useNavigation();
  const { permission, isLookingUp } = useObservable(useServices().locationStore.state);
  const chooseCity = (): void => push("manualCity");

  if (permission === "granted" && isLookingUp) {
    return (
      <Touchable
        accessibilityHint={t("common:setLocation")}
        onPress={chooseCity}
        className="flex-row items-center justify-center gap-2.5"
      >
        <View aria-hidden>
          <ActivityIndicator size="small" color={colors.secondary} />
        </View>
        <AppText size="detail" tone="secondary" className="shrink">
          {t("findingLocation")}
        </AppText>
      </Touchable>
    );
  }
  return (
    <Button
      variant="pill"
      glyph={MapPin}
      label={t("common:setLocation")}
      onPress={chooseCity}
      testID={TEST_IDS.main.setLocation}
      className="self-center"
    />
  );
}
