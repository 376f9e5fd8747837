import * as z from 'zod';
import { CODE_LENGTH, LIMITS } from '../limits';
import { normalizeCode } from '../sign-in-code';
import { count, line } from './fields';

/** A US phone number or an e-mail address, as typed. */
export const contact = line(LIMITS.contact);

export const code = z
  .string('REQUIRED')
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'NOT_A_CODE');

export const codeSent = z.object({
  channel: z.enum(['email', 'sms']),
  /** The contact as the server understood it, for display. */
  sentTo: z.string(),
  resendInSeconds: count,
});

export type CodeSent = z.infer<typeof codeSent>;
