import { expect, test, vi } from "vitest";

import { flushPromises } from "../../test/fakes/fakeDevice";
import {
  advanceClock,
  createAlertRules,
  createDeviceWithAlerts,
  launchServices,
  listFireTimes,
  SEATTLE,
  setForeground,
} from "../../test/reliability/appProcess";

// Expected times are from astronomy-engine, in UTC. The clock starts at 09:05 on 16 March 2027.

async function launchWithAlerts(options: Parameters<typeof createDeviceWithAlerts>[0] = {}) {
  const device = createDeviceWithAlerts(options);
  const services = await launchServices(device);
  const getFirstBody = async () => (await device.alertScheduler.listPending())[0]?.body;
  async function reopenApp(): Promise<void> {
    await setForeground(device, false);
    await setForeground(device, true);
  }
  return { ...services, device, getFirstBody, reopenApp };
}

test("each foreground schedules the listed alerts again", async () => {
  const { device, reopenApp } = await launchWithAlerts();
  const schedule = vi.spyOn(device.alertScheduler, "schedule");

  await reopenApp();

  expect(schedule).toHaveBeenCalledTimes(7);
});

test("a revoked notification permission cancels the alerts on foreground", async () => {
  const { device, alertSync, reopenApp } = await launchWithAlerts();

  device.alertScheduler.permission = "denied";
  await reopenApp();

  expect([await listFireTimes(device), alertSync.status.get().permission]).toEqual([[], "denied"]);
});

test("the exact-alarm access is read on foreground", async () => {
  const { device, alertSync, reopenApp } = await launchWithAlerts();

  device.exactAlarms.allowed = false;
  await reopenApp();

  expect(alertSync.status.get().areExactAlarmsAllowed).toBe(false);
});

test("a new position moves the alerts", async () => {
  const { device, locationStore } = await launchWithAlerts();

  device.location.position = SEATTLE;
  await locationStore.refresh();
  await flushPromises();

  expect((await listFireTimes(device))[0]).toBe("03-16T14:05");
});

test("a new manual city moves the alerts of a device without a position", async () => {
  const { device, settingsStore } = await launchWithAlerts({ position: null });

  settingsStore.update({ manualSolarPlace: SEATTLE });
  await flushPromises();

  expect((await listFireTimes(device))[0]).toBe("03-16T14:05");
});

test("the alerts leave the previous position for the manual city only when the lookup fails", async () => {
  const { device } = await launchWithAlerts({
    position: null,
    settings: {
      manualSolarPlace: SEATTLE,
      lastKnownLocation: { lat: 52.52, lon: 13.41, at: "2027-03-15T09:00:00Z" },
      lastLocationLookupSucceeded: true,
    },
  });

  expect((await listFireTimes(device))[0]).toBe("03-17T05:01");
  await advanceClock(device, 10_000);
  expect((await listFireTimes(device))[0]).toBe("03-16T14:05");
});

test("a zone change rewrites the clock time within a minute", async () => {
  const { device, getFirstBody } = await launchWithAlerts();

  device.localization.locale.timeZone = "Asia/Tokyo";
  await advanceClock(device, 60_000);

  expect(await getFirstBody()).toBe("Sunrise at 14:17.");
});

test("a change to the 12-hour clock rewrites the clock time", async () => {
  const { device, getFirstBody } = await launchWithAlerts();

  device.localization.locale.uses24HourClock = false;
  await advanceClock(device, 60_000);

  expect(await getFirstBody()).toMatch(/^Sunrise at 6:17\sAM\.$/i);
});

test("a language change rewrites the alerts and renames the channel", async () => {
  const { device, settingsStore, getFirstBody } = await launchWithAlerts();

  settingsStore.update({ language: "de" });
  await flushPromises();

  expect(await getFirstBody()).toMatch(/^Sonnenaufgang/);
  expect(device.alertScheduler.channelName).toMatch(/Sonnenaufgang/);
});

test("a rule change replaces the alerts", async () => {
  const { device, settingsStore } = await launchWithAlerts();

  settingsStore.update({ alerts: createAlertRules(null, 0) });
  await flushPromises();

  const fireTimes = await listFireTimes(device);
  expect([fireTimes.length, fireTimes[0]]).toEqual([7, "03-16T17:11"]);
});

test("midnight in the foreground extends the plan", async () => {
  const { device } = await launchWithAlerts({
    settings: { alerts: createAlertRules(null, 0) },
  });

  await advanceClock(device, 14 * 3_600_000);

  expect((await listFireTimes(device)).at(-1)).toBe("03-23T17:24");
});

test("a clock that is set back within the day restores an earlier alert", async () => {
  const { device } = await launchWithAlerts();

  device.clock.setNowMs(Date.parse("2027-03-16T03:00:00Z"));
  await advanceClock(device);

  expect((await listFireTimes(device))[0]).toBe("03-16T05:04");
});

test("passing minutes and unrelated settings schedule nothing", async () => {
  const { device, settingsStore } = await launchWithAlerts();
  const schedule = vi.spyOn(device.alertScheduler, "schedule");

  settingsStore.update({ themeId: "nebula", progressStyle: "bar", destination: SEATTLE });
  await advanceClock(device, 300_000);

  expect(schedule).not.toHaveBeenCalled();
});
