import * as z from 'zod';
import { LIMITS } from '../limits';
import { byId, date, id, line, note, cursorFields, pageOf, pageQuery } from '../schemas/fields';
import { member, memberFilter, overview, report, staffAction } from '../schemas/staff';
import type { EndpointTable } from './definition';

const noteBody = z.object({ note: note.default('') });
const userPageQuery = pageQuery.extend({ userId: id.optional() });
const memberEndpoint = { access: 'staff', params: byId, response: member } as const;

export const staffEndpoints = {
  'GET /api/staff/overview': {
    summary: 'How the service is doing',
    access: 'staff',
    response: overview,
  },
  'GET /api/staff/reports': {
    summary: 'The report queue',
    access: 'staff',
    query: userPageQuery.extend({ status: z.enum(['open', 'closed']).optional() }),
    response: pageOf(report),
  },
  'POST /api/staff/reports/:id/close': {
    summary: 'Close a report',
    access: 'staff',
    params: byId,
    body: noteBody,
  },
  'POST /api/staff/people/search': {
    summary: 'Find people by the start of a name, or by a whole phone number or e-mail address',
    access: 'staff',
    body: z.object({
      q: line({ ...LIMITS.contact, min: 0 }).default(''),
      filter: memberFilter.default('all'),
      ...cursorFields,
    }),
    response: pageOf(member),
  },
  'GET /api/staff/people/:id': { summary: 'One person', ...memberEndpoint },
  'POST /api/staff/people/:id/suspend': {
    summary: 'Sign someone out, pause their routes and cancel their requests',
    ...memberEndpoint,
    body: noteBody,
  },
  'POST /api/staff/people/:id/reinstate': {
    summary: 'End a suspension',
    ...memberEndpoint,
    body: noteBody,
  },
  'PUT /api/staff/people/:id/pro': {
    summary: 'Grant Pro through a date, without a store',
    ...memberEndpoint,
    body: noteBody.extend({ until: date }),
  },
  'GET /api/staff/actions': {
    summary: 'The record of what staff have done',
    access: 'staff',
    query: userPageQuery,
    response: pageOf(staffAction),
  },
} as const satisfies EndpointTable;
