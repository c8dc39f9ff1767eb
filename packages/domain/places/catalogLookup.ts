import { isTimeZoneSupported } from "../day/timeZone";
import { listTimeZoneNames } from "../day/timeZoneAliases";
import type { Language } from "../settings/language";
import { findCity, listCities, toPlace } from "./catalog";
import type { Coordinates, Place } from "./place";

const SUGGESTED_CITY_IDS = [
  "5368361", // Los Angeles
  "5128581", // New York
  "3448439", // São Paulo
  "2643743", // London
  "2988507", // Paris
  "292223", // Dubai
  "1850147", // Tokyo
  "2147714", // Sydney
];

/** Returns well-known cities from west to east, for the empty query. */
export function listSuggestedCities(language: Language): Place[] {
  return SUGGESTED_CITY_IDS.flatMap((id) => findCity(id) ?? [])
    .filter((city) => isTimeZoneSupported(city.tz))
    .map((city) => toPlace(city, language));
}

/** Translates the names of a catalog city. Any other `place` is returned unchanged. */
export function localizePlace(place: Place, language: Language): Place {
  const city = findCity(place.id);
  if (!city) {
    return place;
  }
  const { lat, lon, tz, source } = place;
  return { ...toPlace(city, language), lat, lon, tz, source };
}

/** Returns the central angle in radians, by the haversine formula. */
function getAngularDistance(from: Coordinates, to: Coordinates): number {
  const radiansPerDegree = Math.PI / 180;
  const haversine = (degrees: number): number => Math.sin((degrees * radiansPerDegree) / 2) ** 2;
  const scale = Math.cos(from.lat * radiansPerDegree) * Math.cos(to.lat * radiansPerDegree);
  const sum = haversine(to.lat - from.lat) + scale * haversine(to.lon - from.lon);
  return 2 * Math.asin(Math.sqrt(Math.min(sum, 1)));
}

export function findNearestCity(coordinates: Coordinates, language: Language): Place {
  const nearestCity = listCities().reduce((nearest, city) =>
    getAngularDistance(coordinates, city) < getAngularDistance(coordinates, nearest)
      ? city
      : nearest,
  );
  return toPlace(nearestCity, language);
}

/** Tries `timeZone` before its aliases. Returns null when no catalog city is in the zone. */
export function findLargestCityInTimeZone(timeZone: string, language: Language): Place | null {
  const [largestCity] = listTimeZoneNames(timeZone).flatMap((name) =>
    listCities()
      .filter((city) => city.tz === name)
      .sort((first, second) => second.population - first.population),
  );
  return largestCity ? toPlace(largestCity, language) : null;
}
