import { exec, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { build } from 'esbuild';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const ROOT = path.join(import.meta.dirname, '..', '..');
const OFFLINE_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Expo's command line in a workspace, with no account and no network. */
export function runExpo(
  workspace: 'dev' | 'frontend',
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: path.join(ROOT, workspace),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...OFFLINE_SETTINGS, ...environment },
  });
}

/** Exports the web app with its stand-ins, to be served by the server that it calls. */
export async function exportDevApp(outputDirectory: string): Promise<void> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  const [status] = await once(runExpo('dev', args, { API_URL: '' }), 'exit');
  if (status !== 0) throw new Error('Expo could not export the web app');
  // Metro's minifier would take a third of the export's time, and unminified pages load slowly.
  await build({
    absWorkingDir: outputDirectory,
    entryPoints: ['**/*.js'],
    outbase: '.',
    outdir: '.',
    allowOverwrite: true,
    minify: true,
    // Otherwise the `strict` option in dev/tsconfig.json adds "use strict" to every bundle.
    tsconfigRaw: {},
    logLevel: 'error',
  });
}

/** Runs `npm run build`, for a web app that is served by the server that it calls. */
export async function buildForProduction(): Promise<void> {
  await promisify(exec)('npm run build', {
    cwd: ROOT,
    env: { ...process.env, ...OFFLINE_SETTINGS, API_URL: '' },
  });
}
