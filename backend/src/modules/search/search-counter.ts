// Daily search totals for the staff overview.

import { toStocktonDate } from '@tuleruta/contract/calendar';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';

interface Counts {
  searches: number;
  empty: number;
}

/** Buffers counts in memory, since a write for each search would serialize them on one row. */
export class SearchCounter {
  private readonly pendingByDate = new Map<string, Counts>();

  countSearch(now: Date, { isEmpty }: { isEmpty: boolean }): void {
    this.addCounts(toStocktonDate(now), { searches: 1, empty: Number(isEmpty) });
  }

  /** Adds to the stored totals, so each server process flushes on its own. */
  async flushCounts(db: Database): Promise<void> {
    for (const date of [...this.pendingByDate.keys()]) {
      const counts = this.pendingByDate.get(date);
      if (!counts) continue;
      this.pendingByDate.delete(date);
      await storeCounts(db, date, counts).catch((error: unknown) => {
        this.addCounts(date, counts);
        throw error;
      });
    }
  }

  private addCounts(date: string, { searches, empty }: Counts): void {
    const pending = this.pendingByDate.get(date) ?? { searches: 0, empty: 0 };
    this.pendingByDate.set(date, {
      searches: pending.searches + searches,
      empty: pending.empty + empty,
    });
  }
}

async function storeCounts(db: Database, date: string, counts: Counts): Promise<void> {
  await db
    .insertInto('searchCounts')
    .values({ date, ...counts })
    .onConflict((conflict) =>
      conflict.column('date').doUpdateSet({
        searches: sql`search_counts.searches + excluded.searches`,
        empty: sql`search_counts.empty + excluded.empty`,
      }),
    )
    .execute();
}
