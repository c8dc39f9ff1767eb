import { MINUTE_MS, SECOND_MS, THEMES } from "@noonmark/domain";
import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { describe, expect, test } from "vitest";

import { TEST_IDS } from "../../src/testing/testIds";
import type { FakeDeviceOptions } from "../fakes/fakeDevice";
import {
  advanceTime,
  launchOnDevice,
  perform,
  performAccessibilityAction,
  press,
  relaunchApp,
  suspendAndResume,
} from "../support/appDriver";
import { REYKJAVIK_DEVICE, TROMSO_DEVICE } from "../support/fixtures";
import { pan } from "../support/gestures";
import { countDots, listDots, readCountdown } from "../support/queries";

describe("digits", () => {
  test("acceptance 3: a tap switches 06:00:00 remaining to 18:00:00 elapsed", async () => {
    await launchOnDevice({ now: "2027-03-16T17:00:00Z" });
    expect(readCountdown()).toBe("06:00:00");

    await press(TEST_IDS.main.countdown);

    expect(readCountdown()).toBe("18:00:00");
    expect(screen.getByText("elapsed today")).toBeOnTheScreen();
  });

  test("tick on the second boundary", async () => {
    const device = await launchOnDevice({ now: "2027-03-16T17:00:00.700Z" });

    await advanceTime(device, 300);

    expect(readCountdown()).toBe("05:59:59");
  });

  test("midnight shows 24:00:00 and the new date", async () => {
    const device = await launchOnDevice({ now: "2027-03-16T22:59:59Z" });

    await advanceTime(device, SECOND_MS);

    expect(readCountdown()).toBe("24:00:00");
    expect(screen.getByText(/^Wednesday,? 17 March$/)).toBeOnTheScreen();
  });

  test.each([
    { now: "2027-03-27T23:00:00Z", expected: "23:00:00" },
    { now: "2027-10-30T22:00:00Z", expected: "25:00:00" },
  ])("a DST day starts at $expected", async ({ now, expected }) => {
    await launchOnDevice({ now });

    expect(readCountdown()).toBe(expected);
  });

  test("regression: Santiago has 01:00:00 left at 23:00 before a skipped midnight", async () => {
    await launchOnDevice({ now: "2027-09-05T03:00:00Z", timeZone: "America/Santiago" });

    expect(readCountdown()).toBe("01:00:00");
  });

  test("regression: a zone change in the background gives the new zone's midnight", async () => {
    const device = await launchOnDevice();

    await suspendAndResume(device, () => {
      device.localization.locale.timeZone = "America/New_York";
    });

    expect(readCountdown()).toBe("18:55:00");
  });

  test("a zone change in the foreground applies within a minute", async () => {
    const device = await launchOnDevice();

    device.localization.locale.timeZone = "America/New_York";
    await advanceTime(device, MINUTE_MS);

    expect(readCountdown()).toBe("18:54:00");
  });
});

describe("progress views", () => {
  const matrixOptions: FakeDeviceOptions = { settings: { progressStyle: "matrix" } };

  test("acceptance 1: the matrix is shown again after a relaunch", async () => {
    const device = await launchOnDevice({ settings: null });
    await press(TEST_IDS.onboarding.continue);

    await pan(TEST_IDS.progress.pager, { translationX: -200 });
    await relaunchApp(device);

    expect(screen.getByTestId(TEST_IDS.progress.page("matrix"))).toBeOnTheScreen();
  });

  test("acceptance 2: at 10:05, 60 of 144 dots are filled and dot 61 is current", async () => {
    await launchOnDevice(matrixOptions);

    expect(listDots()).toHaveLength(144);
    expect(countDots("filled")).toBe(60);
    expect(listDots()[60]).toHaveProp("testID", TEST_IDS.progress.dot("current"));
  });

  test("noon of a 23-hour day fills 68 dots", async () => {
    await launchOnDevice({ ...matrixOptions, now: "2027-03-28T10:00:00Z" });

    expect(countDots("filled")).toBe(68);
  });

  test.each([
    { name: "a swipe to the right", values: { translationX: 200 }, expected: "bar" },
    { name: "a short, slow swipe", values: { translationX: -30 }, expected: "ring" },
    {
      name: "a short, fast swipe",
      values: { translationX: -30, velocityX: -900 },
      expected: "matrix",
    },
  ])("$name on the ring ends on the $expected", async ({ values, expected }) => {
    await launchOnDevice();

    await pan(TEST_IDS.progress.pager, values);

    expect(screen.getByTestId(TEST_IDS.progress.page(expected))).toBeOnTheScreen();
  });

  test("a swipe beyond the last page stays on it", async () => {
    await launchOnDevice(matrixOptions);

    await pan(TEST_IDS.progress.pager, { translationX: -200 });

    expect(screen.getByTestId(TEST_IDS.progress.page("matrix"))).toBeOnTheScreen();
  });
});

