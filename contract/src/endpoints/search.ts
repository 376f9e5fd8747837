import { byId, cursorFields, pageOf, pageQuery, idempotencyFields } from '../schemas/fields';
import { foundRoute } from '../schemas/routes';
import { alert, newAlert, searchQuery, widerSearch } from '../schemas/search';
import { hourly, type EndpointTable } from './definition';

export const searchEndpoints = {
  'POST /api/routes/search': {
    summary: 'Routes within 5 km of both ends: Pro drivers first, then the nearest',
    access: 'user',
    body: searchQuery.extend(cursorFields),
    response: pageOf(foundRoute),
  },
  'POST /api/routes/search/wider': {
    summary: 'A wider time window for a search, and how many routes it finds',
    access: 'user',
    body: searchQuery,
    response: widerSearch,
  },
  'POST /api/alerts': {
    summary: 'Be told when a route comes to match a search',
    access: 'member',
    rate: hourly(30),
    body: newAlert.extend(idempotencyFields),
    response: alert,
  },
  'GET /api/alerts': {
    summary: 'Saved alerts',
    access: 'user',
    query: pageQuery,
    response: pageOf(alert),
  },
  'DELETE /api/alerts/:id': { summary: 'Remove an alert', access: 'user', params: byId },
} as const satisfies EndpointTable;
