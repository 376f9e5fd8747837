// The production entry point as a child process, for tests and benchmarks.

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { ApiClient } from './api-client';
import { findFreePort } from './ports';

export interface ProductionProcess extends AsyncDisposable {
  child: ChildProcess;
  client: ApiClient;
  logLines: string[];
  /** Resolves to the exit code and signal, once `logLines` is complete. */
  exit: Promise<unknown[]>;
}

const SETTINGS = {
  MAIL_FROM: 'rides@example.org',
  SUPPORT_EMAIL: 'help@example.org',
  SECRET_KEY: 'k'.repeat(32),
};

/** Resolves once the server listens. `nodeArguments` name the built entry point, or its source. */
export async function startProductionProcess(
  nodeArguments: string[],
  environment: { DATABASE_URL: string; SMTP_URL: string; PLACES_DIR?: string },
): Promise<ProductionProcess> {
  const port = String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...SETTINGS, ...environment, PORT: port, PUBLIC_URL: url },
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Server listening')) resolve();
    });
    child.on('exit', (code) =>
      reject(new Error(`The server exited at start-up with code ${code}`)),
    );
  });

  async function stopProcess(): Promise<void> {
    child.kill();
    await exit;
  }
  return { child, client: new ApiClient(url), logLines, exit, [Symbol.asyncDispose]: stopProcess };
}
