import { SECOND_MS } from "@noonmark/domain";
import { MESSAGES } from "@noonmark/i18n";
import { fireEvent, screen } from "@testing-library/react-native";
import { describe, expect, test } from "vitest";

import { TEST_IDS } from "../../src/testing/testIds";
import type { FakeDevice, FakeDeviceOptions } from "../fakes/fakeDevice";
import {
  advanceTime,
  launchOnDevice,
  launchWithLocationDenied,
  perform,
  performAccessibilityAction,
  press,
  pressButton,
  relaunchApp,
} from "../support/appDriver";
import { PARIS, TOKYO, TROMSO_DEVICE } from "../support/fixtures";
import { longPressArc, pan, tapArc } from "../support/gestures";
import { readText } from "../support/queries";

const NIGHT = "2027-03-16T21:00:00Z";

function readFact(): string {
  return readText(screen.getByTestId(TEST_IDS.facts.text));
}

/** Opens the sheet and presses Next until `factCount` facts have been shown. */
async function collectFacts(factCount: number): Promise<string[]> {
  await longPressArc();
  const facts = [readFact()];
  while (facts.length < factCount) {
    await press(TEST_IDS.facts.next);
    facts.push(readFact());
  }
  return facts;
}

async function launchIntoDetails(options?: FakeDeviceOptions): Promise<FakeDevice> {
  const device = await launchOnDevice(options);
  await tapArc();
  return device;
}

function readEventRow(kind: string): string {
  return readText(screen.getByTestId(TEST_IDS.details.event(kind)));
}

describe("fun facts", () => {
  test("acceptance 7: a long press and 14 presses of Next show 15 distinct Spanish solar facts", async () => {
    await launchOnDevice({ settings: { language: "es" } });

    const facts = await collectFacts(15);

    expect(new Set(facts).size).toBe(15);
    expect(new Set(facts)).toEqual(new Set(Object.values(MESSAGES.es.facts.solar)));
  });

  test("a relaunch continues with the facts not yet shown", async () => {
    const device = await launchOnDevice();
    const earlierFacts = await collectFacts(8);

    await relaunchApp(device);
    const laterFacts = await collectFacts(7);

    expect(new Set([...earlierFacts, ...laterFacts]).size).toBe(15);
  });

  test("a new round starts after the fifteenth fact, with another fact", async () => {
    await launchOnDevice();

    const facts = await collectFacts(16);

    expect(screen.getByText("1 of 15")).toBeOnTheScreen();
    expect(facts[15]).not.toBe(facts[14]);
  });

  test.each([
    { name: "at night", options: { now: NIGHT }, kind: "lunar" },
    {
      name: "at 05:59 without a location",
      options: { now: "2027-03-16T04:59:00Z", position: null },
      kind: "lunar",
    },
    {
      name: "at 06:00 without a location",
      options: { now: "2027-03-16T05:00:00Z", position: null },
      kind: "solar",
    },
    {
      name: "at 18:00 without a location",
      options: { now: "2027-03-16T17:00:00Z", position: null },
      kind: "lunar",
    },
  ] as const)("the fact is $kind $name", async ({ options, kind }) => {
    await launchOnDevice(options);

    await longPressArc();

    expect(Object.values(MESSAGES.en.facts[kind])).toContain(readFact());
  });

  test("the openFact action opens the sheet", async () => {
    await launchOnDevice();

    await performAccessibilityAction(TEST_IDS.main.arc, "openFact");

    expect(screen.getByText("About the Sun")).toBeOnTheScreen();
  });

  test("a swipe down closes the sheet", async () => {
    await launchOnDevice();
    await longPressArc();

    await pan(TEST_IDS.sheet.handle, { translationY: 200 });

    expect(screen.queryByTestId(TEST_IDS.facts.text)).toBeNull();
  });

  test("a short swipe down leaves the sheet open", async () => {
    await launchOnDevice();
    await longPressArc();

    await pan(TEST_IDS.sheet.handle, { translationY: 30 });

    expect(screen.getByTestId(TEST_IDS.facts.text)).toBeOnTheScreen();
  });
});

