import type { Place } from "@noonmark/domain";
import { screen } from "@testing-library/react-native";
import { describe, expect, test } from "vitest";

import { TEST_IDS } from "../../src/testing/testIds";
import type { FakeDevice, FakeDeviceOptions } from "../fakes/fakeDevice";
import {
  advanceTime,
  launchOnDevice,
  pickCity,
  press,
  pressButton,
  relaunchApp,
  typeQuery,
} from "../support/appDriver";
import { KOLKATA, MUNICH, PARIS, SEATTLE, TOKYO } from "../support/fixtures";
import { readArcTimes, readCountdown, readText } from "../support/queries";

const DEBOUNCE_MS = 300;
const OFFLINE_NOTICE = "Offline: showing built-in cities";

const PARIS_TEXAS: Place = {
  id: "4717560",
  name: "Paris",
  country: "United States",
  region: "Texas",
  lat: 33.66,
  lon: -95.56,
  tz: "America/Chicago",
  source: "geocoder",
};

async function launchIntoPicker(options?: FakeDeviceOptions): Promise<FakeDevice> {
  const device = await launchOnDevice(options);
  await press(TEST_IDS.main.destination);
  return device;
}

async function searchOnline(device: FakeDevice, query: string): Promise<void> {
  await typeQuery(query);
  await advanceTime(device, DEBOUNCE_MS);
}

function listRows(): string[] {
  return screen.queryAllByTestId(/^places\.row\./).map(readText);
}

function listQueries({ geocoder }: FakeDevice): string[] {
  return geocoder.requests.map(({ query }) => query);
}

describe("geocoder requests", () => {
  test("start 300 ms after the last keystroke", async () => {
    const device = await launchIntoPicker();
    await typeQuery("Pa");
    await advanceTime(device, 299);
    await typeQuery("Par");
    await advanceTime(device, 299);
    expect(listQueries(device)).toEqual([]);

    await advanceTime(device, 1);

    expect(listQueries(device)).toEqual(["Par"]);
  });

  test("need two characters, while the catalog answers from one", async () => {
    const device = await launchIntoPicker();

    await searchOnline(device, "P");
    expect(listRows()).not.toEqual([]);
    await searchOnline(device, "Pa");

    expect(listQueries(device)).toEqual(["Pa"]);
  });

  test("are aborted when superseded", async () => {
    const device = await launchIntoPicker();

    await searchOnline(device, "Par");
    await searchOnline(device, "Pari");

    expect(device.geocoder.requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  });

  test("are aborted when the picker closes", async () => {
    const device = await launchIntoPicker();
    await searchOnline(device, "Par");

    await press(TEST_IDS.navigation.back);

    expect(device.geocoder.requests[0]?.signal.aborted).toBe(true);
  });

  test("carry the app's language", async () => {
    const device = await launchIntoPicker({ settings: { language: "fr" } });

    await searchOnline(device, "Par");

    expect(device.geocoder.requests).toMatchObject([{ query: "Par", language: "fr" }]);
  });
});

describe("search states", () => {
  test("an empty query suggests cities with their time and offset", async () => {
    await launchIntoPicker();

    expect(screen.getByText("Suggested")).toBeOnTheScreen();
    expect(listRows()).toContain("TokyoJapan18:05UTC+9");
  });

  test("catalog results appear while the geocoder is pending", async () => {
    await launchIntoPicker();

    await typeQuery("Par");

    expect(screen.getByText("Searching online…")).toBeOnTheScreen();
    expect(listRows()[0]).toBe("ParisFrance10:05UTC+1");
  });

  test("geocoder results follow the catalog's, without duplicates", async () => {
    const device = await launchIntoPicker();
    device.geocoder.places = [PARIS_TEXAS, { ...PARIS, source: "geocoder" }];

    await searchOnline(device, "Paris");

    expect(listRows()).toEqual(["ParisFrance10:05UTC+1", "ParisUnited States04:05UTC−5"]);
  });

  test("no match says what to try", async () => {
    const device = await launchIntoPicker();

    await searchOnline(device, "Qqxz");

    expect(screen.getByText("No cities found")).toBeOnTheScreen();
  });

  test("acceptance 10: offline, Par gives catalog results and the notice, and no error", async () => {
    const device = await launchIntoPicker();
    device.geocoder.isOffline = true;

    await searchOnline(device, "Par");

    expect(listRows()[0]).toMatch(/^ParisFrance/);
    expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByText(/error|fail|wrong/i)).toBeNull();
  });

  test("the offline notice ends with the next reply", async () => {
    const device = await launchIntoPicker();
    device.geocoder.isOffline = true;
    await searchOnline(device, "Par");

    device.geocoder.isOffline = false;
    await searchOnline(device, "Pari");

    expect(screen.queryByText(OFFLINE_NOTICE)).toBeNull();
  });

  test("cities with the same name and country show their region", async () => {
    await launchIntoPicker();

    await typeQuery("Portland");

    expect(screen.getByText("Oregon, United States")).toBeOnTheScreen();
    expect(screen.getByText("Maine, United States")).toBeOnTheScreen();
  });

  test.each([
    { query: "  sAO   paulo ", city: "São Paulo" },
    { query: "ＴＯＫＹＯ", city: "Tokyo" },
    { query: "ぱり", city: "Paris" },
    { query: "Bombay", city: "Mumbai" },
    { query: "London, Can", city: "LondonCanada" },
  ])("$query finds $city first", async ({ query, city }) => {
    await launchIntoPicker();

    await typeQuery(query);

    expect(listRows()[0]).toMatch(new RegExp(`^${city}`));
  });

  test.each(["(*[\\", "🌍🌍", "x".repeat(100)])("%s finds no city", async (query) => {
    const device = await launchIntoPicker();

    await searchOnline(device, query);

    expect(screen.getByText("No cities found")).toBeOnTheScreen();
  });

  test("input is limited to 100 characters", async () => {
    await launchIntoPicker();

    expect(screen.getByTestId(TEST_IDS.places.search)).toHaveProp("maxLength", 100);
  });

  test("regression: Kathmandu's offset keeps its minutes", async () => {
    await launchIntoPicker();

    await typeQuery("Kathmandu");

    expect(listRows()).toEqual(["KathmanduNepal14:50UTC+5:45"]);
  });
});

