import { FACT_COUNT, type FactKind } from "@noonmark/domain";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsLargeText } from "../../hooks/useScreenSpace";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { IconBadge } from "../common/Icon";
import { useFunFact } from "./useFunFact";

// Five lines, so that the sheet keeps its height for most facts.
const MIN_TEXT_HEIGHT = 150;

export function FunFactContent({ kind }: { kind: FactKind }): ReactElement {
  const { t } = useTranslation("main");
  const { text, position, showNext } = useFunFact(kind);
  const isLargeText = useIsLargeText();
  useAnnouncement(text);

  return (
    <View className="gap-4 pt-1">
      <View className="flex-row items-center gap-3">
        <IconBadge glyph={kind === "solar" ? Sun : Moon} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText role="heading" weight="semibold" className="max-w-full">
            {t(`facts.title.${kind}`)}
          </AppText>
          <AppText size="detail" tone="secondary">
            {t("facts.position", { position, total: FACT_COUNT })}
          </AppText>
        </View>
      </View>
      <AppText
        testID={TEST_IDS.facts.text}
        size={isLargeText ? "body" : "title"}
        weight="light"
        style={{ minHeight: MIN_TEXT_HEIGHT }}
      >
        {text}
      </AppText>
      <Button label={t("facts.next")} onPress={showNext} testID={TEST_IDS.facts.next} />
    </View>
  );
}
