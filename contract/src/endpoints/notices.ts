import * as z from 'zod';
import { id, language, pageOf, pageQuery } from '../schemas/fields';
import { badges, notice } from '../schemas/notices';
import type { EndpointTable } from './definition';

export const noticeEndpoints = {
  'GET /api/notices': {
    summary: "Notices, worded in `language` or else in the account's",
    access: 'user',
    query: pageQuery.extend({ language: language.optional() }),
    response: pageOf(notice),
  },
  'POST /api/notices/seen': {
    summary: 'Mark notices as seen',
    access: 'user',
    body: z.object({ ids: z.array(id).min(1).max(200) }),
  },
  'POST /api/notices/request-updates/seen': {
    summary: "Mark as seen the answers to, and ends of, the person's own requests",
    access: 'user',
  },
  'GET /api/badges': {
    summary: 'The counts on the bell and the tabs',
    access: 'user',
    response: badges,
  },
} as const satisfies EndpointTable;
