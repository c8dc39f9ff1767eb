import { describe, expect, test } from "vitest";

import { CUSTOM_SETTINGS } from "../test/customSettings";
import { createPlace } from "../test/locations";
import { parseSettings, parseStoredSettings } from "./parseSettings";
import { DEFAULT_SETTINGS, type Settings } from "./settings";

function createStoredJson(fields: Record<string, unknown>): string {
  return JSON.stringify({ ...CUSTOM_SETTINGS, ...fields });
}

function parseWith(fields: Record<string, unknown>): Settings {
  return parseSettings(createStoredJson(fields));
}

describe("parseSettings", () => {
  test("returns the defaults on a fresh install", () => {
    expect(parseSettings(null)).toMatchObject({
      schemaVersion: 2,
      onboardingCompleted: false,
      progressStyle: "ring",
      countdownMode: "remaining",
      themeId: "daylightGradient",
      language: "system",
      liveActivityEnabled: false,
      destination: null,
    });
  });

  test.each(["", '{"themeId":"neb', "null", "[]", "42", '"ring"'])(
    "returns the defaults for the stored text '%s'",
    (storedJson) => {
      expect(parseSettings(storedJson)).toEqual(DEFAULT_SETTINGS);
    },
  );

  test("loads a valid record unchanged", () => {
    expect(parseWith({})).toEqual(CUSTOM_SETTINGS);
  });

  test("loads a version 2 record without recentDestinations whole", () => {
    expect(parseWith({ recentDestinations: undefined })).toEqual({
      ...CUSTOM_SETTINGS,
      recentDestinations: [],
    });
  });

  test.each([
    ["schemaVersion", "two"],
    ["progressStyle", "spiral"],
    ["themeId", "constructor"],
    ["language", "pt"],
    ["liveActivityEnabled", "true"],
    ["destination", createPlace({ lat: 91 })],
    ["manualSolarPlace", createPlace({ lon: -181 })],
    ["lastKnownLocation", { lat: 1, lon: 2, at: "yesterday" }],
    ["factCursor", []],
    ["alerts", "on"],
  ] as const)("resets only an invalid %s", (key, value) => {
    expect(parseWith({ [key]: value })).toEqual({
      ...CUSTOM_SETTINGS,
      [key]: DEFAULT_SETTINGS[key],
    });
  });

  test("drops only the invalid recent destinations", () => {
    const recentDestinations = [null, createPlace({ tz: "" }), createPlace()];

    expect(parseWith({ recentDestinations }).recentDestinations).toEqual([createPlace()]);
  });

  test("keeps the first five recent destinations", () => {
    const recentDestinations = [..."abcdef"].map((id) => createPlace({ id }));

    expect(parseWith({ recentDestinations }).recentDestinations).toEqual(
      recentDestinations.slice(0, 5),
    );
  });

  test("drops repeated and unknown fact IDs", () => {
    const factCursor = { solar: [3, 3, 15, -1, 1.5, "2", 0], lunar: [] };

    expect(parseWith({ factCursor }).factCursor.solar).toEqual([3, 0]);
  });

  test("keeps one fact list when the other is missing", () => {
    expect(parseWith({ factCursor: { lunar: [4] } }).factCursor).toEqual({ solar: [], lunar: [4] });
  });

  test.each([7, 125, -125, null])(
    "keeps an alert enabled when its offset is %s",
    (offsetMinutes) => {
      const alerts = [{ event: "sunrise", enabled: true, offsetMinutes }];

      expect(parseWith({ alerts }).alerts[0]).toEqual({
        event: "sunrise",
        enabled: true,
        offsetMinutes: 0,
        scheduledIds: [],
      });
    },
  );

  test("restores a missing alert rule and keeps the other", () => {
    const sunsetRule = CUSTOM_SETTINGS.alerts[1];

    expect(parseWith({ alerts: [sunsetRule] }).alerts).toEqual([
      DEFAULT_SETTINGS.alerts[0],
      sunsetRule,
    ]);
  });
});

describe("parseStoredSettings", () => {
  const newerFields = { schemaVersion: 3, themeId: "aurora", hapticsLevel: { value: 2 } };

  test("keeps the version, fields and values of a newer version in the record", () => {
    expect(parseStoredSettings(createStoredJson(newerFields)).record).toEqual({
      ...CUSTOM_SETTINGS,
      ...newerFields,
    });
  });

  test("runs on the default for a value that only a newer version knows", () => {
    expect(parseStoredSettings(createStoredJson(newerFields)).settings).toEqual({
      ...CUSTOM_SETTINGS,
      schemaVersion: 3,
      themeId: "daylightGradient",
    });
  });

  test("replaces an invalid value of the current version in the record", () => {
    expect(parseStoredSettings(createStoredJson({ themeId: 7 })).record.themeId).toBe(
      "daylightGradient",
    );
  });

  test("does not report a current record as migrated", () => {
    expect(parseStoredSettings(createStoredJson({})).isMigrated).toBe(false);
  });
});
