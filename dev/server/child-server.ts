// The child's side of `startServerProcess`.

import { once } from 'node:events';
import type { DevServerOptions } from './dev-server';

export async function runChildServer(
  startServer: (options: DevServerOptions) => Promise<{ url: string }>,
): Promise<void> {
  process.on('disconnect', () => process.exit());
  const [options] = (await once(process, 'message')) as [DevServerOptions];
  const { url } = await startServer(options);
  process.send?.(url);
}
