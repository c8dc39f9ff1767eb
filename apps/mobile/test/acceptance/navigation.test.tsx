import { SECOND_MS } from "@noonmark/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { describe, expect, test } from "vitest";

import { TEST_IDS } from "../../src/testing/testIds";
import type { FakeDevice } from "../fakes/fakeDevice";
import {
  advanceTime,
  launchOnDevice,
  openAlerts,
  perform,
  pickCity,
  press,
  pressButton,
} from "../support/appDriver";
import { TOKYO } from "../support/fixtures";
import { longPressArc, pan, tapArc } from "../support/gestures";
import { INCLUDE_HIDDEN, type TestElement } from "../support/queries";

function queryMain(): TestElement | null {
  return screen.queryByTestId(TEST_IDS.main.screen);
}

async function pressSystemBack(device: FakeDevice): Promise<boolean> {
  let isHandled = false;
  await perform(() => {
    isHandled = device.backButton.press();
  });
  return isHandled;
}

describe("screen stack", () => {
  test("a covered screen stays mounted and is hidden from screen readers", async () => {
    await launchOnDevice();

    await openAlerts();

    expect(queryMain()).toBeNull();
    expect(screen.queryByTestId(TEST_IDS.settings.about)).toBeNull();
    expect(screen.getByTestId(TEST_IDS.settings.about, INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test("system Back closes one screen", async () => {
    const device = await launchOnDevice();
    await openAlerts();

    expect(await pressSystemBack(device)).toBe(true);

    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
    expect(screen.queryByTestId(TEST_IDS.alerts.toggle("sunrise"), INCLUDE_HIDDEN)).toBeNull();
  });

  test("system Back on Main is left to the system", async () => {
    const device = await launchOnDevice();

    expect(await pressSystemBack(device)).toBe(false);
  });

  test("system Back closes a sheet", async () => {
    await launchOnDevice();
    await longPressArc();

    await perform(() => fireEvent(screen.getByTestId(TEST_IDS.facts.text), "requestClose"));

    expect(screen.queryByTestId(TEST_IDS.facts.text)).toBeNull();
  });

  test("an edge swipe closes the screen only on iOS", async () => {
    await launchOnDevice();
    await press(TEST_IDS.main.settings);

    await pan(TEST_IDS.navigation.edgeSwipe, { translationX: 300 });

    expect(queryMain() !== null).toBe(Platform.OS === "ios");
  });

  test("a short edge swipe keeps the screen open", async () => {
    await launchOnDevice();
    await press(TEST_IDS.main.settings);

    await pan(TEST_IDS.navigation.edgeSwipe, { translationX: 40 });

    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });

  test("a double tap opens one screen", async () => {
    await launchOnDevice();
    const button = screen.getByTestId(TEST_IDS.main.settings);
    await perform(() => [fireEvent.press(button), fireEvent.press(button)]);

    await press(TEST_IDS.navigation.back);

    expect(queryMain()).toBeOnTheScreen();
  });

  test("a destination chosen from Settings returns to Main", async () => {
    await launchOnDevice();
    await press(TEST_IDS.main.settings);
    await press(TEST_IDS.settings.destination);

    await pickCity(TOKYO);

    expect(screen.getByText("Tokyo · UTC+9")).toBeOnTheScreen();
  });
});

describe("screen reader focus", () => {
  test("moves to the title of a new screen", async () => {
    const device = await launchOnDevice();

    await press(TEST_IDS.main.settings);
    await advanceTime(device, SECOND_MS);

    expect(device.screenReader.focusedViews).toMatchObject([{ props: { role: "heading" } }]);
  });

  test("returns to Main when the screen above it closes", async () => {
    const device = await launchOnDevice();
    await press(TEST_IDS.main.settings);

    await press(TEST_IDS.navigation.back);
    await advanceTime(device, SECOND_MS);

    expect(device.screenReader.focusedViews).toMatchObject([
      { props: { testID: TEST_IDS.main.arc } },
    ]);
  });

  test("returns to the arc after a sheet", async () => {
    const device = await launchOnDevice();
    await tapArc();

    await press(TEST_IDS.sheet.handle);
    await advanceTime(device, SECOND_MS);

    expect(device.screenReader.focusedViews).toMatchObject([
      { props: { testID: TEST_IDS.main.arc } },
    ]);
  });

  test("moves to a control of Main when the dialog removes the chip", async () => {
    const device = await launchOnDevice({ settings: { destination: TOKYO } });
    await press(TEST_IDS.main.destinationChip);

    await pressButton("Use local time");
    await advanceTime(device, SECOND_MS);

    expect(device.screenReader.focusedViews).toHaveLength(1);
  });

  test("returns to the chip after its dialog is cancelled", async () => {
    const device = await launchOnDevice({ settings: { destination: TOKYO } });
    await press(TEST_IDS.main.destinationChip);

    await pressButton("Cancel");
    await advanceTime(device, SECOND_MS);

    expect(device.screenReader.focusedViews).toMatchObject([
      { props: { testID: TEST_IDS.main.destinationChip } },
    ]);
  });
});

test("the navigation buttons follow the palette of the top screen", async () => {
  const device = await launchOnDevice();
  await press(TEST_IDS.main.settings);
  expect(device.shell.navigationButtonColor).toBe("dark");

  await press(TEST_IDS.navigation.back);

  expect(device.shell.navigationButtonColor).toBe("light");
});
