import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Settings } from './settings';

export const generateToken = (): string => randomBytes(32).toString('base64url');

/** For random tokens, which are too long to guess from their hash. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

/** For short values, such as phone numbers and codes, that a plain hash would give away. */
export const keyedHash = (settings: Settings, value: string): string =>
  createHmac('sha256', settings.SECRET_KEY).update(value).digest('base64url');
