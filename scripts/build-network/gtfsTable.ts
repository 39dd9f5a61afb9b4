import { parse, type Info } from 'csv-parse/sync';
import type { z } from 'zod';

/** File contents by file name. */
export type GtfsFiles = Record<string, Uint8Array>;

/** `location` names the file and row, for error messages. */
export type Located<Row> = Row & { location: string };

interface CsvRecord {
  record: string[];
  info: Info;
}

function parseCsv(fileName: string, bytes: Uint8Array): CsvRecord[] {
  try {
    // TextDecoder drops the byte order mark.
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return parse(text, {
      info: true,
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      record_delimiter: ['\r\n', '\n', '\r'],
    }) as unknown as CsvRecord[];
  } catch (error) {
    throw new Error(`${fileName}: ${(error as Error).message}`, { cause: error });
  }
}

function validateColumns(fileName: string, columns: string[], rowSchema: z.ZodObject): void {
  for (const [column, schema] of Object.entries<z.ZodType>(rowSchema.shape)) {
    if (!columns.includes(column) && !schema.safeParse(undefined).success) {
      throw new Error(
        `${fileName}: required column ${column} is missing from the comma-separated header "${columns.join()}"`,
      );
    }
    if (columns.indexOf(column) !== columns.lastIndexOf(column)) {
      throw new Error(`${fileName}: column ${column} is duplicated`);
    }
  }
}

/** Reads the rows of `fileName`. An empty field reaches `rowSchema` as undefined. */
export function readTable<Schema extends z.ZodObject>(
  files: GtfsFiles,
  fileName: string,
  rowSchema: Schema,
  shouldReadRow: (fields: Partial<Record<string, string>>) => boolean = () => true,
): Located<z.output<Schema>>[] {
  const bytes = files[fileName];
  if (!bytes) throw new Error(`${fileName}: file is missing from the archive`);

  const [header, ...records] = parseCsv(fileName, bytes);
  const columns = header?.record ?? [];
  validateColumns(fileName, columns, rowSchema);

  return records.flatMap(({ record, info }) => {
    const location = `${fileName} row ${info.lines}`;
    const fields = Object.fromEntries(
      columns.map((column, index) => [column, record[index] || undefined]),
    );
    if (!shouldReadRow(fields)) return [];
    const result = rowSchema.safeParse(fields);
    if (result.success) return [{ ...result.data, location }];

    const column = String(result.error.issues[0]?.path[0]);
    throw new Error(`${location}: ${column} is invalid, received "${fields[column] ?? ''}"`);
  });
}

/** Indexes `rows` by `idColumn`, which must be unique. */
export function indexRows<Column extends string, Row extends Located<Record<Column, string>>>(
  rows: Row[],
  idColumn: Column,
): Map<string, Row> {
  const rowsById = new Map<string, Row>();
  for (const row of rows) {
    const id = row[idColumn];
    if (rowsById.has(id)) throw new Error(`${row.location}: ${idColumn} "${id}" is duplicated`);
    rowsById.set(id, row);
  }
  return rowsById;
}

/** Follows the foreign key in `row[column]`. */
export function resolveReference<Column extends string, Target>(
  row: Located<Partial<Record<Column, string>>>,
  column: Column,
  targetsById: Map<string, Target>,
): Target {
  const id = row[column] ?? '';
  const target = targetsById.get(id);
  if (!target) throw new Error(`${row.location}: ${column} "${id}" is not defined in the feed`);
  return target;
}
