import type { Context } from '../../infrastructure/context';
import { toSinglePage } from '../../infrastructure/database/paging';
import type { Api } from '../../infrastructure/http/api';
import { createCachedSuggester } from './autocomplete/cache';
import { loadPlaces } from './loader';
import { listNearbySpots } from './nearby-service';

export async function registerPlaces(api: Api, context: Context): Promise<void> {
  const { gazetteer, basemaps } = await loadPlaces(context.settings.PLACES_DIR);
  const suggestPlaces = createCachedSuggester(gazetteer);

  api.route('GET /api/places', ({ query }) => suggestPlaces(query.q));
  api.route('POST /api/places/nearby', ({ body }) =>
    toSinglePage(listNearbySpots(gazetteer, body)),
  );
  api.route('GET /api/map', ({ query, request, reply }) => {
    const { body, etag } = basemaps[query.detail];
    reply.headers({ etag, 'cache-control': 'public, max-age=86400' });
    if (request.headers['if-none-match'] !== etag) return body;
    reply.code(304);
    return '';
  });
}
