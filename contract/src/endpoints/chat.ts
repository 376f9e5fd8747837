import * as z from 'zod';
import { conversation, message } from '../schemas/chat';
import { byId, pageOf, pageQuery } from '../schemas/fields';
import type { EndpointTable } from './definition';

const seqBound = z.coerce.number<number>().pipe(z.int32().min(0)).optional();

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
    summary: 'Messages, newest first; `after` and `before` are exclusive bounds on `seq`',
    access: 'user',
    params: byId,
    query: pageQuery.extend({ after: seqBound, before: seqBound }),
    response: pageOf(message),
  },
} as const satisfies EndpointTable;
