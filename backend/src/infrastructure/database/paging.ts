// Keyset pagination. A cursor encodes the sort key of the previous page's last row.

import { PAGE_SIZE } from '@tuleruta/contract/limits';
import { id, instant, type Page } from '@tuleruta/contract/schemas/fields';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import * as z from 'zod';
import { refuseField } from '../refusal';

export type Cursor = string | null | undefined;

export function readCursor<Key>(cursor: Cursor, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return refuseField('cursor', 'INVALID');
  }
}

/** `rows` holds up to `size + 1` rows: the extra one signals that a next page exists. */
export function toPage<Row>(
  rows: Row[],
  getKey: (row: Row) => unknown,
  size: number = PAGE_SIZE,
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? Buffer.from(JSON.stringify(getKey(last))).toString('base64url') : null,
  };
}

/** For lists whose length is bounded, and which therefore need no cursor. */
export const toSinglePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export const timeAndIdCursor = z.tuple([instant.regex(/^[12]/), id]);

/** Runs a query for one page, newest first by a time column and then an id column. */
export async function pageNewestFirst<DB, Table extends keyof DB, Row, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  columns: [time: StringReference<DB, Table>, id: StringReference<DB, Table>],
  cursor: Cursor,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const after = readCursor(cursor, timeAndIdCursor);
  const [time, rowId] = [sql.ref<Date>(columns[0]), sql.ref<string>(columns[1])];
  const remainder = after
    ? query.where(sql<boolean>`(${time}, ${rowId}) < (${after[0]}, ${after[1]})`)
    : query;
  const rows = await remainder
    .select([time.as('pageTime'), rowId.as('pageId')])
    .orderBy(time, 'desc')
    .orderBy(rowId, 'desc')
    .limit(PAGE_SIZE + 1)
    .$castTo<{ pageTime: Date; pageId: string }>()
    .execute();
  const page = toPage(rows, (row) => [row.pageTime, row.pageId]);
  return { ...page, items: page.items.map(({ pageTime, pageId, ...row }) => toItem(row as Row)) };
}
