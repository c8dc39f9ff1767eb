import type { DisplayPreferences } from "@noonmark/platform";

import { useServices } from "../contexts/ServicesContext";
import { useObservable } from "./useObservable";

export function useDisplayPreferences(): DisplayPreferences {
  return useObservable(useServices().displayPreferences);
}
