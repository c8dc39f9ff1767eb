import { drawFact, type FactKind } from "@noonmark/domain";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { useSetting } from "../../hooks/useSetting";
import type { SettingsStore } from "../../repositories/settingsStore";

type FunFactState = {
  text: string;
  /** 1 to 15 within the current round. */
  position: number;
  showNext: () => void;
};

/** Makes a new fact the last entry of the stored cursor, which is the one on screen. */
export function drawNextFact(settingsStore: SettingsStore, kind: FactKind): void {
  const randomValue = Math.random();
  settingsStore.update(({ factCursor }) => ({
    factCursor: { ...factCursor, [kind]: drawFact(factCursor[kind], randomValue) },
  }));
}

export function useFunFact(kind: FactKind): FunFactState {
  const { t } = useTranslation("facts");
  const { settingsStore, adapters } = useServices();
  const shownIds = useSetting("factCursor")[kind];
  const textById: Record<number, string> = t(kind, { returnObjects: true });

  function showNext(): void {
    adapters.haptics.playSelection();
    drawNextFact(settingsStore, kind);
  }

  return {
    text: textById[shownIds[shownIds.length - 1] ?? 0] ?? "",
    position: shownIds.length,
    showNext,
  };
}
