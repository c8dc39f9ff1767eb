import { expect, test } from "vitest";

import { getDotCenter, getDotInstant, getMatrixLayout } from "./matrixLayout";

test.each([
  { width: 240, height: 128 },
  { width: 310, height: 200 },
  { width: 530, height: 290 },
])("144 distinct dots fit in $width x $height", ({ width, height }) => {
  const layout = getMatrixLayout(width, height);

  const centers = Array.from({ length: 144 }, (_, index) => getDotCenter(layout, index));

  expect(new Set(centers.map(({ x, y }) => `${x} ${y}`)).size).toBe(144);
  expect(centers.filter(({ x, y }) => x <= 0 || x >= width || y <= 0 || y >= height)).toEqual([]);
});

test("a row holds three hours", () => {
  const layout = { columnPitch: 10, rowPitch: 20 };

  expect([17, 18].map((index) => getDotCenter(layout, index).y)).toEqual([10, 30]);
});

test("a wider gap separates the hours of a row", () => {
  const getX = (index: number): number => getDotCenter({ columnPitch: 10, rowPitch: 20 }, index).x;

  expect(getX(5) - getX(4)).toBe(10);
  expect(getX(6) - getX(5)).toBeGreaterThan(10);
});

test.each([
  { dayHours: 24, dotIndex: 60, expectedHours: 10 },
  { dayHours: 23, dotIndex: 72, expectedHours: 11.5 },
  { dayHours: 25, dotIndex: 144, expectedHours: 25 },
])(
  "dot $dotIndex of a $dayHours-hour day is at hour $expectedHours",
  ({ dayHours, dotIndex, expectedHours }) => {
    const dayBounds = { startMs: 0, endMs: dayHours * 3_600_000 };

    expect(getDotInstant(dayBounds, dotIndex)).toBe(expectedHours * 3_600_000);
  },
);
