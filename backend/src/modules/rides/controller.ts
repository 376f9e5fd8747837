import type { Context } from '../../infrastructure/context';
import { toSinglePage } from '../../infrastructure/database/paging';
import type { Api } from '../../infrastructure/http/api';
import { findFeedUrl, openFeed, readFeed, revokeFeed } from './calendar-service';
import { listCompletions } from './completion-repository';
import { completeRide } from './completion-service';
import { deleteOldReminders, nudgeDrivers, sendReminders } from './reminder-service';
import { listRecentRides, listSkips, listUpcomingRides } from './ride-service';
import { acknowledgeSkips, skipDates, undoSkips, type SkipTarget } from './skip-service';
import { toCompletion } from './views';

const toTarget = (
  userId: string,
  { id, date }: { id: string; date: string },
  until: string = date,
): SkipTarget => ({ userId, routeId: id, from: date, to: until });

export function registerRides(api: Api, context: Context): void {
  context.scheduler.repeat(sendReminders, nudgeDrivers, deleteOldReminders);

  api.route('GET /api/rides', ({ userId, query }) => listUpcomingRides(context, userId, query));
  api.route('GET /api/routes/:id/recent-rides', async ({ userId, params }) =>
    toSinglePage(await listRecentRides(context, userId, params.id)),
  );

  api.route('POST /api/routes/:id/completions', ({ userId, params, body }) =>
    completeRide(context, userId, params.id, body),
  );
  api.route('GET /api/completions', async ({ userId, query }) => {
    const page = await listCompletions(context.db, userId, query.cursor);
    return { ...page, items: page.items.map(toCompletion) };
  });

  api.route('PUT /api/routes/:id/skips/:date', ({ userId, params, body }) =>
    skipDates(context, toTarget(userId, params, body.until), body.reason || undefined),
  );
  api.route('DELETE /api/routes/:id/skips/:date', ({ userId, params, query }) =>
    undoSkips(context, toTarget(userId, params, query.until)),
  );
  api.route('PUT /api/routes/:id/skips/:date/seen', ({ userId, params, body }) =>
    acknowledgeSkips(context, toTarget(userId, params, body.until)),
  );
  api.route('GET /api/skips', ({ userId, query }) => listSkips(context, userId, query.cursor));

  api.route('GET /api/rides/calendar', async ({ userId }) => ({
    url: await findFeedUrl(context, userId),
  }));
  api.route('POST /api/rides/calendar', async ({ userId }) => ({
    url: await openFeed(context, userId),
  }));
  api.route('DELETE /api/rides/calendar', ({ userId }) => revokeFeed(context, userId));
  api.route('GET /api/calendars/:token/tuleruta.ics', ({ params, reply }) => {
    reply.header('cache-control', 'private, no-cache');
    return readFeed(context, params.token);
  });
}
