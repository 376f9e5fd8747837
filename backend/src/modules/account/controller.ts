import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { exportAccount } from './export-service';
import { deleteAbandonedAccounts, deleteAccount } from './service';

export function registerAccount(api: Api, context: Context): void {
  context.scheduler.repeat(deleteAbandonedAccounts);

  api.route('DELETE /api/me', ({ userId }) => deleteAccount(context, userId));
  api.route('GET /api/me/export', ({ userId }) => exportAccount(context, userId));
}
