import type { Named } from "./catalog";
import { listSpellings, normalizeText } from "./searchText";

export type NameEntry<Item> = {
  item: Item;
  /** The name or alias of `item` from which `key` was derived. */
  name: string;
  key: string;
  /** False when `key` starts at a later word of `name`, as "york" does in New York. */
  isWholeName: boolean;
};

type NameIndex<Item> = {
  findByPrefix: (prefix: string) => NameEntry<Item>[];
};

export function createNameIndex<Item extends Named>(items: Item[]): NameIndex<Item> {
  const sources: { item: Item; name: string; spelling: string }[] = [];
  for (const item of items) {
    for (const name of new Set(Object.values(item.names).concat(item.aliases))) {
      for (const spelling of listSpellings(name)) {
        sources.push({ item, name, spelling });
      }
    }
  }
  // One call for all names: on Android, Hermes calls into Java for each normalize().
  const lines = normalizeText(sources.map((source) => source.spelling).join("\n")).split("\n");

  const entriesByInitial = new Map<string, NameEntry<Item>[]>();
  sources.forEach(({ item, name }, sourceIndex) => {
    const words = (lines[sourceIndex] ?? "").trim().split(" ");
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const key = words.slice(wordIndex).join("");
      const entries = entriesByInitial.get(key.charAt(0)) ?? [];
      entries.push({ item, name, key, isWholeName: wordIndex === 0 });
      entriesByInitial.set(key.charAt(0), entries);
    }
  });

  return {
    findByPrefix: (prefix) =>
      (entriesByInitial.get(prefix.charAt(0)) ?? []).filter((entry) =>
        entry.key.startsWith(prefix),
      ),
  };
}
