import type { Coordinates } from "@noonmark/domain";
import type { LocationProvider } from "@noonmark/platform";
import * as Location from "expo-location";

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

export function createLocationProvider(): LocationProvider {
  return {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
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
