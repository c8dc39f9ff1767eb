import { HOUR_MS, SECOND_MS } from "@noonmark/domain";
import { screen } from "@testing-library/react-native";
import { afterAll, expect, test, vi } from "vitest";

import { TEST_IDS } from "../../src/testing/testIds";
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from "../fakes/fakeDevice";
import {
  advanceTime,
  launchApp,
  launchOnDevice,
  perform,
  suspendAndResume,
} from "../support/appDriver";
import { TROMSO_DEVICE } from "../support/fixtures";
import { endArcDrag, moveArcDrag, startArcDrag } from "../support/gestures";
import { readCountdown, readText, type TestElement } from "../support/queries";

// suncalc copies Math.asin when it is imported, so the spy must precede the imports.
const asinSpy = vi.hoisted(() => vi.spyOn(Math, "asin"));
// TypeScript declares the `format` getter as a method, which vi.spyOn does not accept with "get".
const formatSpy = vi.spyOn(Intl.DateTimeFormat.prototype as { format: unknown }, "format", "get");

afterAll(() => {
  vi.restoreAllMocks();
});

type Workload = { solarCallCount: number; intlCallCount: number; writeCount: number };

async function measureWorkload(device: FakeDevice, action: () => Promise<void>): Promise<Workload> {
  const countWrites = (): number => device.storage.writeCount + device.widgetStore.writeCount;
  const initialWriteCount = countWrites();
  asinSpy.mockClear();
  formatSpy.mockClear();
  await action();
  return {
    solarCallCount: asinSpy.mock.calls.length,
    intlCallCount: formatSpy.mock.calls.length,
    writeCount: countWrites() - initialWriteCount,
  };
}

/** Launches the app and lets the delayed work of the launch finish. */
async function launchUntilIdle(options?: FakeDeviceOptions): Promise<FakeDevice> {
  const device = await launchOnDevice(options);
  await advanceTime(device, 2 * SECOND_MS);
  return device;
}

function listElements(): TestElement[] {
  return screen.UNSAFE_root.findAll(() => true);
}

test("the counters detect the work of a launch", async () => {
  const device = createFakeDevice();

  const workload = await measureWorkload(device, () => launchApp(device));

  expect(Math.min(...Object.values(workload))).toBeGreaterThan(0);
});

test("a one-second tick makes no solar calculation, Intl call or write", async () => {
  const device = await launchUntilIdle();

  const workload = await measureWorkload(device, () => advanceTime(device, SECOND_MS));

  expect(readCountdown()).toBe("13:54:57");
  expect(workload).toEqual({ solarCallCount: 0, intlCallCount: 0, writeCount: 0 });
});

test("a one-second tick renders only the digits", async () => {
  const device = await launchUntilIdle();
  // An element receives a new props object whenever its parent renders.
  const previousProps = new Set(listElements().map(({ props }) => props));

  await advanceTime(device, SECOND_MS);

  const renderedElements = listElements().filter(({ props }) => !previousProps.has(props));
  expect(new Set(renderedElements.map(readText))).toEqual(new Set(["13:54:57"]));
});

test("no timer runs in the background", async () => {
  const device = await launchOnDevice({ position: null });

  await perform(() => device.lifecycle.setForeground(false));

  expect(device.clock.getTimerCount()).toBe(0);
});

test("the digits are current after an hour in the background", async () => {
  const device = await launchOnDevice();

  await suspendAndResume(device, () => device.clock.advance(HOUR_MS));

  expect(readCountdown()).toBe("12:55:00");
});

test.each([
  { name: "by day", options: {} },
  { name: "across midnight", options: { now: "2027-03-16T20:00:00Z" } },
  { name: "in polar day", options: { ...TROMSO_DEVICE, now: "2027-06-21T05:00:00Z" } },
])("a time preview $name makes no solar calculation and no write", async ({ options }) => {
  const device = await launchUntilIdle(options);

  const workload = await measureWorkload(device, async () => {
    await startArcDrag(50);
    await moveArcDrag(340);
    expect(screen.getByTestId(TEST_IDS.main.previewBadge)).toBeOnTheScreen();
    await endArcDrag();
  });

  expect(workload).toMatchObject({ solarCallCount: 0, writeCount: 0 });
});
