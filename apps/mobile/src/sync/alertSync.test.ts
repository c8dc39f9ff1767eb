import { expect, test } from "vitest";

import { flushPromises, readStoredSettings } from "../../test/fakes/fakeDevice";
import {
  createAlertRules,
  createDeferred,
  createDeviceWithAlerts,
  launchServices,
  listFireTimes,
  SEATTLE,
  SYDNEY,
} from "../../test/reliability/appProcess";

// Expected times are from astronomy-engine, in UTC. The clock starts at 09:05 on 16 March 2027.

function rejectCall(): Promise<never> {
  return Promise.reject(new Error("Simulated scheduler failure"));
}

test("a rule is scheduled for 7 days", async () => {
  const device = createDeviceWithAlerts();

  await launchServices(device);

  expect(await listFireTimes(device)).toEqual([
    "03-17T05:01",
    "03-18T04:59",
    "03-19T04:57",
    "03-20T04:54",
    "03-21T04:52",
    "03-22T04:50",
    "03-23T04:47",
  ]);
});

test("a manual city gets alerts when location is denied", async () => {
  const device = createDeviceWithAlerts({
    now: "2027-01-10T18:00:00Z",
    settings: { alerts: createAlertRules(null, -15), manualSolarPlace: SEATTLE },
  });
  device.location.permission = "denied";

  await launchServices(device);

  expect((await listFireTimes(device))[0]).toBe("01-11T00:23");
});

test("a destination moves no alert", async () => {
  const device = createDeviceWithAlerts({ settings: { destination: SYDNEY } });

  await launchServices(device);

  expect((await listFireTimes(device))[0]).toBe("03-17T05:01");
});

test("the IDs of the scheduled alerts are stored with their rule", async () => {
  const device = createDeviceWithAlerts();

  await launchServices(device);

  expect(readStoredSettings(device).alerts?.map(({ scheduledIds }) => scheduledIds)).toEqual([
    [...device.alertScheduler.pending.keys()],
    [],
  ]);
});

test("only the last alert asks the user to open the app", async () => {
  const device = createDeviceWithAlerts({ settings: { alerts: createAlertRules(0, 0) } });

  await launchServices(device);

  const bodies = (await device.alertScheduler.listPending()).map(({ body }) => body);
  expect(bodies.at(-1)).toBe("Sunrise at 06:03. Open Noonmark to keep your alerts coming.");
  expect(bodies.filter((body) => body.includes("Open Noonmark"))).toHaveLength(1);
});

test.each([
  { offsetMinutes: -15, expectedTitle: /^Sunset in 15\smin$/ },
  { offsetMinutes: 0, expectedTitle: /^The sun is setting$/ },
  { offsetMinutes: 90, expectedTitle: /^Sunset was 1\sh\s30\smin ago$/ },
])(
  "an alert at offset $offsetMinutes names the event and its clock time",
  async ({ offsetMinutes, expectedTitle }) => {
    const alerts = createAlertRules(null, offsetMinutes);
    const device = createDeviceWithAlerts({ settings: { alerts } });

    await launchServices(device);

    expect((await device.alertScheduler.listPending())[0]).toMatchObject({
      title: expect.stringMatching(expectedTitle),
      body: "Sunset at 18:12.",
    });
  },
);

test.each([
  { outcome: "the last offset", lastOffset: 30, expectedCount: 7, expectedFirst: "03-17T05:46" },
  { outcome: "nothing after off", lastOffset: null, expectedCount: 0, expectedFirst: undefined },
])(
  "changes made while scheduling is in progress leave $outcome",
  async ({ lastOffset, expectedCount, expectedFirst }) => {
    const device = createDeviceWithAlerts();
    const scheduling = createDeferred();
    device.alertScheduler.beforeSchedule = () => scheduling.promise;
    const { settingsStore } = await launchServices(device);

    for (const offsetMinutes of [-60, lastOffset]) {
      settingsStore.update({ alerts: createAlertRules(offsetMinutes, null) });
      await flushPromises();
    }
    scheduling.resolve();
    await flushPromises();

    const fireTimes = await listFireTimes(device);
    expect([fireTimes.length, fireTimes[0]]).toEqual([expectedCount, expectedFirst]);
  },
);

test("one failed alert loses no other and is reported", async () => {
  const device = createDeviceWithAlerts();
  device.alertScheduler.beforeSchedule = (id) =>
    new Date(Number(id.split("-")[1])).getUTCDate() === 18 ? rejectCall() : Promise.resolve();

  const { alertSync } = await launchServices(device);

  expect(await listFireTimes(device)).toHaveLength(6);
  expect(alertSync.status.get().hasFailure).toBe(true);
});

test.each(["configureChannel", "listPending", "cancel"] as const)(
  "a failure of %s loses no new alert and is reported",
  async (method) => {
    const device = createDeviceWithAlerts();
    device.alertScheduler[method] = rejectCall;

    const { alertSync } = await launchServices(device);

    expect([device.alertScheduler.pending.size, alertSync.status.get().hasFailure]).toEqual([
      7,
      true,
    ]);
  },
);

test("a failure to configure the channel does not keep alerts that were turned off", async () => {
  const device = createDeviceWithAlerts();
  const { settingsStore } = await launchServices(device);
  device.alertScheduler.configureChannel = rejectCall;

  settingsStore.update({ alerts: createAlertRules(null, null) });
  await flushPromises();

  expect(await listFireTimes(device)).toEqual([]);
});

test("a successful run clears the reported failure", async () => {
  const device = createDeviceWithAlerts();
  device.alertScheduler.beforeSchedule = rejectCall;
  const { alertSync } = await launchServices(device);

  device.alertScheduler.beforeSchedule = async () => {};
  await alertSync.reschedule();

  expect(alertSync.status.get().hasFailure).toBe(false);
});

test("requestPermission creates the channel before the prompt", async () => {
  const device = createDeviceWithAlerts();
  const { alertScheduler } = device;
  const { alertSync } = await launchServices(device);
  alertScheduler.channelName = null;
  alertScheduler.requestPermission = async () =>
    alertScheduler.channelName ? "granted" : "denied";

  expect(await alertSync.requestPermission()).toBe("granted");
});
