import fc from "fast-check";
import { expect, test } from "vitest";

import { findMatchRange } from "./matchRange";

test.each([
  ["Paris", "par", 0, 3],
  ["Paris", "Paris, Fra", 0, 5],
  ["Paris", "Paris France", 0, 5],
  ["New York", "york", 4, 8],
  ["New York", " new  y", 0, 5],
  ["New York", "new ", 0, 3],
  ["Port-au-Prince", "prin", 8, 12],
  ["São Paulo", "sao", 0, 3],
  ["Bogota\u0301 Norte", "bogota", 0, 7],
  ["Straßburg", "strass", 0, 5],
  ["München", "muen", 0, 3],
  ["St. Louis", "saint l", 0, 5],
  ["Saint-Denis", "st", 0, 5],
  ["Xi’an", "xia", 0, 4],
  ["パリ", "ぱ", 0, 1],
  ["ロンドン", "ﾛﾝﾄﾞ", 0, 3],
  ["大阪", "大阪市", 0, 2],
])("findMatchRange(%j, %j) is %i to %i", (name, query, start, end) => {
  expect(findMatchRange(name, query)).toEqual({ start, end });
});

test.each([
  ["Mumbai", "Bombay"],
  ["Berlin", "erl"],
  ["Berlin", ""],
  ["", "a"],
])("findMatchRange(%j, %j) is null", (name, query) => {
  expect(findMatchRange(name, query)).toBeNull();
});

test("a range is never empty and stays inside the name", () => {
  const names = fc.oneof(fc.string(), fc.string({ unit: "binary" }));

  fc.assert(
    fc.property(names, fc.nat(10), (name, queryLength) => {
      const range = findMatchRange(name, name.slice(0, queryLength));
      fc.pre(range !== null);
      expect(range.start).toBeLessThan(range.end);
      expect(range.end).toBeLessThanOrEqual(name.length);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
