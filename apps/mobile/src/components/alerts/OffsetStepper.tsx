import { type AlertRule, stepAlertOffset } from "@noonmark/domain";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { useIsLargeText } from "../../hooks/useScreenSpace";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { useOffsetFormatter } from "./useAlertTexts";
import { useRepeatingStep } from "./useRepeatingStep";

const STEP_BUTTONS = {
  earlier: { direction: -1, glyph: Minus },
  later: { direction: 1, glyph: Plus },
} as const;

type OffsetStepperProps = { rule: AlertRule; onChange: (offsetMinutes: number) => void };

function StepButton({
  kind,
  rule,
  onChange,
}: OffsetStepperProps & { kind: keyof typeof STEP_BUTTONS }): ReactElement {
  const { t } = useTranslation("alerts");
  const { haptics, screenReader } = useServices().adapters;
  const formatOffset = useOffsetFormatter();
  const { direction, glyph } = STEP_BUTTONS[kind];
  const offsetMinutes = stepAlertOffset(rule.offsetMinutes, direction);
  const canStep = offsetMinutes !== rule.offsetMinutes;

  function stepOffset(): void {
    haptics.playSelection();
    onChange(offsetMinutes);
  }

  // Announcements queue up, so the steps of a hold are not spoken.
  function handlePress(): void {
    stepOffset();
    screenReader.announce(formatOffset({ ...rule, offsetMinutes }));
  }

  return (
    <IconButton
      variant="outlined"
      glyph={glyph}
      label={t(`offset.${kind}.${rule.event}`)}
      disabled={!canStep}
      testID={TEST_IDS.alerts[kind](rule.event)}
      onPress={handlePress}
      {...useRepeatingStep(stepOffset, canStep)}
    />
  );
}

export function OffsetStepper(props: OffsetStepperProps): ReactElement {
  const formatOffset = useOffsetFormatter();
  const isLargeText = useIsLargeText();
  const value = (
    <AppText
      size={isLargeText ? "detail" : "heading"}
      weight="medium"
      className={`text-center ${isLargeText ? "" : "flex-1"}`}
    >
      {formatOffset(props.rule)}
    </AppText>
  );

  // With large text the value goes below, where its changing height cannot move the buttons.
  return (
    <View className="py-2">
      <View className="flex-row items-center justify-between gap-1">
        <StepButton kind="earlier" {...props} />
        {!isLargeText && value}
        <StepButton kind="later" {...props} />
      </View>
      {isLargeText && value}
    </View>
  );
}
