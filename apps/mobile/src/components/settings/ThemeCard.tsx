import { clamp, THEME_IDS, THEMES } from "@noonmark/domain";
import Palette from "lucide-react-native/icons/palette";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useDisplayPreferences } from "../../hooks/useDisplayPreferences";
import { useActiveLocation } from "../../hooks/useSolarLocation";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { LabeledCard } from "../common/Card";
import { getRadioProps } from "../common/radioProps";
import { Touchable } from "../common/Touchable";
import { useSkyTimeline } from "../sky/useSkyTimeline";
import { ThemeSwatch } from "./ThemeSwatch";
import { useSettingChoice } from "./useSettingChoice";

const MAX_SWATCH_SIZE = 104;
/** The width that the longest word of a theme name needs at the default text size. */
const MIN_LABEL_WIDTH = 76;
const MIN_CELL_WIDTH = MIN_LABEL_WIDTH + 4;
const MAX_SCREEN_CONTENT_WIDTH = 640;
/** The screen's gutters, the card's border and the grid's margins. */
const HORIZONTAL_SPACING = 2 * (16 + 1 + 8);
const SELECTION_RING_SPACING = 12;

export function ThemeCard(): ReactElement {
  const { t } = useTranslation("settings");
  const [selectedId, selectTheme] = useSettingChoice("themeId");
  const timeline = useSkyTimeline(useActiveLocation());
  const { fontScale } = useDisplayPreferences();

  const gridWidth =
    Math.min(useSafeAreaFrame().width, MAX_SCREEN_CONTENT_WIDTH) - HORIZONTAL_SPACING;
  const fittingCount = Math.floor(gridWidth / (MIN_CELL_WIDTH * Math.min(fontScale, 2)));
  const cellWidth = Math.floor(gridWidth / clamp(fittingCount, 1, 4));
  const swatchSize = Math.min(MAX_SWATCH_SIZE, cellWidth - SELECTION_RING_SPACING);

  return (
    <LabeledCard glyph={Palette} label={t("theme")}>
      <View
        role="radiogroup"
        aria-label={t("theme")}
        className="-mx-2 flex-row flex-wrap gap-y-2 self-center py-3"
        style={{ width: gridWidth }}
      >
        {THEME_IDS.map((themeId) => {
          const isSelected = themeId === selectedId;
          return (
            <Touchable
              key={themeId}
              {...getRadioProps(isSelected)}
              onPress={() => selectTheme(themeId)}
              testID={TEST_IDS.settings.theme(themeId)}
              className="items-center gap-1"
              style={{ width: cellWidth }}
            >
              <View
                className={`rounded-card border-2 p-0.5 ${isSelected ? "border-accent" : "border-surface"}`}
              >
                <ThemeSwatch theme={THEMES[themeId]} timeline={timeline} size={swatchSize} />
              </View>
              <AppText
                size="caption"
                weight={isSelected ? "medium" : "regular"}
                tone={isSelected ? "accent" : "primary"}
                className="text-center"
                style={{ maxWidth: Math.max(MIN_LABEL_WIDTH, cellWidth - SELECTION_RING_SPACING) }}
              >
                {t(THEMES[themeId].nameKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </LabeledCard>
  );
}
