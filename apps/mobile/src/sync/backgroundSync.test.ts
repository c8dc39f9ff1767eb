import { DAY_MS, type Settings } from "@noonmark/domain";
import { expect, test, vi } from "vitest";

import { type FakeDevice, readStoredSettings } from "../../test/fakes/fakeDevice";
import {
  createDeviceWithAlerts,
  launchServices,
  listFireTimes,
  SEATTLE,
  setForeground,
} from "../../test/reliability/appProcess";
import { runBackgroundSync } from "./backgroundSync";

// Expected times are from astronomy-engine, in UTC. The clock starts at 09:05 on 16 March 2027.

function createBackgroundDevice(settings: Partial<Settings> = {}): FakeDevice {
  const lastKnownLocation = { lat: 52.52, lon: 13.41, at: "2027-03-15T09:00:00Z" };
  const device = createDeviceWithAlerts({
    position: SEATTLE,
    settings: { lastKnownLocation, ...settings },
  });
  device.lifecycle.setForeground(false);
  return device;
}

test("the alerts and the snapshot use the stored coordinates", async () => {
  const device = createBackgroundDevice();

  await runBackgroundSync(device);

  expect((await listFireTimes(device))[0]).toBe("03-17T05:01");
  expect(device.widgetStore.snapshotJson).toContain('"sunrise":"2027-03-16T05:19');
});

test.each([
  { lastLocationLookupSucceeded: true, city: "the stored position", expected: "03-17T05:01" },
  { lastLocationLookupSucceeded: false, city: "the manual city", expected: "03-16T14:05" },
])(
  "lastLocationLookupSucceeded $lastLocationLookupSucceeded selects $city",
  async ({ lastLocationLookupSucceeded, expected }) => {
    const device = createBackgroundDevice({
      manualSolarPlace: SEATTLE,
      lastLocationLookupSucceeded,
    });

    await runBackgroundSync(device);

    expect((await listFireTimes(device))[0]).toBe(expected);
  },
);

test("a run calls no location function and starts no timer", async () => {
  const device = createBackgroundDevice();
  const spy = vi.fn();
  const location = {
    getPermission: spy,
    requestPermission: spy,
    getLastPosition: spy,
    getCurrentPosition: spy,
  };

  await runBackgroundSync({ ...device, location, clock: { ...device.clock, startTimer: spy } });

  expect(spy).not.toHaveBeenCalled();
});

test("a run in a suspended app extends the plan and uses the current zone", async () => {
  const device = createDeviceWithAlerts();
  const { adapters } = await launchServices(device);
  await setForeground(device, false);
  device.clock.advance(3 * DAY_MS);
  device.localization.locale.timeZone = "Asia/Tokyo";

  await runBackgroundSync(adapters);

  expect((await listFireTimes(device)).at(-1)).toBe("03-26T04:40");
  expect(device.widgetStore.snapshotJson).toContain('"Asia/Tokyo"');
});

test("a failed read cancels nothing and writes nothing", async () => {
  const device = createBackgroundDevice({ liveActivityEnabled: true });
  await runBackgroundSync({ ...device });
  device.storage.failsReads = true;

  await runBackgroundSync({ ...device });

  expect(await listFireTimes(device)).toHaveLength(7);
  expect([device.widgetStore.writeCount, device.liveCountdown.calls]).toEqual([1, []]);
});

test("a run does not start the live countdown", async () => {
  const device = createBackgroundDevice({ liveActivityEnabled: true });

  await runBackgroundSync(device);

  expect(device.liveCountdown.calls).toEqual([]);
});

test("a run resolves only after its settings are written", async () => {
  const device = createBackgroundDevice();
  const { set } = device.storage;
  device.storage.set = (key, value) => new Promise(setImmediate).then(() => set(key, value));

  await runBackgroundSync(device);

  expect(readStoredSettings(device).alerts?.[0]?.scheduledIds).toHaveLength(7);
});
