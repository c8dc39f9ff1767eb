import { expect, test } from "vitest";

import { getDayBounds } from "../day/dayBounds";
import { getDayProgress } from "../day/dayProgress";
import { LANGUAGES } from "../settings/language";
import { WIDGET_CASES } from "../test/widgetCases";
import { THEME_IDS } from "../theme/themes";
import type { WidgetLabels } from "./widgetLabels";
import { buildWidgetSnapshot, type WidgetSnapshot } from "./widgetSnapshot";

const LABELS: WidgetLabels = {
  leftToday: "left today",
  sunrise: "Sunrise",
  sunset: "Sunset",
  noSunriseToday: "No sunrise today",
  noSunsetToday: "No sunset today",
  sunPosition: "Sun marker, {{percent}} percent of daylight",
  fixedSun: "The sun is above the horizon",
  moonIllumination: "Moon, {{percent}} percent illuminated",
  dayEnded: "The day has ended",
  openToRestart: "Open Noonmark to start today’s countdown.",
  notificationChannel: "Live countdown",
  notificationTitle: "Time left today",
  stop: "Stop",
};

function createSnapshot(
  overrides: Partial<Parameters<typeof buildWidgetSnapshot>[0]> = {},
): WidgetSnapshot {
  return buildWidgetSnapshot({
    nowMs: Date.parse("2027-03-16T09:00:00Z"),
    timeZone: "Europe/Berlin",
    coordinates: { lat: 52.52, lon: 13.41 },
    themeId: "daylightGradient",
    language: "en",
    uses24HourClock: true,
    labels: LABELS,
    ...overrides,
  });
}

test("the snapshot has a version and today's sunrise and sunset", () => {
  expect(createSnapshot({ themeId: "nebula", language: "fr" })).toMatchObject({
    schemaVersion: 1,
    writtenAt: "2027-03-16T09:00:00.000Z",
    sunrise: expect.stringMatching(/^2027-03-16T05:19/),
    sunset: expect.stringMatching(/^2027-03-16T17:11/),
    themeId: "nebula",
    language: "fr",
  });
});

test("the snapshot has no solar data without a location", () => {
  expect(createSnapshot({ coordinates: null })).toMatchObject({
    sunrise: null,
    sunset: null,
    solar: null,
  });
});

test("the solar data covers 366 civil days", () => {
  expect(createSnapshot().solar).toMatchObject({
    startMs: Date.parse("2027-03-16T00:00:00+01:00"),
    endMs: Date.parse("2028-03-16T00:00:00+01:00"),
  });
});

test("the events include a neighbor on each side of the 366 days", () => {
  expect(createSnapshot().solar?.events).toHaveLength(734);
});

test("the first event during polar night is the last sunset", () => {
  const { solar } = createSnapshot({
    nowMs: Date.parse("2027-12-21T11:00:00Z"),
    timeZone: "Europe/Oslo",
    coordinates: { lat: 69.65, lon: 18.96 },
  });

  expect(solar?.events[0]).toEqual({
    kind: "sunset",
    epochMs: expect.closeTo(Date.parse("2027-11-27T10:50:00Z"), -5),
  });
});

test("the solar data lists the aliases of the zone", () => {
  expect(createSnapshot({ timeZone: "Asia/Calcutta" }).solar?.timeZoneNames).toEqual([
    "Asia/Calcutta",
    "Asia/Kolkata",
  ]);
});

test.each([
  { lat: 52.52, expected: 50 },
  { lat: -33.87, expected: -50 },
])("the first-quarter moon sample is $expected at lat $lat", ({ lat, expected }) => {
  const { solar } = createSnapshot({
    nowMs: Date.parse("2027-01-15T21:00:00Z"),
    timeZone: "Asia/Dubai",
    coordinates: { lat, lon: 55 },
  });

  expect(solar?.moonSamples[0]).toBe(expected);
});

test("the frame at minute 360 has the theme's sunrise colors", () => {
  const frame = createSnapshot().theme.frames[36];

  expect([frame?.sky[0], frame?.sky[4], frame?.ground[2]]).toEqual([
    "#2b3a80",
    "#ffa070",
    "#221c52",
  ]);
});

test.each(LANGUAGES)("the 12-hour pattern of %s has a day period", (language) => {
  expect(createSnapshot({ language, uses24HourClock: false }).patterns.time).toContain("a");
});

test("the snapshot contains no coordinates", () => {
  expect(JSON.stringify(createSnapshot())).not.toMatch(/52\.52|13\.41|"lat"|"lon"/);
});

test.each(THEME_IDS)("the %s snapshot is smaller than 64 KB", (themeId) => {
  expect(Buffer.byteLength(JSON.stringify(createSnapshot({ themeId })))).toBeLessThan(64_000);
});

test.each(WIDGET_CASES)("the app agrees on the remaining time: $name", (widgetCase) => {
  const viewedMs = Date.parse(widgetCase.viewedAt);

  const progress = getDayProgress(viewedMs, getDayBounds(viewedMs, widgetCase.viewedTimeZone));

  expect(progress.remainingSeconds).toBe(widgetCase.expected.remainingSeconds);
});

test.each(WIDGET_CASES.filter(({ expected }) => expected.sky))(
  "the snapshot has the next event within 50 s: $name",
  ({ writtenAt, viewedAt, timeZone, coordinates, expected }) => {
    const { solar } = createSnapshot({ nowMs: Date.parse(writtenAt), timeZone, coordinates });

    const nextEvent = solar?.events.find(({ epochMs }) => epochMs > Date.parse(viewedAt));

    expect(nextEvent?.epochMs).toBeCloseTo(Date.parse(expected.sky?.nextEventAt ?? ""), -5);
  },
);
