// Bundles the server and its commands into dist/, and compresses the web app that it will serve.

import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import manifest from './package.json';
import { resolveBackendPath, WEB_APP_PATH } from './src/infrastructure/paths';

await rm(resolveBackendPath('dist'), { recursive: true, force: true });
await build({
  absWorkingDir: resolveBackendPath(),
  entryPoints: ['src/main.ts', 'src/commands/*.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is the one dependency that goes into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@tuleruta/')),
});

// Empty if the web app has not been exported. The server then serves everything else.
await mkdir(WEB_APP_PATH, { recursive: true });
for (const name of await readdir(WEB_APP_PATH, { recursive: true })) {
  if (!/\.(js|css|html|ttf)$/.test(name)) continue;
  const file = path.join(WEB_APP_PATH, name);
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  await writeFile(`${file}.br`, brotliCompressSync(bytes));
}
