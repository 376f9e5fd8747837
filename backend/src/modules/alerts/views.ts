import type { Alert } from '@tuleruta/contract/schemas/search';
import { toSearchQuery } from '../search/rules';
import type { AlertRow } from './repository';

export const toAlert = (row: AlertRow): Alert => ({
  ...toSearchQuery(row),
  id: row.id,
  originLabel: row.originLabel ?? undefined,
  destLabel: row.destLabel ?? undefined,
  createdAt: row.createdAt.toISOString(),
});
