import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useIsLargeText } from "./useDisplayPreferences";

const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}

/** True when large text on a narrow screen needs the space of the usual margins. */
export function useHasTightMargins(): boolean {
  const isLargeText = useIsLargeText();
  return useIsNarrowScreen() && isLargeText;
}
