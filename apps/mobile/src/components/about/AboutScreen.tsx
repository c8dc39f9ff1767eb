import Database from "lucide-react-native/icons/database";
import ExternalLink from "lucide-react-native/icons/external-link";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import appIcon from "../../../assets/icon.png";
import { useNavigation } from "../../contexts/NavigationContext";
import { useServices } from "../../contexts/ServicesContext";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { Card, LabeledCard } from "../common/Card";
import { LinkRow } from "../common/Rows";
import { ScreenLayout } from "../common/ScreenLayout";
import { DATA_CREDITS } from "./dataCredits";

const ICON_SIZE = 84;
const PRIVACY_STATEMENTS = ["noTracking", "location", "search"] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { push } = useNavigation();
  const { shell } = useServices().adapters;

  return (
    <ScreenLayout title={t("about.title")}>
      <View className="items-center">
        <View aria-hidden className="mb-2 overflow-hidden rounded-sheet">
          <Image source={appIcon} style={{ width: ICON_SIZE, height: ICON_SIZE }} />
        </View>
        <AppText size="title" weight="medium">
          {t("common:appName")}
        </AppText>
        <AppText size="detail" tone="secondary">
          {t("about.version", { version: shell.version })}
        </AppText>
      </View>

      <LabeledCard glyph={ShieldCheck} label={t("about.privacy.title")}>
        {PRIVACY_STATEMENTS.map((statement) => (
          <AppText key={statement} size="detail" className="py-3">
            {t(`about.privacy.${statement}`)}
          </AppText>
        ))}
      </LabeledCard>

      <LabeledCard glyph={Database} label={t("about.credits.title")}>
        {DATA_CREDITS.map(({ id, name, license, url }) => (
          <LinkRow
            key={id}
            title={name}
            description={`${t(`about.credits.${id}`)} · ${license}`}
            glyph={ExternalLink}
            onPress={() => shell.openUrl(url)}
          />
        ))}
      </LabeledCard>

      <Card>
        <LinkRow
          title={t("about.licenses")}
          onPress={() => push("licenses")}
          testID={TEST_IDS.settings.licenses}
        />
      </Card>
    </ScreenLayout>
  );
}
