import { beforeEach, expect, test, vi } from "vitest";

import { createStorage } from "./storage";

const library = vi.hoisted(() => ({ getItem: vi.fn(), setItem: vi.fn(), removeItem: vi.fn() }));

vi.mock("@react-native-async-storage/async-storage", () => ({ default: library }));

beforeEach(() => {
  vi.resetAllMocks();
});

test("get returns the value of the key", async () => {
  library.getItem.mockImplementation(async (key) => `value of ${key}`);

  expect(await createStorage().get("theme")).toBe("value of theme");
});

test("a failed read rejects, so that it differs from a missing key", async () => {
  library.getItem.mockRejectedValue(new Error("Database is locked"));

  await expect(createStorage().get("theme")).rejects.toThrow("Database is locked");
});

test("set passes the key and the value", async () => {
  await createStorage().set("theme", "dawn");

  expect(library.setItem).toHaveBeenCalledWith("theme", "dawn");
});

test("a failed write rejects", async () => {
  library.setItem.mockRejectedValue(new Error("Disk is full"));

  await expect(createStorage().set("theme", "dawn")).rejects.toThrow("Disk is full");
});

test("remove passes the key", async () => {
  await createStorage().remove("theme");

  expect(library.removeItem).toHaveBeenCalledWith("theme");
});
