import * as z from 'zod';
import {
  byId,
  count,
  date,
  id,
  note,
  pageOf,
  pageQuery,
  idempotencyFields,
} from '../schemas/fields';
import { completion, ride, skip } from '../schemas/rides';
import { hourly, type EndpointTable } from './definition';

const skipEndpoint = { access: 'user', rate: hourly(60), params: byId.extend({ date }) } as const;
/** The last date of a range that starts at `:date`. */
const until = z.object({ until: date.optional() });

export const rideEndpoints = {
  'GET /api/rides': {
    summary: 'The next 14 days, as rider and as driver, soonest first',
    access: 'user',
    /** `ongoing` adds yesterday's ride with a leg still ahead, and a driver's unmarked night shift. */
    query: pageQuery.extend({ include: z.literal('ongoing').optional() }),
    response: pageOf(ride),
  },
  'GET /api/routes/:id/recent-rides': {
    summary: "As the driver, the route's rides of the last 14 days through today, newest first",
    access: 'user',
    params: byId,
    response: pageOf(ride),
  },
  'POST /api/routes/:id/completions': {
    summary: 'Record who rode on a date: all of them or none',
    access: 'user',
    params: byId,
    body: z.object({
      date,
      riderIds: z.array(id).min(1, 'REQUIRED').max(50),
      ...idempotencyFields,
    }),
    response: z.object({ pointsAwarded: count, points: count }),
  },
  'GET /api/completions': {
    summary: 'Completed rides, as rider and as driver',
    access: 'user',
    query: pageQuery,
    response: pageOf(completion),
  },
  'PUT /api/routes/:id/skips/:date': {
    summary: 'Skip a date or a range: a driver for the whole car, a rider for themselves',
    ...skipEndpoint,
    body: until.extend({ reason: note.nullish() }),
  },
  'DELETE /api/routes/:id/skips/:date': { summary: 'Undo a skip', ...skipEndpoint, query: until },
  'PUT /api/routes/:id/skips/:date/seen': {
    summary: "As a rider, acknowledge the driver's skip of a date or a range",
    ...skipEndpoint,
    body: until,
  },
  'GET /api/skips': {
    summary: 'Ranges skipped by the person or by their drivers, from today on, soonest first',
    access: 'user',
    query: pageQuery,
    response: pageOf(skip),
  },
  'GET /api/rides/calendar': {
    summary: 'The address of the private calendar feed, if there is one',
    access: 'user',
    response: z.object({ url: z.string().nullable() }),
  },
  'POST /api/rides/calendar': {
    summary: 'Turn on the private calendar feed',
    access: 'user',
    response: z.object({ url: z.string() }),
  },
  'DELETE /api/rides/calendar': { summary: 'Revoke the calendar feed', access: 'user' },
  'GET /api/calendars/:token/tuleruta.ics': {
    summary: 'The calendar feed',
    access: 'public',
    params: z.object({ token: z.string().regex(/^[\w.-]{1,100}$/) }),
    produces: 'text/calendar; charset=utf-8',
  },
} as const satisfies EndpointTable;
