import { migrate } from '@tuleruta/backend/infrastructure/database/migrate';
import { createTemporaryDatabase } from '../../../dev/server/databases';

/** Migrates one database for `createTestDatabase` to copy, and returns its teardown. */
export default async function createTemplateDatabase() {
  const { url, release } = await createTemporaryDatabase();
  await migrate(url);
  process.env.TEMPLATE_DATABASE = new URL(url).pathname.slice(1);
  return release;
}
