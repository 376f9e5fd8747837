import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved by package name, so that it works from both the source and the bundle.
const root = path.dirname(createRequire(import.meta.url).resolve('@tuleruta/backend/package.json'));

export const resolveBackendPath = (...segments: string[]): string => path.join(root, ...segments);

export const WEB_APP_PATH = resolveBackendPath('..', 'frontend', 'dist');
