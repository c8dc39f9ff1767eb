import { DAY_MS, MINUTE_MS } from "@noonmark/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import { describe, expect, test, vi } from "vitest";

import { TEST_IDS } from "../../src/testing/testIds";
import type { FakeDevice, FakeDeviceOptions } from "../fakes/fakeDevice";
import {
  advanceTime,
  launchOnDevice,
  launchWithLocationDenied,
  openAlerts,
  perform,
  pickCity,
  press,
  pressButton,
  suspendAndResume,
} from "../support/appDriver";
import { createAlertRules, PARIS, SEATTLE, TOKYO, TROMSO_DEVICE } from "../support/fixtures";

const SUNRISE_TOGGLE = TEST_IDS.alerts.toggle("sunrise");
const EARLIER_BUTTON = TEST_IDS.alerts.earlier("sunrise");
const LATER_BUTTON = TEST_IDS.alerts.later("sunrise");

async function launchIntoAlerts(options?: FakeDeviceOptions): Promise<FakeDevice> {
  const device = await launchOnDevice(options);
  await openAlerts();
  return device;
}

async function launchWithSunriseAlert(options?: FakeDeviceOptions): Promise<FakeDevice> {
  const device = await launchIntoAlerts(options);
  await press(SUNRISE_TOGGLE);
  return device;
}

async function expectFirstAlertAt({ alertScheduler }: FakeDevice, instant: string): Promise<void> {
  const [alert] = await alertScheduler.listPending();
  expect(Math.abs(Number(alert?.fireMs) - Date.parse(instant))).toBeLessThan(MINUTE_MS);
}

describe("scheduling", () => {
  test("acceptance 8: an alert is pending 15 minutes before the next sunrise", async () => {
    const device = await launchWithSunriseAlert();

    await press(EARLIER_BUTTON);
    await press(EARLIER_BUTTON);
    await press(EARLIER_BUTTON);

    await expectFirstAlertAt(device, "2027-03-17T06:01:51+01:00");
    expect(screen.getByText("Next alert tomorrow at 06:02")).toBeOnTheScreen();
  });

  test("seven days are planned, and the last alert asks to open the app", async () => {
    const device = await launchWithSunriseAlert();

    const alerts = await device.alertScheduler.listPending();

    expect(alerts).toHaveLength(7);
    expect(alerts[0]).toMatchObject({ title: "The sun is rising", body: "Sunrise at 06:17." });
    expect(alerts[6]?.body).toContain("Open Noonmark");
  });

  test("a return to the foreground extends the plan", async () => {
    const device = await launchWithSunriseAlert();

    await suspendAndResume(device, () => device.clock.advance(5 * DAY_MS));

    await expectFirstAlertAt(device, "2027-03-22T06:05:06+01:00");
    expect(device.alertScheduler.pending.size).toBe(7);
  });

  test("a destination does not move the alerts", async () => {
    const device = await launchWithSunriseAlert({ settings: { destination: TOKYO } });

    await expectFirstAlertAt(device, "2027-03-17T06:16:51+01:00");
  });

  test("regression: a manual city gets alerts when location is denied", async () => {
    const device = await launchWithLocationDenied({
      now: "2027-01-10T18:00:00Z",
      timeZone: "America/Los_Angeles",
    });
    await press(TEST_IDS.main.setLocation);
    await pickCity(SEATTLE);
    await openAlerts();

    await press(TEST_IDS.alerts.toggle("sunset"));
    await press(TEST_IDS.alerts.earlier("sunset"));
    await press(TEST_IDS.alerts.earlier("sunset"));
    await press(TEST_IDS.alerts.earlier("sunset"));

    await expectFirstAlertAt(device, "2027-01-10T16:23:31-08:00");
  });

  test("regression: turning an alert off during scheduling leaves nothing pending", async () => {
    const device = await launchIntoAlerts();
    let finishScheduling = (): void => undefined;
    const scheduling = new Promise<void>((resolve) => {
      finishScheduling = resolve;
    });
    device.alertScheduler.beforeSchedule = vi.fn(() => scheduling);
    await press(SUNRISE_TOGGLE);
    expect(device.alertScheduler.beforeSchedule).toHaveBeenCalled();

    await press(SUNRISE_TOGGLE);
    await perform(finishScheduling);

    expect(device.alertScheduler.pending.size).toBe(0);
  });
});

