// The dev server as a child process on an existing database, for tests and benchmarks.

import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess extends AsyncDisposable {
  url: string;
  child: ChildProcess;
  /** Sends SIGKILL, and resolves once the process has exited. */
  kill(): Promise<void>;
}

interface ServerProcessOptions {
  /** Settings, such as PORT or PLACES_DIR. */
  environment?: Record<string, string>;
  /** A module that calls `runChildServer`, or a bundle of one. */
  entry?: URL;
}

const DEFAULT_ENTRY = new URL('server-process-entry.ts', import.meta.url);

/** Resolves once the server listens. End it with `kill`, or declare it with `await using`. */
export async function startServerProcess(
  databaseUrl: string,
  { environment = {}, entry = DEFAULT_ENTRY }: ServerProcessOptions = {},
): Promise<ServerProcess> {
  const execArgv = entry.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = fork(entry, { execArgv });
  const exited = once(child, 'exit');
  child.send({ databaseUrl, environment });
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error(`The server exited at start-up with code ${url}`);

  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await exited;
  }
  return { url, child, kill, [Symbol.asyncDispose]: kill };
}
