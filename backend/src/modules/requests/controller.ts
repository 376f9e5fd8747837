import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { listSeatRequests } from './query-service';
import { REQUEST_ACTIONS } from './rules';
import { createRequest, decideRequest, reduceRequestDays, setPickup } from './service';

export function registerRequests(api: Api, context: Context): void {
  api.route('POST /api/routes/:id/requests', ({ userId, params, body }) =>
    createRequest(context, { riderId: userId, routeId: params.id }, body),
  );
  api.route('GET /api/requests', ({ userId, query }) => listSeatRequests(context, userId, query));
  for (const action of REQUEST_ACTIONS) {
    api.route(`POST /api/requests/:id/${action}`, ({ userId, params, body }) =>
      decideRequest(
        context,
        { callerId: userId, requestId: params.id },
        action,
        body.reason || undefined,
      ),
    );
  }
  api.route('PATCH /api/requests/:id', ({ userId, params, body }) =>
    reduceRequestDays(context, { callerId: userId, requestId: params.id }, body.days),
  );
  api.route('PUT /api/requests/:id/pickup', ({ userId, params, body }) =>
    setPickup(context, { callerId: userId, requestId: params.id }, body),
  );
}