describe("destination", () => {
  test("acceptance 4: Main follows the sun and the midnight of a city at UTC+5:30", async () => {
    await launchIntoPicker();

    await pickCity(KOLKATA);

    expect(screen.getByText("Kolkata · UTC+5:30")).toBeOnTheScreen();
    expect(readArcTimes()).toEqual(["05:45", "17:46"]);
    expect(readCountdown()).toBe("09:25:00");
    expect(screen.getByText("left in Kolkata · Tue 14:35")).toBeOnTheScreen();
  });

  test.each([
    { button: "Use local time", countdown: "13:55:00" },
    { button: "Cancel", countdown: "05:55:00" },
  ])("$button in the chip's dialog leaves $countdown", async ({ button, countdown }) => {
    await launchOnDevice({ settings: { destination: TOKYO } });
    await press(TEST_IDS.main.destinationChip);

    await pressButton(button);

    expect(screen.queryByText("Back to your local time?")).toBeNull();
    expect(readCountdown()).toBe(countdown);
  });

  test("Use my local time clears it", async () => {
    await launchIntoPicker({ settings: { destination: TOKYO } });

    await pressButton("Use my local time");

    expect(readCountdown()).toBe("13:55:00");
  });

  test("a saved catalog city follows the app's language", async () => {
    await launchOnDevice({ settings: { destination: MUNICH, language: "de" } });

    expect(screen.getByText("München · UTC+1")).toBeOnTheScreen();
  });

  test("an unusable stored zone falls back to local time", async () => {
    await launchOnDevice({ settings: { destination: { ...PARIS_TEXAS, tz: "Mars/Olympus" } } });

    expect(readCountdown()).toBe("13:55:00");
  });
});

describe("recent destinations", () => {
  const settings = { recentDestinations: [TOKYO, SEATTLE, PARIS] };

  test("show their time and the difference from here", async () => {
    await launchIntoPicker({ settings });

    expect(listRows().slice(0, 3)).toEqual([
      "TokyoJapan18:058 h ahead",
      "SeattleUnited States02:058 h behind",
      "ParisFrance10:05Same time",
    ]);
  });

  test("switch the city in two taps", async () => {
    await launchOnDevice({ settings });

    await press(TEST_IDS.main.destination);
    await press(TEST_IDS.places.row(SEATTLE.id));

    expect(readCountdown()).toBe("21:55:00");
  });

  test("keep the last five, newest first", async () => {
    await launchIntoPicker({
      settings: { recentDestinations: [TOKYO, SEATTLE, PARIS, MUNICH, PARIS_TEXAS] },
    });

    await pickCity(KOLKATA);
    await press(TEST_IDS.main.destination);

    const removeButtons = screen.getAllByLabelText(/^Remove /);
    expect(removeButtons).toHaveLength(5);
    expect(removeButtons[0]).toHaveAccessibleName(/Kolkata/);
    expect(screen.queryByTestId(TEST_IDS.places.row(PARIS_TEXAS.id))).toBeNull();
  });

  test("stay removed after a relaunch", async () => {
    const device = await launchIntoPicker({ settings });

    await pressButton("Remove Seattle from recent cities");
    await relaunchApp(device);
    await press(TEST_IDS.main.destination);

    expect(screen.getAllByLabelText(/^Remove /)).toHaveLength(2);
    expect(screen.queryByText("Seattle")).toBeNull();
  });
});
