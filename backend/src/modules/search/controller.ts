import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import type { Sweep } from '../../infrastructure/scheduler';
import { SearchCounter } from './search-counter';
import { searchRoutes, widenSearch } from './service';

export function registerSearch(api: Api, context: Context): void {
  const counter = new SearchCounter();
  const flushSearchCounts: Sweep = {
    name: 'flush search counts',
    everySeconds: 1,
    run: ({ db }) => counter.flushCounts(db),
  };
  context.scheduler.repeat(flushSearchCounts);
  api.app.addHook('onClose', () => context.scheduler.wake(flushSearchCounts));

  api.route('POST /api/routes/search', async ({ userId, body }) => {
    const page = await searchRoutes(context, userId, body);
    const isFirstPage = !body.cursor;
    if (isFirstPage) counter.countSearch(context.clock.now(), { isEmpty: page.items.length === 0 });
    return page;
  });
  api.route('POST /api/routes/search/wider', ({ userId, body }) =>
    widenSearch(context, userId, body),
  );
}
