import { StatusBar } from "expo-status-bar";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { usePalette } from "../../contexts/PaletteContext";
import { Button } from "../common/Button";
import { EmptyState } from "../common/Notice";

export function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isDark } = usePalette();
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow justify-center px-6 py-8">
      <StatusBar style={isDark ? "light" : "dark"} />
      <EmptyState glyph={CloudSun} title={t("error.title")} body={t("error.body")}>
        <Button label={t("error.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
