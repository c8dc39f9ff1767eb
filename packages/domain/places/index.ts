export { matchesQualifier } from "./areaSearch";
export {
  findLargestCityInTimeZone,
  findNearestCity,
  listSuggestedCities,
  localizePlace,
} from "./catalogLookup";
export { searchCatalog } from "./catalogSearch";
export { findMatchRange } from "./matchRange";
export * from "./place";
export { MAX_QUERY_LENGTH, splitQuery } from "./searchQuery";
export { listAmbiguousPlaceIds, mergeSearchResults } from "./searchResults";
