import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";

const SIZE_CLASSES = {
  caption: "text-caption",
  detail: "text-detail",
  body: "text-body",
  heading: "text-heading",
  title: "text-title",
};

const TONE_CLASSES = {
  primary: "text-primary",
  secondary: "text-secondary",
  accent: "text-accent",
  inverse: "text-background",
};

const FONTS = {
  light: { fontFamily: "Outfit_300Light", fontWeight: "300" },
  regular: { fontFamily: "Outfit_400Regular", fontWeight: "400" },
  medium: { fontFamily: "Outfit_500Medium", fontWeight: "500" },
  semibold: { fontFamily: "Outfit_600SemiBold", fontWeight: "600" },
} as const;

const LINE_HEIGHT_RATIO = 1.26;

export type Tone = keyof typeof TONE_CLASSES;

type AppTextProps = TextProps & {
  /** A named size follows the system's text size. A number is final: its caller has scaled it. */
  size?: keyof typeof SIZE_CLASSES | number;
  weight?: keyof typeof FONTS;
  tone?: Tone;
  /** Digits only: tabular figures, and Outfit in every language. */
  isNumeric?: boolean;
};

export function useFontStyle(weight: keyof typeof FONTS, isNumeric = false): TextStyle {
  const { language } = useLocale();
  const { fontFamily, fontWeight } = FONTS[weight];
  // Outfit has no Japanese glyphs, and a fallback font would ignore the weight.
  return language === "ja" && !isNumeric ? { fontWeight } : { fontFamily };
}

export function AppText({
  size = "body",
  weight = "regular",
  tone = "primary",
  isNumeric = false,
  className = "",
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const fontStyle = useFontStyle(weight, isNumeric);
  const isFixedSize = typeof size === "number";
  const textStyle: TextStyle = {
    ...fontStyle,
    ...(isNumeric && { fontVariant: ["tabular-nums"] }),
    ...(isFixedSize && { fontSize: size, lineHeight: Math.ceil(size * LINE_HEIGHT_RATIO) }),
  };

  return (
    <Text
      allowFontScaling={!isFixedSize}
      maxFontSizeMultiplier={2}
      className={`${isFixedSize ? "" : SIZE_CLASSES[size]} ${TONE_CLASSES[tone]} ${className}`}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
