import type { Coordinates } from "@noonmark/domain";
import { expect, test } from "vitest";

import {
  createFakeDevice,
  type FakeDeviceOptions,
  flushPromises,
  readStoredSettings,
} from "../../test/fakes/fakeDevice";
import { advanceClock, createDeferred } from "../../test/reliability/appProcess";
import { createSettingsStore } from "../repositories/settingsStore";
import { createLocationStore } from "./locationStore";

const PARIS = { lat: 48.85, lon: 2.35 };
const OSLO = { lat: 59.91, lon: 10.75 };

function createStore(options: FakeDeviceOptions = {}) {
  const device = createFakeDevice(options);
  const settingsStore = createSettingsStore(device.storage);
  const store = createLocationStore(device, settingsStore);
  const fix = createDeferred<Coordinates>();
  device.location.getCurrentPosition = () => fix.promise;

  async function startLookup(): Promise<void> {
    await settingsStore.synchronize();
    void store.refresh();
    await flushPromises();
  }

  async function deliverFix(coordinates: Coordinates): Promise<void> {
    fix.resolve(coordinates);
    await flushPromises();
  }

  return { device, settingsStore, store, startLookup, deliverFix };
}

test("the system's last position is used until the new fix arrives", async () => {
  const { device, store, startLookup, deliverFix } = createStore();
  device.location.getLastPosition = async () => PARIS;

  await startLookup();
  expect(store.state.get().position).toEqual(PARIS);
  await deliverFix(OSLO);
  expect(store.state.get().position).toEqual(OSLO);
});

test("a position is stored with two decimals and its time", async () => {
  const { device, startLookup, deliverFix } = createStore();
  await startLookup();

  await deliverFix({ lat: -33.868_82, lon: 151.209_29 });

  expect(readStoredSettings(device)).toMatchObject({
    lastKnownLocation: { lat: -33.87, lon: 151.21, at: "2027-03-16T09:05:00.000Z" },
    lastLocationLookupSucceeded: true,
  });
});

test("the lookup ends after 10 seconds without a fix", async () => {
  const { device, store, startLookup } = createStore();
  await startLookup();

  await advanceClock(device, 9999);
  expect(store.state.get().isLookingUp).toBe(true);
  await advanceClock(device, 1);
  expect(store.state.get()).toEqual({ permission: "granted", position: null, isLookingUp: false });
});

test("a fix that arrives after the timeout is used", async () => {
  const { device, store, startLookup, deliverFix } = createStore();
  await startLookup();
  await advanceClock(device, 60_000);

  await deliverFix(OSLO);

  expect(store.state.get().position).toEqual(OSLO);
});

test("a fix cancels the timeout", async () => {
  const { device, startLookup, deliverFix } = createStore();
  await startLookup();

  await deliverFix(OSLO);

  expect(device.clock.getTimerCount()).toBe(0);
});

test("stop cancels the timeout and ignores the fix", async () => {
  const { device, store, startLookup, deliverFix } = createStore();
  await startLookup();

  store.stop();
  expect(device.clock.getTimerCount()).toBe(0);
  await deliverFix(OSLO);
  expect(store.state.get().position).toBeNull();
});

test("the fix of a superseded lookup is ignored", async () => {
  const { device, store, startLookup, deliverFix } = createStore();
  await startLookup();
  device.location.getCurrentPosition = async () => PARIS;
  await startLookup();

  await deliverFix(OSLO);

  expect(store.state.get().position).toEqual(PARIS);
});

test("a failure to read the last position does not prevent the fix", async () => {
  const { device, store, startLookup, deliverFix } = createStore();
  device.location.getLastPosition = () => Promise.reject(new Error("Simulated failure"));
  await startLookup();

  await deliverFix(OSLO);

  expect(store.state.get().position).toEqual(OSLO);
});

test("a rejected fix ends the lookup at once", async () => {
  const { device, store, startLookup } = createStore();
  device.location.getCurrentPosition = () => Promise.reject(new Error("Simulated failure"));

  await startLookup();

  expect(store.state.get().isLookingUp).toBe(false);
});

test("a revoked permission clears the position and keeps the stored one", async () => {
  const { device, store, startLookup, deliverFix } = createStore();
  await startLookup();
  await deliverFix(OSLO);

  device.location.permission = "denied";
  await startLookup();

  expect(store.state.get()).toEqual({ permission: "denied", position: null, isLookingUp: false });
  expect(readStoredSettings(device).lastKnownLocation).toMatchObject(OSLO);
});

test("a lookup that fails while the settings are unreadable is recorded later", async () => {
  const { device, settingsStore, startLookup } = createStore({
    settings: { lastLocationLookupSucceeded: true },
  });
  device.location.permission = "denied";
  device.storage.failsReads = true;
  await startLookup();

  device.storage.failsReads = false;
  await settingsStore.synchronize();

  expect(readStoredSettings(device).lastLocationLookupSucceeded).toBe(false);
});

test("refresh shows no prompt", async () => {
  const { device, startLookup } = createStore({ settings: null });

  await startLookup();

  expect(device.location.promptCount).toBe(0);
});

test("requestPermission resolves without waiting for the fix", async () => {
  const { store } = createStore({ settings: null });

  expect(await store.requestPermission()).toBe("granted");
  expect(store.state.get().isLookingUp).toBe(true);
});
