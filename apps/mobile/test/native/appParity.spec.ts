import {
  type Coordinates,
  computeSolarDay,
  getDayBounds,
  getMoonState,
  getPaletteMinute,
  getSkyArc,
  getSkyColors,
  getSkyGradient,
  MINUTE_MS,
  type SkyArc,
  THEME_IDS,
  THEMES,
} from "@noonmark/domain";
import { describe, expect, test } from "vitest";

import { createSnapshot, measureMoon, NATIVE_LANGUAGES, runProbeBatch } from "./nativeProbe";

type Site = { timeZone: string; coordinates: Coordinates };

const WRITTEN_MS = Date.parse("2027-01-01T12:00:00Z");
const BERLIN: Site = { timeZone: "Europe/Berlin", coordinates: { lat: 52.52, lon: 13.41 } };
const TROMSO: Site = { timeZone: "Europe/Oslo", coordinates: { lat: 69.65, lon: 18.96 } };
const SITES: Site[] = [
  BERLIN,
  TROMSO,
  { timeZone: "Australia/Lord_Howe", coordinates: { lat: -31.55, lon: 159.08 } },
  { timeZone: "Antarctica/McMurdo", coordinates: { lat: -77.85, lon: 166.67 } },
];
// A step of 1,747 minutes visits every season and every time of day.
const INSTANTS_MS = Array.from(
  { length: 300 },
  (_, index) => WRITTEN_MS + index * 1747 * MINUTE_MS,
);

function getAppArc({ coordinates, timeZone }: Site, epochMs: number): SkyArc {
  const solarDay = computeSolarDay(coordinates, getDayBounds(epochMs, timeZone), timeZone);
  return getSkyArc(solarDay, epochMs);
}

function listRequests({ timeZone }: Site): { timeZone: string; epochMs: number }[] {
  return INSTANTS_MS.map((epochMs) => ({ timeZone, epochMs }));
}

describe.each(NATIVE_LANGUAGES)("%s over one year", (language) => {
  test.each(SITES)("places the marker as the app does in $timeZone", (site) => {
    const snapshot = createSnapshot({ ...site, nowMs: WRITTEN_MS });

    const results = runProbeBatch(language, JSON.stringify(snapshot), listRequests(site));

    expect(results.map(({ marker }) => [marker?.body, marker?.position])).toEqual(
      INSTANTS_MS.map((epochMs) => {
        const { body, position } = getAppArc(site, epochMs);
        return [body, expect.closeTo(position, 9)];
      }),
    );
  });

  test.each(THEME_IDS)("shows the app's %s sky of the nearest 10 palette minutes", (themeId) => {
    const snapshot = createSnapshot({ ...TROMSO, themeId, nowMs: WRITTEN_MS });
    const theme = THEMES[themeId];

    const results = runProbeBatch(language, JSON.stringify(snapshot), listRequests(TROMSO));

    expect(results.map(({ sky }) => sky)).toEqual(
      INSTANTS_MS.map((epochMs) => {
        const arc = getAppArc(TROMSO, epochMs);
        const minute = getPaletteMinute(theme, arc, epochMs, TROMSO.timeZone);
        const colors = getSkyColors(theme, (Math.round(minute / 10) * 10) % 1440);
        return getSkyGradient(colors).sky.map(({ color }) => color);
      }),
    );
  });

  test("draws the lit area of the moon within 4 percentage points of the app's", () => {
    const snapshot = createSnapshot({ ...BERLIN, nowMs: WRITTEN_MS });

    const results = runProbeBatch(language, JSON.stringify(snapshot), listRequests(BERLIN));

    const errors = INSTANTS_MS.flatMap((epochMs, index) => {
      const marker = results[index]?.marker;
      return marker?.body === "moon"
        ? Math.abs(measureMoon(marker.moonPoints).illumination - getMoonState(epochMs).illumination)
        : [];
    });
    expect(errors.length).toBeGreaterThan(100);
    expect(Math.max(...errors)).toBeLessThan(0.04);
  });
});
