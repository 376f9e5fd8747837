import { clientFrame, type ClientFrame } from '@tuleruta/contract/socket';
import * as z from 'zod';

/** Keeps the `clientId`, so that the error frame can identify the rejected message. */
export interface InvalidFrame {
  type: 'invalid';
  clientId?: string;
}

const withClientId = z.object({ clientId: z.string().max(100) });

export function parseFrame(text: string): ClientFrame | InvalidFrame {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { type: 'invalid' };
  }
  return (
    clientFrame.safeParse(json).data ?? { type: 'invalid', ...withClientId.safeParse(json).data }
  );
}
