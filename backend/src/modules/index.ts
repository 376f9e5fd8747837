import type { Context } from '../infrastructure/context';
import type { Api } from '../infrastructure/http/api';
import { registerAccount } from './account/controller';
import { registerAlerts } from './alerts/controller';
import { registerAuth } from './auth/controller';
import { registerChat } from './chat/controller';
import { registerNotices } from './notices/controller';
import { registerPages } from './pages/controller';
import { registerPlaces } from './places/controller';
import { registerRequests } from './requests/controller';
import { registerRides } from './rides/controller';
import { registerRoutes } from './routes/controller';
import { registerSafety } from './safety/controller';
import { restoreSafetyRecord } from './safety/retention-service';
import { registerSearch } from './search/controller';
import { registerStaff } from './staff/controller';
import { registerSubscriptions } from './subscriptions/controller';
import { registerUsers } from './users/controller';

/** Each adds its endpoints, jobs and sweeps to the server. */
export const MODULES: ((api: Api, context: Context) => void | Promise<void>)[] = [
  registerUsers,
  registerPlaces,
  (api: Api, context: Context): void => registerAuth(api, context, restoreSafetyRecord),
  registerNotices,
  registerSearch,
  registerChat,
  registerRides,
  registerAlerts,
  registerRequests,
  registerRoutes,
  registerSafety,
  registerSubscriptions,
  registerStaff,
  registerAccount,
  registerPages,
];
