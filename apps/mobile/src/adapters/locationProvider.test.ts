import { beforeEach, expect, test, vi } from "vitest";

import { createLocationProvider } from "./locationProvider";

const library = vi.hoisted(() => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: vi.fn(),
  requestForegroundPermissionsAsync: vi.fn(),
  getLastKnownPositionAsync: vi.fn(),
  getCurrentPositionAsync: vi.fn(),
}));

vi.mock("expo-location", () => library);

const POSITION = { coords: { latitude: -33.87, longitude: 151.21, altitude: 19 }, timestamp: 0 };

beforeEach(() => {
  vi.resetAllMocks();
});

test.each(["granted", "denied", "undetermined"])("getPermission returns %s", async (status) => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });

  expect(await createLocationProvider().getPermission()).toBe(status);
});

test("requestPermission returns the answer to the foreground prompt", async () => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });

  expect(await createLocationProvider().requestPermission()).toBe("denied");
});

test.each([
  { position: POSITION, expected: { lat: -33.87, lon: 151.21 } },
  { position: null, expected: null },
])("getLastPosition returns $expected", async ({ position, expected }) => {
  library.getLastKnownPositionAsync.mockResolvedValue(position);

  expect(await createLocationProvider().getLastPosition()).toEqual(expected);
});

test("getCurrentPosition requests a coarse fix without the Android settings dialog", async () => {
  library.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await createLocationProvider().getCurrentPosition()).toEqual({ lat: -33.87, lon: 151.21 });
  expect(library.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 2,
    mayShowUserSettingsDialog: false,
  });
});
