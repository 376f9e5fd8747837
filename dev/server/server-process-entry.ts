// The child side of `startServerProcess`.

import { startDevServer } from './dev-server';

process.on('disconnect', () => process.exit());
const { url } = await startDevServer({ databaseUrl: String(process.env.DATABASE_URL) });
process.send?.(url);
