import type { ViewProps } from "react-native";

export type AccessibilityAction = { name: string; label?: string; onAction: () => void };

type AdjustableOptions = {
  label: string;
  hint: string;
  value: { now: number; max: number; text: string };
  onAdjust: (direction: -1 | 1) => void;
  otherActions?: AccessibilityAction[];
};

/** Returns the props that make a draggable view one adjustable element for screen readers. */
export function getAdjustableProps({
  label,
  hint,
  value,
  onAdjust,
  otherActions = [],
}: AdjustableOptions): ViewProps {
  const actions: AccessibilityAction[] = [
    { name: "increment", onAction: () => onAdjust(1) },
    { name: "decrement", onAction: () => onAdjust(-1) },
    ...otherActions,
  ];
  return {
    accessible: true,
    accessibilityRole: "adjustable",
    accessibilityHint: hint,
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": value.max,
    "aria-valuenow": value.now,
    "aria-valuetext": value.text,
    accessibilityActions: actions.map((action) => ({ name: action.name, label: action.label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onAction(),
  };
}
