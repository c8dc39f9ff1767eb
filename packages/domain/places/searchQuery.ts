import { listWords, toSearchKey } from "./searchText";

export const MAX_QUERY_LENGTH = 100;

const COMMA = /[,，、､]/;

/** "Portland, Oregon, USA" has the name Portland and two qualifiers. Both are as typed. */
type SplitQuery = { name: string; qualifiers: string[] };

/** A reading of the query as search keys: a city name, and the areas that must contain the city. */
export type QueryKeys = { nameKey: string; qualifierKeys: string[] };

export function splitQuery(query: string): SplitQuery {
  const [name = "", ...qualifiers] = query
    .slice(0, MAX_QUERY_LENGTH)
    .split(COMMA)
    .map((part) => part.trim())
    .filter(Boolean);
  return { name, qualifiers };
}

/** Catalog names omit the Japanese suffix for "city", which people often type: 大阪市. */
function toNameKey(words: string[]): string {
  return words.join("").replace(/(..)市$/, "$1");
}

/** Returns the readings of `query`, most likely first. Blank and punctuation-only text has none. */
export function listQueryKeys(query: string): QueryKeys[] {
  const { name, qualifiers } = splitQuery(query);
  const words = listWords(name);
  const qualifierKeys = qualifiers.map(toSearchKey).filter(Boolean);

  // Without a comma, any trailing words may be a qualifier: "Paris France".
  const readings = words.map((_, trailingWordCount) => {
    const nameWordCount = words.length - trailingWordCount;
    const trailingKey = words.slice(nameWordCount).join("");
    return {
      nameKey: toNameKey(words.slice(0, nameWordCount)),
      qualifierKeys: trailingKey ? [trailingKey, ...qualifierKeys] : qualifierKeys,
    };
  });
  // The comma may also belong to the name: "Washington, D.C."
  if (words.length > 0 && qualifierKeys.length > 0) {
    readings.push({ nameKey: toNameKey([...words, ...qualifierKeys]), qualifierKeys: [] });
  }
  return readings;
}
