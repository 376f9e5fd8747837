import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { pageOwnRoutes } from './repository';
import { createRoute, deleteRoute, editRoute, getRouteDetail, keepRoutes } from './service';
import { toOwnRoute } from './views';

export function registerRoutes(api: Api, context: Context): void {
  api.route('POST /api/routes', ({ userId, body }) => createRoute(context, userId, body));
  api.route('GET /api/routes/mine', ({ userId, query }) =>
    pageOwnRoutes(context.db, userId, query.cursor, toOwnRoute),
  );
  api.route('POST /api/routes/keep', ({ userId, body }) =>
    keepRoutes(context, userId, body.routeIds),
  );
  api.route('GET /api/routes/:id', ({ userId, params }) =>
    getRouteDetail(context, { callerId: userId, routeId: params.id }),
  );
  api.route('PATCH /api/routes/:id', ({ userId, params, body }) =>
    editRoute(context, { callerId: userId, routeId: params.id }, body),
  );
  api.route('DELETE /api/routes/:id', ({ userId, params }) =>
    deleteRoute(context, { callerId: userId, routeId: params.id }),
  );
}
