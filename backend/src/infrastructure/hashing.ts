import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Settings } from './settings';

export const generateToken = (): string => randomBytes(32).toString('base64url');

/** Unkeyed: only for random tokens, which are too long to brute-force. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

/** For low-entropy values, such as phone numbers and codes, whose plain hash is reversible. */
export const hashWithKey = (settings: Settings, value: string): string =>
  createHmac('sha256', settings.SECRET_KEY).update(value).digest('base64url');
