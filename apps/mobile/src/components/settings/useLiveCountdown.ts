import type { LiveCountdownStatus } from "@noonmark/platform";
import { Platform } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { useObservable } from "../../hooks/useObservable";
import { useSetting } from "../../hooks/useSetting";

type LiveCountdownState = {
  isEnabled: boolean;
  /** Why an enabled countdown is not showing. */
  problem: Exclude<LiveCountdownStatus, "started"> | null;
  setEnabled: (isEnabled: boolean) => Promise<void>;
  openSystemSettings: () => void;
};

export function useLiveCountdown(): LiveCountdownState {
  const { settingsStore, alertSync, widgetSync, adapters } = useServices();
  const isEnabled = useSetting("liveActivityEnabled");
  const status = useObservable(widgetSync.liveCountdownStatus);

  async function setEnabled(liveActivityEnabled: boolean): Promise<void> {
    settingsStore.update({ liveActivityEnabled });
    // On Android the live countdown is a notification.
    if (liveActivityEnabled && Platform.OS === "android") {
      await alertSync.requestPermission();
    }
    await widgetSync.refresh();
  }

  return {
    isEnabled,
    problem: isEnabled && status !== "started" ? status : null,
    setEnabled,
    openSystemSettings: adapters.shell.openSystemSettings,
  };
}
