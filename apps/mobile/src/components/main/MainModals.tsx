import type { FactKind } from "@noonmark/domain";
import type { ReactElement, RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { useNavigation } from "../../contexts/NavigationContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDestination } from "../../hooks/useSolarLocation";
import { BottomSheet } from "../common/BottomSheet";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { DayDetailsContent } from "../details/DayDetailsContent";
import { FunFactContent } from "../facts/FunFactContent";

export type MainModal = "details" | FactKind | "localTime";

type MainModalsProps = {
  modal: MainModal;
  arcRef: RefObject<View | null>;
  chipRef: RefObject<View | null>;
  onOpenFact: () => void;
  onClose: () => void;
};

export function MainModals({
  modal,
  arcRef,
  chipRef,
  onOpenFact,
  onClose,
}: MainModalsProps): ReactElement {
  const { t } = useTranslation(["main", "details"]);
  const { settingsStore } = useServices();
  const { push } = useNavigation();
  const destination = useDestination();

  function clearDestination(): void {
    settingsStore.update({ destination: null });
    onClose();
  }

  function chooseCity(): void {
    onClose();
    push("manualCity");
  }

  if (modal === "localTime") {
    return (
      <ConfirmDialog
        label={t("destination.confirmTitle")}
        body={t("destination.confirmBody", { city: destination?.name })}
        confirmLabel={t("destination.confirm")}
        openerRef={chipRef}
        fallbackRef={arcRef}
        onConfirm={clearDestination}
        onClose={onClose}
      />
    );
  }

  // One sheet shows either content, because iOS cannot present a modal while another one closes.
  return (
    <BottomSheet
      label={modal === "details" ? t("details:title") : t(`facts.title.${modal}`)}
      openerRef={arcRef}
      onClose={onClose}
    >
      {modal === "details" ? (
        <DayDetailsContent onOpenFact={onOpenFact} onChooseCity={chooseCity} />
      ) : (
        <FunFactContent kind={modal} />
      )}
    </BottomSheet>
  );
}
