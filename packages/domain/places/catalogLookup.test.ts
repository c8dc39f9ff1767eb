import { expect, test } from "vitest";

import {
  findLargestCityInTimeZone,
  findNearestCity,
  listSuggestedCities,
  localizePlace,
} from "./catalogLookup";
import type { Place } from "./place";

const SEATTLE: Place = {
  id: "5809844",
  name: "Seattle",
  country: "United States",
  lat: 47.60621,
  lon: -122.33207,
  tz: "America/Los_Angeles",
  source: "geocoder",
};

test("listSuggestedCities returns eight localized cities from west to east", () => {
  expect(listSuggestedCities("es").map((place) => place.name)).toEqual([
    "Los Ángeles",
    "Nueva York",
    "São Paulo",
    "Londres",
    "París",
    "Dubái",
    "Tokio",
    "Sídney",
  ]);
});

test("localizePlace translates name, country and region, and keeps the other fields", () => {
  expect(localizePlace(SEATTLE, "ja")).toEqual({
    ...SEATTLE,
    name: "シアトル",
    country: "アメリカ合衆国",
    region: "ワシントン州",
  });
});

test("localizePlace returns a place outside the catalog unchanged", () => {
  const place = { ...SEATTLE, id: "5812944", name: "Tacoma" };

  expect(localizePlace(place, "ja")).toBe(place);
});

test("findNearestCity returns Berlin for Potsdam", () => {
  expect(findNearestCity({ lat: 52.4, lon: 13.06 }, "es").name).toBe("Berlín");
});

test("findNearestCity measures across the antimeridian", () => {
  expect(findNearestCity({ lat: -18.2, lon: -179.9 }, "en").name).toBe("Suva");
});

test("findNearestCity accounts for converging meridians near the pole", () => {
  expect(findNearestCity({ lat: 88, lon: -150 }, "en").name).toBe("Longyearbyen");
});

test("findLargestCityInTimeZone returns the most populous city", () => {
  expect(findLargestCityInTimeZone("Europe/Rome", "de")?.name).toBe("Rom");
});

test("findLargestCityInTimeZone accepts an alias", () => {
  expect(findLargestCityInTimeZone("Asia/Katmandu", "en")?.name).toBe("Kathmandu");
});

test("findLargestCityInTimeZone prefers the zone itself to an alias with a larger city", () => {
  expect(findLargestCityInTimeZone("America/Denver", "en")?.name).toBe("Denver");
});

test("findLargestCityInTimeZone returns null for a zone without a city", () => {
  expect(findLargestCityInTimeZone("UTC", "en")).toBeNull();
});
