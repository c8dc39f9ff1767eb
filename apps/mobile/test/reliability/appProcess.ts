import { type AlertRule, type Place, SECOND_MS } from "@noonmark/domain";

import { prepareApp, startApp } from "../../src/stores/appLifecycle";
import { type AppServices, getAppServices } from "../../src/stores/appServices";
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
  flushPromises,
} from "../fakes/fakeDevice";

function createCity(name: string, lat: number, lon: number, tz: string): Place {
  return { id: name, name, country: "", lat, lon, tz, source: "geocoder" };
}

export const BERLIN = createCity("Berlin", 52.52, 13.41, "Europe/Berlin");
export const SEATTLE = createCity("Seattle", 47.61, -122.33, "America/Los_Angeles");
export const SYDNEY = createCity("Sydney", -33.87, 151.21, "Australia/Sydney");
export const KATHMANDU = createCity("Kathmandu", 27.7, 85.32, "Asia/Kathmandu");

/** An offset of null turns that rule off. */
export function createAlertRules(
  sunriseOffsetMinutes: number | null,
  sunsetOffsetMinutes: number | null,
): AlertRule[] {
  const offsetByEvent = { sunrise: sunriseOffsetMinutes, sunset: sunsetOffsetMinutes };
  return (["sunrise", "sunset"] as const).map((event) => ({
    event,
    enabled: offsetByEvent[event] !== null,
    offsetMinutes: offsetByEvent[event] ?? 0,
    scheduledIds: [],
  }));
}

/** Notifications are allowed, and by default an alert is set for 15 minutes before sunrise. */
export function createDeviceWithAlerts(options: FakeDeviceOptions = {}): FakeDevice {
  const settings = { alerts: createAlertRules(-15, null), ...options.settings };
  const device = createFakeDevice({ ...options, settings });
  device.alertScheduler.permission = "granted";
  return device;
}

/** Starts a new process in the foreground without rendering. No time passes. */
export async function launchServices(device: FakeDevice): Promise<AppServices> {
  const services = getAppServices({ ...device });
  await prepareApp(services);
  startApp(services);
  await flushPromises();
  return services;
}

/** Lets `durationMs` pass, with the pending promises settled before and after. */
export async function advanceClock(device: FakeDevice, durationMs = SECOND_MS): Promise<void> {
  await flushPromises();
  device.clock.advance(durationMs);
  await flushPromises();
}

export async function setForeground(device: FakeDevice, isForeground: boolean): Promise<void> {
  device.lifecycle.setForeground(isForeground);
  await flushPromises();
}

/** Returns the fire times as "MM-DDTHH:mm" in UTC. */
export async function listFireTimes({ alertScheduler }: FakeDevice): Promise<string[]> {
  return (await alertScheduler.listPending()).map(({ fireMs }) =>
    new Date(fireMs).toISOString().slice(5, 16),
  );
}

type Deferred<Value> = { promise: Promise<Value>; resolve: (value: Value) => void };

export function createDeferred<Value = void>(): Deferred<Value> {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
