import { LANGUAGES, type LanguageSetting } from "@noonmark/domain";
import { LANGUAGE_NAMES } from "@noonmark/i18n";
import Check from "lucide-react-native/icons/check";
import Languages from "lucide-react-native/icons/languages";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { DividedList, LabeledCard } from "../common/Card";
import { Icon } from "../common/Icon";
import { ROW_CLASSES } from "../common/Rows";
import { getRadioProps } from "../common/radioProps";
import { Touchable } from "../common/Touchable";
import { useSettingChoice } from "./useSettingChoice";

const OPTIONS: LanguageSetting[] = ["system", ...LANGUAGES];

export function LanguageCard(): ReactElement {
  const { t } = useTranslation("settings");
  const [selectedOption, selectOption] = useSettingChoice("language");
  return (
    <LabeledCard glyph={Languages} label={t("language.title")}>
      <View role="radiogroup" aria-label={t("language.title")}>
        <DividedList>
          {OPTIONS.map((option) => {
            const isSelected = option === selectedOption;
            return (
              <Touchable
                key={option}
                {...getRadioProps(isSelected)}
                accessibilityLanguage={option === "system" ? undefined : option}
                onPress={() => selectOption(option)}
                testID={TEST_IDS.settings.language(option)}
                className={ROW_CLASSES}
              >
                <AppText
                  weight="medium"
                  tone={isSelected ? "accent" : "primary"}
                  className="flex-1"
                >
                  {option === "system" ? t("language.system") : LANGUAGE_NAMES[option]}
                </AppText>
                {isSelected && <Icon glyph={Check} tone="accent" />}
              </Touchable>
            );
          })}
        </DividedList>
      </View>
    </LabeledCard>
  );
}
