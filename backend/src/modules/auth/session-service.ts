import { DAY_MS, HOUR_MS, addMilliseconds } from '@tuleruta/contract/calendar';
import type { Context } from '../../infrastructure/context';
import { generateToken, hashToken } from '../../infrastructure/hashing';
import type { Caller } from '../../infrastructure/http/api';
import { refuse } from '../../infrastructure/refusal';
import type { Sweep } from '../../infrastructure/scheduler';
import type { UnitOfWork } from '../../infrastructure/transaction';
import { isProfileComplete } from '../users/views';
import { deleteAttemptsBefore } from './code-repository';
import { HISTORY_MS } from './code-rules';
import * as repository from './session-repository';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Recording each use would turn every read into a write.
const TOUCH_INTERVAL_MS = HOUR_MS;

export async function authenticate(context: Context, token: string): Promise<Caller> {
  const session = await repository.findSession(context.pool, hashToken(token));
  if (!session || session.suspendedAt) refuse('UNAUTHENTICATED');
  const { userId, sessionId, isStaff, lastUsedAt } = session;
  const now = context.clock.now();
  const idleMs = now.getTime() - lastUsedAt.getTime();
  if (idleMs > IDLE_TIMEOUT_MS) refuse('UNAUTHENTICATED');
  if (Math.abs(idleMs) > TOUCH_INTERVAL_MS)
    await repository.touchSession(context.db, sessionId, now);
  return { userId, sessionId, isStaff, profileComplete: isProfileComplete(session) };
}

export async function startSession({ db, now }: UnitOfWork, userId: string): Promise<string> {
  const token = generateToken();
  await repository.insertSession(db, {
    userId,
    tokenHash: hashToken(token),
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

/** Revokes `sessionId`, or all of the user's sessions, with their sockets and push tokens. */
export async function endSessions(
  work: UnitOfWork,
  userId: string,
  sessionId?: string,
): Promise<void> {
  await repository.deleteSessions(work.db, userId, sessionId);
  work.publish({ to: [userId], signedOut: { sessionId } });
}

export const deleteExpiredCredentials: Sweep = {
  name: 'delete expired sessions and codes',
  everySeconds: 3600,
  async run({ db, clock }) {
    await repository.deleteSessionsUnusedSince(db, addMilliseconds(clock.now(), -IDLE_TIMEOUT_MS));
    await deleteAttemptsBefore(db, addMilliseconds(clock.now(), -HISTORY_MS));
  },
};
