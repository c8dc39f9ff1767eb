import { fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { describe, expect, test } from "vitest";

import { TEST_IDS } from "../../src/testing/testIds";
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
  readStoredSettings,
} from "../fakes/fakeDevice";
import {
  launchApp,
  launchOnDevice,
  launchWithLocationDenied,
  perform,
  pickCity,
  press,
  pressButton,
  relaunchApp,
} from "../support/appDriver";
import { createAlertRules, PARIS } from "../support/fixtures";
import { readCountdown, readSkyColors } from "../support/queries";

const CHOICE_ROLE = Platform.OS === "ios" ? "button" : "radio";
const CHOSEN_STATE = Platform.OS === "ios" ? { selected: true } : { checked: true };

async function launchIntoSettings(options?: FakeDeviceOptions): Promise<FakeDevice> {
  const device = await launchOnDevice(options);
  await press(TEST_IDS.main.settings);
  return device;
}

describe("theme", () => {
  const MINIMAL_DARK_SKY = "#0c0a09";

  test("acceptance 11: Minimal Dark applies at once and persists after a relaunch", async () => {
    const device = await launchIntoSettings();
    expect(readSkyColors()[0]).not.toBe(MINIMAL_DARK_SKY);

    await press(TEST_IDS.settings.theme("minimalDark"));
    expect(readSkyColors()[0]).toBe(MINIMAL_DARK_SKY);
    await relaunchApp(device);

    expect(readSkyColors()[0]).toBe(MINIMAL_DARK_SKY);
  });

  test("eight swatches are offered, with the current one checked", async () => {
    await launchIntoSettings({ settings: { themeId: "nebula" } });

    const swatches = within(screen.getByLabelText("Theme"));

    expect(swatches.getAllByRole(CHOICE_ROLE)).toHaveLength(8);
    expect(swatches.getByRole(CHOICE_ROLE, CHOSEN_STATE)).toHaveTextContent("Nebula");
  });
});

describe("language", () => {
  test("a change applies at once", async () => {
    await launchIntoSettings();

    await press(TEST_IDS.settings.language("de"));

    expect(screen.getByRole("heading", { name: "Einstellungen" })).toBeOnTheScreen();
  });

  test.each([
    { languageTag: "es-MX", date: /^martes,? 16 de marzo$/i },
    { languageTag: "fr-FR", date: /^mardi 16 mars$/i },
    { languageTag: "de-DE", date: /^Dienstag, 16\. März$/ },
    { languageTag: "ja-JP", date: /^3月16日/ },
    { languageTag: "pt-BR", date: /^Tuesday,? 16 March$/ },
  ])("the system language $languageTag gives the date $date", async ({ languageTag, date }) => {
    await launchOnDevice({ languageTag });

    expect(screen.getByText(date)).toBeOnTheScreen();
  });

  test("pending alerts are rewritten in the new language", async () => {
    const device = createFakeDevice({ settings: { alerts: createAlertRules("sunrise") } });
    device.alertScheduler.permission = "granted";
    await launchApp(device);
    await press(TEST_IDS.main.settings);

    await press(TEST_IDS.settings.language("de"));

    const [alert] = await device.alertScheduler.listPending();
    expect(alert?.body).toMatch(/Sonnenaufgang.*6:17/);
  });
});

describe("location", () => {
  test("a denied permission offers the system settings", async () => {
    const device = await launchWithLocationDenied();
    await press(TEST_IDS.main.settings);

    await pressButton("System settings");

    expect(screen.getByText("Not allowed")).toBeOnTheScreen();
    expect(device.shell.openSystemSettingsCount).toBe(1);
  });

  test("a permission that was never requested offers the prompt", async () => {
    const device = createFakeDevice();
    device.location.permission = "undetermined";
    await launchApp(device);
    await press(TEST_IDS.main.settings);

    await pressButton("Allow");

    expect(screen.getByText("Allowed while using")).toBeOnTheScreen();
  });

  test("a chosen manual city appears in its row", async () => {
    await launchIntoSettings();

    await press(TEST_IDS.settings.manualCity);
    await pickCity(PARIS);

    expect(screen.getByTestId(TEST_IDS.settings.manualCity)).toHaveTextContent(/Paris/);
  });

  test("the manual city can be removed", async () => {
    await launchIntoSettings({ settings: { manualSolarPlace: PARIS } });

    await press(TEST_IDS.settings.manualCity);
    await pressButton("Stop using Paris");

    expect(screen.getByTestId(TEST_IDS.settings.manualCity)).toHaveTextContent(/Not set/);
  });
});

test("the countdown mode applies to Main", async () => {
  await launchIntoSettings();

  await perform(() => fireEvent.press(screen.getByRole(CHOICE_ROLE, { name: "Elapsed" })));
  await press(TEST_IDS.navigation.back);

  expect(readCountdown()).toBe("10:05:00");
});

test("the Alerts row summarizes the enabled rule", async () => {
  await launchIntoSettings({ settings: { alerts: createAlertRules("sunset", -15) } });

  expect(screen.getByText("Sunset, 15 min before")).toBeOnTheScreen();
});

test("a failed save is shown and can be repeated", async () => {
  const device = await launchIntoSettings();
  device.storage.failsWrites = true;
  await press(TEST_IDS.settings.theme("dawn"));

  device.storage.failsWrites = false;
  await pressButton("Save again");

  expect(screen.queryByText("Changes not saved yet")).toBeNull();
  expect(readStoredSettings(device).themeId).toBe("dawn");
});

describe("About", () => {
  test("shows the version and the privacy statement", async () => {
    await launchIntoSettings();

    await press(TEST_IDS.settings.about);

    expect(screen.getByText("Version 1.2.3")).toBeOnTheScreen();
    expect(screen.getByText(/no ads, no accounts and no tracking/)).toBeOnTheScreen();
  });

  test("a data credit opens its site", async () => {
    const device = await launchIntoSettings();
    await press(TEST_IDS.settings.about);

    await pressButton(/GeoNames/);

    expect(device.shell.openedUrls).toEqual(["https://www.geonames.org/"]);
  });

  test("a license row expands", async () => {
    await launchIntoSettings();
    await press(TEST_IDS.settings.about);
    await press(TEST_IDS.settings.licenses);

    await perform(() => fireEvent.press(screen.getByText("suncalc")));

    expect(screen.getByRole("button", { expanded: true })).toHaveTextContent(/suncalc/);
  });
});
