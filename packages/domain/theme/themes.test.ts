import { describe, expect, test } from "vitest";

import { getColorDistance } from "../test/colorDistance";
import { getContrastRatio } from "../test/contrastRatio";
import { mixColors } from "./color";
import { getSkyColors, getSkyGradient } from "./skyGradient";
import { getSkyStyle } from "./skyStyle";
import { THEME_IDS, THEMES } from "./themes";

const MINUTES = [...Array(1440).keys()];

// Text is drawn on the top third of the sky, which ends just above the stop at this offset.
const SKY_TEXT_MAX_OFFSET = 0.34;

test("exactly four themes are solar-aware", () => {
  const ids = THEME_IDS.filter((id) => THEMES[id].solarAware);

  expect(ids).toEqual(["daylightGradient", "sunset", "dawn", "twilight"]);
});

describe.each(THEME_IDS)("%s", (id) => {
  const theme = THEMES[id];
  const minContrastRatio = id === "highContrast" ? 7 : 4.5;
  const gradients = MINUTES.map((minute) => getSkyGradient(getSkyColors(theme, minute)));
  const stopsByArea = {
    sky: gradients.flatMap(({ sky }) => sky.filter(({ offset }) => offset <= SKY_TEXT_MAX_OFFSET)),
    ground: gradients.flatMap(({ ground }) => ground),
  };

  const { secondaryTextOpacity } = getSkyStyle(theme);

  // The header is the only text on the sky, and it uses the foreground alone.
  test.each([
    { area: "sky", role: "foreground", color: theme.foreground, opacity: 1 },
    { area: "ground", role: "foreground", color: theme.foreground, opacity: 1 },
    { area: "ground", role: "secondary", color: theme.foreground, opacity: secondaryTextOpacity },
    { area: "ground", role: "accent", color: theme.accent, opacity: 1 },
  ] as const)(
    `$role text on the $area has ${minContrastRatio}:1 contrast at every minute`,
    ({ area, color, opacity }) => {
      const ratios = stopsByArea[area].map(({ color: background }) =>
        getContrastRatio(mixColors(background, color, opacity), background),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(minContrastRatio);
    },
  );

  test("has stops that ascend from minute 0", () => {
    const stopMinutes = theme.stops.map(({ minuteOfDay }) => minuteOfDay);

    expect(stopMinutes).toEqual(
      MINUTES.filter((minute) => minute === 0 || stopMinutes.includes(minute)),
    );
  });

  test("changes no channel by more than 3 from one minute to the next", () => {
    const distances = MINUTES.map((minute) =>
      getColorDistance(getSkyColors(theme, minute), getSkyColors(theme, (minute + 1) % 1440)),
    );

    expect(Math.max(...distances)).toBeLessThanOrEqual(3);
  });
});
