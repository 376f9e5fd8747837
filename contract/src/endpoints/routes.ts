import * as z from 'zod';
import { FREE_ROUTES } from '../limits';
import { byId, id, pageOf, pageQuery, idempotencyFields } from '../schemas/fields';
import { newRoute, ownRoute, routeChanges, routeDetail } from '../schemas/routes';
import { hourly, type EndpointTable } from './definition';

export const routeEndpoints = {
  'POST /api/routes': {
    summary: 'Post a weekly route',
    access: 'member',
    rate: hourly(30),
    body: newRoute.extend(idempotencyFields),
    response: ownRoute,
  },
  'GET /api/routes/mine': {
    summary: "The driver's routes",
    access: 'user',
    query: pageQuery,
    response: pageOf(ownRoute),
  },
  'POST /api/routes/keep': {
    summary: 'Make these routes the active ones and pause the rest, in one step',
    access: 'member',
    body: z.object({ routeIds: z.array(id).max(FREE_ROUTES) }),
  },
  'GET /api/routes/:id': {
    summary: 'A route, with its driver, car and record',
    access: 'user',
    params: byId,
    response: routeDetail,
  },
  'PATCH /api/routes/:id': {
    summary: 'Edit, pause or resume a route, telling its riders',
    access: 'member',
    rate: hourly(60),
    params: byId,
    body: routeChanges,
    response: ownRoute,
  },
  'DELETE /api/routes/:id': {
    summary: 'Delete a route, cancelling its open requests',
    access: 'user',
    params: byId,
  },
} as const satisfies EndpointTable;
