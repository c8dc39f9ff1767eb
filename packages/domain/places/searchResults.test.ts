import { expect, test } from "vitest";

import type { Place } from "./place";
import { listAmbiguousPlaceIds, mergeSearchResults } from "./searchResults";

function createPlace(overrides: Partial<Place>): Place {
  return {
    id: "1",
    name: "Springfield",
    country: "United States",
    lat: 39.8,
    lon: -89.64,
    tz: "America/Chicago",
    source: "geocoder",
    ...overrides,
  };
}

test("mergeSearchResults lists catalog rows before geocoder rows", () => {
  const places = mergeSearchResults(
    [createPlace({ id: "9", source: "catalog" })],
    [createPlace({ id: "3" }), createPlace({ id: "2" })],
  );

  expect(places.map((place) => place.id)).toEqual(["9", "3", "2"]);
});

test("mergeSearchResults keeps the catalog's row of a shared ID", () => {
  const catalogPlace = createPlace({ source: "catalog" });

  expect(mergeSearchResults([catalogPlace], [createPlace({})])).toEqual([catalogPlace]);
});

test("mergeSearchResults drops a repeated geocoder row", () => {
  expect(mergeSearchResults([], [createPlace({}), createPlace({})])).toHaveLength(1);
});

test("mergeSearchResults hides a geocoder row with an unsupported zone", () => {
  expect(mergeSearchResults([], [createPlace({ tz: "Mars/Olympus" })])).toEqual([]);
});

test("listAmbiguousPlaceIds returns only the rows with the same name and country", () => {
  const places = [
    createPlace({ id: "1" }),
    createPlace({ id: "2", country: "Australia" }),
    createPlace({ id: "3", name: "Salem" }),
    createPlace({ id: "4" }),
  ];

  expect(listAmbiguousPlaceIds(places)).toEqual(new Set(["1", "4"]));
});

test("listAmbiguousPlaceIds ignores accents", () => {
  const places = [
    createPlace({ id: "1", name: "San Jose" }),
    createPlace({ id: "2", name: "San José" }),
  ];

  expect(listAmbiguousPlaceIds(places)).toEqual(new Set(["1", "2"]));
});
