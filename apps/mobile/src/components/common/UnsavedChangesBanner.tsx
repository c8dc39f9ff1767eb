import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { useObservable } from "../../hooks/useObservable";
import { Banner } from "./Notice";

export function UnsavedChangesBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { settingsStore } = useServices();
  if (!useObservable(settingsStore.hasUnsavedChanges)) {
    return null;
  }
  return (
    <Banner
      glyph={TriangleAlert}
      title={t("unsaved.title")}
      body={t("unsaved.body")}
      actionLabel={t("unsaved.retry")}
      onAction={() => void settingsStore.synchronize()}
    />
  );
}
