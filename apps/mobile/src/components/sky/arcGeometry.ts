export type Point = { x: number; y: number };

/** A symmetric cubic curve that starts and ends on the horizon. */
export type ArcGeometry = { left: number; right: number; horizonY: number; height: number };

type ControlPoints = [Point, Point, Point, Point];

const CONTROL_POINT_INSET = 0.2;
// A symmetric cubic reaches three quarters of the height of its control points.
const CONTROL_POINT_HEIGHT = 4 / 3;
const BISECTION_COUNT = 14;

function interpolatePoints(from: Point, to: Point, ratio: number): Point {
  "worklet";
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

/** Returns the control points of the curve from the left horizon to `position` (De Casteljau). */
function splitArc({ left, right, horizonY, height }: ArcGeometry, position: number): ControlPoints {
  "worklet";
  const inset = (right - left) * CONTROL_POINT_INSET;
  const controlY = horizonY - height * CONTROL_POINT_HEIGHT;
  const start = { x: left, y: horizonY };
  const firstControl = { x: left + inset, y: controlY };
  const secondControl = { x: right - inset, y: controlY };
  const end = { x: right, y: horizonY };

  const first = interpolatePoints(start, firstControl, position);
  const middle = interpolatePoints(firstControl, secondControl, position);
  const last = interpolatePoints(secondControl, end, position);
  const second = interpolatePoints(first, middle, position);
  const third = interpolatePoints(middle, last, position);
  return [start, first, second, interpolatePoints(second, third, position)];
}

export function getArcPoint(geometry: ArcGeometry, position: number): Point {
  "worklet";
  return splitArc(geometry, position)[3];
}

/** Returns the SVG path from the left horizon to `position`; 1 gives the whole arc. */
export function getArcPath(geometry: ArcGeometry, position: number): string {
  "worklet";
  const [start, first, second, end] = splitArc(geometry, position);
  return `M${start.x} ${start.y}C${first.x} ${first.y} ${second.x} ${second.y} ${end.x} ${end.y}`;
}

/** Returns the position, 0..1, at which the arc passes `x`. */
export function findArcPosition(geometry: ArcGeometry, x: number): number {
  let low = 0;
  let high = 1;
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const middle = (low + high) / 2;
    if (getArcPoint(geometry, middle).x < x) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return (low + high) / 2;
}
