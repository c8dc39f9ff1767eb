import { beforeEach, expect, test, vi } from "vitest";

import { createHaptics } from "./haptics";

const { Platform, calls } = vi.hoisted(() => ({ Platform: { OS: "ios" }, calls: [] as string[] }));

vi.mock("react-native", () => ({ Platform }));
vi.mock("expo-haptics", () => ({
  AndroidHaptics: { Clock_Tick: "clock-tick", Long_Press: "long-press" },
  ImpactFeedbackStyle: { Light: "light" },
  selectionAsync: async () => calls.push("selection"),
  impactAsync: async (style: string) => calls.push(`impact ${style}`),
  performAndroidHapticsAsync: async (type: string) => calls.push(`view ${type}`),
}));

beforeEach(() => {
  calls.length = 0;
});

// Both Android types exist at every API level; the library rejects newer ones on old devices.
test.each([
  ["ios", "playSelection", "selection"],
  ["ios", "playImpact", "impact light"],
  ["android", "playSelection", "view clock-tick"],
  ["android", "playImpact", "view long-press"],
] as const)("on %s, %s plays %s", (platform, method, expectedCall) => {
  Platform.OS = platform;

  createHaptics()[method]();

  expect(calls).toEqual([expectedCall]);
});
