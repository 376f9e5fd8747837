// Writes Kysely's table types from the migrations. Run it after changing one.

import { migrate } from '@tuleruta/backend/infrastructure/database/migrate';
import { resolveBackendPath } from '@tuleruta/backend/infrastructure/paths';
import { Cli } from 'kysely-codegen';
import { createTemporaryDatabase } from './databases';

const database = await createTemporaryDatabase();
try {
  await migrate(database.url);
  await new Cli().generate({
    url: database.url,
    dialect: 'postgres',
    camelCase: true,
    dateParser: 'string',
    includePattern: 'public.*',
    outFile: resolveBackendPath('src', 'infrastructure', 'database', 'schema.ts'),
  });
} finally {
  await database.release();
}
