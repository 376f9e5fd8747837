// The production entry point. To enable push or store billing, add them to `services`.

import closeWithGrace from 'close-with-grace';
import { WEB_APP_PATH } from './infrastructure/paths';
import type { Services } from './infrastructure/services';
import { readSettings } from './infrastructure/settings';
import { runProgram } from './infrastructure/program';
import { buildServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const services: Services = { clock: { now: () => new Date() } };

await runProgram(async () => {
  const settings = readSettings(process.env);
  const { app } = await buildServer(settings, services, WEB_APP_PATH);
  await app.listen({ host: settings.HOST, port: settings.PORT });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) app.log.error({ err }, 'stopping after an unexpected error');
    await app.close();
  });
});
