import { listQueryKeys } from "./searchQuery";
import { listSpellings, normalizeText, toSearchKey } from "./searchText";

/** UTF-16 offsets into the displayed name; `end` is exclusive. */
type MatchRange = { start: number; end: number };

const COMBINING_MARK = /[\u0300-\u036f]|[\u3099\u309a]/;

function startsWithKey(text: string, key: string): boolean {
  return listSpellings(text).some((spelling) => toSearchKey(spelling).startsWith(key));
}

function listWordStarts(name: string): number[] {
  const isSeparator = name.split("").map((character) => normalizeText(character) === " ");
  return isSeparator.flatMap((isCurrentSeparator, index) =>
    !isCurrentSeparator && (index === 0 || isSeparator[index - 1]) ? [index] : [],
  );
}

// Normalization changes lengths (ß, ü, St), so the end is found by growing the slice.
function findMatchEnd(name: string, start: number, key: string): number {
  let end = start + 1;
  while (!startsWithKey(name.slice(start, end), key) || COMBINING_MARK.test(name.charAt(end))) {
    end++;
  }
  return end;
}

/** Returns null when `query` does not match `name` itself, as when it matched a former name. */
export function findMatchRange(name: string, query: string): MatchRange | null {
  const wordStarts = listWordStarts(name);
  for (const { nameKey } of listQueryKeys(query)) {
    const start = wordStarts.find((wordStart) => startsWithKey(name.slice(wordStart), nameKey));
    if (start !== undefined) {
      return { start, end: findMatchEnd(name, start, nameKey) };
    }
  }
  return null;
}
