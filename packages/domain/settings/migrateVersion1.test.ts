import { describe, expect, test } from "vitest";

import version1Record from "../test/fixtures/settings_v1.json";
import { parseSettings, parseStoredSettings } from "./parseSettings";
import { DEFAULT_SETTINGS, type Settings } from "./settings";

function migrateFields(fields: Record<string, unknown>): Settings {
  return parseSettings(JSON.stringify({ schemaVersion: 1, ...fields }));
}

describe("version 1 migration", () => {
  test("preserves every setting of a full record", () => {
    expect(migrateFields(version1Record)).toEqual({
      ...DEFAULT_SETTINGS,
      schemaVersion: 2,
      onboardingCompleted: true,
      progressStyle: "matrix",
      countdownMode: "elapsed",
      themeId: "minimalDark",
      language: "es",
      liveActivityEnabled: true,
      destination: {
        id: "1275004",
        name: "Kolkata",
        country: "India",
        lat: 22.56263,
        lon: 88.36304,
        tz: "Asia/Kolkata",
        source: "catalog",
      },
      alerts: [
        { event: "sunrise", enabled: true, offsetMinutes: -15, scheduledIds: [] },
        { event: "sunset", enabled: false, offsetMinutes: 0, scheduledIds: [] },
      ],
    });
  });

  test("returns a record to write that has no version 1 key", () => {
    const { settings, record, isMigrated } = parseStoredSettings(JSON.stringify(version1Record));

    expect({ record, isMigrated }).toStrictEqual({ record: settings, isMigrated: true });
  });

  test("completes onboarding and uses the defaults for an empty record", () => {
    expect(migrateFields({})).toEqual({ ...DEFAULT_SETTINGS, onboardingCompleted: true });
  });

  test.each([
    [{ style: "capsule" }, { progressStyle: "bar" }],
    [{ style: "ring" }, { progressStyle: "ring" }],
    [{ style: "spiral" }, { progressStyle: "ring" }],
    [{ showElapsed: false }, { countdownMode: "remaining" }],
    [{ theme: "high_contrast" }, { themeId: "highContrast" }],
    [{ theme: "nebula" }, { themeId: "nebula" }],
    [{ theme: "neon_pink" }, { themeId: "daylightGradient" }],
    [{ locale: null }, { language: "system" }],
    [{ locale: "pt" }, { language: "system" }],
    [{ destinationCity: { name: "Kolkata" } }, { destination: null }],
  ])("maps %j to %j", (fields, expected) => {
    expect(migrateFields(fields)).toMatchObject(expected);
  });

  test.each([
    { minutes: 0, expected: { enabled: true, offsetMinutes: 0 } },
    { minutes: 120, expected: { enabled: true, offsetMinutes: 120 } },
    { minutes: 500, expected: { enabled: true, offsetMinutes: 0 } },
    { minutes: "15", expected: { enabled: false, offsetMinutes: 0 } },
  ])("maps sunsetAlertMinutes $minutes to $expected", ({ minutes, expected }) => {
    expect(migrateFields({ sunsetAlertMinutes: minutes }).alerts[1]).toMatchObject(expected);
  });

  test("keeps the name of a destination that is not in the catalog", () => {
    const destinationCity = {
      name: "Hallstatt",
      country: "Austria",
      latitude: 47.56,
      longitude: 13.65,
      timezone: "Europe/Vienna",
    };

    expect(migrateFields({ destinationCity }).destination).toMatchObject({
      name: "Hallstatt",
      tz: "Europe/Vienna",
      source: "geocoder",
    });
  });
});
