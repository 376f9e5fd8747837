import * as z from 'zod';
import { byId, days, id, note, pageOf, pageQuery, repeatable, role } from '../schemas/fields';
import { newSeatRequest, pickup, seatRequest } from '../schemas/requests';
import { hourly, type EndpointTable } from './definition';

const onRequest = { access: 'user', params: byId, response: seatRequest } as const;
const decision = { ...onRequest, body: z.object({ reason: note.nullish() }) } as const;

export const requestEndpoints = {
  'POST /api/routes/:id/requests': {
    summary: 'Ask for a seat',
    access: 'member',
    rate: hourly(30),
    params: byId,
    body: newSeatRequest.extend(repeatable),
    response: seatRequest,
  },
  'GET /api/requests': {
    summary: 'Requests sent as a rider or received as a driver',
    access: 'user',
    query: pageQuery.extend({
      as: role,
      routeId: id.optional(),
      /** `open` is pending and accepted; `closed` is the rest. */
      status: z.enum(['pending', 'accepted', 'open', 'closed']).optional(),
      /** `status` groups the list as pending, accepted, declined, cancelled and removed. */
      order: z.enum(['newest', 'status']).optional(),
    }),
    response: pageOf(seatRequest),
  },
  'POST /api/requests/:id/accept': { summary: 'Give the seat, on all its days', ...decision },
  'POST /api/requests/:id/decline': { summary: 'Decline a pending request', ...decision },
  'POST /api/requests/:id/cancel': { summary: 'Withdraw a request or leave a seat', ...decision },
  'POST /api/requests/:id/remove': { summary: "End an accepted rider's seat", ...decision },
  'PATCH /api/requests/:id': {
    summary: 'As the rider, keep only these of its days',
    ...onRequest,
    body: z.object({ days }),
  },
  'PUT /api/requests/:id/pickup': {
    summary: 'As the driver, note the agreed pickup place and time',
    ...onRequest,
    rate: hourly(60),
    body: pickup,
  },
} as const satisfies EndpointTable;
