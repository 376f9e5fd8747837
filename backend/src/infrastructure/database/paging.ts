// Keyset paging. A cursor is the sort key of the last row given.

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

/** Takes up to one row more than a page holds, which is how it knows that more follow. */
export function toPage<Row>(
  rows: Row[],
  keyOf: (row: Row) => unknown,
  size: number = PAGE_SIZE,
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

/** For lists that a rule keeps short. */
export const toSinglePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export const timeAndId = z.tuple([instant.regex(/^[12]/), id]);

/** Runs a query for one page, newest first by a time column and then an id column. */
export async function newestFirst<DB, Table extends keyof DB, Row, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  columns: [time: StringReference<DB, Table>, id: StringReference<DB, Table>],
  cursor: Cursor,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const after = readCursor(cursor, timeAndId);
  const [time, rowId] = [sql.ref<Date>(columns[0]), sql.ref<string>(columns[1])];
  const rest = after
    ? query.where(sql<boolean>`(${time}, ${rowId}) < (${after[0]}, ${after[1]})`)
    : query;
  const rows = await rest
    .select([time.as('pageTime'), rowId.as('pageId')])
    .orderBy(time, 'desc')
    .orderBy(rowId, 'desc')
    .limit(PAGE_SIZE + 1)
    .$castTo<{ pageTime: Date; pageId: string }>()
    .execute();
  const page = toPage(rows, (row) => [row.pageTime, row.pageId]);
  return { ...page, items: page.items.map(({ pageTime, pageId, ...row }) => toItem(row as Row)) };
}