describe("daylight on the progress views", () => {
  test("the band of the bar runs from 06:19 to 18:12", async () => {
    await launchOnDevice({ settings: { progressStyle: "bar" } });

    const { left, width } = StyleSheet.flatten(
      screen.getByTestId(TEST_IDS.progress.daylight).props.style,
    );

    expect(left / width).toBeCloseTo(379 / 713, 2);
  });

  test.each([
    { name: "an ordinary day", options: {}, expected: 1 },
    {
      name: "a day with a sunset after midnight",
      options: { ...REYKJAVIK_DEVICE, now: "2027-06-21T12:00:00Z" },
      expected: 2,
    },
    {
      name: "polar night",
      options: { ...TROMSO_DEVICE, now: "2027-12-21T11:00:00Z" },
      expected: 0,
    },
    { name: "a day without a location", options: { position: null }, expected: 0 },
  ])("the ring has $expected bands on $name", async ({ options, expected }) => {
    await launchOnDevice(options);

    expect(screen.queryAllByTestId(TEST_IDS.progress.daylight)).toHaveLength(expected);
  });

  test("the dots from 06:20 to 18:10 have the daylight tint", async () => {
    await launchOnDevice({ now: "2027-03-16T22:55:00Z" });

    const fills = listDots().map(({ props }) => props.fill);

    const { accent } = THEMES.daylightGradient;
    expect([fills.indexOf(accent), fills.lastIndexOf(accent)]).toEqual([38, 108]);
  });
});

describe("accessibility", () => {
  test("the countdown is announced once a minute, in words", async () => {
    const device = await launchOnDevice();

    await advanceTime(device, 59 * SECOND_MS);
    expect(device.screenReader.announcements).toEqual([]);
    await advanceTime(device, SECOND_MS);

    expect(device.screenReader.announcements).toEqual(["13 hours 54 minutes left today"]);
  });

  test("the countdown is not announced under another screen", async () => {
    const device = await launchOnDevice();
    await press(TEST_IDS.main.settings);

    await advanceTime(device, MINUTE_MS);

    expect(device.screenReader.announcements).toEqual([]);
  });

  test("the matrix is one element with the dot count as its value", async () => {
    await launchOnDevice({ settings: { progressStyle: "matrix" } });

    const pager = screen.getByRole("adjustable", { name: "Progress of the day" });

    expect(pager).toHaveAccessibilityValue({ text: "Dots, 60 of 144 dots filled" });
    expect(within(pager).getByTestId(TEST_IDS.progress.page("matrix"))).toBeOnTheScreen();
  });

  test("the increment action shows the next page", async () => {
    await launchOnDevice();

    await performAccessibilityAction(TEST_IDS.progress.pager, "increment");

    expect(screen.getByTestId(TEST_IDS.progress.page("matrix"))).toBeOnTheScreen();
  });

  test("the current dot stops pulsing when reduced motion is turned on", async () => {
    // The Reanimated mock ends an animation at once and applies its value at the next render.
    const readHaloScale = (): number =>
      screen
        .getByTestId(TEST_IDS.progress.page("matrix"))
        .findAll(({ props }) => StyleSheet.flatten(props.style)?.transform?.[0]?.scale)
        .map(({ props }) => StyleSheet.flatten(props.style).transform[0].scale)[0];
    const device = await launchOnDevice({ settings: { progressStyle: "matrix" } });
    await advanceTime(device, MINUTE_MS);
    expect(readHaloScale()).toBeGreaterThan(1);

    await perform(() => device.display.setPreferences({ reduceMotion: true }));
    await advanceTime(device, MINUTE_MS);

    expect(readHaloScale()).toBe(1);
  });
});
