import { SECOND_MS } from "@noonmark/domain";
import { screen } from "@testing-library/react-native";
import { describe, expect, onTestFinished, test, vi } from "vitest";

import settingsV1 from "../../../../packages/domain/test/fixtures/settings_v1.json";
import { SETTINGS_STORAGE_KEY } from "../../src/repositories/settingsStore";
import { TEST_IDS } from "../../src/testing/testIds";
import { createFakeDevice, readStoredSettings } from "../fakes/fakeDevice";
import {
  advanceTime,
  launchApp,
  launchOnDevice,
  launchWithLocationDenied,
  perform,
  pickCity,
  press,
  pressButton,
  relaunchApp,
} from "../support/appDriver";
import { PARIS } from "../support/fixtures";
import { readArcTimes, readCountdown } from "../support/queries";

const TOKYO_FIX = { lat: 35.69, lon: 139.69, at: "2027-03-15T09:00:00.000Z" };

/** Returns a promise and the function that resolves it. */
function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  let resolve = (): void => undefined;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

describe("splash screen", () => {
  test("stays until the fonts are loaded", async () => {
    const device = createFakeDevice();
    const fonts = createDeferred();
    device.shell.loadFonts = () => fonts.promise;
    await launchApp(device);
    expect(device.shell.isSplashScreenVisible).toBe(true);

    await perform(fonts.resolve);

    expect(device.shell.isSplashScreenVisible).toBe(false);
  });

  test("stays, with nothing rendered, until the settings are read", async () => {
    const device = createFakeDevice();
    const read = createDeferred();
    const { get } = device.storage;
    device.storage.get = (key) => read.promise.then(() => get(key));
    await launchApp(device);
    expect(device.shell.isSplashScreenVisible).toBe(true);
    expect(screen.toJSON()).toBeNull();

    await perform(read.resolve);

    expect(device.shell.isSplashScreenVisible).toBe(false);
  });

  test("ends when the fonts fail to load", async () => {
    const device = createFakeDevice();
    device.shell.loadFonts = () => Promise.reject(new Error("Simulated font failure"));

    await launchApp(device);

    expect(device.shell.isSplashScreenVisible).toBe(false);
  });
});

describe("onboarding", () => {
  test("shows the card before the location prompt", async () => {
    const device = await launchOnDevice({ settings: null });

    expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
    expect(device.location.promptCount).toBe(0);
  });

  test("leads to Main with sun times when location is allowed", async () => {
    await launchOnDevice({ settings: null });

    await press(TEST_IDS.onboarding.continue);

    expect(readArcTimes()).toEqual(["06:19", "18:12"]);
  });

  test("acceptance 9: with location denied the countdown runs, and a manual city gives sun times", async () => {
    const device = await launchOnDevice({ settings: null });
    device.location.promptAnswer = "denied";
    await press(TEST_IDS.onboarding.continue);
    await advanceTime(device, SECOND_MS);
    expect(readCountdown()).toBe("13:54:59");

    await pressButton("Set a location");
    await pickCity(PARIS);

    expect(readArcTimes()).toEqual(["07:03", "18:57"]);
  });

  test.each(["granted", "denied"] as const)("is shown once when location is %s", async (answer) => {
    const device = await launchOnDevice({ settings: null });
    device.location.promptAnswer = answer;
    await press(TEST_IDS.onboarding.continue);

    await relaunchApp(device);

    expect(screen.getByTestId(TEST_IDS.main.screen)).toBeOnTheScreen();
    expect(device.location.promptCount).toBe(1);
  });
});

describe("stored settings", () => {
  test("acceptance 12: version 1 settings are preserved and schemaVersion is updated", async () => {
    const device = createFakeDevice();
    device.storage.entries.set(SETTINGS_STORAGE_KEY, JSON.stringify(settingsV1));

    await launchApp(device);

    expect(readCountdown()).toBe("14:35:00");
    expect(screen.getByTestId(TEST_IDS.progress.page("matrix"))).toBeOnTheScreen();
    expect(readStoredSettings(device)).toMatchObject({
      schemaVersion: 2,
      progressStyle: "matrix",
      countdownMode: "elapsed",
      themeId: "minimalDark",
      language: "es",
      liveActivityEnabled: true,
      destination: { name: "Kolkata", tz: "Asia/Kolkata" },
      alerts: [
        { event: "sunrise", enabled: true, offsetMinutes: -15 },
        { event: "sunset", enabled: false },
      ],
    });
  });

  test("corrupt JSON gives the default ring and remaining time", async () => {
    const device = createFakeDevice();
    device.storage.entries.set(SETTINGS_STORAGE_KEY, '{"schemaVersion":');
    await launchApp(device);

    await press(TEST_IDS.onboarding.continue);

    expect(readCountdown()).toBe("13:55:00");
    expect(screen.getByTestId(TEST_IDS.progress.page("ring"))).toBeOnTheScreen();
  });

  test("a failed read does not overwrite the record", async () => {
    const device = createFakeDevice({ settings: { countdownMode: "elapsed" } });
    device.storage.failsReads = true;
    await launchApp(device);
    await press(TEST_IDS.onboarding.continue);

    device.storage.failsReads = false;
    await relaunchApp(device);

    expect(readCountdown()).toBe("10:05:00");
  });
});

describe("location order", () => {
  const settings = { manualSolarPlace: PARIS, lastKnownLocation: TOKYO_FIX };

  test("the device position precedes the manual city", async () => {
    await launchOnDevice({ settings });

    expect(readArcTimes()).toEqual(["06:19", "18:12"]);
  });

  test("the manual city precedes the last known location", async () => {
    await launchWithLocationDenied({ settings });

    expect(readArcTimes()).toEqual(["07:03", "18:57"]);
  });

  test("the last known location is used while a fix is pending", async () => {
    const device = await launchOnDevice();

    device.location.position = null;
    await relaunchApp(device);

    expect(readArcTimes()).toEqual(["06:19", "18:12"]);
  });

  test("the system's last position is used while a fix is pending", async () => {
    const device = createFakeDevice({ position: null, settings });
    device.location.getLastPosition = async () => ({ lat: 52.52, lon: 13.41 });

    await launchApp(device);

    expect(readArcTimes()).toEqual(["06:19", "18:12"]);
  });

  test("a fix that times out gives the location prompt", async () => {
    const device = await launchOnDevice({ position: null });
    expect(screen.getByText("Finding your location…")).toBeOnTheScreen();

    await advanceTime(device, 10 * SECOND_MS);

    expect(screen.getByTestId(TEST_IDS.main.setLocation)).toBeOnTheScreen();
  });

  test("stored coordinates have two decimals", async () => {
    const device = await launchOnDevice({ position: { lat: 52.52437, lon: 13.41053 } });

    expect(readStoredSettings(device).lastKnownLocation).toMatchObject({ lat: 52.52, lon: 13.41 });
  });
});

test("after an error, Try again returns to Main", async () => {
  const consoleError = vi.spyOn(console, "error").mockImplementation(() => undefined);
  onTestFinished(() => consoleError.mockRestore());
  const device = await launchOnDevice();
  vi.spyOn(device.shell, "setNavigationButtonColor").mockImplementationOnce(() => {
    throw new Error("Simulated failure in an effect");
  });
  await press(TEST_IDS.main.settings);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  await pressButton("Try again");
  await advanceTime(device, SECOND_MS);

  expect(readCountdown()).toBe("13:54:59");
});
