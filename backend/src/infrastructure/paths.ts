import { createRequire } from 'node:module';
import path from 'node:path';

// Found through the package's name, so that it holds for the source and for the built bundle.
const root = path.dirname(createRequire(import.meta.url).resolve('@tuleruta/backend/package.json'));

export const resolveBackendPath = (...segments: string[]): string => path.join(root, ...segments);

export const WEB_APP_PATH = resolveBackendPath('..', 'frontend', 'dist');
