import { isTimeZoneSupported } from "../day/timeZone";
import type { Coordinates, Place } from "../places/place";
import type { Settings } from "./settings";

export type SolarLocation =
  | { source: "destination" | "manual"; coordinates: Coordinates; place: Place }
  | { source: "device" | "lastKnown"; coordinates: Coordinates };

/** Returns the location of alerts, widgets and the live countdown, which is never the destination. */
export function resolveLocalSolarLocation(
  devicePosition: Coordinates | null,
  { manualSolarPlace, lastKnownLocation }: Pick<Settings, "manualSolarPlace" | "lastKnownLocation">,
): SolarLocation | null {
  if (devicePosition) {
    return { source: "device", coordinates: devicePosition };
  }
  if (manualSolarPlace) {
    return { source: "manual", coordinates: manualSolarPlace, place: manualSolarPlace };
  }
  return lastKnownLocation && { source: "lastKnown", coordinates: lastKnownLocation };
}

/** Returns null for a stored destination whose zone this platform rejects. */
export function resolveDestination(destination: Place | null): Place | null {
  return destination && isTimeZoneSupported(destination.tz) ? destination : null;
}
