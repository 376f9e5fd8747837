// Reads a CSV file as a spreadsheet may have saved it. Errors name the file, row and cause.

import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { CsvError, parse } from 'csv-parse';
import type * as z from 'zod';

const DELIMITERS = [',', ';', '\t'];
/** Leaves room for a title and notes above the header. */
const MAX_HEADER_ROW = 20;
const LINE_BREAK = /\r\n|\n|\r/;

interface Header {
  rowNumber: number;
  delimiter: string;
  columns: string[];
}

class CsvRowError extends Error {
  constructor(file: string, rowNumber: number, cause: string) {
    super(`${file}, row ${rowNumber}: ${cause}.`);
  }
}

const toColumnName = (cell: string): string =>
  cell
    .replaceAll('"', '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

async function readUtf8(file: string): Promise<string> {
  const text = await readFile(file, 'utf8');
  const invalidIndex = text.indexOf('\uFFFD');
  if (invalidIndex === -1) return text;
  const rowNumber = text.slice(0, invalidIndex).split(LINE_BREAK).length;
  throw new CsvRowError(file, rowNumber, 'the text is not UTF-8; save the file as "CSV UTF-8"');
}

function findHeader(file: string, text: string, requiredColumns: string[]): Header {
  const listMissing = ({ columns }: Header): string[] =>
    requiredColumns.filter((name) => !columns.includes(name));
  const header = text
    .split(LINE_BREAK, MAX_HEADER_ROW)
    .flatMap((line, index) =>
      DELIMITERS.map((delimiter) => ({
        rowNumber: index + 1,
        delimiter,
        columns: line.split(delimiter).map(toColumnName),
      })),
    )
    .reduce((best, next) => (listMissing(next).length < listMissing(best).length ? next : best));
  const missing = listMissing(header);
  if (missing.length === 0) return header;
  throw new CsvRowError(file, header.rowNumber, `the header has no column ${missing.join(', ')}`);
}

const hasText = (cell: string): boolean => cell.trim() !== '';

const normalizeCell = (cell = ''): string =>
  cell
    .trim()
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .normalize('NFC');

export async function readCsv<Schema extends z.ZodObject>(
  file: string,
  schema: Schema,
): Promise<z.infer<Schema>[]> {
  const fields = Object.keys(schema.shape);
  const requiredColumns = fields.filter((name) => !schema.shape[name].safeParse(undefined).success);
  const header = findHeader(file, await readUtf8(file), requiredColumns);
  const columnIndexes = fields.map((name) => [name, header.columns.indexOf(name)] as const);

  function parseRow(cells: string[], rowNumber: number): z.infer<Schema> {
    if (cells.findLastIndex(hasText) >= header.columns.length) {
      const cause = `more cells than the header's ${header.columns.length}; quote any value that contains the delimiter`;
      throw new CsvRowError(file, rowNumber, cause);
    }
    const record: Record<string, string> = {};
    for (const [name, columnIndex] of columnIndexes)
      record[name] = normalizeCell(cells[columnIndex]);
    const result = schema.safeParse(record);
    if (result.success) return result.data;
    const causes = result.error.issues.map(
      ({ path, message }) => `${path.join()} "${record[path.join()]}" ${message}`,
    );
    throw new CsvRowError(file, rowNumber, causes.join('; '));
  }

  // Streamed, so that the raw cells of a large file are never all in memory.
  const records: AsyncIterable<string[]> = createReadStream(file).pipe(
    parse({
      bom: true,
      delimiter: header.delimiter,
      record_delimiter: ['\n', '\r\n', '\r'],
      from: header.rowNumber + 1,
      relax_column_count: true,
    }),
  );
  const rows: z.infer<Schema>[] = [];
  let rowNumber = header.rowNumber;
  try {
    for await (const cells of records) {
      rowNumber++;
      if (cells.some(hasText)) rows.push(parseRow(cells, rowNumber));
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CsvRowError(file, Number(error.records) + 1, error.message);
  }
  return rows;
}
