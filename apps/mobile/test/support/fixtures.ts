import type { AlertRule, Place, SolarEventKind } from "@noonmark/domain";

import type { FakeDeviceOptions } from "../fakes/fakeDevice";

function createCity(id: string, fields: Omit<Place, "id" | "source">): Place {
  return { id, source: "catalog", ...fields };
}

export const KOLKATA = createCity("1275004", {
  name: "Kolkata",
  country: "India",
  lat: 22.56,
  lon: 88.36,
  tz: "Asia/Kolkata",
});
export const MUNICH = createCity("2867714", {
  name: "Munich",
  country: "Germany",
  lat: 48.14,
  lon: 11.58,
  tz: "Europe/Berlin",
});
export const PARIS = createCity("2988507", {
  name: "Paris",
  country: "France",
  lat: 48.85,
  lon: 2.35,
  tz: "Europe/Paris",
});
export const SEATTLE = createCity("5809844", {
  name: "Seattle",
  country: "United States",
  lat: 47.61,
  lon: -122.33,
  tz: "America/Los_Angeles",
});
export const TOKYO = createCity("1850147", {
  name: "Tokyo",
  country: "Japan",
  lat: 35.69,
  lon: 139.69,
  tz: "Asia/Tokyo",
});

export const TROMSO_DEVICE: FakeDeviceOptions = {
  timeZone: "Europe/Oslo",
  position: { lat: 69.65, lon: 18.96 },
};

export const REYKJAVIK_DEVICE: FakeDeviceOptions = {
  timeZone: "Atlantic/Reykjavik",
  position: { lat: 64.14, lon: -21.9 },
};

/** Returns both rules, with only the rule of `enabledEvent` on. */
export function createAlertRules(enabledEvent: SolarEventKind, offsetMinutes = 0): AlertRule[] {
  return (["sunrise", "sunset"] as const).map((event) => ({
    event,
    enabled: event === enabledEvent,
    offsetMinutes: event === enabledEvent ? offsetMinutes : 0,
    scheduledIds: [],
  }));
}
