import * as z from 'zod';
import { conversation, message } from '../schemas/chat';
import { byId, pageOf, pageQuery } from '../schemas/fields';
import type { EndpointTable } from './definition';

export const chatEndpoints = {
  'GET /api/conversations': {
    summary: 'Threads, by last message',
    access: 'user',
    query: pageQuery,
    response: pageOf(conversation),
  },
  'GET /api/conversations/:id': {
    summary: 'One thread',
    access: 'user',
    params: byId,
    response: conversation,
  },
  'GET /api/conversations/:id/messages': {
    summary: 'Messages, newest first; `after` leaves out those up to that number',
    access: 'user',
    params: byId,
    query: pageQuery.extend({ after: z.coerce.number<number>().pipe(z.int32().min(0)).optional() }),
    response: pageOf(message),
  },
} as const satisfies EndpointTable;
