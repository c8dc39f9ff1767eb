import { SUNRISE_STOP_MINUTE } from "@noonmark/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { PaletteProvider } from "../../contexts/PaletteContext";
import { useIsLargeText } from "../../hooks/useScreenSpace";
import { useTheme } from "../../hooks/useTheme";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { SystemBars } from "../common/SystemBars";
import { useMainLayout } from "../main/useMainLayout";
import { ArcScene } from "../sky/ArcScene";
import { SkyBackdrop } from "../sky/SkyBackdrop";
import { useOnboarding } from "./useOnboarding";

const MORNING_SUN = { position: 0.17, moon: null, hasTrail: true };
const MIN_TALL_SCREEN_HEIGHT = 700;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(["main", "common"]);
  const { isPrompting, completeOnboarding } = useOnboarding();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isTall = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;
  const isLargeText = useIsLargeText();
  const layout = useMainLayout(isTall && !isLargeText ? 0.47 : 0.34);

  return (
    <PaletteProvider kind="sky">
      <SystemBars />
      <SkyBackdrop
        theme={theme}
        paletteMinute={SUNRISE_STOP_MINUTE}
        width={layout.width}
        horizonY={layout.arc.horizonY}
      />
      <ArcScene
        theme={theme}
        geometry={layout.arc}
        width={layout.width}
        marker={MORNING_SUN}
        markerRadius={layout.markerRadius * 1.2}
        isEased
      />
      <View
        className="flex-1 items-center justify-end px-4 pt-4"
        style={{ marginTop: layout.arc.horizonY, marginBottom: Math.max(insets.bottom, 16) }}
      >
        <View className="w-full max-w-dialog shrink gap-4 rounded-sheet border border-divider bg-surface p-6">
          {/* Only the text scrolls, so that the button stays visible with large text. */}
          <ScrollView alwaysBounceVertical={false}>
            <AppText role="heading" size={32} weight="medium">
              {t("common:appName")}
            </AppText>
            <AppText weight="light" className="pb-4 pt-1">
              {t("onboarding.tagline")}
            </AppText>
            <View className="flex-row gap-3">
              {!isLargeText && <Icon glyph={MapPin} tone="secondary" />}
              <AppText size="detail" tone="secondary" className="flex-1">
                {t("onboarding.location")}
              </AppText>
            </View>
          </ScrollView>
          <Button
            label={t("onboarding.continue")}
            disabled={isPrompting}
            onPress={() => void completeOnboarding()}
            testID={TEST_IDS.onboarding.continue}
          />
        </View>
      </View>
    </PaletteProvider>
  );
}
