import { DAY_MS, HOUR_MS, MINUTE_MS } from "@noonmark/domain";
import type { Adapters } from "@noonmark/platform";
import { render, screen } from "@testing-library/react-native";
import { expect, test } from "vitest";

import { App } from "../../src/components/root/App";
import { type AppServices, getAppServices } from "../../src/stores/appServices";
import { TEST_IDS } from "../../src/testing/testIds";
import type { FakeDevice } from "../fakes/fakeDevice";
import { advanceTime, perform } from "../support/appDriver";
import { createAlertRules, createDeviceWithAlerts } from "./appProcess";

const RENDER_INTERVAL_MS = 6 * HOUR_MS;

/** Every timer fires after a minute, the longest delay that does not count as a clock change. */
function delayTimers(device: FakeDevice): Adapters {
  const startTimer = (callback: () => void) => device.clock.startTimer(callback, MINUTE_MS);
  return { ...device, clock: { ...device.clock, startTimer } };
}

function trackSubscriptions(services: AppServices): Set<unknown> {
  const { settingsStore, clockStore, locationStore, alertSync, widgetSync } = services;
  const subscriptions = new Set<unknown>();
  for (const observable of [
    settingsStore.settings,
    settingsStore.hasUnsavedChanges,
    clockStore.secondMs,
    clockStore.minuteMs,
    clockStore.locale,
    clockStore.resumeCount,
    locationStore.state,
    alertSync.status,
    widgetSync.liveCountdownStatus,
    services.displayPreferences,
  ]) {
    const { subscribe } = observable;
    observable.subscribe = (listener) => {
      const unsubscribe = subscribe(listener);
      subscriptions.add(unsubscribe);
      return () => {
        subscriptions.delete(unsubscribe);
        unsubscribe();
      };
    };
  }
  return subscriptions;
}

async function launchSession() {
  // Berlin at 10:05 on 16 March. Its clocks go forward on 28 March.
  const device = createDeviceWithAlerts({
    settings: { alerts: createAlertRules(-15, 30), liveActivityEnabled: true },
  });
  const adapters = delayTimers(device);
  const services = getAppServices(adapters);
  const subscriptions = trackSubscriptions(services);
  render(<App adapters={adapters} />);
  await perform(() => undefined);

  function countListeners(): number {
    const { lifecycle, display, backButton } = device;
    const listenerSets = [lifecycle.listeners, display.listeners, backButton.listeners];
    return [subscriptions, ...listenerSets].reduce((count, { size }) => count + size, 0);
  }

  return { device, services, countListeners };
}

test("30 days in the foreground leave timers, listeners and storage size constant", async () => {
  const { device, services, countListeners } = await launchSession();
  const dailyUsage = [];

  for (let dayIndex = 0; dayIndex < 30; dayIndex++) {
    for (let elapsedMs = 0; elapsedMs < DAY_MS; elapsedMs += RENDER_INTERVAL_MS) {
      await advanceTime(device, RENDER_INTERVAL_MS);
    }
    dailyUsage.push({
      timerCount: device.clock.getTimerCount(),
      listenerCount: countListeners(),
      pendingAlertCount: device.alertScheduler.pending.size,
      // The SolarDay cache fills during the first week.
      storageSize: dayIndex < 7 ? null : JSON.stringify([...device.storage.entries]).length,
    });
  }

  const usage = {
    timerCount: 1,
    listenerCount: dailyUsage[0]?.listenerCount,
    pendingAlertCount: 14,
  };
  expect(dailyUsage).toEqual([
    ...Array(7).fill({ ...usage, storageSize: null }),
    ...Array(23).fill({ ...usage, storageSize: dailyUsage[7]?.storageSize }),
  ]);
  // The clock ran without a restart, and it is now 11:05 on 15 April.
  expect(services.clockStore.resumeCount.get()).toBe(1);
  expect(screen.getByTestId(TEST_IDS.main.countdown)).toHaveTextContent("12:55:00");
});

test("unmounting the app removes every timer and listener", async () => {
  const { device, countListeners } = await launchSession();
  expect(countListeners()).toBeGreaterThan(0);

  await perform(screen.unmount);

  expect([device.clock.getTimerCount(), countListeners()]).toEqual([0, 0]);
});
