// `npm run dev`: the database, the backend with its stand-ins, and Expo.

import { networkInterfaces } from 'node:os';
import { runProgram } from '@tuleruta/backend/infrastructure/program';
import closeWithGrace from 'close-with-grace';
import { ensureDatabase, createTemporaryDatabase } from './databases';
import { installDemoCity } from './demo/install';
import { listDemoLogins, type DemoKind, type DemoLogin } from './demo/logins';
import { startDevServer } from './dev-server';
import { runExpo } from './expo';
import { requireFreePort } from './ports';

const { env } = process;
const withApp = !process.argv.includes('--api-only');
const host = env.HOST || '127.0.0.1';
const port = Number(env.PORT || 3000);
const appPort = Number(env.APP_PORT || 8081);
const databaseName = env.DEV_DATABASE || 'tuleruta_dev';
const isLoopback = ['127.0.0.1', 'localhost', '::1'].includes(host);

/** The name by which a browser or a phone reaches this computer. */
function getReachableHost(): string {
  if (isLoopback) return 'localhost';
  if (host !== '0.0.0.0') return host;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? host;
}

const KIND_LABELS: Record<DemoKind, string> = {
  rider: 'Rider',
  driver: 'Driver',
  proDriver: 'Pro driver',
  staff: 'Staff',
};

function printLogins(logins: DemoLogin[]): void {
  console.log('\nSign in with any e-mail address or US phone number. The code is printed here.');
  for (const { kind, contact, displayName } of logins) {
    console.log(`  ${KIND_LABELS[kind].padEnd(12)}${contact.padEnd(26)}${displayName}`);
  }
}

await runProgram(async () => {
  await requireFreePort(host, port, 'PORT');
  if (withApp) await requireFreePort(host, appPort, 'APP_PORT');
  const database = await (databaseName === 'temporary'
    ? createTemporaryDatabase()
    : ensureDatabase(databaseName));
  if (env.DEMO_DATA !== 'off') await installDemoCity(database.url, new Date());

  const server = await startDevServer({
    databaseUrl: database.url,
    environment: { ...env, HOST: host, PORT: String(port) },
    appOrigins: [getReachableHost(), 'localhost', '127.0.0.1'].map(
      (name) => `http://${name}:${appPort}`,
    ),
  });
  const apiUrl = `http://${getReachableHost()}:${new URL(server.url).port}`;

  const expoArgs = ['start', '--port', String(appPort), ...(isLoopback ? ['--localhost'] : [])];
  const expo = withApp
    ? runExpo('dev', expoArgs, {
        API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: getReachableHost(),
      })
    : undefined;
  const shutdown = closeWithGrace(
    { logger: false, onSecondSignal: () => undefined },
    async ({ err }) => {
      if (err) console.error(err);
      // A busy Metro does not handle SIGTERM, and would keep holding APP_PORT.
      expo?.kill('SIGKILL');
      await server.stop();
      await database.release();
    },
  );
  expo?.on('exit', (exitCode) => {
    if (expo.killed) return;
    // closeWithGrace handles an uncaught error by shutting down with exit code 1.
    if (exitCode) throw new Error(`Expo exited with code ${exitCode}`);
    shutdown.close();
  });

  server.outbox.on('delivery', ({ to, text }) => console.log(`\n✉ To ${to}: ${text}\n`));
  console.log(`\nTuleRuta's API is at ${apiUrl}`);
  if (withApp) console.log(`Open the app at http://${getReachableHost()}:${appPort}`);
  if (withApp && !isLoopback)
    console.log(`In Expo Go, open exp://${getReachableHost()}:${appPort}`);
  printLogins(await listDemoLogins(server.context.db));
});
