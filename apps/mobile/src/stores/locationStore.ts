import { type Coordinates, roundCoordinates, SECOND_MS } from "@noonmark/domain";
import type { Adapters, PermissionStatus } from "@noonmark/platform";

import type { SettingsStore } from "../repositories/settingsStore";
import { createObservable, type Observable, setIfChanged } from "./observable";

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

export type LocationState = {
  permission: PermissionStatus;
  /** This launch's position, rounded to two decimals. */
  position: Coordinates | null;
  isLookingUp: boolean;
};

export type LocationStore = {
  state: Observable<LocationState>;
  /** Reads the permission and, when it is granted, the position. Never shows a prompt. */
  refresh: () => Promise<void>;
  /** Resolves when the prompt is answered; the position lookup continues after that. */
  requestPermission: () => Promise<PermissionStatus>;
  /** Cancels the timeout and ignores the results of the running lookup. */
  stop: () => void;
};

export function createLocationStore(
  { clock, location }: Adapters,
  settingsStore: SettingsStore,
): LocationStore {
  const state = createObservable<LocationState>({
    permission: "undetermined",
    position: null,
    isLookingUp: true,
  });
  let activeLookupId = 0;
  let cancelTimeout: (() => void) | undefined;

  function updateState(changes: Partial<LocationState>): void {
    setIfChanged(state, { ...state.get(), ...changes });
  }

  function savePosition(coordinates: Coordinates): void {
    const position = roundCoordinates(coordinates);
    updateState({ position });
    settingsStore.update({
      lastKnownLocation: { ...position, at: new Date(clock.getNowMs()).toISOString() },
      lastLocationLookupSucceeded: true,
    });
  }

  function finishLookup(): void {
    cancelTimeout?.();
    updateState({ isLookingUp: false });
    const isFailureRecorded =
      settingsStore.isFieldKnown("lastLocationLookupSucceeded") &&
      !settingsStore.settings.get().lastLocationLookupSucceeded;
    if (!state.get().position && !isFailureRecorded) {
      settingsStore.update({ lastLocationLookupSucceeded: false });
    }
  }

  function stop(): void {
    activeLookupId++;
    cancelTimeout?.();
  }

  async function refresh(): Promise<void> {
    stop();
    const lookupId = activeLookupId;
    const permission = await location.getPermission().catch(() => state.get().permission);
    if (lookupId !== activeLookupId) {
      return;
    }
    if (permission !== "granted") {
      updateState({ permission, position: null });
      finishLookup();
      return;
    }

    updateState({ permission, isLookingUp: true });
    // The timeout only ends the waiting state: a position that arrives later is still used.
    cancelTimeout = clock.startTimer(finishLookup, POSITION_TIMEOUT_MS);
    for (const readPosition of [location.getLastPosition, location.getCurrentPosition]) {
      const coordinates = await readPosition().catch(() => null);
      if (lookupId !== activeLookupId) {
        return;
      }
      if (coordinates) {
        savePosition(coordinates);
      }
    }
    finishLookup();
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const permission = await location.requestPermission().catch(() => state.get().permission);
    updateState({ permission, isLookingUp: permission === "granted" });
    void refresh();
    return permission;
  }

  return { state, refresh, requestPermission, stop };
}
