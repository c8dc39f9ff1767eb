import type { Coordinates, Language, Place } from "@noonmark/domain";
import type { Geocoder, LocationProvider, PermissionStatus } from "@noonmark/platform";

export type FakeLocation = LocationProvider & {
  permission: PermissionStatus;
  /** The user's answer when the prompt is shown. */
  promptAnswer: PermissionStatus;
  /** null makes a fix never settle. */
  position: Coordinates | null;
  promptCount: number;
  fixCount: number;
};

export function createFakeLocation(position: Coordinates | null): FakeLocation {
  const fake: FakeLocation = {
    permission: "granted",
    promptAnswer: "granted",
    position,
    promptCount: 0,
    fixCount: 0,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === "undetermined") {
        fake.promptCount++;
        fake.permission = fake.promptAnswer;
      }
      return fake.permission;
    },
    getLastPosition: async () => null,
    getCurrentPosition() {
      fake.fixCount++;
      return fake.position ? Promise.resolve(fake.position) : new Promise(() => {});
    },
  };
  return fake;
}

export type FakeGeocoder = Geocoder & {
  places: Place[];
  isOffline: boolean;
  requests: { query: string; language: Language; signal: AbortSignal }[];
};

export function createFakeGeocoder(): FakeGeocoder {
  const fake: FakeGeocoder = {
    places: [],
    isOffline: false,
    requests: [],
    async search(query, language, signal) {
      fake.requests.push({ query, language, signal });
      if (fake.isOffline) {
        throw new Error("Simulated network failure");
      }
      return fake.places;
    },
  };
  return fake;
}
