import { describe, expect, test } from "vitest";

import { drawFact } from "./factCursor";

describe("drawFact", () => {
  test.each([
    [0, 0],
    [0.5, 7],
    [0.999, 14],
  ])("maps randomValue %f to fact %i", (randomValue, expectedId) => {
    expect(drawFact([], randomValue)).toEqual([expectedId]);
  });

  test("appends a fact that has not been shown", () => {
    expect(drawFact([1, 0], 0)).toEqual([1, 0, 2]);
  });

  test("restarts after 15 facts without repeating the last one", () => {
    expect(drawFact([14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0], 0)).toEqual([1]);
  });
});
