import type { Settings } from "@noonmark/domain";

import { useServices } from "../../contexts/ServicesContext";
import { useSetting } from "../../hooks/useSetting";

/** Returns the value of `field` and the handler of a control that picks one of its options. */
export function useSettingChoice<Field extends keyof Settings>(
  field: Field,
): [Settings[Field], (value: Settings[Field]) => void] {
  const { settingsStore, adapters } = useServices();

  function selectValue(value: Settings[Field]): void {
    adapters.haptics.playSelection();
    settingsStore.update({ [field]: value });
  }

  return [useSetting(field), selectValue];
}
