import { beforeEach, expect, test, vi } from "vitest";

import { createExactAlarmAccess, createLiveCountdown, createWidgetStore } from "./nativeWidgets";

const nativeModule = vi.hoisted(() => ({
  writeSnapshot: vi.fn(),
  startLiveCountdown: vi.fn(),
  endLiveCountdown: vi.fn(),
  consumeStopRequest: vi.fn(),
  canScheduleExactAlarms: vi.fn(),
  openExactAlarmSettings: vi.fn(),
}));

vi.mock("expo", () => ({ requireNativeModule: () => nativeModule }));

beforeEach(() => {
  vi.resetAllMocks();
});

test("start passes the end date as epoch milliseconds", async () => {
  await createLiveCountdown().start(new Date("2027-03-16T23:00:00Z"));

  expect(nativeModule.startLiveCountdown).toHaveBeenCalledWith(1_805_238_000_000);
});

test("start returns the native status", async () => {
  nativeModule.startLiveCountdown.mockResolvedValue("disabledBySystem");

  expect(await createLiveCountdown().start(new Date(0))).toBe("disabledBySystem");
});

test("end removes the native countdown", async () => {
  await createLiveCountdown().end();

  expect(nativeModule.endLiveCountdown).toHaveBeenCalledOnce();
});

test("consumeStopRequest returns the native flag", async () => {
  nativeModule.consumeStopRequest.mockResolvedValue(true);

  expect(await createLiveCountdown().consumeStopRequest()).toBe(true);
});

test("write passes the snapshot unchanged", async () => {
  await createWidgetStore().write('{"schemaVersion":1}');

  expect(nativeModule.writeSnapshot).toHaveBeenCalledWith('{"schemaVersion":1}');
});

test("write rejects when the native write fails", async () => {
  nativeModule.writeSnapshot.mockRejectedValue(new Error("No space left on device"));

  await expect(createWidgetStore().write("{}")).rejects.toThrow("No space left on device");
});

test("isAllowed reads the exact-alarm access on every call", () => {
  nativeModule.canScheduleExactAlarms.mockReturnValueOnce(false).mockReturnValueOnce(true);
  const access = createExactAlarmAccess();

  expect([access.isAllowed(), access.isAllowed()]).toEqual([false, true]);
});

test("openSettings opens the exact-alarm setting", () => {
  createExactAlarmAccess().openSettings();

  expect(nativeModule.openExactAlarmSettings).toHaveBeenCalledOnce();
});
