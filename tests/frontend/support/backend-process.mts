import { startWorld } from '../../backend/support/world';

const world = await startWorld();
process.once('disconnect', world.stop);
process.send(world.url);
