import type { Context } from '../../infrastructure/context';
import { toSinglePage } from '../../infrastructure/database/paging';
import type { Api } from '../../infrastructure/http/api';
import { matchAlerts } from './match-service';
import { createAlert, listAlerts, removeAlert } from './service';

export function registerAlerts(api: Api, context: Context): void {
  context.scheduler.repeat(matchAlerts);

  api.route('POST /api/alerts', ({ userId, body }) => createAlert(context, userId, body));
  api.route('GET /api/alerts', async ({ userId }) =>
    toSinglePage(await listAlerts(context, userId)),
  );
  api.route('DELETE /api/alerts/:id', ({ userId, params }) =>
    removeAlert(context, userId, params.id),
  );
}
