import * as z from 'zod';
import { code, codeSent, contact } from '../schemas/auth';
import { language, line } from '../schemas/fields';
import { user } from '../schemas/users';
import { hourly, type EndpointTable } from './definition';

/** `via` picks which current contact confirms, for someone who has lost the other. */
const contactChange = z.object({ contact, via: codeSent.shape.channel.optional() });

export const authEndpoints = {
  'POST /api/auth/code': {
    summary: 'Send a one-time code by e-mail or text',
    access: 'public',
    rate: hourly(60),
    body: z.object({ contact, language: language.default('en') }),
    response: codeSent,
  },
  'POST /api/auth/session': {
    summary: 'Trade a code for a session token, creating the account if it is new',
    access: 'public',
    rate: hourly(120),
    body: z.object({ contact, code }),
    response: z.object({ token: z.string(), user }),
  },
  'GET /api/auth/session': { summary: 'Check that a token is still valid', access: 'user' },
  'DELETE /api/auth/session': { summary: 'Sign out', access: 'user' },
  'DELETE /api/auth/sessions': { summary: 'Sign out everywhere', access: 'user' },
  'PUT /api/me/push-token': {
    summary: "Send this session's pushes to a device",
    access: 'user',
    body: z.object({ token: line({ min: 1, max: 512 }) }),
  },
  'DELETE /api/me/push-token': { summary: "Stop this session's pushes", access: 'user' },
  'POST /api/me/contact-codes': {
    summary: 'Start adding or changing a contact: sends codes to a current one and the new one',
    access: 'user',
    rate: hourly(10),
    body: contactChange,
    response: z.object({ current: codeSent, next: codeSent }),
  },
  'PUT /api/me/contact': {
    summary: 'Add or change a contact, with both codes',
    access: 'user',
    rate: hourly(30),
    body: contactChange.extend({ currentCode: code, newCode: code }),
    response: user,
  },
} as const satisfies EndpointTable;
