import CloudSun from "lucide-react-native/icons/cloud-sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button } from "../common/Button";
import { EmptyState } from "../common/Notice";
import { SystemBars } from "../common/SystemBars";

export function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow justify-center px-6 py-8">
      <SystemBars />
      <EmptyState glyph={CloudSun} title={t("error.title")} body={t("error.body")}>
        <Button label={t("error.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
