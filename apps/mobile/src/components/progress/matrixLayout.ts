import { getDurationMs, type Interval, MATRIX_DOT_COUNT } from "@noonmark/domain";

import type { Point } from "../sky/arcGeometry";

export const MATRIX_COLUMN_COUNT = 18;
export const MATRIX_ROW_COUNT = MATRIX_DOT_COUNT / MATRIX_COLUMN_COUNT;

/** Six dots are one hour of a 24-hour day. */
const GROUP_SIZE = 6;
const GROUP_GAP_COLUMNS = 0.55;
// One column of margin leaves room for the halo of a current dot at either edge.
const TOTAL_COLUMNS = MATRIX_COLUMN_COUNT + 2 * GROUP_GAP_COLUMNS + 1;

export type MatrixLayout = { columnPitch: number; rowPitch: number };

export function getMatrixLayout(width: number, height: number): MatrixLayout {
  const columnPitch = width / TOTAL_COLUMNS;
  return { columnPitch, rowPitch: Math.min(height / MATRIX_ROW_COUNT, columnPitch * 1.4) };
}

export function getDotCenter({ columnPitch, rowPitch }: MatrixLayout, dotIndex: number): Point {
  const column = dotIndex % MATRIX_COLUMN_COUNT;
  const row = Math.floor(dotIndex / MATRIX_COLUMN_COUNT);
  const gapColumns = Math.floor(column / GROUP_SIZE) * GROUP_GAP_COLUMNS;
  return { x: (column + gapColumns + 1) * columnPitch, y: (row + 0.5) * rowPitch };
}

/** Returns the instant at `dotIndex`, which may be fractional. Dots divide any day evenly. */
export function getDotInstant(dayBounds: Interval, dotIndex: number): number {
  return dayBounds.startMs + (getDurationMs(dayBounds) * dotIndex) / MATRIX_DOT_COUNT;
}
