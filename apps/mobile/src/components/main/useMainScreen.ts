import type { Theme } from "@noonmark/domain";
import { useContext, useState } from "react";

import { IsScreenCoveredContext } from "../../contexts/NavigationContext";
import { useServices } from "../../contexts/ServicesContext";
import { useActiveLocation } from "../../hooks/useSolarLocation";
import { useTheme } from "../../hooks/useTheme";
import { drawNextFact } from "../facts/useFunFact";
import { getSkyFrame, type SkyFrame } from "../sky/skyFrame";
import { type ArcLabels, useArcLabels } from "../sky/useArcLabels";
import { type SkyTimeline, useSkyTimeline } from "../sky/useSkyTimeline";
import { type TimePreview, useTimePreview } from "../sky/useTimePreview";
import type { MainModal } from "./MainModals";

type MainScreenState = {
  theme: Theme;
  timeline: SkyTimeline;
  frame: SkyFrame;
  preview: TimePreview;
  arcLabels: ArcLabels;
  /** False under another screen or a modal. */
  isVisible: boolean;
  modal: MainModal | null;
  openDetails: () => void;
  openFact: () => void;
  confirmLocalTime: () => void;
  closeModal: () => void;
};

export function useMainScreen(): MainScreenState {
  const { settingsStore, adapters } = useServices();
  const theme = useTheme();
  const timeline = useSkyTimeline(useActiveLocation());
  const preview = useTimePreview(timeline.range, timeline.nowMs);
  const frame = getSkyFrame(timeline, theme, preview.previewMs);
  const isCovered = useContext(IsScreenCoveredContext);
  const [modal, setModal] = useState<MainModal | null>(null);

  function openDetails(): void {
    preview.end();
    setModal("details");
  }

  function openFact(): void {
    const kind = frame.isDaytime ? "solar" : "lunar";
    adapters.haptics.playImpact();
    drawNextFact(settingsStore, kind);
    preview.end();
    setModal(kind);
  }

  return {
    theme,
    timeline,
    frame,
    preview,
    arcLabels: useArcLabels(frame, timeline.moon),
    isVisible: !isCovered && modal === null,
    modal,
    openDetails,
    openFact,
    confirmLocalTime: () => setModal("localTime"),
    closeModal: () => setModal(null),
  };
}
