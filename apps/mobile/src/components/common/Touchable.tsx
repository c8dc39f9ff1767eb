import type { ReactElement, Ref } from "react";
import { Pressable, type PressableProps, type View } from "react-native";

export type TouchableProps = PressableProps & { ref?: Ref<View> };

/** The base of every control: a 48-point target with the app's pressed and disabled looks. */
export function Touchable({ className = "", ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`min-h-12 min-w-12 active:opacity-60 ${props.disabled ? "opacity-40" : ""} ${className}`}
      {...props}
    />
  );
}
