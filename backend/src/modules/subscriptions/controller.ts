import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { processProExpiries } from './pro-service';
import { checkSubscriptions, readProStatus, redeemReceipt } from './store-service';

export function registerSubscriptions(api: Api, context: Context): void {
  context.scheduler.repeat(checkSubscriptions, processProExpiries);

  api.route('GET /api/subscription', ({ userId }) => readProStatus(context, userId));
  api.route('POST /api/subscription', ({ userId, body }) =>
    redeemReceipt(context, userId, body.receipt),
  );
}
