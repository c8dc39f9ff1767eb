import { getSkyColors, mixColors, THEME_IDS, THEMES } from "@noonmark/domain";
import { describe, expect, test } from "vitest";

import { getContrastRatio } from "../../../../packages/domain/test/contrastRatio";
import { getSkyPalette, getSurfacePalette, withOpacity } from "./palettes";

const TEXT_TONES = ["primary", "secondary", "accent"] as const;
const SURFACES = ["background", "surface", "accentBackground"] as const;

/** Returns the contrast of `textColor`, which may be #rrggbbaa, drawn on `background`. */
function getTextContrast(textColor: string, background: string): number {
  const opacity = Number.parseInt(textColor.slice(7) || "ff", 16) / 255;
  return getContrastRatio(mixColors(background, textColor.slice(0, 7), opacity), background);
}

describe.each([
  { themeId: "daylightGradient", colorScheme: "light", minRatio: 4.5 },
  { themeId: "daylightGradient", colorScheme: "dark", minRatio: 4.5 },
  { themeId: "highContrast", colorScheme: "light", minRatio: 7 },
  { themeId: "highContrast", colorScheme: "dark", minRatio: 7 },
] as const)(
  "the $colorScheme surface palette of $themeId",
  ({ themeId, colorScheme, minRatio }) => {
    const { colors } = getSurfacePalette(THEMES[themeId], colorScheme);

    test.each(TEXT_TONES)(`has ${minRatio}:1 for %s text on every surface`, (tone) => {
      const ratios = SURFACES.map((surface) => getTextContrast(colors[tone], colors[surface]));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(minRatio);
    });
  },
);

describe.each(THEME_IDS)("the sky palette of %s", (themeId) => {
  const theme = THEMES[themeId];
  const { colors } = getSkyPalette(theme);
  const minRatio = themeId === "highContrast" ? 7 : 4.5;

  test.each(TEXT_TONES)(`has ${minRatio}:1 for %s text on the ground at every minute`, (tone) => {
    const ratios = Array.from({ length: 1440 }, (_, minute) =>
      getTextContrast(colors[tone], getSkyColors(theme, minute)[2]),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(minRatio);
  });

  test(`has ${minRatio}:1 for the text of a filled button`, () => {
    expect(getTextContrast(colors.background, colors.primary)).toBeGreaterThanOrEqual(minRatio);
  });
});

test("Minimal Dark has dark surfaces on a light device", () => {
  expect(getSurfacePalette(THEMES.minimalDark, "light").isDark).toBe(true);
});

test.each([
  { opacity: 0.02, expected: "#11223305" },
  { opacity: 1, expected: "#112233ff" },
])("withOpacity appends $opacity as two hexadecimal digits", ({ opacity, expected }) => {
  expect(withOpacity("#112233", opacity)).toBe(expected);
});
