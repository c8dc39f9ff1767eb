import { beforeEach, expect, test, vi } from "vitest";

import { createAlertScheduler } from "./alertScheduler";

const library = vi.hoisted(() => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  cancelScheduledNotificationAsync: vi.fn(),
  getAllScheduledNotificationsAsync: vi.fn(),
}));

vi.mock("expo-notifications", () => library);

beforeEach(() => {
  vi.resetAllMocks();
});

test("an alert that fires in the foreground is displayed", async () => {
  createAlertScheduler();

  expect(await library.setNotificationHandler.mock.lastCall?.[0].handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test("configureChannel names a high-importance channel that vibrates", async () => {
  await createAlertScheduler().configureChannel("Alerts");

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith("solar-alerts", {
    name: "Alerts",
    importance: 6,
    enableVibrate: true,
  });
});

// The responses are those of NotificationPermissionsModule.kt and EXPermissionsService.m.
test.each([
  ["allowed", "granted", "granted", true, true],
  ["iOS before the prompt, or provisional", "undetermined", "undetermined", false, true],
  ["Android 13 before the prompt, or after one refusal", "undetermined", "denied", false, true],
  ["refused for good, or switched off before Android 13", "denied", "denied", false, false],
  ["Android 13 with the permission but switched off", "denied", "denied", true, true],
])("the permission for %s is %s", async (_, expected, status, granted, canAskAgain) => {
  library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

  expect(await createAlertScheduler().getPermission()).toBe(expected);
});

test("requestPermission asks for alerts and sound and returns the answer", async () => {
  library.requestPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });

  expect(await createAlertScheduler().requestPermission()).toBe("granted");
  expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test("schedule uses a date trigger on the alert channel", async () => {
  const date = new Date("2027-03-16T23:00:00Z");

  await createAlertScheduler().schedule("sunset-1", date, "Title", "Body");

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "sunset-1",
    content: { title: "Title", body: "Body", sound: true, data: { fireMs: 1_805_238_000_000 } },
    trigger: { type: "date", date, channelId: "solar-alerts" },
  });
});

test("schedule rejects when the system refuses the alert", async () => {
  library.scheduleNotificationAsync.mockRejectedValue(new Error("Invalid interval"));

  await expect(createAlertScheduler().schedule("id", new Date(0), "", "")).rejects.toThrow(
    "Invalid interval",
  );
});

test("cancel requests every cancellation even when one fails", async () => {
  library.cancelScheduledNotificationAsync.mockRejectedValueOnce(new Error("Not found"));

  await expect(createAlertScheduler().cancel(["first", "second"])).rejects.toThrow("Not found");

  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([["first"], ["second"]]);
});

test("listPending returns the fire time although iOS reports only an interval", async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    {
      identifier: "sunset-1",
      content: { title: "Title", body: "Body", data: { fireMs: 1_805_238_000_000 } },
      trigger: { type: "timeInterval", seconds: 3600, repeats: false },
    },
  ]);

  expect(await createAlertScheduler().listPending()).toEqual([
    { id: "sunset-1", fireMs: 1_805_238_000_000, title: "Title", body: "Body" },
  ]);
});
