import type { Context } from '../infrastructure/context';
import type { Api } from '../infrastructure/http/api';
import { registerAlerts } from './alerts/controller';
import { registerAuth } from './auth/controller';
import { registerChat } from './chat/controller';
import { registerNotices } from './notices/controller';
import { registerRides } from './rides/controller';
import { registerRequests } from './requests/controller';
import { registerRoutes } from './routes/controller';
import { registerSearch } from './search/controller';
import { registerPlaces } from './places/controller';
import { registerUsers } from './users/controller';

/** Each adds its endpoints, jobs and sweeps to the server. */
export const MODULES: ((api: Api, context: Context) => void | Promise<void>)[] = [
  registerUsers,
  registerPlaces,
  registerNotices,
  registerChat,
  registerRides,
  registerSearch,
  registerAlerts,
  registerRequests,
  registerRoutes,
  (api, context) => registerAuth(api, context, async () => undefined),
];
