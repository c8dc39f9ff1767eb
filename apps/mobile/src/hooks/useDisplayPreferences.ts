import type { DisplayPreferences } from "@noonmark/platform";

import { useServices } from "../contexts/ServicesContext";
import { useObservable } from "./useObservable";

const LARGE_TEXT_SCALE = 1.3;

export function useDisplayPreferences(): DisplayPreferences {
  return useObservable(useServices().displayPreferences);
}

/** True when side-by-side text no longer fits and should be stacked. */
export function useIsLargeText(): boolean {
  return useDisplayPreferences().fontScale > LARGE_TEXT_SCALE;
}
