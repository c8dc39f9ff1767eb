import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";

/** Returns the rows of a CSV file. Throws when its header lacks one of `columns`. */
export function readCsv<Column extends string>(
  path: string,
  columns: Column[],
): Record<Column, string>[] {
  function checkHeader(header: string[]): string[] {
    const missingColumns = columns.filter((column) => !header.includes(column));
    if (missingColumns.length > 0) {
      throw new Error(`CSV file "${path}" lacks the columns ${missingColumns.join(", ")}`);
    }
    return header;
  }
  return parse<Record<string, string>>(readFileSync(path), {
    bom: true,
    columns: checkHeader,
    skip_empty_lines: true,
  });
}
