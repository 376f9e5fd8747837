import { startDevServer } from './dev-server';
import { runChildServer } from './child-server';

await runChildServer(startDevServer);
