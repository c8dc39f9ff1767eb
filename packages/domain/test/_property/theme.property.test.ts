import fc from "fast-check";
import { expect, test } from "vitest";

import { getDayBounds } from "../../day/dayBounds";
import { getPaletteMinute } from "../../theme/paletteMinute";
import { getSkyColors } from "../../theme/skyGradient";
import { type SkyColors, THEMES, type Theme } from "../../theme/themes";
import { getColorDistance } from "../colorDistance";
import { computeSkyArcAt, computeSolarDayAt, type TestLocation } from "../locations";
import {
  assertProperty,
  instantArbitrary,
  locationArbitrary,
  timeZoneArbitrary,
} from "./arbitraries";

// Rounding alone can change a channel by 1.
const MAX_COLOR_DISTANCE = 1;

const themeArbitrary = fc.constantFrom(...Object.values(THEMES));

function computeSkyColors(theme: Theme, location: TestLocation, nowMs: number): SkyColors {
  const arc = computeSkyArcAt(location, nowMs);
  return getSkyColors(theme, getPaletteMinute(theme, arc, nowMs, location.tz));
}

function getColorJump(theme: Theme, location: TestLocation, epochMs: number): number {
  return getColorDistance(
    computeSkyColors(theme, location, epochMs - 1),
    computeSkyColors(theme, location, epochMs),
  );
}

test("colors have no jump at midnight", () => {
  assertProperty(
    fc.property(themeArbitrary, locationArbitrary, instantArbitrary, (theme, location, nowMs) => {
      const midnightMs = getDayBounds(nowMs, location.tz).endMs;

      expect(getColorJump(theme, location, midnightMs)).toBeLessThanOrEqual(MAX_COLOR_DISTANCE);
    }),
    100,
  );
});

test("colors have no jump at midnight without a location", () => {
  assertProperty(
    fc.property(themeArbitrary, timeZoneArbitrary, instantArbitrary, (theme, timeZone, nowMs) => {
      const midnightMs = getDayBounds(nowMs, timeZone).endMs;
      const [before, after] = [midnightMs - 1, midnightMs].map((epochMs) =>
        getSkyColors(theme, getPaletteMinute(theme, null, epochMs, timeZone)),
      );

      expect(getColorDistance(before, after)).toBeLessThanOrEqual(MAX_COLOR_DISTANCE);
    }),
    200,
  );
});

test("colors have no jump at a sunrise or sunset", () => {
  assertProperty(
    fc.property(themeArbitrary, locationArbitrary, instantArbitrary, (theme, location, nowMs) => {
      const eventMs = computeSolarDayAt(location, nowMs).nextEvent.epochMs;

      expect(getColorJump(theme, location, eventMs)).toBeLessThanOrEqual(MAX_COLOR_DISTANCE);
    }),
    100,
  );
});
