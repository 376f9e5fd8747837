import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { countDailyFigures, readOverview } from './overview-service';
import { listActions, listReports } from './record-repository';
import {
  closeReport,
  findMembers,
  grantProThrough,
  readMember,
  reinstateUser,
  suspendUser,
} from './service';

export function registerStaff(api: Api, context: Context): void {
  const { db } = context;
  context.scheduler.repeat(countDailyFigures);

  api.route('GET /api/staff/overview', () => readOverview(context));
  api.route('GET /api/staff/actions', ({ query }) => listActions(db, query));
  api.route('GET /api/staff/reports', ({ query }) => listReports(db, query));
  api.route('POST /api/staff/reports/:id/close', ({ userId, params, body }) =>
    closeReport(context, userId, params.id, body.note),
  );

  api.route('POST /api/staff/people/search', ({ body }) => findMembers(db, body));
  api.route('GET /api/staff/people/:id', ({ params }) => readMember(db, params.id));
  api.route('POST /api/staff/people/:id/suspend', ({ userId, params, body }) =>
    suspendUser(context, { ...body, staffId: userId, subjectId: params.id }),
  );
  api.route('POST /api/staff/people/:id/reinstate', ({ userId, params, body }) =>
    reinstateUser(context, { ...body, staffId: userId, subjectId: params.id }),
  );
  api.route('PUT /api/staff/people/:id/pro', ({ userId, params, body }) =>
    grantProThrough(context, { ...body, staffId: userId, subjectId: params.id }),
  );
}
