import * as z from 'zod';
import { byId, id, pageOf, pageQuery, idempotencyFields } from '../schemas/fields';
import { block, newReport } from '../schemas/safety';
import { hourly, type EndpointTable } from './definition';

const blockEndpoint = { access: 'user', params: z.object({ userId: id }) } as const;

export const safetyEndpoints = {
  'GET /api/blocks': {
    summary: 'Who the person has blocked',
    access: 'user',
    query: pageQuery,
    response: pageOf(block),
  },
  'PUT /api/blocks/:userId': {
    summary: "Block someone, ending the pair's requests",
    ...blockEndpoint,
  },
  'DELETE /api/blocks/:userId': { summary: 'Undo a block', ...blockEndpoint },
  'POST /api/reports': {
    summary: 'Report a person, or a route or message of theirs',
    access: 'user',
    rate: hourly(20),
    body: newReport.extend(idempotencyFields),
    response: byId,
  },
} as const satisfies EndpointTable;
