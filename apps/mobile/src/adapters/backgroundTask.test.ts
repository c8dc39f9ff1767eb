import { beforeEach, expect, test, vi } from "vitest";

import { registerBackgroundTask } from "./backgroundTask";

const { defineTask, registerTaskAsync } = vi.hoisted(() => ({
  defineTask: vi.fn(),
  registerTaskAsync: vi.fn(),
}));

vi.mock("expo-task-manager", () => ({ defineTask }));
vi.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync,
}));

beforeEach(() => {
  vi.resetAllMocks();
});

test("the task is defined before it is registered, which the library requires", () => {
  registerBackgroundTask(async () => {});

  expect(defineTask).toHaveBeenCalledWith("noonmark.sync", expect.any(Function));
  expect(defineTask).toHaveBeenCalledBefore(registerTaskAsync);
});

test("the task is registered with an interval of 12 hours, in minutes", () => {
  registerBackgroundTask(async () => {});

  expect(registerTaskAsync).toHaveBeenCalledWith("noonmark.sync", { minimumInterval: 720 });
});

test.each([
  { outcome: "resolves", task: async () => {}, expected: 1 },
  { outcome: "rejects", task: () => Promise.reject(new Error("Simulated failure")), expected: 2 },
])("a task that $outcome reports the result $expected", async ({ task, expected }) => {
  registerBackgroundTask(task);

  expect(await defineTask.mock.lastCall?.[1]()).toBe(expected);
});
