// The fallback for undelivered pushes: e-mail, or SMS if the user has no e-mail address.

import { MINUTES_PER_DAY, addMilliseconds } from '@tuleruta/contract/calendar';
import { getNoticeLink, toHref } from '@tuleruta/contract/notice-links';
import type { PushPayload } from '@tuleruta/contract/schemas/notices';
import type { Context } from '../../infrastructure/context';
import { enqueue, type Job } from '../../infrastructure/job-queue';
import type { Sweep } from '../../infrastructure/scheduler';
import { transactInBatches, type UnitOfWork } from '../../infrastructure/transaction';
import { findUser, type UserRow } from '../users/repository';
import { toNotificationSettings } from '../users/views';
import { cancelMail, findDeliverableNotices, isNoticeOutdated, lockDueForMail } from './repository';
import { isExpiredReminder, MAIL_AFTER_MS, UNREAD_MAIL_GAP_MS, isMailEnabled } from './rules';
import {
  findUnreadThreads,
  lockDueUnreadMail,
  updateUnreadMailSchedules,
  type UnreadMailSchedule,
} from './unread-repository';
import { toNoticePush } from './views';
import { MESSAGE_CATALOGS, formatUnreadSummary } from './wording';

const BATCH_SIZE = 500;

async function sendMailOrText(
  context: Context,
  user: UserRow,
  { title, body, data }: PushPayload,
): Promise<void> {
  const { settings, mail, sms, rateLimiter, log } = context;
  if (user.suspendedAt || !isMailEnabled(toNotificationSettings(user.notifications), data.kind))
    return;
  const linkQuery = data.noticeId ? { as: data.role, notice: data.noticeId } : undefined;
  const link = settings.PUBLIC_URL + toHref(getNoticeLink(data), linkQuery);

  if (user.email) {
    const { open, footer } = MESSAGE_CATALOGS[user.language].mail;
    const settingsLink = `${settings.PUBLIC_URL}/settings/notifications`;
    const text = [title, body, `${open}: ${link}`, `${footer}: ${settingsLink}`].join('\n\n');
    await mail.send({ to: user.email, subject: title, text });
  } else if (user.phone && sms) {
    const cap = { calls: settings.SMS_NOTICES_PER_DAY, minutes: MINUTES_PER_DAY };
    if (await rateLimiter.tryConsume('notice texts', cap)) {
      await sms.send(user.phone, [`TuleRuta: ${title}`, body, link].join('\n'));
    } else {
      log.warn('notice SMS dropped: SMS_NOTICES_PER_DAY exceeded');
    }
  }
}

export const mailNotice: Job<{ noticeId: string }> = {
  name: 'mail_notice',
  async run(context, { noticeId }) {
    const [notice] = await findDeliverableNotices(context.db, [noticeId]);
    if (!notice || notice.seenAt || isExpiredReminder(notice, context.clock.now())) return;
    if (await isNoticeOutdated(context.db, noticeId)) return;
    const user = await findUser(context.db, notice.userId);
    if (user) await sendMailOrText(context, user, toNoticePush(notice, user.language));
  },
};

export const mailUnread: Job<{ userId: string }> = {
  name: 'mail_unread',
  async run(context, { userId }) {
    const user = await findUser(context.db, userId);
    const threads = await findUnreadThreads(context.db, [userId]);
    const [first, second] = threads;
    if (!user || !first) return;
    await sendMailOrText(context, user, {
      ...formatUnreadSummary(threads, user.language),
      data: {
        kind: 'message',
        role: first.role,
        conversationId: second ? undefined : first.conversationId,
      },
    });
  },
};

async function queueNoticeMail({ db, now }: UnitOfWork): Promise<number> {
  const due = await lockDueForMail(db, now, BATCH_SIZE);
  if (due.length === 0) return 0;
  const enabled = due.filter((row) =>
    isMailEnabled(toNotificationSettings(row.notifications), row.kind),
  );
  await cancelMail(
    db,
    due.map(({ id }) => id),
  );
  await enqueue(
    db,
    mailNotice,
    enabled.map(({ id }) => ({ noticeId: id })),
  );
  return due.length;
}

async function queueUnreadMail({ db, now }: UnitOfWork): Promise<number> {
  const due = await lockDueUnreadMail(db, now, BATCH_SIZE);
  if (due.length === 0) return 0;
  const schedules = due.map(({ userId, unreadSince }): UnreadMailSchedule => {
    if (!unreadSince) return { userId };
    const dueAt = addMilliseconds(unreadSince, MAIL_AFTER_MS);
    return dueAt > now
      ? { userId, dueAt }
      : { userId, quietUntil: addMilliseconds(now, UNREAD_MAIL_GAP_MS) };
  });
  await updateUnreadMailSchedules(db, schedules);
  const sendable = schedules.filter(({ quietUntil }) => quietUntil);
  await enqueue(
    db,
    mailUnread,
    sendable.map(({ userId }) => ({ userId })),
  );
  return due.length;
}

export const queueDueMail: Sweep = {
  name: 'queue due mail',
  everySeconds: 10,
  async run(context) {
    await transactInBatches(context, BATCH_SIZE, queueNoticeMail);
    await transactInBatches(context, BATCH_SIZE, queueUnreadMail);
  },
};
