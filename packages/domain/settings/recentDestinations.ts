import type { Place } from "../places/place";

export const MAX_RECENT_DESTINATION_COUNT = 5;

export function removeRecentDestination(recentDestinations: Place[], placeId: string): Place[] {
  return recentDestinations.filter(({ id }) => id !== placeId);
}

/** Moves or inserts `place` at the front and drops the entries beyond the fifth. */
export function addRecentDestination(recentDestinations: Place[], place: Place): Place[] {
  const otherPlaces = removeRecentDestination(recentDestinations, place.id);
  return [place, ...otherPlaces].slice(0, MAX_RECENT_DESTINATION_COUNT);
}
