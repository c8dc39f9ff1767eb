import { MAX_QUERY_LENGTH } from "@noonmark/domain";
import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, View } from "react-native";

import { usePalette } from "../../contexts/PaletteContext";
import { TEST_IDS } from "../../testing/testIds";
import { withOpacity } from "../../theme/palettes";
import { useFontStyle } from "../common/AppText";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";

type SearchFieldProps = { text: string; onChangeText: (text: string) => void };

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation("places");
  const { colors, isDark } = usePalette();
  const fontStyle = useFontStyle("regular");
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-control border bg-surface pl-4 ${isFocused ? "border-accent" : "border-divider"}`}
    >
      <Icon glyph={Search} size={18} tone="secondary" />
      <TextInput
        testID={TEST_IDS.places.search}
        role="searchbox"
        aria-label={t("searchLabel")}
        placeholder={t("searchPlaceholder")}
        placeholderTextColor={colors.secondary}
        // Android draws this color opaque behind selected text; iOS uses it for the caret too.
        selectionColor={Platform.OS === "android" ? withOpacity(colors.accent, 0.3) : colors.accent}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        keyboardAppearance={isDark ? "dark" : "light"}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 text-input text-primary"
        style={fontStyle}
      />
      {text !== "" && (
        <IconButton
          variant="quiet"
          glyph={CircleX}
          label={t("clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