describe("day details", () => {
  test("Berlin lists the day's events and marks the next one", async () => {
    await launchIntoDetails();

    expect(readEventRow("firstLight")).toBe("First light05:45");
    expect(readEventRow("sunrise")).toBe("Sunrise06:19");
    expect(readEventRow("morningGoldenHour")).toMatch(/07:04$/);
    expect(readEventRow("solarNoon")).toBe("Solar noonNext12:15");
    expect(readEventRow("eveningGoldenHour")).toMatch(/^Golden hour17:27/);
    expect(readEventRow("sunset")).toBe("Sunset18:12");
    expect(readEventRow("lastLight")).toBe("Last light18:46");
  });

  test("Berlin shows the length of daylight and its change", async () => {
    await launchIntoDetails();

    expect(screen.getByText("11 h 53 min")).toBeOnTheScreen();
    expect(screen.getByText("of daylight, 4 min more than yesterday")).toBeOnTheScreen();
  });

  test("the change is in seconds near a solstice", async () => {
    await launchIntoDetails({ now: "2027-06-19T10:00:00Z" });

    expect(screen.getByText(/^of daylight, \d+ s more than yesterday$/)).toBeOnTheScreen();
  });

  test("Berlin shows the moon's phase, rise, set and next full moon", async () => {
    await launchIntoDetails();

    expect(screen.getByText("First quarter, 58% lit")).toBeOnTheScreen();
    expect(screen.getByText(/^Rises 10:0[6-8] · Sets 03:2[3-5]$/)).toBeOnTheScreen();
    expect(screen.getByText("Full on 22 March")).toBeOnTheScreen();
  });

  test.each([
    { name: "polar day", now: "2027-06-21T10:00:00Z", daylight: "24 h" },
    { name: "polar night", now: "2027-12-21T11:00:00Z", daylight: "0 min" },
  ])("$name has $daylight of daylight and no sunrise or sunset", async ({ now, daylight }) => {
    await launchIntoDetails({ ...TROMSO_DEVICE, now });

    expect(screen.getByText(daylight)).toBeOnTheScreen();
    expect(readEventRow("sunrise")).toBe("SunriseDoes not occur");
    expect(readEventRow("sunset")).toBe("SunsetDoes not occur");
  });

  test("a date with two sunsets lists both", async () => {
    // Tromsø's first sunset after polar day is at 00:17 on 27 July.
    await launchIntoDetails({ ...TROMSO_DEVICE, now: "2027-07-27T10:00:00Z" });
    await pressButton("Next day");

    expect(readEventRow("sunset")).toMatch(/^Sunset00:0\d · 23:5\d$/);
  });

  test.each([
    { button: "Next day", sunset: "Sunset18:14" },
    { button: "Previous day", sunset: "Sunset18:10" },
  ])("$button shows that date's events", async ({ button, sunset }) => {
    await launchIntoDetails();

    await pressButton(button);

    expect(readEventRow("sunset")).toBe(sunset);
  });

  test("Back to today returns from another date", async () => {
    await launchIntoDetails();
    await pressButton("Next day");

    await pressButton(/Back to today/);

    expect(readEventRow("sunset")).toBe("Sunset18:12");
  });

  test("the sheet opens before the chart is computed", async () => {
    const device = await launchIntoDetails();
    expect(screen.getByTestId(TEST_IDS.details.chart)).toHaveAccessibleName("Drawing the year…");

    await advanceTime(device, SECOND_MS);

    expect(screen.getByTestId(TEST_IDS.details.chart)).toHaveAccessibleName(
      /through 2027\. The solstice on 21 June has 16 hours 50 minutes of daylight\./,
    );
  });

  test.each([
    { x: -10, date: /^Friday,? 1 January/ },
    { x: 175, date: /^Friday,? 2 July/ },
    { x: 500, date: /^Friday,? 31 December/ },
  ])("a drag to x = $x on a 350-point chart selects $date", async ({ x, date }) => {
    await launchIntoDetails();
    await perform(() =>
      fireEvent(screen.getByTestId(TEST_IDS.details.chart), "layout", {
        nativeEvent: { layout: { width: 350 } },
      }),
    );

    await pan(TEST_IDS.details.chart, { x });

    expect(screen.getByTestId(TEST_IDS.details.chart)).toHaveAccessibilityValue({ text: date });
  });

  test("the chart's increment action moves by a week", async () => {
    await launchIntoDetails();

    await performAccessibilityAction(TEST_IDS.details.chart, "increment");

    expect(screen.getByTestId(TEST_IDS.details.chart)).toHaveAccessibilityValue({
      text: /23 March/,
    });
  });

  test.each([
    { options: {}, source: "Your location" },
    { options: { settings: { destination: TOKYO } }, source: "Tokyo · Destination" },
    {
      options: { position: null, settings: { manualSolarPlace: PARIS } },
      source: "Paris · City for sun times",
    },
    {
      options: {
        position: null,
        settings: { lastKnownLocation: { lat: 52.52, lon: 13.41, at: "2027-03-15T09:00:00.000Z" } },
      },
      source: "Your last known location",
    },
  ])("the location source reads $source", async ({ options, source }) => {
    await launchIntoDetails(options);

    expect(screen.getByText(source)).toBeOnTheScreen();
  });

  test("without a location the sheet says so", async () => {
    await launchWithLocationDenied();

    await performAccessibilityAction(TEST_IDS.main.arc, "activate");

    expect(screen.getByText("No location yet")).toBeOnTheScreen();
  });

  test("the Fun fact button shows a fact", async () => {
    await launchIntoDetails();

    await press(TEST_IDS.details.funFact);

    expect(screen.getByText("About the Sun")).toBeOnTheScreen();
  });
});
