import AlarmClock from "lucide-react-native/icons/alarm-clock";
import BellOff from "lucide-react-native/icons/bell-off";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNavigation } from "../../contexts/NavigationContext";
import { useServices } from "../../contexts/ServicesContext";
import { AppText } from "../common/AppText";
import { Banner } from "../common/Notice";
import { ScreenLayout } from "../common/ScreenLayout";
import { AlertCard } from "./AlertCard";
import { useAlertsScreen } from "./useAlertsScreen";

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation(["alerts", "common"]);
  const { push } = useNavigation();
  const { shell, exactAlarms } = useServices().adapters;
  const screen = useAlertsScreen();
  const { coordinates, permissionProblem } = screen;
  const canPrompt = permissionProblem === "undetermined";

  return (
    <ScreenLayout title={t("title")}>
      {permissionProblem && (
        <Banner
          glyph={BellOff}
          title={t("denied.title")}
          body={permissionProblem === "refused" ? t("denied.body") : t("denied.revokedBody")}
          actionLabel={canPrompt ? t("denied.allow") : t("common:openSystemSettings")}
          onAction={canPrompt ? screen.requestPermission : shell.openSystemSettings}
        />
      )}
      {!coordinates && (
        <Banner
          glyph={MapPin}
          title={t("noLocation.title")}
          body={t("noLocation.body")}
          actionLabel={t("common:setLocation")}
          onAction={() => push("manualCity")}
        />
      )}
      {screen.rules.map((rule) => (
        <AlertCard
          key={rule.event}
          rule={rule}
          coordinates={coordinates}
          isPermitted={permissionProblem === null}
          hasFailure={screen.hasFailure}
          onToggle={(enabled) => void screen.setEnabled(rule.event, enabled)}
          onChangeOffset={(offsetMinutes) => screen.setOffset(rule.event, offsetMinutes)}
        />
      ))}
      {screen.needsExactAlarms && (
        <Banner
          glyph={AlarmClock}
          title={t("exactAlarms.title")}
          body={t("exactAlarms.body")}
          actionLabel={t("exactAlarms.action")}
          onAction={exactAlarms.openSettings}
        />
      )}
      <AppText size="caption" tone="secondary" className="px-1">
        {t("footnote")}
      </AppText>
    </ScreenLayout>
  );
}
