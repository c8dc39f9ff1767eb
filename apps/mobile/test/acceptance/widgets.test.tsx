import { DAY_MS, MINUTE_MS, SECOND_MS, type WidgetSnapshot } from "@noonmark/domain";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { describe, expect, test } from "vitest";

import { TEST_IDS } from "../../src/testing/testIds";
import type { FakeDevice, FakeDeviceOptions } from "../fakes/fakeDevice";
import {
  advanceTime,
  launchOnDevice,
  perform,
  pickCity,
  press,
  suspendAndResume,
} from "../support/appDriver";
import { TOKYO } from "../support/fixtures";
import { readCountdown } from "../support/queries";

const BERLIN_MIDNIGHT_MS = Date.parse("2027-03-17T00:00:00+01:00");
const LIVE_SETTINGS = { liveActivityEnabled: true };

/** The snapshot and the live countdown are updated shortly after a change. */
function waitForSync(device: FakeDevice): Promise<void> {
  return advanceTime(device, SECOND_MS);
}

async function launchAndSync(options?: FakeDeviceOptions): Promise<FakeDevice> {
  const device = await launchOnDevice(options);
  await waitForSync(device);
  return device;
}

function readSnapshot({ widgetStore }: FakeDevice): WidgetSnapshot {
  return JSON.parse(widgetStore.snapshotJson ?? "null");
}

function listStartedEndTimes({ liveCountdown }: FakeDevice): number[] {
  return liveCountdown.calls.flatMap((call) => (call.method === "start" ? [call.endMs] : []));
}

describe("widget snapshot", () => {
  test("acceptance 5: with a destination, the snapshot and the live countdown stay local", async () => {
    const device = await launchAndSync({ settings: { ...LIVE_SETTINGS, destination: TOKYO } });

    expect(readCountdown()).toBe("05:54:59");
    expect(readSnapshot(device).solar?.timeZoneNames).toEqual(["Europe/Berlin"]);
    expect(listStartedEndTimes(device)).toEqual([BERLIN_MIDNIGHT_MS]);
  });

  test("acceptance 5: a destination changes no byte of the snapshot", async () => {
    const localDevice = await launchAndSync();
    screen.unmount();

    const destinationDevice = await launchAndSync({ settings: { destination: TOKYO } });

    expect(localDevice.widgetStore.snapshotJson).not.toBeNull();
    expect(destinationDevice.widgetStore.snapshotJson).toBe(localDevice.widgetStore.snapshotJson);
  });

  test("acceptance 5: choosing a destination writes no snapshot", async () => {
    const device = await launchAndSync();

    await press(TEST_IDS.main.destination);
    await pickCity(TOKYO);
    await waitForSync(device);

    expect(device.widgetStore.writeCount).toBe(1);
  });

  test("regression: a snapshot of 1 March has the sunset of 22 March", async () => {
    const device = await launchAndSync({ now: "2027-03-01T11:00:00Z" });
    const noonMs = Date.parse("2027-03-22T12:00:00+01:00");

    const event = readSnapshot(device).solar?.events.find(({ epochMs }) => epochMs > noonMs);

    const errorMs = Number(event?.epochMs) - Date.parse("2027-03-22T18:22:33+01:00");
    expect(event?.kind).toBe("sunset");
    expect(Math.abs(errorMs)).toBeLessThan(MINUTE_MS);
  });

  test("is not written on the first frame", async () => {
    const device = await launchOnDevice();

    expect(device.widgetStore.writeCount).toBe(0);
  });

  test("follows the theme and the language", async () => {
    const device = await launchAndSync();
    await press(TEST_IDS.main.settings);

    await press(TEST_IDS.settings.theme("nebula"));
    await press(TEST_IDS.settings.language("ja"));
    await waitForSync(device);

    expect(readSnapshot(device)).toMatchObject({ themeId: "nebula", language: "ja" });
  });

  test("is written when the app is left at once", async () => {
    const device = await launchOnDevice();

    await perform(() => device.lifecycle.setForeground(false));

    expect(device.widgetStore.writeCount).toBe(1);
  });
});

describe("live countdown", () => {
  async function turnOn(device: FakeDevice): Promise<void> {
    await press(TEST_IDS.main.settings);
    await press(TEST_IDS.settings.liveCountdown);
    await waitForSync(device);
  }

  test("is off by default", async () => {
    const device = await launchAndSync();

    expect(listStartedEndTimes(device)).toEqual([]);
  });

  test("starts with local midnight as its end", async () => {
    const device = await launchAndSync();

    await turnOn(device);

    expect(device.liveCountdown.calls.at(-1)).toEqual({
      method: "start",
      endMs: BERLIN_MIDNIGHT_MS,
    });
  });

  test("ends when it is turned off", async () => {
    const device = await launchAndSync({ settings: LIVE_SETTINGS });
    await press(TEST_IDS.main.settings);

    await press(TEST_IDS.settings.liveCountdown);

    expect(device.liveCountdown.calls.at(-1)).toEqual({ method: "end" });
  });

  test("restarts on each return to the foreground", async () => {
    const device = await launchAndSync({ settings: LIVE_SETTINGS });

    await suspendAndResume(device);
    await waitForSync(device);

    expect(listStartedEndTimes(device)).toEqual([BERLIN_MIDNIGHT_MS, BERLIN_MIDNIGHT_MS]);
  });

  test("restarts for the new day when midnight passes in the foreground", async () => {
    const device = await launchAndSync({ now: "2027-03-16T22:59:55Z", settings: LIVE_SETTINGS });

    await advanceTime(device, 10 * SECOND_MS);

    expect(listStartedEndTimes(device)).toEqual([BERLIN_MIDNIGHT_MS, BERLIN_MIDNIGHT_MS + DAY_MS]);
  });

  test.each([
    { status: "disabledBySystem", text: /turned off for Noonmark/, settingsButtonCount: 1 },
    { status: "permissionDenied", text: /needs permission/, settingsButtonCount: 1 },
    { status: "unsupported", text: /cannot show it/, settingsButtonCount: 0 },
    { status: "failed", text: /could not start/, settingsButtonCount: 0 },
  ] as const)(
    "Settings explains the status $status",
    async ({ status, text, settingsButtonCount }) => {
      const device = await launchAndSync();
      device.liveCountdown.startStatus = status;

      await turnOn(device);

      expect(screen.getByText(text)).toBeOnTheScreen();
      expect(screen.queryAllByText("Open system settings")).toHaveLength(settingsButtonCount);
    },
  );

  test("asks for the notification permission only on Android", async () => {
    const device = await launchAndSync();

    await turnOn(device);

    expect(device.alertScheduler.permission).toBe(
      Platform.select({ android: "granted", ios: "undetermined" }),
    );
  });

  test("Settings states how long the platform shows it", async () => {
    await launchOnDevice();

    await press(TEST_IDS.main.settings);

    expect(screen.getByTestId(TEST_IDS.settings.liveCountdown)).toHaveTextContent(
      Platform.OS === "ios" ? /up to 8 hours/ : /until midnight/,
    );
  });

  test("the notification's stop action turns the setting off", async () => {
    const device = await launchAndSync({ settings: LIVE_SETTINGS });
    await press(TEST_IDS.main.settings);

    await suspendAndResume(device, () => {
      device.liveCountdown.isStopRequested = true;
    });
    await waitForSync(device);

    expect(screen.getByTestId(TEST_IDS.settings.liveCountdown)).not.toBeChecked();
    expect(listStartedEndTimes(device)).toHaveLength(1);
  });
});
