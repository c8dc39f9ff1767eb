import { screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { expect, test } from "vitest";

import { TEST_IDS } from "../../src/testing/testIds";
import { createFakeDevice } from "../fakes/fakeDevice";
import { launchApp, perform, press, relaunchApp } from "../support/appDriver";

test("a tap switches the countdown from remaining to elapsed", async () => {
  await launchApp(createFakeDevice({ now: "2027-03-16T17:00:00Z" }));
  expect(screen.getByTestId(TEST_IDS.main.countdown)).toHaveTextContent("06:00:00");

  await press(TEST_IDS.main.countdown);

  expect(screen.getByTestId(TEST_IDS.main.countdown)).toHaveTextContent("18:00:00");
});

test("the progress style persists across a relaunch", async () => {
  const device = createFakeDevice({ settings: null });
  await launchApp(device);
  await press(TEST_IDS.onboarding.continue);

  await perform(() =>
    fireGestureHandler(getByGestureTestId(TEST_IDS.progress.pager), [
      { translationX: -20 },
      { translationX: -200 },
    ]),
  );
  await relaunchApp(device);

  expect(screen.getByTestId(TEST_IDS.progress.page("matrix"))).toBeOnTheScreen();
});
