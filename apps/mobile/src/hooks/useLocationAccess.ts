import { useServices } from "../contexts/ServicesContext";
import type { LocationState } from "../stores/locationStore";
import { useObservable } from "./useObservable";

type LocationAccess = LocationState & {
  /** Shows the system prompt if it was never shown, and the system settings otherwise. */
  changeAccess: () => void;
};

export function useLocationAccess(): LocationAccess {
  const { locationStore, adapters } = useServices();
  const state = useObservable(locationStore.state);

  function changeAccess(): void {
    if (state.permission === "undetermined") {
      void locationStore.requestPermission();
    } else {
      adapters.shell.openSystemSettings();
    }
  }

  return { ...state, changeAccess };
}
