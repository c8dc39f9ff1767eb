import { isTimeZoneSupported } from "../day/timeZone";
import type { Place } from "./place";
import { toSearchKey } from "./searchText";

/** Lists catalog rows first, each ID once, and hides geocoder rows with an unsupported zone. */
export function mergeSearchResults(catalogPlaces: Place[], geocoderPlaces: Place[]): Place[] {
  const placesById = new Map(catalogPlaces.map((place) => [place.id, place]));
  for (const place of geocoderPlaces) {
    if (!placesById.has(place.id) && isTimeZoneSupported(place.tz)) {
      placesById.set(place.id, place);
    }
  }
  return [...placesById.values()];
}

/** Returns the IDs of the rows that share their name and country with another row. */
export function listAmbiguousPlaceIds(places: Place[]): Set<string> {
  const labels = places.map((place) => `${toSearchKey(place.name)}|${toSearchKey(place.country)}`);
  const isRepeated = labels.map((label) => labels.indexOf(label) !== labels.lastIndexOf(label));
  return new Set(places.filter((_, index) => isRepeated[index]).map((place) => place.id));
}