describe("offset stepper", () => {
  function fireOnLaterButton(eventName: "longPress" | "pressOut"): Promise<void> {
    return perform(() => fireEvent(screen.getByTestId(LATER_BUTTON), eventName));
  }

  /** Advances in steps, because each repetition needs the render of the previous one. */
  async function advanceRepetitions(device: FakeDevice, repetitionCount: number): Promise<void> {
    for (let index = 0; index < repetitionCount; index++) {
      await advanceTime(device, 110);
    }
  }

  test.each([
    { offsetMinutes: -115, button: EARLIER_BUTTON, text: "2 h before" },
    { offsetMinutes: 115, button: LATER_BUTTON, text: "2 h after" },
  ])("is disabled at $text", async ({ offsetMinutes, button, text }) => {
    await launchIntoAlerts({ settings: { alerts: createAlertRules("sunrise", offsetMinutes) } });

    await press(button);

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByTestId(button)).toBeDisabled();
  });

  test("repeats while held and stops on release", async () => {
    const device = await launchIntoAlerts();

    await fireOnLaterButton("longPress");
    await advanceRepetitions(device, 3);
    await fireOnLaterButton("pressOut");
    await advanceRepetitions(device, 3);

    expect(screen.getByText("20 min after")).toBeOnTheScreen();
  });

  test("stops at the limit while held", async () => {
    const device = await launchIntoAlerts({
      settings: { alerts: createAlertRules("sunrise", 110) },
    });

    await fireOnLaterButton("longPress");
    await advanceRepetitions(device, 4);

    expect(screen.getByText("2 h after")).toBeOnTheScreen();
    expect(device.haptics.played).toHaveLength(2);
  });
});

describe("problems", () => {
  test("a denied prompt reverts the toggle and offers the system settings", async () => {
    const device = await launchIntoAlerts();
    device.alertScheduler.promptAnswer = "denied";

    await press(SUNRISE_TOGGLE);
    await pressButton("Open system settings");

    expect(screen.getByTestId(SUNRISE_TOGGLE)).not.toBeChecked();
    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
    expect(device.shell.openSystemSettingsCount).toBe(1);
  });

  test("a revoked permission is explained and the rule stays on", async () => {
    const device = await launchWithSunriseAlert();

    await suspendAndResume(device, () => {
      device.alertScheduler.permission = "denied";
    });

    expect(screen.getByTestId(SUNRISE_TOGGLE)).toBeChecked();
    expect(screen.getByText("No alert while notifications are off")).toBeOnTheScreen();
  });

  test("without a location, choosing a city starts the alerts", async () => {
    const device = await launchWithSunriseAlert({ position: null });
    expect(screen.getByText("No alert until a location is set")).toBeOnTheScreen();

    await pressButton("Set a location");
    await pickCity(PARIS);

    expect(screen.queryByText("Alerts need a location")).toBeNull();
    expect(device.alertScheduler.pending.size).toBe(7);
  });

  test("polar day says that no sunrise is ahead", async () => {
    const device = await launchWithSunriseAlert({ ...TROMSO_DEVICE, now: "2027-06-21T10:00:00Z" });

    expect(screen.getAllByText("No sunrise in the next 7 days")).not.toEqual([]);
    expect(device.alertScheduler.pending.size).toBe(0);
  });

  test("a scheduling failure is shown and loses no other alert", async () => {
    const device = await launchIntoAlerts();
    const failingIds = new Set<string>();
    device.alertScheduler.beforeSchedule = async (id) => {
      if (failingIds.size === 0 || failingIds.has(id)) {
        failingIds.add(id);
        throw new Error(`Simulated failure for alert "${id}"`);
      }
    };

    await press(SUNRISE_TOGGLE);

    expect(screen.getByText(/^Some alerts could not be set/)).toBeOnTheScreen();
    expect(device.alertScheduler.pending.size).toBe(6);
  });

  test("regression: without exact alarms, Alerts says so and opens that setting", async () => {
    const device = await launchIntoAlerts();
    device.exactAlarms.allowed = false;
    await press(SUNRISE_TOGGLE);

    await pressButton("Allow alarms and reminders");

    expect(screen.getByText("Alerts may arrive late")).toBeOnTheScreen();
    expect(device.exactAlarms.openSettingsCount).toBe(1);
  });
});
