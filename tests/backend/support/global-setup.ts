import { migrate } from '@tuleruta/backend/infrastructure/database/migrate';
import { temporaryDatabase } from '../../../dev/server/databases';

/** Migrates one database for `createTestDatabase` to copy, and returns its teardown. */
export default async function createTemplateDatabase() {
  const { url, release } = await temporaryDatabase();
  await migrate(url);
  process.env.TEMPLATE_DATABASE = new URL(url).pathname.slice(1);
  return release;
}
