const PROJECTION_SECONDS = 0.2;

/** Returns where a released drag would come to rest, so that a short, fast swipe counts too. */
export function projectDrag(translation: number, velocity: number): number {
  "worklet";
  return translation + velocity * PROJECTION_SECONDS;
}
