import { startWorld } from '../../backend/support/world';

const world = await startWorld();
const staff = await world.createUser({ displayName: 'Sam', isStaff: true });
process.once('disconnect', world.stop);
process.send({ API_URL: world.url, STAFF_TOKEN: staff.token });
