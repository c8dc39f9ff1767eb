import { DAY_MS, MINUTE_MS } from "@noonmark/domain";
import { screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { describe, expect, onTestFinished, test, vi } from "vitest";

import { TEST_IDS } from "../../src/testing/testIds";
import { createFakeDevice } from "../fakes/fakeDevice";
import {
  advanceTime,
  launchApp,
  launchOnDevice,
  performAccessibilityAction,
  pickCity,
  press,
  suspendAndResume,
} from "../support/appDriver";
import { KOLKATA, REYKJAVIK_DEVICE, TROMSO_DEVICE } from "../support/fixtures";
import { endArcDrag, moveArcDrag, startArcDrag } from "../support/gestures";
import {
  countDots,
  INCLUDE_HIDDEN,
  readArcLabel,
  readArcTimes,
  readCountdown,
  readSkyColors,
  type TestElement,
} from "../support/queries";

// The expected sun and moon values of the acceptance tests are from astronomy-engine.

/** The horizontal center of the 390-point test screen, where the arc is at one half. */
const ARC_CENTER_X = 195;

/** The first SVG arc of the moon is its lit limb, drawn from the top: clockwise is the right. */
function readMoonLitSide(): string {
  const path: string = screen.getByTestId(TEST_IDS.main.moon, INCLUDE_HIDDEN).props.d;
  return /^M[^A]+A\S+ \S+ 0 0 1 /.test(path) ? "right" : "left";
}

describe("arc", () => {
  test("the sun marker reads its percentage of daylight", async () => {
    await launchOnDevice({ now: "2027-03-16T12:41:00Z" });

    expect(readArcLabel()).toBe("Sun marker, 62 percent of daylight");
    expect(screen.getByTestId(TEST_IDS.main.sun, INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test("the label gives the time until sunset", async () => {
    await launchOnDevice({ now: "2027-03-16T14:58:00Z" });

    expect(screen.getByLabelText("Sunset in 2 hours 14 minutes")).toHaveTextContent(/2 h 14 min/);
  });

  test.each([
    { date: "2027-03-08", phase: "New moon" },
    { date: "2027-03-15", phase: "First quarter" },
    { date: "2027-03-22", phase: "Full moon" },
    { date: "2027-03-29", phase: "Last quarter" },
  ])(
    "acceptance 6: after sunset on $date the marker is the moon, $phase",
    async ({ date, phase }) => {
      await launchOnDevice({ now: `${date}T21:00:00Z` });

      expect(screen.getByTestId(TEST_IDS.main.moon, INCLUDE_HIDDEN)).toBeOnTheScreen();
      expect(readArcLabel()).toContain(`Moon marker, ${phase},`);
    },
  );

  test("the moon replaces the sun at sunset while the app is open", async () => {
    const device = await launchOnDevice({ now: "2027-03-16T17:11:00Z" });

    await advanceTime(device, 2 * MINUTE_MS);

    expect(screen.queryByTestId(TEST_IDS.main.sun, INCLUDE_HIDDEN)).toBeNull();
    expect(readArcTimes()).toEqual(["18:12", "06:17"]);
  });

  test("times follow the device's 12-hour setting", async () => {
    const device = createFakeDevice();
    device.localization.locale.uses24HourClock = false;

    await launchApp(device);

    expect(screen.getByText("6:12 PM")).toBeOnTheScreen();
  });

  test.each([
    { now: "2027-06-21T10:00:00Z", missing: "No sunset today", next: "Next sunset 27 July" },
    { now: "2027-12-21T11:00:00Z", missing: "No sunrise today", next: "Next sunrise 15 January" },
  ])("Tromsø reads $missing with the date of the next one", async ({ now, missing, next }) => {
    await launchOnDevice({ ...TROMSO_DEVICE, now });

    expect(screen.getByText(missing)).toBeOnTheScreen();
    expect(screen.getByText(next)).toBeOnTheScreen();
  });
});

describe("regression", () => {
  test("Berlin at 00:30 is between yesterday's sunset and today's sunrise", async () => {
    await launchOnDevice({ now: "2027-01-10T23:30:00Z" });

    expect(readArcTimes()).toEqual(["16:14", "08:13"]);
    expect(readArcLabel()).toMatch(/^Moon marker, .*, 52 percent of the night$/);
  });

  test("Reykjavik at 23:30 has a sunset after midnight", async () => {
    await launchOnDevice({ ...REYKJAVIK_DEVICE, now: "2027-06-21T23:30:00Z" });

    expect(readArcLabel()).toBe("Sun marker, 97 percent of daylight");
    expect(readArcTimes()[1]).toMatch(/^00:0[34]$/);
  });

  test("Apia's events stay on its own date", async () => {
    await launchOnDevice({
      now: "2027-01-09T23:00:00Z",
      timeZone: "Pacific/Apia",
      position: { lat: -13.83, lon: -171.77 },
    });

    expect(screen.getByText(/^Sunday,? 10 January$/)).toBeOnTheScreen();
    expect(readArcTimes()).toEqual([expect.stringMatching(/^06:0[78]$/), "19:01"]);
  });

  test("Tromsø has a finite marker position on a date without a sunset", async () => {
    await launchOnDevice({ ...TROMSO_DEVICE, now: "2027-05-17T10:00:00Z" });

    expect(readArcTimes()[0]).toMatch(/^01:2[0-2]$/);
    expect(readArcLabel()).toBe("Sun marker, 46 percent of daylight");
  });

  test("London's sunset follows a DST change while the app is open", async () => {
    const device = await launchOnDevice({
      now: "2027-10-30T11:00:00Z",
      timeZone: "Europe/London",
      position: { lat: 51.51, lon: -0.13 },
    });
    expect(readArcTimes()[1]).toBe("17:38");

    await advanceTime(device, DAY_MS);

    expect(readArcTimes()[1]).toBe("16:36");
  });

  test("the moon of 15 January is lit on the right in Berlin", async () => {
    await launchOnDevice({ now: "2027-01-15T21:00:00Z" });

    expect(readMoonLitSide()).toBe("right");
  });

  test("the moon of 15 January is lit on the left in Sydney", async () => {
    await launchOnDevice({
      now: "2027-01-15T11:00:00Z",
      timeZone: "Australia/Sydney",
      position: { lat: -33.87, lon: 151.21 },
    });

    expect(readMoonLitSide()).toBe("left");
  });
});

describe("time preview", () => {
  function queryBadge(): TestElement | null {
    return screen.queryByTestId(TEST_IDS.main.previewBadge);
  }

  test("a drag moves the digits, the marker and the progress to that time", async () => {
    await launchOnDevice({ settings: { progressStyle: "matrix" } });

    await startArcDrag(60);
    await moveArcDrag(ARC_CENTER_X);

    expect(queryBadge()).toHaveTextContent("Preview · Tue 12:16");
    expect(readCountdown()).toBe("11:44:00");
    expect(readArcLabel()).toBe("Sun marker, 50 percent of daylight");
    expect(countDots("filled")).toBe(73);
  });

  test("a drag changes the sky", async () => {
    await launchOnDevice();
    const currentColors = readSkyColors();

    await startArcDrag(390);

    expect(readSkyColors()).not.toEqual(currentColors);
  });

  test.each([
    { name: "a release", finalState: State.END },
    { name: "a cancelled drag", finalState: State.CANCELLED },
  ])("$name returns to now", async ({ finalState }) => {
    await launchOnDevice();
    await startArcDrag(ARC_CENTER_X);

    await endArcDrag(finalState);

    expect(queryBadge()).toBeNull();
    expect(readCountdown()).toBe("13:55:00");
  });

  test("a drag at night crosses midnight", async () => {
    await launchOnDevice({ now: "2027-03-16T20:00:00Z" });

    await startArcDrag(ARC_CENTER_X);

    expect(queryBadge()).toHaveTextContent("Preview · Wed 00:14");
    expect(readCountdown()).toBe("23:46:00");
  });

  test("in polar day the arc spans the civil date", async () => {
    await launchOnDevice({ ...TROMSO_DEVICE, now: "2027-06-21T05:00:00Z" });

    await startArcDrag(ARC_CENTER_X);

    expect(readCountdown()).toBe("12:00:00");
  });

  test.each([
    { actionName: "increment", text: "Preview of Tue 10:35" },
    { actionName: "decrement", text: "Preview of Tue 09:35" },
  ])("the $actionName action moves by 30 minutes", async ({ actionName, text }) => {
    await launchOnDevice();

    await performAccessibilityAction(TEST_IDS.main.arc, actionName);

    expect(screen.getByTestId(TEST_IDS.main.arc)).toHaveAccessibilityValue({ text });
  });

  test("the endPreview action returns to now", async () => {
    await launchOnDevice();
    await performAccessibilityAction(TEST_IDS.main.arc, "increment");

    await performAccessibilityAction(TEST_IDS.main.arc, "endPreview");

    expect(readCountdown()).toBe("13:55:00");
  });

  test("a preview ends when the app returns from the background", async () => {
    const device = await launchOnDevice();
    await performAccessibilityAction(TEST_IDS.main.arc, "increment");

    await suspendAndResume(device);

    expect(queryBadge()).toBeNull();
  });
});

// Formatters are cached per zone, so no earlier test of this file may use Kolkata.
test("regression: Kolkata is listed and right when Intl rejects Asia/Kolkata", async () => {
  const { DateTimeFormat } = Intl;
  const constructorSpy = vi
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation(function createFormat(locale, options) {
      if (options?.timeZone === "Asia/Kolkata") {
        throw new RangeError("Invalid time zone specified: Asia/Kolkata");
      }
      return new DateTimeFormat(locale, options);
    });
  onTestFinished(() => constructorSpy.mockRestore());
  await launchOnDevice();
  await press(TEST_IDS.main.destination);

  await pickCity(KOLKATA);

  expect(constructorSpy.mock.results).toContainEqual({
    type: "throw",
    value: expect.any(RangeError),
  });
  expect(readCountdown()).toBe("09:25:00");
});
