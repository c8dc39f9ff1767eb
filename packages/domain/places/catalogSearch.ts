import { isTimeZoneSupported } from "../day/timeZone";
import type { Language } from "../settings/language";
import { findAreaNames, findAreasByQualifier } from "./areaSearch";
import { type Area, type City, listCities, toPlace } from "./catalog";
import { createNameIndex, type NameEntry } from "./nameIndex";
import { once } from "./once";
import type { Place } from "./place";
import { listQueryKeys, type QueryKeys } from "./searchQuery";

const MAX_RESULT_COUNT = 20;

/** Lower is better. */
const RANK = {
  exact: 0,
  displayedPrefix: 1,
  // "Ca" in English lists Cairo before the larger Guangzhou (Canton).
  otherPrefix: 2,
  exactArea: 3,
  // "France" lists Paris before Fort-de-France.
  laterWord: 4,
  areaPrefix: 5,
};

type Match = { city: City; rank: number };

type CitySearch = (query: string, language: Language) => Place[];

function getRank(entry: NameEntry<City>, nameKey: string, language: Language): number {
  if (!entry.isWholeName) {
    return RANK.laterWord;
  }
  if (entry.key === nameKey) {
    return RANK.exact;
  }
  return entry.name === entry.item.names[language] ? RANK.displayedPrefix : RANK.otherPrefix;
}

function isInAnyArea(city: City, areas: Set<Area>): boolean {
  return areas.has(city.country) || (city.region !== undefined && areas.has(city.region));
}

function listAreaMatches(cities: City[], key: string): Match[] {
  const entries = findAreaNames(key);
  if (entries.length === 0) {
    return [];
  }
  const areas = new Set(entries.map((entry) => entry.item));
  const exactAreas = new Set(entries.flatMap((entry) => (entry.key === key ? entry.item : [])));
  return cities
    .filter((city) => isInAnyArea(city, areas))
    .map((city) => ({
      city,
      rank: isInAnyArea(city, exactAreas) ? RANK.exactArea : RANK.areaPrefix,
    }));
}

function compareMatches(first: Match, second: Match): number {
  return first.rank - second.rank || second.city.population - first.city.population;
}

/** Checks zones only until the list is full, because each new zone constructs a formatter. */
function selectBestCities(matches: Match[]): City[] {
  const cities = new Set<City>();
  for (const { city } of matches.sort(compareMatches)) {
    if (cities.size === MAX_RESULT_COUNT) {
      break;
    }
    if (isTimeZoneSupported(city.tz)) {
      cities.add(city);
    }
  }
  return [...cities];
}

export function createCitySearch(cities: City[]): CitySearch {
  const cityIndex = createNameIndex(cities);

  function listMatches({ nameKey, qualifierKeys }: QueryKeys, language: Language): Match[] {
    const nameMatches = cityIndex
      .findByPrefix(nameKey)
      .map((entry) => ({ city: entry.item, rank: getRank(entry, nameKey, language) }));
    if (qualifierKeys.length > 0) {
      const areaSets = qualifierKeys.map(findAreasByQualifier);
      return nameMatches.filter(({ city }) => areaSets.every((areas) => isInAnyArea(city, areas)));
    }
    return nameMatches.concat(listAreaMatches(cities, nameKey));
  }

  return (query, language) => {
    for (const queryKeys of listQueryKeys(query)) {
      const matches = listMatches(queryKeys, language);
      if (matches.length > 0) {
        return selectBestCities(matches).map((city) => toPlace(city, language));
      }
    }
    return [];
  };
}

const getCatalogSearch = once(() => createCitySearch(listCities()));

/** Returns at most 20 cities, best match first. The first call builds the index. */
export function searchCatalog(query: string, language: Language): Place[] {
  return getCatalogSearch()(query, language);
}
