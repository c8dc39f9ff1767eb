import type { Settings } from "@noonmark/domain";
import { useSyncExternalStore } from "react";

import { useServices } from "../contexts/ServicesContext";

/** Renders the caller again only when `field` changes. */
export function useSetting<Field extends keyof Settings>(field: Field): Settings[Field] {
  const { settings } = useServices().settingsStore;
  return useSyncExternalStore(settings.subscribe, () => settings.get()[field]);
}
