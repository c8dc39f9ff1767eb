import { type CountdownMode, SECOND_MS } from "@noonmark/domain";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSetting } from "../../hooks/useSetting";
import { useDestination } from "../../hooks/useSolarLocation";
import type { SkyFrame } from "../sky/skyFrame";
import { getCountdownSeconds } from "./CountdownDigits";

type CountdownState = {
  mode: CountdownMode;
  caption: string;
  /** The countdown in words, to the minute. */
  label: string;
  hint: string;
  toggleMode: () => void;
};

/** `isVisible` is false under another screen or a modal, where announcements would interrupt. */
export function useCountdown(frame: SkyFrame, isVisible: boolean): CountdownState {
  const { t } = useTranslation("main");
  const { formatter } = useLocale();
  const { settingsStore, adapters } = useServices();
  const mode = useSetting("countdownMode");
  const city = useDestination()?.name;
  const { epochMs, day, isPreview } = frame;

  const seconds = getCountdownSeconds(mode, epochMs, day.bounds);
  const duration = formatter.formatSpokenDuration(seconds * SECOND_MS);
  const label = city
    ? t(`countdown.${mode}InCityLabel`, { duration, city })
    : t(`countdown.${mode}Label`, { duration });

  const announcedLabelRef = useRef(label);
  useEffect(() => {
    if (isPreview) {
      return;
    }
    if (isVisible && label !== announcedLabelRef.current) {
      adapters.screenReader.announce(label);
    }
    announcedLabelRef.current = label;
  }, [adapters, label, isVisible, isPreview]);

  function getCaption(): string {
    if (isPreview) {
      return t(`preview.${mode}`, { time: formatter.formatTime(epochMs, day.timeZone) });
    }
    if (city) {
      const weekdayAndTime = formatter.formatWeekdayAndTime(epochMs, day.timeZone);
      return t(`countdown.${mode}InCity`, { city, ...weekdayAndTime });
    }
    return t(`countdown.${mode}`);
  }

  function toggleMode(): void {
    adapters.haptics.playSelection();
    settingsStore.update({ countdownMode: mode === "remaining" ? "elapsed" : "remaining" });
  }

  return { mode, caption: getCaption(), label, hint: t(`countdown.${mode}Hint`), toggleMode };
}
