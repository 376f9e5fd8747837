import * as z from 'zod';
import {
  byId,
  days,
  id,
  note,
  pageOf,
  pageQuery,
  idempotencyFields,
  role,
} from '../schemas/fields';
import { newSeatRequest, pickup, seatRequest } from '../schemas/requests';
import { hourly, type EndpointTable } from './definition';

const requestEndpoint = { access: 'user', params: byId, response: seatRequest } as const;
const decisionEndpoint = {
  ...requestEndpoint,
  body: z.object({ reason: note.nullish() }),
} as const;

export const requestEndpoints = {
  'POST /api/routes/:id/requests': {
    summary: 'Ask for a seat',
    access: 'member',
    rate: hourly(30),
    params: byId,
    body: newSeatRequest.extend(idempotencyFields),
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
  'POST /api/requests/:id/accept': {
    summary: 'Give the seat, on all its days',
    ...decisionEndpoint,
  },
  'POST /api/requests/:id/decline': { summary: 'Decline a pending request', ...decisionEndpoint },
  'POST /api/requests/:id/cancel': {
    summary: 'Withdraw a request or leave a seat',
    ...decisionEndpoint,
  },
  'POST /api/requests/:id/remove': { summary: "End an accepted rider's seat", ...decisionEndpoint },
  'PATCH /api/requests/:id': {
    summary: 'As the rider, keep only these of its days',
    ...requestEndpoint,
    body: z.object({ days }),
  },
  'PUT /api/requests/:id/pickup': {
    summary: 'As the driver, note the agreed pickup place and time',
    ...requestEndpoint,
    rate: hourly(60),
    body: pickup,
  },
} as const satisfies EndpointTable;
