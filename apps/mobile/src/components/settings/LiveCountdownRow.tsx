import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { TEST_IDS } from "../../testing/testIds";
import { Button } from "../common/Button";
import { StatusLine } from "../common/Notice";
import { SwitchRow } from "../common/Rows";
import { useLiveCountdown } from "./useLiveCountdown";

export function LiveCountdownRow(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { isEnabled, problem, setEnabled, openSystemSettings } = useLiveCountdown();
  const problemText = problem && t(`live.status.${problem}`);
  const isFixableInSettings = problem === "disabledBySystem" || problem === "permissionDenied";
  useAnnouncement(problemText);

  return (
    <View>
      <SwitchRow
        title={t("live.title")}
        description={t(`live.description.${Platform.OS === "android" ? "android" : "ios"}`)}
        isOn={isEnabled}
        onChange={(isOn) => void setEnabled(isOn)}
        testID={TEST_IDS.settings.liveCountdown}
      />
      {problemText && (
        <View className="pb-3">
          <StatusLine glyph={TriangleAlert} text={problemText} />
          {isFixableInSettings && (
            <Button
              variant="text"
              label={t("common:openSystemSettings")}
              onPress={openSystemSettings}
              className="-mb-3 self-start"
            />
          )}
        </View>
      )}
    </View>
  );
}
