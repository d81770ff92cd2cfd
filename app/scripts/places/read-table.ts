import { readFileSync } from 'node:fs';

/** Reads `data/<fileName>`: one row a line, cells separated by `|`, and `#` for comment lines. */
export function readTable<Column extends string>(
  fileName: string,
  columns: Column[],
): Record<Column, string>[] {
  return readFileSync(new URL(`data/${fileName}`, import.meta.url), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => {
      const cells = line.split('|');
      if (cells.length !== columns.length) {
        throw new Error(`${fileName}: expected ${columns.length} cells in "${line}"`);
      }
      const entries = columns.map((column, index) => [column, cells[index]]);
      return Object.fromEntries(entries) as Record<Column, string>;
    });
}
