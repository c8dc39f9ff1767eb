import { expect, test } from "vitest";

import { createFakeDevice, flushPromises, readStoredSettings } from "../../test/fakes/fakeDevice";
import {
  createDeviceWithAlerts,
  launchServices,
  listFireTimes,
  setForeground,
} from "../../test/reliability/appProcess";
import { prepareApp } from "./appLifecycle";
import { getAppServices } from "./appServices";

test("prepareApp loads the settings when the fonts fail to load", async () => {
  const device = createFakeDevice({ settings: { themeId: "nebula" } });
  device.shell.loadFonts = () => Promise.reject(new Error("Simulated font failure"));
  const services = getAppServices(device);

  await prepareApp(services);

  expect(services.settingsStore.settings.get().themeId).toBe("nebula");
});

test("prepareApp does not wait for the SolarDay cache", async () => {
  const device = createFakeDevice();
  const { get } = device.storage;
  device.storage.get = (key) => (key === "noonmark.settings" ? get(key) : new Promise(() => {}));

  await expect(prepareApp(getAppServices(device))).resolves.toBeUndefined();
});

test("the background has no timer and no display listener", async () => {
  const device = createFakeDevice({ position: null });
  await launchServices(device);

  await setForeground(device, false);

  expect([device.clock.getTimerCount(), device.display.listeners.size]).toEqual([0, 0]);
});

test("a launch in the background starts no timer and no position lookup", async () => {
  const device = createFakeDevice();
  await setForeground(device, false);

  await launchServices(device);

  expect([device.clock.getTimerCount(), device.location.fixCount]).toEqual([0, 0]);
});

test("a state change within the foreground does not repeat the position lookup", async () => {
  const device = createFakeDevice();
  await launchServices(device);

  await setForeground(device, true);

  expect(device.location.fixCount).toBe(1);
});

test("a display change in the foreground applies at once", async () => {
  const device = createFakeDevice();
  const { displayPreferences } = await launchServices(device);

  device.display.setPreferences({ reduceMotion: true });
  await flushPromises();

  expect(displayPreferences.get().reduceMotion).toBe(true);
});

test("a display change in the background applies on foreground", async () => {
  const device = createFakeDevice();
  const { displayPreferences } = await launchServices(device);
  await setForeground(device, false);

  device.display.setPreferences({ fontScale: 2 });
  await setForeground(device, true);

  expect(displayPreferences.get().fontScale).toBe(2);
});

test("leaving the app retries a failed write", async () => {
  const device = createFakeDevice();
  const { settingsStore } = await launchServices(device);
  device.storage.failsWrites = true;
  settingsStore.update({ themeId: "nebula" });
  await flushPromises();

  device.storage.failsWrites = false;
  await setForeground(device, false);

  expect(readStoredSettings(device).themeId).toBe("nebula");
});

test("settings that are first read on leaving the app get their alerts", async () => {
  const device = createDeviceWithAlerts();
  device.storage.failsReads = true;
  await launchServices(device);

  device.storage.failsReads = false;
  await setForeground(device, false);

  expect(await listFireTimes(device)).toHaveLength(7);
});
