import { Platform, type ViewProps } from "react-native";

/** iOS has no radio trait, and React Native describes one in English whatever the language. */
export function getRadioProps(
  isSelected: boolean,
): Pick<ViewProps, "role" | "aria-selected" | "aria-checked"> {
  return Platform.OS === "ios"
    ? { role: "button", "aria-selected": isSelected }
    : { role: "radio", "aria-checked": isSelected };
}
