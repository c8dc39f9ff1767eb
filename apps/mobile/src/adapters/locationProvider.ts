import type { Coordinates } from "@noonmark/domain";
import type { LocationProvider } from "@noonmark/platform";
import * as Location from "expo-location";

import { toPermissionStatus } from "./permissionStatus";

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

export function createLocationProvider(): LocationProvider {
  return {
    getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),
    getLastPosition: () =>
      Location.getLastKnownPositionAsync().then((position) => position && toCoordinates(position)),
    getCurrentPosition: () =>
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        // Otherwise Android opens a dialog on every launch while network location is off.
        mayShowUserSettingsDialog: false,
      }).then(toCoordinates),
  };
}
