import type { Coordinates, Language, Place } from "@noonmark/domain";

/** "undetermined" means that a request would show the system prompt. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

export type LocationProvider = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Returns the system's cached position without starting a fix. */
  getLastPosition: () => Promise<Coordinates | null>;
  /** Has no timeout and may never settle. */
  getCurrentPosition: () => Promise<Coordinates>;
};

export type Geocoder = {
  /** Resolves with an empty list for no match. Rejects on abort, timeout or any service failure. */
  search: (query: string, language: Language, signal: AbortSignal) => Promise<Place[]>;
};
