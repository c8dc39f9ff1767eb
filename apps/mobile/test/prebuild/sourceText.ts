import { readFileSync } from "node:fs";

/** Returns the distinct values of the first capture group of `pattern` in `files`, sorted. */
export function listMatches(files: string[], pattern: RegExp): string[] {
  const values = files.flatMap((file) =>
    [...readFileSync(file, "utf8").matchAll(pattern)].map((match) => String(match[1])),
  );
  return [...new Set(values)].sort();
}
