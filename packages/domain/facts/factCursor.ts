export const FACT_COUNT = 15;

export type FactKind = "solar" | "lunar";

/**
 * Returns `shownIds` with one random unshown fact appended. After all facts have been shown the
 * list restarts, never with the fact shown last. `randomValue` is in 0..1, exclusive of 1.
 */
export function drawFact(shownIds: number[], randomValue: number): number[] {
  const isExhausted = shownIds.length >= FACT_COUNT;
  const excludedIds = isExhausted ? shownIds.slice(-1) : shownIds;
  const candidateIds = Array.from({ length: FACT_COUNT }, (_, id) => id).filter(
    (id) => !excludedIds.includes(id),
  );
  const index = Math.floor(randomValue * candidateIds.length);
  return [...(isExhausted ? [] : shownIds), ...candidateIds.slice(index, index + 1)];
}
