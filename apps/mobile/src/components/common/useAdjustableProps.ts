import { useTranslation } from "react-i18next";
import type { ViewProps } from "react-native";

type AccessibilityAction = { name: string; label: string; onAction: () => void };

type AdjustableOptions = {
  label: string;
  hint: string;
  /** Only text: TalkBack would read a numeric range as a second, unrelated percentage. */
  valueText: string;
  onAdjust: (direction: -1 | 1) => void;
  otherActions?: AccessibilityAction[];
};

/** Returns the props that make a draggable view one adjustable element for screen readers. */
export function useAdjustableProps({
  label,
  hint,
  valueText,
  onAdjust,
  otherActions = [],
}: AdjustableOptions): ViewProps {
  const { t } = useTranslation();
  const actions: AccessibilityAction[] = [
    { name: "increment", label: t("adjust.increment"), onAction: () => onAdjust(1) },
    { name: "decrement", label: t("adjust.decrement"), onAction: () => onAdjust(-1) },
    ...otherActions,
  ];
  return {
    accessible: true,
    accessibilityRole: "adjustable",
    accessibilityHint: hint,
    "aria-label": label,
    "aria-valuetext": valueText,
    accessibilityActions: actions.map((action) => ({ name: action.name, label: action.label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onAction(),
  };
}
