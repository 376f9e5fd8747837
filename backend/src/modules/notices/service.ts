import { addMilliseconds } from '@tuleruta/contract/calendar';
import type { Language } from '@tuleruta/contract/language';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Notice } from '@tuleruta/contract/schemas/notices';
import type { Context } from '../../infrastructure/context';
import type { Cursor } from '../../infrastructure/database/paging';
import { refuse } from '../../infrastructure/refusal';
import type { Sweep } from '../../infrastructure/scheduler';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { findUser, lockCaller } from '../users/repository';
import { queuePushes, type Announcement } from './push-service';
import {
  deleteNoticesBefore,
  insertNotices,
  pageNotices,
  setAcknowledgedSkipsSeen,
  setSeen,
  type NoticeSelection,
} from './repository';
import { RETENTION_MS, MAIL_AFTER_MS, type NewNotice } from './rules';
import { scheduleUnreadMail } from './unread-repository';
import { toNotice } from './views';

export type { NewNotice };

export interface NewMessage {
  conversationId: string;
  recipientId: string;
}

/** Stores `notices` and queues their pushes. One that no push delivers is mailed later. */
export async function notify(work: UnitOfWork, notices: NewNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const times = { createdAt: work.now, mailAt: addMilliseconds(work.now, MAIL_AFTER_MS) };
  await queuePushes(work.db, await insertNotices(work.db, notices, times));
  work.invalidate(
    notices.map(({ userId }) => userId),
    'notices',
  );
}

/** Like `notify`, but stores no notice, and queues one push for each conversation. */
export async function announceMessages(work: UnitOfWork, messages: NewMessage[]): Promise<void> {
  if (messages.length === 0) return;
  const threads = new Map<string, Announcement>();
  for (const { conversationId: id, recipientId: userId } of messages) {
    threads.set(id + userId, { kind: 'message', id, userId });
  }
  const recipients = messages.map(({ recipientId }) => recipientId);
  await scheduleUnreadMail(work.db, recipients, addMilliseconds(work.now, MAIL_AFTER_MS));
  await queuePushes(work.db, [...threads.values()]);
}

export async function listNotices(
  { db }: Context,
  userId: string,
  query: { cursor?: Cursor; language?: Language },
): Promise<Page<Notice>> {
  const language =
    query.language ?? (await findUser(db, userId))?.language ?? refuse('UNAUTHENTICATED');
  return pageNotices(db, userId, query.cursor, (row) => toNotice(row, language));
}

export function markSeen(
  context: Context,
  userId: string,
  selection: NoticeSelection,
): Promise<void> {
  return transact(context, async (work) => {
    await lockCaller(work.db, userId);
    const seen = await setSeen(work.db, userId, selection, work.now);
    if (seen.length === 0) return;
    work.invalidate([userId], 'notices');
    // The actor's rides include `sawSkip`, which has just changed.
    const skips = seen.filter(({ kind }) => kind === 'ride_skipped');
    work.invalidate(
      skips.map(({ actorId }) => actorId),
      'rides',
    );
  });
}

/** Marks each skip notice as seen once `riderId` has acknowledged all of its dates. */
export async function markAcknowledgedSkipsSeen(work: UnitOfWork, riderId: string): Promise<void> {
  await setAcknowledgedSkipsSeen(work.db, riderId, work.now);
  work.invalidate([riderId], 'notices');
}

export const deleteOldNotices: Sweep = {
  name: 'delete old notices',
  everySeconds: 3600,
  run: (context) =>
    transact(context, ({ db, now }) =>
      deleteNoticesBefore(db, addMilliseconds(now, -RETENTION_MS)),
    ),
};
