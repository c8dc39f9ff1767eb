import { type Area, getAreasByCode } from "./catalog";
import { createNameIndex, type NameEntry } from "./nameIndex";
import { once } from "./once";
import { listWords, toSearchKey } from "./searchText";

/** Shorter prefixes would list Paraguay's cities for "Par". */
const MIN_AREA_PREFIX_LENGTH = 4;

const listAreas = once(() => [...getAreasByCode().values()]);
const getAreaIndex = once(() => createNameIndex(listAreas()));

/** Returns the names of countries and regions that match when `key` is the whole query. */
export function findAreaNames(key: string): NameEntry<Area>[] {
  // No area has a name of one character, so the first keystroke does not build this index.
  if (key.length < 2) {
    return [];
  }
  return getAreaIndex()
    .findByPrefix(key)
    .filter((entry) => entry.isWholeName)
    .filter((entry) => key.length >= MIN_AREA_PREFIX_LENGTH || entry.key === key);
}

/** Returns the countries and regions with the code `key`, or with a word that starts with `key`. */
export function findAreasByQualifier(key: string): Set<Area> {
  const code = key.toUpperCase();
  const entries = getAreaIndex().findByPrefix(key);
  return new Set([
    ...entries.map((entry) => entry.item),
    ...listAreas().filter((area) => area.code === code || area.code.endsWith(`-${code}`)),
  ]);
}

/** Applies the qualifier rules of the catalog to a city from another source. */
export function matchesQualifier(
  city: { countryCode: string; areaNames: string[] },
  qualifier: string,
): boolean {
  const key = toSearchKey(qualifier);
  const hasMatchingWord = city.areaNames
    .map(listWords)
    .some((words) => words.some((_, index) => words.slice(index).join("").startsWith(key)));
  const country = getAreasByCode().get(city.countryCode);
  return hasMatchingWord || (country !== undefined && findAreasByQualifier(key).has(country));
}
