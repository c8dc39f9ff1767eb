import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../src/components/root/App";
import { type FakeDevice, flushPromises } from "../fakes/fakeDevice";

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

export async function relaunchApp(device: FakeDevice): Promise<void> {
  screen.unmount();
  await flushPromises();
  await launchApp(device);
}

export function press(testId: string): Promise<void> {
  return perform(() => fireEvent.press(screen.getByTestId(testId)));
}

export function advanceTime(device: FakeDevice, durationMs: number): Promise<void> {
  return perform(() => device.clock.advance(durationMs));
}
