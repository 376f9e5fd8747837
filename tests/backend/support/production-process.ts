import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { ApiClient } from '../../../dev/server/api-client';

/** Starts the production entry point with only its required settings. */
export function spawnProductionServer(nodeArguments, { databaseUrl, smtpUrl, port }) {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'rides@example.org',
      SUPPORT_EMAIL: 'help@example.org',
      PUBLIC_URL: url,
      SECRET_KEY: 'k'.repeat(32),
    },
  });
  return { child, client: new ApiClient(url), log: text(child.stdout), exit: once(child, 'exit') };
}
