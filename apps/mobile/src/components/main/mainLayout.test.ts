import { describe, expect, test } from "vitest";

import { getMainLayout } from "./mainLayout";

describe.each([
  { width: 320, height: 568, top: 20, bottom: 0 },
  { width: 390, height: 844, top: 47, bottom: 34 },
  { width: 430, height: 932, top: 59, bottom: 34 },
  { width: 820, height: 1180, top: 24, bottom: 20 },
])("at $width x $height", ({ width, height, top, bottom }) => {
  const frame = { x: 0, y: 0, width, height };
  const insets = { top, bottom, left: 0, right: 0 };
  const { arc, markerRadius, countdownFontSize, pagerHeight } = getMainLayout(frame, insets, 1);

  test("the arc is centered and its marker stays on the screen", () => {
    expect(arc.left + arc.right).toBeCloseTo(width);
    expect(arc.left).toBeGreaterThan(markerRadius);
  });

  test("the marker at noon stays below a 48-point header", () => {
    expect(arc.horizonY - arc.height - markerRadius).toBeGreaterThanOrEqual(top + 48);
  });

  test("the digits and the pager leave 100 points for the labels above the bottom inset", () => {
    const groundHeight = height - arc.horizonY - bottom;

    expect(groundHeight - countdownFontSize - pagerHeight).toBeGreaterThanOrEqual(100);
  });

  test("200% text does not widen the digits", () => {
    expect(getMainLayout(frame, insets, 2).countdownFontSize).toBe(countdownFontSize);
  });
});
