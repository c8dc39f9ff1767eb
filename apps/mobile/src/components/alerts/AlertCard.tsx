import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TEST_IDS } from "../../testing/testIds";
import { Card } from "../common/Card";
import { StatusLine } from "../common/Notice";
import { SwitchRow } from "../common/Rows";
import { SOLAR_EVENT_GLYPHS } from "../sky/solarEventGlyphs";
import { OffsetStepper } from "./OffsetStepper";
import { type AlertConditions, useAlertCard } from "./useAlertCard";

type AlertCardProps = AlertConditions & {
  onToggle: (enabled: boolean) => void;
  onChangeOffset: (offsetMinutes: number) => void;
};

export function AlertCard({
  onToggle,
  onChangeOffset,
  ...conditions
}: AlertCardProps): ReactElement {
  const { t } = useTranslation(["alerts", "common"]);
  const { rule } = conditions;
  const { eventText, statusText, willFire } = useAlertCard(conditions);

  return (
    <Card>
      <SwitchRow
        glyph={SOLAR_EVENT_GLYPHS[rule.event]}
        title={t(`common:${rule.event}`)}
        label={t(`toggle.${rule.event}`)}
        description={eventText}
        isOn={rule.enabled}
        onChange={onToggle}
        testID={TEST_IDS.alerts.toggle(rule.event)}
      />
      <OffsetStepper rule={rule} onChange={onChangeOffset} />
      {rule.enabled && (
        <View className="py-3">
          <StatusLine glyph={willFire ? Bell : BellOff} text={statusText} />
        </View>
      )}
    </Card>
  );
}
