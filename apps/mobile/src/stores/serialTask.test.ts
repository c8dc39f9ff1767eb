import { expect, test, vi } from "vitest";

import { flushPromises } from "../../test/fakes/fakeDevice";
import { createDeferred } from "../../test/reliability/appProcess";
import { createSerialTask } from "./serialTask";

test("requests made before the run starts share that run", async () => {
  const task = vi.fn(async () => {});
  const requestRun = createSerialTask(task);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(task).toHaveBeenCalledTimes(1);
});

test("a run does not start while another is in progress", async () => {
  const task = vi.fn(() => createDeferred().promise);
  const requestRun = createSerialTask(task);
  void requestRun();
  await flushPromises();

  void requestRun();
  await flushPromises();

  expect(task).toHaveBeenCalledTimes(1);
});

test("requests made during a run share one more run, which their promise awaits", async () => {
  const firstRun = createDeferred();
  const task = vi.fn(async () => {}).mockReturnValueOnce(firstRun.promise);
  const requestRun = createSerialTask(task);
  void requestRun();
  await flushPromises();

  const laterRequest = requestRun();
  void requestRun();
  firstRun.resolve();
  await laterRequest;

  expect(task).toHaveBeenCalledTimes(2);
});

test("a failed run rejects only its own request", async () => {
  const task = vi.fn(async () => {}).mockRejectedValueOnce(new Error("Simulated failure"));
  const requestRun = createSerialTask(task);

  await expect(requestRun()).rejects.toThrow("Simulated failure");
  await expect(requestRun()).resolves.toBeUndefined();
});
