import { SEARCH } from '../support/carpool';

export const saveAlert = (rider, fields = {}) =>
  rider.call('POST /api/alerts', { body: { ...SEARCH, ...fields } });

export const removeAlert = (rider, { id }) =>
  rider.call('DELETE /api/alerts/:id', { params: { id } });
