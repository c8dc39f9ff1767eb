import { expect, test } from "vitest";

import type { Place } from "../places/place";
import { createPlace } from "../test/locations";
import { addRecentDestination, removeRecentDestination } from "./recentDestinations";

function createPlaces(...ids: string[]): Place[] {
  return ids.map((id) => createPlace({ id }));
}

test("addRecentDestination puts a new place first and keeps five", () => {
  const places = addRecentDestination(
    createPlaces("a", "b", "c", "d", "e"),
    createPlace({ id: "f" }),
  );

  expect(places).toEqual(createPlaces("f", "a", "b", "c", "d"));
});

test("addRecentDestination moves a listed place to the front", () => {
  const places = addRecentDestination(createPlaces("a", "b", "c"), createPlace({ id: "b" }));

  expect(places).toEqual(createPlaces("b", "a", "c"));
});

test("removeRecentDestination removes only the given place", () => {
  expect(removeRecentDestination(createPlaces("a", "b", "c"), "b")).toEqual(createPlaces("a", "c"));
});
