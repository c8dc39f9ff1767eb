import type { ReactElement } from "react";
import { View } from "react-native";

import { type Glyph, Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type IconButtonProps = Omit<TouchableProps, "children"> & {
  glyph: Glyph;
  label: string;
  variant?: "plain" | "outlined" | "quiet";
};

export function IconButton({
  glyph,
  label,
  variant = "plain",
  ...touchableProps
}: IconButtonProps): ReactElement {
  const outlineClasses = variant === "outlined" ? "rounded-full border border-divider" : "";
  return (
    <Touchable aria-label={label} className="items-center justify-center" {...touchableProps}>
      <View className={`h-11 w-11 items-center justify-center ${outlineClasses}`}>
        <Icon
          glyph={glyph}
          size={variant === "plain" ? 23 : 19}
          tone={variant === "quiet" ? "secondary" : "primary"}
        />
      </View>
    </Touchable>
  );
}
