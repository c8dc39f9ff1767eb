import { describe, expect, test } from "vitest";

import { getSkyColors, getSkyGradient } from "./skyGradient";
import { THEMES, type Theme } from "./themes";

const THEME: Theme = {
  ...THEMES.nebula,
  stops: [
    { minuteOfDay: 0, colors: ["#000000", "#000000", "#000000"] },
    { minuteOfDay: 1040, colors: ["#800000", "#008000", "#000080"] },
  ],
};

describe("getSkyColors", () => {
  test("returns the colors of a stop at its minute", () => {
    expect(getSkyColors(THEME, 1040)).toEqual(["#800000", "#008000", "#000080"]);
  });

  test("interpolates each layer between two stops", () => {
    expect(getSkyColors(THEME, 260)).toEqual(["#200000", "#002000", "#000020"]);
  });

  test("wraps from the last stop to the first", () => {
    expect(getSkyColors(THEME, 1240)).toEqual(["#400000", "#004000", "#000040"]);
  });
});

describe("getSkyGradient", () => {
  const { sky, ground } = getSkyGradient(["#000000", "#640000", "#000064"]);

  test("blends the zenith toward the horizon by 0, 6, 24, 60 and 100 percent", () => {
    expect(sky).toEqual([
      { offset: 0, color: "#000000" },
      { offset: 0.34, color: "#060000" },
      { offset: 0.56, color: "#180000" },
      { offset: 0.8, color: "#3c0000" },
      { offset: 1, color: "#640000" },
    ]);
  });

  test("fades 14 percent of the horizon out of the ground", () => {
    expect(ground).toEqual([
      { offset: 0, color: "#0e0056" },
      { offset: 0.55, color: "#000064" },
      { offset: 1, color: "#000064" },
    ]);
  });
});
