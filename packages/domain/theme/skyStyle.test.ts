import { expect, test } from "vitest";

import { getSkyStyle } from "./skyStyle";
import { THEME_IDS, THEMES } from "./themes";

test("only the dark themes other than High Contrast have stars", () => {
  const ids = THEME_IDS.filter((id) => getSkyStyle(THEMES[id]).hasStars);

  expect(ids).toEqual(["daylightGradient", "sunset", "nebula", "twilight", "minimalDark"]);
});

test("High Contrast has no glow", () => {
  expect(getSkyStyle(THEMES.highContrast)).toMatchObject({
    sunGlowColor: null,
    moonGlowColor: null,
  });
});
