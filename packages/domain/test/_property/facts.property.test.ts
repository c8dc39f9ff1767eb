import fc from "fast-check";
import { expect, test } from "vitest";

import { drawFact } from "../../facts/factCursor";
import { assertProperty } from "./arbitraries";

const randomValuesArbitrary = fc.array(
  fc.nat(999).map((value) => value / 1000),
  { minLength: 45, maxLength: 45 },
);

function listDrawnIds(randomValues: number[]): number[] {
  let shownIds: number[] = [];
  return randomValues.flatMap((randomValue) => {
    shownIds = drawFact(shownIds, randomValue);
    return shownIds.slice(-1);
  });
}

test("each cycle of 15 draws shows 15 distinct facts", () => {
  assertProperty(
    fc.property(randomValuesArbitrary, (randomValues) => {
      const ids = listDrawnIds(randomValues);

      expect([0, 15, 30].map((start) => new Set(ids.slice(start, start + 15)).size)).toEqual([
        15, 15, 15,
      ]);
    }),
    200,
  );
});

test("no fact is drawn twice in a row", () => {
  assertProperty(
    fc.property(randomValuesArbitrary, (randomValues) => {
      const ids = listDrawnIds(randomValues);

      expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
    }),
    200,
  );
});
