import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsLargeText } from "../../hooks/useScreenSpace";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Touchable } from "../common/Touchable";
import type { SelectedDay } from "./useDayDetails";
import { useSelectedDateText } from "./useSelectedDateText";

type DateStepperProps = {
  day: SelectedDay;
  onStep: (dayCount: number) => void;
  onSelectToday: () => void;
};

export function DateStepper({ day, onStep, onSelectToday }: DateStepperProps): ReactElement {
  const { t } = useTranslation("details");
  const isLargeText = useIsLargeText();
  const dateText = useSelectedDateText(day);
  useAnnouncement(dateText);

  // Both states have two lines, so the arrows do not move under the finger.
  const title = (
    <Touchable
      role={day.isToday ? "heading" : "button"}
      onPress={onSelectToday}
      className={`items-center justify-center ${isLargeText ? "" : "flex-1"}`}
    >
      <AppText weight="semibold" className="max-w-full text-center">
        {dateText}
      </AppText>
      <View className="max-w-full flex-row items-center gap-1">
        {!day.isToday && <Icon glyph={Undo2} size={13} tone="accent" />}
        <AppText
          size="caption"
          weight={day.isToday ? "regular" : "medium"}
          tone={day.isToday ? "secondary" : "accent"}
          className="shrink text-center"
        >
          {day.isToday ? t("today") : t("backToToday")}
        </AppText>
      </View>
    </Touchable>
  );

  return (
    <View>
      <View className="flex-row items-center justify-between gap-1">
        <IconButton
          variant="outlined"
          glyph={ChevronLeft}
          label={t("previousDay")}
          onPress={() => onStep(-1)}
        />
        {!isLargeText && title}
        <IconButton
          variant="outlined"
          glyph={ChevronRight}
          label={t("nextDay")}
          onPress={() => onStep(1)}
        />
      </View>
      {isLargeText && title}
    </View>
  );
}
