import type { MoonState } from "@noonmark/domain";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import type { SkyFrame } from "./skyFrame";

export type ArcLabels = { label: string; valueText: string };

/** Returns what a screen reader says for the arc. */
export function useArcLabels(frame: SkyFrame, moon: MoonState): ArcLabels {
  const { t } = useTranslation(["main", "common"]);
  const { formatter } = useLocale();
  const { arc, epochMs, day } = frame;

  function getLabel(): string {
    if (!arc) {
      return t("arc.emptyLabel");
    }
    const values = {
      percent: Math.round(arc.position * 100),
      phase: t(`common:moonPhase.${moon.phaseName}`),
    };
    if (arc.body === "sun") {
      return arc.isFixed ? t("arc.fixedSunLabel") : t("arc.sunLabel", values);
    }
    return arc.isFixed ? t("arc.fixedMoonLabel", values) : t("arc.moonLabel", values);
  }

  return {
    label: getLabel(),
    valueText: frame.isPreview
      ? t("preview.label", formatter.formatWeekdayAndTime(epochMs, day.timeZone))
      : t("preview.now"),
  };
}
