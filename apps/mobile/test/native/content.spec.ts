import { describe, expect, test } from "vitest";

import { createSnapshot, NATIVE_LANGUAGES, runProbe } from "./nativeProbe";

const SNAPSHOT = createSnapshot();
const SNAPSHOT_JSON = JSON.stringify(SNAPSHOT);
const EVENING = "2027-03-16T17:00:00Z";

function patchSnapshot(fields: object): string {
  return JSON.stringify({ ...SNAPSHOT, ...fields });
}

describe.each(NATIVE_LANGUAGES)("%s", (language) => {
  test.each([
    ["an empty string", ""],
    ["truncated JSON", SNAPSHOT_JSON.slice(0, 20_000)],
    ["trailing text", `${SNAPSHOT_JSON}}`],
    ["an array", "[]"],
    ["a newer schemaVersion", patchSnapshot({ schemaVersion: 2 })],
    ["missing labels", patchSnapshot({ labels: {} })],
    ["a field of another type", patchSnapshot({ language: 7 })],
    ["an invalid color", patchSnapshot({ theme: { ...SNAPSHOT.theme, accent: "#amber!" } })],
    ["no frames", patchSnapshot({ theme: { ...SNAPSHOT.theme, frames: [] } })],
    ["too few offsets", patchSnapshot({ theme: { ...SNAPSHOT.theme, skyOffsets: [0, 1] } })],
    ["an unknown event kind", SNAPSHOT_JSON.replace('"kind":"sunset"', '"kind":"noon"')],
  ])("shows the countdown in the standard colors for %s", (_, snapshotJson) => {
    const { caption, marker, background, elapsedFraction } = runProbe(
      language,
      snapshotJson,
      EVENING,
    );

    expect({ caption, marker, background, elapsedFraction }).toEqual({
      caption: undefined,
      marker: undefined,
      background: ["#2d47a3", "#1b2a70"],
      elapsedFraction: 0.75,
    });
  });

  test.each([
    ["no events", { events: [] }],
    ["no moon samples", { moonSamples: [] }],
    ["a moonStepMs of 0", { moonStepMs: 0 }],
  ])("shows only the countdown for solar data with %s", (_, fields) => {
    const snapshotJson = patchSnapshot({ solar: { ...SNAPSHOT.solar, ...fields } });

    const { caption, marker, nextEvent } = runProbe(language, snapshotJson, EVENING);

    expect([caption, marker, nextEvent]).toEqual(["left today", undefined, undefined]);
  });

  test("ignores whitespace and unknown fields", () => {
    const snapshotJson = JSON.stringify({ ...SNAPSHOT, extra: [{}, -1e-7, null] }, null, 2);

    expect(runProbe(language, snapshotJson, EVENING).nextEvent?.value).toBe("18:12");
  });

  test("decodes string escapes", () => {
    const leftToday = 'a "b" \\ \n \u0001 🌙';
    const snapshotJson = patchSnapshot({ labels: { ...SNAPSHOT.labels, leftToday } });

    expect(runProbe(language, snapshotJson, EVENING).caption).toBe(leftToday);
  });

  test("keeps the theme and the language in another zone", () => {
    const snapshotJson = JSON.stringify(createSnapshot({ themeId: "midday", language: "de" }));

    const result = runProbe(language, snapshotJson, "2027-03-16T03:00:00Z", "Asia/Tokyo");

    expect(result).toMatchObject({
      caption: "heute übrig",
      foreground: "#0c2340",
      background: ["#74bdf7", "#fffaf0"],
    });
  });

  test("labels the sun with its share of daylight", () => {
    const { marker } = runProbe(language, SNAPSHOT_JSON, "2027-03-16T12:41:00Z");

    expect(marker?.accessibilityLabel).toBe("Sun marker, 62 percent of daylight");
  });

  test("labels the sun without a percentage during polar day", () => {
    const snapshotJson = JSON.stringify(createSnapshot({ coordinates: { lat: 78, lon: 16 } }));

    const { marker } = runProbe(language, snapshotJson, "2027-06-21T22:00:00Z");

    expect(marker?.accessibilityLabel).toBe("The sun is above the horizon");
  });

  test("labels the moon with its illumination", () => {
    const { marker } = runProbe(language, SNAPSHOT_JSON, "2027-03-16T23:00:00Z");

    expect(marker?.accessibilityLabel).toBe("Moon, 65 percent illuminated");
  });

  test("takes the marker's color from the theme", () => {
    const snapshotJson = JSON.stringify(createSnapshot({ themeId: "highContrast" }));

    expect(runProbe(language, snapshotJson, EVENING).marker?.color).toBe("#ffe100");
  });

  test("draws the sun at the top of the arc during polar day", () => {
    const snapshotJson = JSON.stringify(createSnapshot({ coordinates: { lat: 78, lon: 16 } }));

    const { marker } = runProbe(language, snapshotJson, "2027-06-21T22:00:00Z");

    expect(marker?.center).toEqual([expect.closeTo(180), expect.closeTo(76)]);
  });
});

test.each([
  ["with solar data", SNAPSHOT_JSON, "LARGE"],
  ["without a snapshot", "", "RING"],
])("Kotlin selects the layout from the size %s", (_, snapshotJson, largestLayout) => {
  expect(runProbe("Kotlin", snapshotJson, EVENING).layouts).toEqual({
    "150x150": "SMALL",
    "320x100": "SMALL",
    "320x150": "MEDIUM",
    "320x330": largestLayout,
  });
});
