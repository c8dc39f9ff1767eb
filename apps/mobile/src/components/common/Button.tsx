import type { ReactElement } from "react";

import { AppText } from "./AppText";
import { type Glyph, Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  filled: { classes: "rounded-control bg-primary px-4 py-2", tone: "inverse" },
  pill: { classes: "rounded-full bg-primary px-5 py-2", tone: "inverse" },
  outlined: { classes: "rounded-control border border-divider px-4 py-2", tone: "primary" },
  text: { classes: "", tone: "accent" },
} as const;

type ButtonProps = Omit<TouchableProps, "children"> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  glyph?: Glyph;
};

export function Button({
  label,
  variant = "filled",
  glyph,
  className = "",
  ...touchableProps
}: ButtonProps): ReactElement {
  const { classes, tone } = VARIANTS[variant];
  const isText = variant === "text";
  return (
    <Touchable
      className={`max-w-full flex-row items-center justify-center gap-2 ${classes} ${className}`}
      {...touchableProps}
    >
      {glyph && <Icon glyph={glyph} size={18} tone={tone} />}
      <AppText
        size={isText ? "detail" : "body"}
        weight="medium"
        tone={tone}
        className={isText ? "min-w-0 shrink" : "min-w-0 shrink text-center"}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
