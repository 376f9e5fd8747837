// The production entry point as a child process, for tests and benchmarks.

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { ApiClient } from './api-client';

export interface ProductionProcess extends AsyncDisposable {
  child: ChildProcess;
  client: ApiClient;
  logLines: string[];
  /** Resolves to the exit code and signal, once `logLines` is complete. */
  exit: Promise<unknown[]>;
}

const SETTINGS = {
  PORT: '0',
  PUBLIC_URL: 'http://localhost',
  MAIL_FROM: 'rides@example.org',
  SUPPORT_EMAIL: 'help@example.org',
  SECRET_KEY: 'k'.repeat(32),
};

/** Resolves once the server listens. `nodeArguments` name the built entry point, or its source. */
export async function startProductionProcess(
  nodeArguments: string[],
  environment: { DATABASE_URL: string; SMTP_URL: string; PLACES_DIR?: string },
): Promise<ProductionProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...SETTINGS, ...environment },
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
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
