import { expect, test } from "vitest";

import { getContrastRatio } from "./contrastRatio";

test.each([
  ["#000000", "#ffffff", 21],
  ["#ffffff", "#767676", 4.54],
  ["#ff0000", "#ffffff", 4],
  ["#0000ff", "#ffffff", 8.59],
])("getContrastRatio of %s and %s is %f", (colorA, colorB, expected) => {
  expect(getContrastRatio(colorA, colorB)).toBeCloseTo(expected, 2);
});
