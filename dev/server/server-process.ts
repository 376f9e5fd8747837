// The dev server as a child process on an existing database, for multi-process tests.

import { fork } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  url: string;
  /** Sends SIGKILL, and resolves once the process has exited. */
  kill(): Promise<void>;
}

export async function startServerProcess(databaseUrl: string): Promise<ServerProcess> {
  const child = fork(new URL('server-process-entry.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const exited = once(child, 'exit');
  const [url] = (await Promise.race([
    once(child, 'message'),
    exited.then(([code]) => Promise.reject(new Error(`The server exited with code ${code}`))),
  ])) as [string];

  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
