import { addMilliseconds } from '@tuleruta/contract/calendar';
import type { Language } from '@tuleruta/contract/language';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Notice } from '@tuleruta/contract/schemas/notices';
import type { Context } from '../../infrastructure/context';
import type { Cursor } from '../../infrastructure/database/paging';
import { refuse } from '../../infrastructure/refusal';
import type { Sweep } from '../../infrastructure/scheduler';
import { transact, type Work } from '../../infrastructure/transaction';
import { findUser, lockCaller } from '../users/repository';
import { queuePushes, type Announcement } from './push-service';
import {
  deleteNoticesBefore,
  eraseTypedText,
  insertNotices,
  pageNotices,
  setAcknowledgedSkipsSeen,
  setSeen,
  type SeenNotices,
} from './repository';
import { KEPT_MS, MAIL_AFTER_MS, type NewNotice } from './rules';
import { planUnreadMail } from './unread-repository';
import { toNotice } from './views';

export type { NewNotice };

export interface NewMessage {
  conversationId: string;
  recipientId: string;
}

/** Stores notices with their cause. Each is then pushed, or mailed if no push gets through. */
export async function notify(work: Work, notices: NewNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const times = { createdAt: work.now, mailAt: addMilliseconds(work.now, MAIL_AFTER_MS) };
  await queuePushes(work.db, await insertNotices(work.db, notices, times));
  work.changed(
    notices.map(({ userId }) => userId),
    'notices',
  );
}

/** Like `notify`, but nothing goes under the bell, and a burst in one thread is one push. */
export async function announceMessages(work: Work, messages: NewMessage[]): Promise<void> {
  if (messages.length === 0) return;
  const threads = new Map<string, Announcement>();
  for (const { conversationId: id, recipientId: userId } of messages) {
    threads.set(id + userId, { kind: 'message', id, userId });
  }
  const recipients = messages.map(({ recipientId }) => recipientId);
  await planUnreadMail(work.db, recipients, addMilliseconds(work.now, MAIL_AFTER_MS));
  await queuePushes(work.db, [...threads.values()]);
}

/** Before an account is deleted: what the person typed leaves other people's notices. */
export const anonymizeNotices = (work: Work, userId: string): Promise<void> =>
  eraseTypedText(work.db, userId);

export async function listNotices(
  { db }: Context,
  userId: string,
  query: { cursor?: Cursor; language?: Language },
): Promise<Page<Notice>> {
  const language =
    query.language ?? (await findUser(db, userId))?.language ?? refuse('UNAUTHENTICATED');
  return pageNotices(db, userId, query.cursor, (row) => toNotice(row, language));
}

export function markSeen(context: Context, userId: string, which: SeenNotices): Promise<void> {
  return transact(context, async (work) => {
    await lockCaller(work.db, userId);
    const seen = await setSeen(work.db, userId, which, work.now);
    if (seen.length === 0) return;
    work.changed([userId], 'notices');
    // Whoever skipped a date is shown who has seen it.
    const skips = seen.filter(({ kind }) => kind === 'ride_skipped');
    work.changed(
      skips.map(({ actorId }) => actorId),
      'rides',
    );
  });
}

/** Marks each skip notice as seen once `riderId` has acknowledged all of its dates. */
export async function markAcknowledgedSkipsSeen(work: Work, riderId: string): Promise<void> {
  await setAcknowledgedSkipsSeen(work.db, riderId, work.now);
  work.changed([riderId], 'notices');
}

export const dropOldNotices: Sweep = {
  name: 'drop old notices',
  everySeconds: 3600,
  run: (context) =>
    transact(context, ({ db, now }) => deleteNoticesBefore(db, addMilliseconds(now, -KEPT_MS))),
};
