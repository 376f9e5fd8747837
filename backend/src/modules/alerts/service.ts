import { isDeepStrictEqual } from 'node:util';
import { MAX_ALERTS } from '@tuleruta/contract/limits';
import type { Alert, NewAlert } from '@tuleruta/contract/schemas/search';
import type { Context } from '../../infrastructure/context';
import { refuse } from '../../infrastructure/refusal';
import { transact } from '../../infrastructure/transaction';
import { requireServiceArea, toCriteria, toSearchQuery, type Criteria } from '../search/rules';
import { lockCaller } from '../users/repository';
import { deleteAlert, findAlerts, insertAlert } from './repository';
import { toAlert } from './views';

const isSameSearch = (a: Criteria, b: Criteria): boolean =>
  isDeepStrictEqual(toSearchQuery(a), toSearchQuery(b));

/** Saving a search that is already saved returns the existing alert. */
export function createAlert(
  context: Context,
  userId: string,
  fields: NewAlert & { clientId?: string },
): Promise<Alert> {
  requireServiceArea(fields);
  const { clientId, originLabel, destLabel } = fields;
  const criteria = toCriteria(userId, fields);
  return transact(context, async (work) => {
    await lockCaller(work.db, userId);
    const saved = await findAlerts(work.db, userId);
    const existing =
      saved.find((alert) => alert.clientId === clientId) ??
      saved.find((alert) => isSameSearch(alert, criteria));
    if (existing) return toAlert(existing);
    if (saved.length >= MAX_ALERTS) refuse('ALERT_LIMIT');

    work.invalidate([userId], 'alerts');
    const alert = { ...criteria, clientId, originLabel, destLabel, createdAt: work.now };
    return toAlert(await insertAlert(work.db, alert));
  });
}

export async function listAlerts({ db }: Pick<Context, 'db'>, userId: string): Promise<Alert[]> {
  return (await findAlerts(db, userId)).map(toAlert);
}

export const removeAlert = (context: Context, userId: string, id: string): Promise<void> =>
  transact(context, async (work) => {
    if (!(await deleteAlert(work.db, userId, id))) refuse('NOT_FOUND');
    work.invalidate([userId], 'alerts');
  });
