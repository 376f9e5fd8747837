// Reaches people whom no push has reached: by e-mail, or by text when they have no address.

import { MINUTES_PER_DAY, addMilliseconds } from '@tuleruta/contract/calendar';
import { getNoticeLink, toHref } from '@tuleruta/contract/notice-links';
import type { PushPayload } from '@tuleruta/contract/schemas/notices';
import type { Context } from '../../infrastructure/context';
import { enqueue, type Job } from '../../infrastructure/job-queue';
import type { Sweep } from '../../infrastructure/scheduler';
import { transactInBatches, type Work } from '../../infrastructure/transaction';
import { findUser, type UserRow } from '../users/repository';
import { toNotificationSettings } from '../users/views';
import { cancelMail, findDeliverableNotices, isNoticeOutdated, lockDueForMail } from './repository';
import { isTooLate, MAIL_AFTER_MS, UNREAD_MAIL_GAP_MS, wantsByMail } from './rules';
import {
  findUnreadThreads,
  lockDueUnreadMail,
  replaceUnreadMailPlans,
  type UnreadMailPlan,
} from './unread-repository';
import { toNoticePush } from './views';
import { PHRASEBOOKS, wordUnread } from './wording';

const BATCH = 500;

async function deliver(
  context: Context,
  user: UserRow,
  { title, body, data }: PushPayload,
): Promise<void> {
  const { settings, mail, sms, rateLimiter, log } = context;
  if (user.suspendedAt || !wantsByMail(toNotificationSettings(user.notifications), data.kind))
    return;
  const opening = data.noticeId ? { as: data.role, notice: data.noticeId } : undefined;
  const link = settings.PUBLIC_URL + toHref(getNoticeLink(data), opening);

  if (user.email) {
    const { open, why } = PHRASEBOOKS[user.language].mail;
    const footer = `${why}: ${settings.PUBLIC_URL}/settings/notifications`;
    const text = [title, body, `${open}: ${link}`, footer].join('\n\n');
    await mail.send({ to: user.email, subject: title, text });
  } else if (user.phone && sms) {
    const cap = { calls: settings.SMS_NOTICES_PER_DAY, minutes: MINUTES_PER_DAY };
    if (await rateLimiter.tryConsume('notice texts', cap)) {
      await sms.send(user.phone, [`TuleRuta: ${title}`, body, link].join('\n'));
    } else {
      log.warn('a notice was not texted: SMS_NOTICES_PER_DAY is used up');
    }
  }
}

export const mailNotice: Job<{ noticeId: string }> = {
  name: 'mail_notice',
  async run(context, { noticeId }) {
    const [notice] = await findDeliverableNotices(context.db, [noticeId]);
    if (!notice || notice.seenAt || isTooLate(notice, context.clock.now())) return;
    if (await isNoticeOutdated(context.db, noticeId)) return;
    const user = await findUser(context.db, notice.userId);
    if (user) await deliver(context, user, toNoticePush(notice, user.language));
  },
};

export const mailUnread: Job<{ userId: string }> = {
  name: 'mail_unread',
  async run(context, { userId }) {
    const user = await findUser(context.db, userId);
    const threads = await findUnreadThreads(context.db, [userId]);
    const [first, second] = threads;
    if (!user || !first) return;
    await deliver(context, user, {
      ...wordUnread(threads, user.language),
      data: {
        kind: 'message',
        role: first.role,
        conversationId: second ? undefined : first.conversationId,
      },
    });
  },
};

async function queueNoticeMail({ db, now }: Work): Promise<number> {
  const due = await lockDueForMail(db, now, BATCH);
  if (due.length === 0) return 0;
  const wanted = due.filter((row) =>
    wantsByMail(toNotificationSettings(row.notifications), row.kind),
  );
  await cancelMail(
    db,
    due.map(({ id }) => id),
  );
  await enqueue(
    db,
    mailNotice,
    wanted.map(({ id }) => ({ noticeId: id })),
  );
  return due.length;
}

async function queueUnreadMail({ db, now }: Work): Promise<number> {
  const due = await lockDueUnreadMail(db, now, BATCH);
  if (due.length === 0) return 0;
  const plans = due.map(({ userId, unreadSince }): UnreadMailPlan => {
    if (!unreadSince) return { userId };
    const dueAt = addMilliseconds(unreadSince, MAIL_AFTER_MS);
    return dueAt > now
      ? { userId, dueAt }
      : { userId, quietUntil: addMilliseconds(now, UNREAD_MAIL_GAP_MS) };
  });
  await replaceUnreadMailPlans(db, plans);
  const going = plans.filter(({ quietUntil }) => quietUntil);
  await enqueue(
    db,
    mailUnread,
    going.map(({ userId }) => ({ userId })),
  );
  return due.length;
}

export const queueDueMail: Sweep = {
  name: 'queue due mail',
  everySeconds: 10,
  async run(context) {
    await transactInBatches(context, BATCH, queueNoticeMail);
    await transactInBatches(context, BATCH, queueUnreadMail);
  },
};
