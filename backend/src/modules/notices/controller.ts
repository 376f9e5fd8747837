import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { mailNotice, mailUnread, queueDueMail } from './mail-service';
import { sendPushes } from './push-service';
import { countBadges } from './repository';
import { deleteOldNotices, listNotices, markSeen } from './service';

export function registerNotices(api: Api, context: Context): void {
  api.route('GET /api/notices', ({ userId, query }) => listNotices(context, userId, query));
  api.route('POST /api/notices/seen', ({ userId, body }) => markSeen(context, userId, body.ids));
  api.route('POST /api/notices/request-updates/seen', ({ userId }) =>
    markSeen(context, userId, 'request updates'),
  );
  api.route('GET /api/badges', ({ userId }) => countBadges(context.db, userId));

  context.jobs.handle(sendPushes);
  context.jobs.handle(mailNotice);
  context.jobs.handle(mailUnread);
  context.scheduler.repeat(queueDueMail, deleteOldNotices);
}
