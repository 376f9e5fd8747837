import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../../dev/server/api-client';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { startDevServer } from '../../../dev/server/dev-server';
import { SEARCH } from '../support/carpool';
import { createBlankImage, uploadPhoto } from '../support/photos';
import { createScenario } from '../support/scenario';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

/** Runs the line of docs/running.md that starts with `program`. */
async function runDocumentedCommand(program, databaseUrl, cwd) {
  const manual = await readFile(new URL('../../../docs/running.md', import.meta.url), 'utf8');
  const command = manual.split('\n').find((line) => line.startsWith(`${program} `));
  await promisify(exec)(command, { cwd, env: { ...process.env, DATABASE_URL: databaseUrl } });
}

async function readUserData(url, { driver, rider, request }) {
  const driverClient = new ApiClient(url, driver.token);
  const riderClient = new ApiClient(url, rider.token);
  const account = await driverClient.call('GET /api/me');
  return {
    account,
    photo: Buffer.from(await (await fetch(url + account.photoUrl)).arrayBuffer()),
    routes: await driverClient.call('GET /api/routes/mine'),
    searchResults: await riderClient.call('POST /api/routes/search', { body: SEARCH }),
    messages: await riderClient.call('GET /api/conversations/:id/messages', {
      params: { id: request.conversationId },
    }),
  };
}

test('the documented backup and restore keep accounts, photos, routes and chats', async () => {
  const scenario = await createScenario(world);
  await uploadPhoto(scenario.driver, await createBlankImage().jpeg().toBuffer());
  const directory = await mkdtemp(path.join(tmpdir(), 'tuleruta-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const database = await createTemporaryDatabase();
  onTestFinished(database.release);

  await runDocumentedCommand('pg_dump', world.databaseUrl, directory);
  await runDocumentedCommand('pg_restore', database.url, directory);
  const restoredServer = await startDevServer({
    databaseUrl: database.url,
    services: { clock: world.clock },
  });
  onTestFinished(restoredServer.stop);

  const expected = await readUserData(world.url, scenario);
  expect(await readUserData(restoredServer.url, scenario)).toEqual(expected);
});
