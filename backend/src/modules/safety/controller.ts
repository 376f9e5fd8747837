import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { listBlocks } from './block-repository';
import { blockUser, unblockUser } from './block-service';
import { fileReport, mailReport } from './report-service';
import { deleteExpiredSafetyRecords } from './retention-service';

export function registerSafety(api: Api, context: Context): void {
  context.jobs.handle(mailReport);
  context.scheduler.repeat(deleteExpiredSafetyRecords);

  api.route('GET /api/blocks', ({ userId, query }) => listBlocks(context.db, userId, query.cursor));
  api.route('PUT /api/blocks/:userId', ({ userId, params }) =>
    blockUser(context, userId, params.userId),
  );
  api.route('DELETE /api/blocks/:userId', ({ userId, params }) =>
    unblockUser(context, userId, params.userId),
  );
  api.route('POST /api/reports', ({ userId, body }) => fileReport(context, userId, body));
}
