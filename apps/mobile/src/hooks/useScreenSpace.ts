import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useDisplayPreferences } from "./useDisplayPreferences";

const MIN_REGULAR_WIDTH = 360;
/** Side-by-side text fits up to this scale at this width, and proportionally less below it. */
const SIDE_BY_SIDE_LIMIT = { fontScale: 1.3, width: 390 };

/** True when side-by-side text no longer fits and should be stacked. */
export function useIsLargeText(): boolean {
  const { fontScale } = useDisplayPreferences();
  const widthRatio = Math.min(1, useSafeAreaFrame().width / SIDE_BY_SIDE_LIMIT.width);
  return fontScale > Math.max(1, SIDE_BY_SIDE_LIMIT.fontScale * widthRatio);
}

export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}

/** True when large text on a narrow screen needs the space of the usual margins. */
export function useHasTightMargins(): boolean {
  const isLargeText = useIsLargeText();
  return useIsNarrowScreen() && isLargeText;
}
