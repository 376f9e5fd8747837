// Turns stored notices and messages into pushes.

import { addMilliseconds } from '@tuleruta/contract/calendar';
import type { NoticeTarget, PushPayload } from '@tuleruta/contract/schemas/notices';
import type { Context } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connection';
import { enqueue, type Job } from '../../infrastructure/job-queue';
import { toNotificationSettings } from '../users/views';
import { findDevices, type Device } from './device-repository';
import { deferPushedMail, findDeliverableNotices } from './repository';
import { isExpiredReminder, PUSHED_CANCELLATION_MAIL_AFTER_MS, isKindEnabled } from './rules';
import { cancelUnreadMail, findUnreadThreads } from './unread-repository';
import { toMessagePush, toNoticePush } from './views';

export interface Announcement {
  userId: string;
  kind: NoticeTarget['kind'];
  /** The notice id, or the conversation id if `kind` is `message`. */
  id: string;
}

interface QueuedPush extends Announcement {
  sessionId: string;
}

const PUSHES_PER_JOB = 100;

const isMessage = ({ kind }: Announcement): boolean => kind === 'message';
const getNoticeIds = (pushes: QueuedPush[]): string[] =>
  pushes.filter((push) => !isMessage(push)).map(({ id }) => id);
const getMessageRecipientIds = (pushes: QueuedPush[]): string[] =>
  pushes.filter(isMessage).map(({ userId }) => userId);

/** Omits pushes that became obsolete in the queue, such as for a message that has been read. */
async function buildPayloads(
  { db, clock }: Context,
  pushes: QueuedPush[],
): Promise<{ push: QueuedPush; payload: PushPayload & { token: string } }[]> {
  const devices = await findDevices(
    db,
    'id',
    pushes.map(({ sessionId }) => sessionId),
  );
  const notices = await findDeliverableNotices(db, getNoticeIds(pushes));
  const threads = await findUnreadThreads(db, getMessageRecipientIds(pushes));

  function toPayload({ id, userId }: QueuedPush, { language }: Device): PushPayload | undefined {
    const notice = notices.find((row) => row.id === id);
    if (notice)
      return isExpiredReminder(notice, clock.now()) ? undefined : toNoticePush(notice, language);
    const thread = threads.find((row) => row.conversationId === id && row.userId === userId);
    return thread && toMessagePush(thread, language);
  }

  return pushes.flatMap((push) => {
    const device = devices.find(({ sessionId }) => sessionId === push.sessionId);
    const payload = device && toPayload(push, device);
    return payload ? [{ push, payload: { ...payload, token: device.token } }] : [];
  });
}

export const sendPushes: Job<{ pushes: QueuedPush[] }> = {
  name: 'send_pushes',
  async run(context, { pushes }) {
    const { db, push: service } = context;
    if (!service) return;
    const sent: QueuedPush[] = [];
    const failed: QueuedPush[] = [];
    await Promise.all(
      (await buildPayloads(context, pushes)).map(({ push, payload }) =>
        service.send(push.userId, payload).then(
          () => sent.push(push),
          // The error is discarded, because its message could contain the push token.
          () => failed.push(push),
        ),
      ),
    );
    const mailAt = addMilliseconds(context.clock.now(), PUSHED_CANCELLATION_MAIL_AFTER_MS);
    await deferPushedMail(db, getNoticeIds(sent), mailAt);
    await cancelUnreadMail(db, getMessageRecipientIds(sent));

    if (failed.length > 0 && pushes.length === 1) throw new Error('A push was not delivered');
    // Each failure is retried alone, so that no other device gets its push twice.
    await enqueue(
      db,
      sendPushes,
      failed.map((push) => ({ pushes: [push] })),
    );
  },
};

/** Queues one push for each device of each recipient who has that kind enabled. */
export async function queuePushes(db: Database, announcements: Announcement[]): Promise<void> {
  const devicesByUser = new Map<string, Device[]>();
  for (const device of await findDevices(
    db,
    'userId',
    announcements.map(({ userId }) => userId),
  )) {
    devicesByUser.set(device.userId, [...(devicesByUser.get(device.userId) ?? []), device]);
  }
  const pushes = announcements.flatMap((announcement) =>
    (devicesByUser.get(announcement.userId) ?? [])
      .filter(({ notifications }) =>
        isKindEnabled(toNotificationSettings(notifications), announcement.kind),
      )
      .map(({ sessionId }) => ({ ...announcement, sessionId })),
  );
  const jobs = [];
  while (pushes.length > 0) jobs.push({ pushes: pushes.splice(0, PUSHES_PER_JOB) });
  await enqueue(db, sendPushes, jobs);
}
