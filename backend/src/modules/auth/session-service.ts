import { DAY_MS, HOUR_MS, addMilliseconds } from '@tuleruta/contract/calendar';
import type { Context } from '../../infrastructure/context';
import { generateToken, hashToken } from '../../infrastructure/hashing';
import type { Caller } from '../../infrastructure/http/api';
import { refuse } from '../../infrastructure/refusal';
import type { Sweep } from '../../infrastructure/scheduler';
import type { Work } from '../../infrastructure/transaction';
import { hasFinishedProfile } from '../users/views';
import { deleteAttemptsBefore } from './code-repository';
import { HISTORY_MS } from './code-rules';
import * as repository from './session-repository';

const LAPSES_AFTER_MS = 90 * DAY_MS;
// Recording each use would turn every read into a write.
const TOUCH_AFTER_MS = HOUR_MS;

export async function authenticate(context: Context, token: string): Promise<Caller> {
  const session = await repository.findSession(context.pool, hashToken(token));
  if (!session || session.suspendedAt) refuse('UNAUTHENTICATED');
  const { userId, sessionId, isStaff, lastUsedAt } = session;
  const now = context.clock.now();
  const unusedMs = now.getTime() - lastUsedAt.getTime();
  if (unusedMs > LAPSES_AFTER_MS) refuse('UNAUTHENTICATED');
  if (Math.abs(unusedMs) > TOUCH_AFTER_MS)
    await repository.touchSession(context.db, sessionId, now);
  return { userId, sessionId, isStaff, profileComplete: hasFinishedProfile(session) };
}

export async function startSession({ db, now }: Work, userId: string): Promise<string> {
  const token = generateToken();
  await repository.insertSession(db, {
    userId,
    tokenHash: hashToken(token),
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

/** Ends one session, or all of the person's, with their sockets and push tokens. */
export async function endSessions(work: Work, userId: string, sessionId?: string): Promise<void> {
  await repository.deleteSessions(work.db, userId, sessionId);
  work.publish({ to: [userId], signedOut: { sessionId } });
}

export const dropLapsedCredentials: Sweep = {
  name: 'drop lapsed sessions and codes',
  everySeconds: 3600,
  async run({ db, clock }) {
    await repository.deleteSessionsUnusedSince(db, addMilliseconds(clock.now(), -LAPSES_AFTER_MS));
    await deleteAttemptsBefore(db, addMilliseconds(clock.now(), -HISTORY_MS));
  },
};
