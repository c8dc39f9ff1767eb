import { MINUTE_MS, SECOND_MS, type Settings, updateAlertRule } from "@noonmark/domain";
import type { Adapters } from "@noonmark/platform";

import { type AppServices, getAppServices } from "../../src/stores/appServices";
import { runBackgroundSync } from "../../src/sync/backgroundSync";
import { createFakeDevice, type FakeDevice } from "../fakes/fakeDevice";
import * as appModel from "./appModel";
import { BERLIN, createAlertRules } from "./appProcess";
import type { Scenario, SettingChange } from "./commands";

/** Runs the app with or without its screens. */
export type AppHost = {
  /** Returns the function that stops the app. */
  start: (adapters: Adapters) => Promise<() => void>;
  /** Runs `action`, then waits for the work that it causes. */
  perform: (action: () => unknown) => Promise<void>;
};

/** Each function applies one event to both the app and the model. */
export type Simulation = {
  device: FakeDevice;
  model: appModel.AppModel;
  /** Runs `action`, then lets a minute pass if the app is in the foreground. */
  settle: (action: (services: AppServices) => unknown) => Promise<void>;
  open: () => Promise<void>;
  openBriefly: () => Promise<void>;
  leave: () => Promise<void>;
  terminate: () => Promise<void>;
  runBackgroundTask: () => Promise<void>;
  changeSettings: (changes: SettingChange[]) => Promise<void>;
};

function applyChange(settings: Settings, change: SettingChange): Partial<Settings> {
  const { sunrise, sunset, ...plainFields } = change;
  const offsetMinutes = "sunrise" in change ? sunrise : sunset;
  if (offsetMinutes === undefined) {
    return plainFields;
  }
  const rule = { enabled: offsetMinutes !== null, offsetMinutes: offsetMinutes ?? 0 };
  const event = "sunrise" in change ? "sunrise" : "sunset";
  return { alerts: updateAlertRule(settings.alerts, event, rule) };
}

function createDevice({ stored, writeMicrotaskCount }: Scenario): FakeDevice {
  const { sunrise, sunset, lastKnownLocation: city, ...plainFields } = stored;
  const settings = {
    ...plainFields,
    lastKnownLocation: city && { lat: city.lat, lon: city.lon, at: "2027-03-15T09:00:00Z" },
    alerts: createAlertRules(sunrise, sunset),
  };
  const device = createFakeDevice({ now: "2027-03-16T09:05:00.500Z", settings });
  device.alertScheduler.permission = "granted";
  device.lifecycle.setForeground(false);
  const { set } = device.storage;
  device.storage.set = async (key, value) => {
    for (let index = 0; index < writeMicrotaskCount; index++) {
      await Promise.resolve();
    }
    return set(key, value);
  };
  return device;
}

export function createSimulation(host: AppHost, scenario: Scenario): Simulation {
  const device = createDevice(scenario);
  const model = appModel.createAppModel(BERLIN, scenario.stored);
  // A new adapters object is a new process.
  let adapters: Adapters = { ...device };
  let stopApp: (() => void) | undefined;

  async function settle(action: (services: AppServices) => unknown): Promise<void> {
    await host.perform(() => action(getAppServices(adapters)));
    if (model.isForeground) {
      await host.perform(() => device.clock.advance(MINUTE_MS));
      await host.perform(() => device.clock.advance(SECOND_MS));
      appModel.syncOutputs(model, device.clock.getNowMs());
    }
  }

  async function enterForeground(reachesTimeout: boolean): Promise<void> {
    await host.perform(() => device.lifecycle.setForeground(true));
    stopApp ??= await host.start(adapters);
    model.isForeground = true;
    appModel.saveSettings(model);
    appModel.lookUpPosition(model, reachesTimeout);
  }

  async function open(): Promise<void> {
    if (!model.isForeground) {
      await enterForeground(true);
      await settle(() => undefined);
    }
  }

  async function leave(): Promise<void> {
    if (model.isForeground) {
      await host.perform(() => device.lifecycle.setForeground(false));
      model.isForeground = false;
      appModel.saveSettings(model);
      appModel.syncOutputs(model, device.clock.getNowMs());
    }
  }

  async function openBriefly(): Promise<void> {
    await leave();
    await enterForeground(false);
    await leave();
  }

  async function terminate(): Promise<void> {
    await leave();
    await host.perform(() => stopApp?.());
    stopApp = undefined;
    adapters = { ...device };
    model.process = appModel.createProcessModel();
  }

  async function runBackgroundTask(): Promise<void> {
    await leave();
    await host.perform(() => runBackgroundSync(adapters));
    appModel.saveSettings(model);
    appModel.syncOutputs(model, device.clock.getNowMs());
  }

  function changeSetting({ settingsStore, widgetSync }: AppServices, change: SettingChange): void {
    const current = appModel.getCurrentSettings(model);
    // A control reports only a value that differs from the one on screen.
    if (JSON.stringify({ ...current, ...change }) === JSON.stringify(current)) {
      return;
    }
    settingsStore.update((settings) => applyChange(settings, change));
    appModel.saveSettings(model, change);
    if ("liveActivityEnabled" in change) {
      void widgetSync.refresh();
    }
  }

  async function changeSettings(changes: SettingChange[]): Promise<void> {
    await open();
    await settle((services) => {
      for (const change of changes) {
        changeSetting(services, change);
      }
    });
  }

  const events = { open, openBriefly, leave, terminate, runBackgroundTask, changeSettings };
  return { device, model, settle, ...events };
}
