import { expect, test } from "vitest";

import { type ArcGeometry, findArcPosition, getArcPath, getArcPoint } from "./arcGeometry";

const GEOMETRY: ArcGeometry = { left: 50, right: 350, horizonY: 300, height: 150 };

test.each([
  { position: 0, x: 50, y: 300 },
  { position: 0.5, x: 200, y: 150 },
  { position: 1, x: 350, y: 300 },
])("getArcPoint at $position is ($x, $y)", ({ position, x, y }) => {
  expect(getArcPoint(GEOMETRY, position)).toEqual({ x, y });
});

test("getArcPoint is symmetric about the center", () => {
  const morning = getArcPoint(GEOMETRY, 0.2);
  const evening = getArcPoint(GEOMETRY, 0.8);

  expect(morning.x + evening.x).toBeCloseTo(400);
  expect(morning.y).toBeCloseTo(evening.y);
});

test("getArcPath is one cubic curve from the left horizon to the position", () => {
  expect(getArcPath(GEOMETRY, 0.5)).toMatch(/^M50 300C(\S+ ){4}200 150$/);
});

test.each([0.03, 0.25, 0.5, 0.9])("findArcPosition inverts getArcPoint at %s", (position) => {
  expect(findArcPosition(GEOMETRY, getArcPoint(GEOMETRY, position).x)).toBeCloseTo(position, 3);
});

test.each([
  { x: -20, expected: 0 },
  { x: 500, expected: 1 },
])("findArcPosition clamps x = $x to $expected", ({ x, expected }) => {
  expect(findArcPosition(GEOMETRY, x)).toBeCloseTo(expected, 3);
});
