import path from 'node:path';
import { resolveBackendPath } from '@tuleruta/backend/infrastructure/paths';
import { build } from 'esbuild';

const ROOT = resolveBackendPath('..');

/**
 * Bundles `entryPath`, which is relative to the repository, and returns the path of the bundle.
 * It starts much faster than the source does under tsx.
 */
export async function bundleProgram(entryPath: string): Promise<string> {
  const outfile = path.join(ROOT, '.cache', 'programs', entryPath.replace(/\.ts$/, '.mjs'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    // These packages are TypeScript source, so they cannot stay external.
    alias: { '@tuleruta/backend': './backend/src', '@tuleruta/contract': './contract/src' },
  });
  return outfile;
}
