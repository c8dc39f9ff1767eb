import {
  type AlertRule,
  type Coordinates,
  roundCoordinates,
  type SolarEventKind,
  updateAlertRule,
} from "@noonmark/domain";
import { useMemo, useState } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useObservable } from "../../hooks/useObservable";
import { useSetting } from "../../hooks/useSetting";
import { useLocalSolarLocation } from "../../hooks/useSolarLocation";

/** "refused": a toggle has just reverted. The others: a rule is on but notifications are not. */
type PermissionProblem = "refused" | "denied" | "undetermined";

type AlertsScreenState = {
  rules: AlertRule[];
  coordinates: Coordinates | null;
  permissionProblem: PermissionProblem | null;
  needsExactAlarms: boolean;
  hasFailure: boolean;
  setEnabled: (event: SolarEventKind, enabled: boolean) => Promise<void>;
  setOffset: (event: SolarEventKind, offsetMinutes: number) => void;
  requestPermission: () => void;
};

export function useAlertsScreen(): AlertsScreenState {
  const { settingsStore, alertSync } = useServices();
  const rules = useSetting("alerts");
  const location = useLocalSolarLocation();
  const coordinates = useMemo(() => location && roundCoordinates(location.coordinates), [location]);
  const { permission, areExactAlarmsAllowed, hasFailure } = useObservable(alertSync.status);
  const [isRequesting, setIsRequesting] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);
  const hasEnabledRule = rules.some(({ enabled }) => enabled);

  function updateRule(event: SolarEventKind, changes: Partial<AlertRule>): void {
    settingsStore.update(({ alerts }) => ({
      alerts: updateAlertRule(alerts, event, changes),
    }));
  }

  async function setEnabled(event: SolarEventKind, enabled: boolean): Promise<void> {
    updateRule(event, { enabled });
    if (!enabled) {
      return;
    }
    setIsRequesting(true);
    const isRefused = (await alertSync.requestPermission()) !== "granted";
    setIsRequesting(false);
    setWasRefused(isRefused);
    if (isRefused) {
      updateRule(event, { enabled: false });
    }
  }

  function getPermissionProblem(): PermissionProblem | null {
    if (permission === null || permission === "granted") {
      return null;
    }
    if (wasRefused) {
      return "refused";
    }
    return hasEnabledRule && !isRequesting ? permission : null;
  }

  return {
    rules,
    coordinates,
    permissionProblem: getPermissionProblem(),
    needsExactAlarms: hasEnabledRule && permission === "granted" && !areExactAlarmsAllowed,
    hasFailure,
    setEnabled,
    setOffset: (event, offsetMinutes) => updateRule(event, { offsetMinutes }),
    requestPermission: () => void alertSync.requestPermission(),
  };
}
