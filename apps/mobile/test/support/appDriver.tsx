import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../src/components/root/App";
import { TEST_IDS } from "../../src/testing/testIds";
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
  flushPromises,
} from "../fakes/fakeDevice";

/** Runs `action`, then waits for the renders and promises that it causes. */
export async function perform(action: () => unknown): Promise<void> {
  await act(async () => {
    action();
    await flushPromises();
  });
  await act(flushPromises);
}

export async function launchApp(device: FakeDevice): Promise<void> {
  // A new adapters object is a new process: only the state of the fakes carries over.
  render(<App adapters={{ ...device }} />);
  await perform(() => undefined);
}

export async function launchOnDevice(options?: FakeDeviceOptions): Promise<FakeDevice> {
  const device = createFakeDevice(options);
  await launchApp(device);
  return device;
}

export async function launchWithLocationDenied(options?: FakeDeviceOptions): Promise<FakeDevice> {
  const device = createFakeDevice(options);
  device.location.permission = "denied";
  await launchApp(device);
  return device;
}

export async function relaunchApp(device: FakeDevice): Promise<void> {
  screen.unmount();
  await flushPromises();
  await launchApp(device);
}

/** Moves the app to the background, runs `changeDevice`, and returns to the foreground. */
export async function suspendAndResume(
  device: FakeDevice,
  changeDevice?: () => unknown,
): Promise<void> {
  await perform(() => device.lifecycle.setForeground(false));
  await perform(() => changeDevice?.());
  await perform(() => device.lifecycle.setForeground(true));
}

export function advanceTime(device: FakeDevice, durationMs: number): Promise<void> {
  return perform(() => device.clock.advance(durationMs));
}

export function press(testId: string): Promise<void> {
  return perform(() => fireEvent.press(screen.getByTestId(testId)));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return perform(() => fireEvent.press(screen.getByRole("button", { name })));
}

export function performAccessibilityAction(testId: string, actionName: string): Promise<void> {
  return perform(() =>
    fireEvent(screen.getByTestId(testId), "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

export function typeQuery(text: string): Promise<void> {
  return perform(() => fireEvent.changeText(screen.getByTestId(TEST_IDS.places.search), text));
}

/** Searches for `name` in the open picker and presses the row of `id`. */
export async function pickCity({ id, name }: { id: string; name: string }): Promise<void> {
  await typeQuery(name);
  await press(TEST_IDS.places.row(id));
}

export async function openAlerts(): Promise<void> {
  await press(TEST_IDS.main.settings);
  await press(TEST_IDS.settings.alerts);
}
