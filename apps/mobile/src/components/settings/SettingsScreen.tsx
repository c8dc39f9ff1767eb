import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNavigation } from "../../contexts/NavigationContext";
import { TEST_IDS } from "../../testing/testIds";
import { LabeledCard } from "../common/Card";
import { LinkRow } from "../common/Rows";
import { ScreenLayout } from "../common/ScreenLayout";
import { CountdownCard } from "./CountdownCard";
import { LanguageCard } from "./LanguageCard";
import { LocationCard } from "./LocationCard";
import { ThemeCard } from "./ThemeCard";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const { push } = useNavigation();
  return (
    <ScreenLayout title={t("title")}>
      <ThemeCard />
      <CountdownCard />
      <LocationCard />
      <LanguageCard />
      <LabeledCard glyph={Info} label={t("about.title")}>
        <LinkRow
          title={t("about.link")}
          onPress={() => push("about")}
          testID={TEST_IDS.settings.about}
        />
      </LabeledCard>
    </ScreenLayout>
  );
}
