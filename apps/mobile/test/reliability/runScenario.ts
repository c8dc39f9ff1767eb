import { HOUR_MS } from "@noonmark/domain";
import fc from "fast-check";

import { saveSettings } from "./appModel";
import { type Command, scenarioArbitrary } from "./commands";
import { assertDeviceMatchesModel } from "./modelAssertions";
import { type AppHost, createSimulation, type Simulation } from "./simulation";

async function runCommand(simulation: Simulation, command: Command): Promise<void> {
  const { device, model, settle, leave } = simulation;
  switch (command.type) {
    case "changeSettings":
      return simulation.changeSettings(command.changes);
    case "setLocationPermission":
      await leave();
      model.isLocationAllowed = command.isAllowed;
      device.location.permission = command.isAllowed ? "granted" : "denied";
      return;
    case "setNotificationPermission":
      await leave();
      model.areNotificationsAllowed = command.isAllowed;
      device.alertScheduler.permission = command.isAllowed ? "granted" : "denied";
      return;
    case "moveDevice":
      model.deviceCity = command.city;
      device.location.position = command.city;
      return;
    case "setTimeZone":
      model.timeZone = command.timeZone;
      device.localization.locale.timeZone = command.timeZone;
      return settle(() => undefined);
    case "setClock":
      return settle(() => device.clock.setNowMs(command.epochMs));
    case "shiftClock":
      return settle(() =>
        device.clock.setNowMs(device.clock.getNowMs() + command.hourCount * HOUR_MS),
      );
    case "setStorageFailures": {
      const { failsReads, failsWrites, leavesApp } = command;
      Object.assign(model, { failsReads, failsWrites });
      Object.assign(device.storage, { failsReads, failsWrites });
      if (leavesApp || !model.isForeground) {
        return leave();
      }
      saveSettings(model);
      return settle(({ settingsStore }) => settingsStore.synchronize());
    }
    case "pressStopAction":
      await leave();
      if (model.liveCountdownEndMs !== null) {
        Object.assign(model, { isStopRequested: true, liveCountdownEndMs: null });
        device.liveCountdown.isStopRequested = true;
        await device.liveCountdown.end();
      }
      return;
    case "relaunch":
      await simulation.terminate();
      return simulation.open();
    default:
      return simulation[command.type]();
  }
}

/** Runs seeded scenarios on `host` and compares the device with the model after every command. */
export function assertScenarios(host: AppHost, scenarioCount: number): Promise<void> {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const simulation = createSimulation(host, scenario);
    try {
      for (const command of scenario.commands) {
        await runCommand(simulation, command);
        assertDeviceMatchesModel(simulation.device, simulation.model);
      }
    } finally {
      await simulation.terminate();
    }
  });
  return fc.assert(property, { seed: 20270110, numRuns: scenarioCount });
}
