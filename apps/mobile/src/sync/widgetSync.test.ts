import type { Settings, WidgetSnapshot } from "@noonmark/domain";
import { expect, test, vi } from "vitest";

import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
  readStoredSettings,
} from "../../test/fakes/fakeDevice";
import {
  advanceClock,
  launchServices,
  SEATTLE,
  SYDNEY,
  setForeground,
} from "../../test/reliability/appProcess";

const LIVE_COUNTDOWN_ON = { settings: { liveActivityEnabled: true } };

function readSnapshot({ widgetStore }: FakeDevice): WidgetSnapshot {
  return JSON.parse(widgetStore.snapshotJson ?? "null");
}

async function launchAndSync(options: FakeDeviceOptions = {}) {
  const device = createFakeDevice(options);
  const services = await launchServices(device);
  await advanceClock(device);
  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    services.settingsStore.update(changes);
    await advanceClock(device);
  }
  return { ...services, device, updateSettings };
}

test("the snapshot is written once after the launch, not on the first frame", async () => {
  const device = createFakeDevice();

  await launchServices(device);
  await advanceClock(device, 100);
  expect(device.widgetStore.writeCount).toBe(0);
  await advanceClock(device);
  expect(device.widgetStore.writeCount).toBe(1);
});

test("leaving the app writes a delayed snapshot at once", async () => {
  const { device, settingsStore } = await launchAndSync();

  settingsStore.update({ themeId: "nebula" });
  await setForeground(device, false);

  expect(readSnapshot(device).themeId).toBe("nebula");
});

test.each<Partial<Settings>>([{ themeId: "nebula" }, { language: "ja" }])(
  "the change %j is written",
  async (changes) => {
    const { device, updateSettings } = await launchAndSync();

    await updateSettings(changes);

    expect(readSnapshot(device)).toMatchObject(changes);
  },
);

test("a manual city adds the solar data", async () => {
  const { device, updateSettings } = await launchAndSync({ position: null });
  expect(readSnapshot(device).solar).toBeNull();

  await updateSettings({ manualSolarPlace: SEATTLE });

  expect(readSnapshot(device).sunrise).toMatch(/^2027-03-16T14:20/);
});

test.each([
  {
    changes: { timeZone: "Asia/Tokyo" },
    expected: { solar: { timeZoneNames: expect.arrayContaining(["Asia/Tokyo"]) } },
  },
  { changes: { uses24HourClock: false }, expected: { patterns: { time: "h:mm a" } } },
  { changes: { languageTags: ["fr-CA"] }, expected: { language: "fr" } },
])("the device change $changes is written", async ({ changes, expected }) => {
  const { device } = await launchAndSync();

  Object.assign(device.localization.locale, changes);
  await advanceClock(device, 60_000);

  expect(readSnapshot(device)).toMatchObject(expected);
});

test("a destination neither writes the snapshot nor restarts the live countdown", async () => {
  const { device, updateSettings } = await launchAndSync(LIVE_COUNTDOWN_ON);

  await updateSettings({ destination: SYDNEY });

  expect([device.widgetStore.writeCount, device.liveCountdown.calls.length]).toEqual([1, 1]);
});

test("a failed write is repeated by the next run", async () => {
  const { device, widgetSync, updateSettings } = await launchAndSync();
  vi.spyOn(device.widgetStore, "write").mockRejectedValueOnce(new Error("Simulated failure"));
  await updateSettings({ themeId: "nebula" });

  await widgetSync.refresh();

  expect(readSnapshot(device).themeId).toBe("nebula");
});

test("a failed settings read changes neither the snapshot nor the live countdown", async () => {
  const device = createFakeDevice(LIVE_COUNTDOWN_ON);
  device.storage.failsReads = true;

  await launchServices(device);
  await advanceClock(device);

  expect([device.widgetStore.writeCount, device.liveCountdown.calls]).toEqual([0, []]);
});

test("midnight restarts the live countdown for the new day", async () => {
  const { device } = await launchAndSync({ ...LIVE_COUNTDOWN_ON, now: "2027-03-27T22:59:50Z" });

  await advanceClock(device, 20_000);

  expect(device.liveCountdown.calls).toEqual([
    { method: "start", endMs: Date.parse("2027-03-27T23:00:00Z") },
    { method: "start", endMs: Date.parse("2027-03-28T22:00:00Z") },
  ]);
});

test("a foreground restarts the live countdown without writing the same snapshot", async () => {
  const { device } = await launchAndSync(LIVE_COUNTDOWN_ON);

  await setForeground(device, false);
  await setForeground(device, true);
  await advanceClock(device);

  expect([device.liveCountdown.calls.length, device.widgetStore.writeCount]).toEqual([2, 1]);
});

test("turning the live countdown off ends it and clears its status", async () => {
  const { device, widgetSync, updateSettings } = await launchAndSync(LIVE_COUNTDOWN_ON);

  await updateSettings({ liveActivityEnabled: false });

  expect(device.liveCountdown.calls.at(-1)).toEqual({ method: "end" });
  expect(widgetSync.liveCountdownStatus.get()).toBeNull();
});

test("the notification's stop action turns the setting off", async () => {
  const { device, widgetSync } = await launchAndSync(LIVE_COUNTDOWN_ON);
  device.liveCountdown.isStopRequested = true;

  await widgetSync.refresh();
  await advanceClock(device);

  expect(readStoredSettings(device).liveActivityEnabled).toBe(false);
});

test("a rejected start has the status failed", async () => {
  const { device, widgetSync } = await launchAndSync(LIVE_COUNTDOWN_ON);
  device.liveCountdown.start = () => Promise.reject(new Error("Simulated failure"));

  await widgetSync.refresh();

  expect(widgetSync.liveCountdownStatus.get()).toBe("failed");
});
