// Compares changed routes with the saved alerts, outside the request that changed them.

import type { Sweep } from '../../infrastructure/scheduler';
import { transactInBatches, type UnitOfWork } from '../../infrastructure/transaction';
import { notify, type NewNotice } from '../notices/service';
import { hasPendingChecks, lockChecks, recordMatches, type AlertMatch } from './match-repository';

// Small, so that a transaction stays short even with many alerts.
const BATCH_SIZE = 10;

const toNotice = ({ userId, routeId, driverId }: AlertMatch): NewNotice => ({
  kind: 'alert_matched',
  role: 'rider',
  userId,
  routeId,
  actorId: driverId,
});

/** Returns the number of checks processed. */
async function processBatch(work: UnitOfWork): Promise<number> {
  const sequenceNumbers = await lockChecks(work.db, BATCH_SIZE);
  const matches = await recordMatches(work.db, sequenceNumbers);
  await notify(work, matches.map(toNotice));
  // Replaces an empty search that is still on the rider's screen.
  if (matches.length > 0)
    work.invalidate(
      matches.map(({ userId }) => userId),
      'routes',
    );
  return sequenceNumbers.length;
}

export const matchAlerts: Sweep = {
  name: 'match alerts',
  everySeconds: 1,
  async run(context) {
    if (!(await hasPendingChecks(context.db))) return;
    await transactInBatches(context, BATCH_SIZE, processBatch);
  },
};
