// The whole HTTP API. The server's routes, its OpenAPI document and the app's calls come from it.

import type * as z from 'zod';
import { authEndpoints } from './endpoints/auth';
import { chatEndpoints } from './endpoints/chat';
import { noticeEndpoints } from './endpoints/notices';
import { placeEndpoints } from './endpoints/places';
import { requestEndpoints } from './endpoints/requests';
import { rideEndpoints } from './endpoints/rides';
import { routeEndpoints } from './endpoints/routes';
import { safetyEndpoints } from './endpoints/safety';
import { searchEndpoints } from './endpoints/search';
import { serviceEndpoints } from './endpoints/service';
import { staffEndpoints } from './endpoints/staff';
import { subscriptionEndpoints } from './endpoints/subscriptions';
import { userEndpoints } from './endpoints/users';

export const endpoints = {
  ...serviceEndpoints,
  ...authEndpoints,
  ...userEndpoints,
  ...placeEndpoints,
  ...searchEndpoints,
  ...routeEndpoints,
  ...requestEndpoints,
  ...rideEndpoints,
  ...chatEndpoints,
  ...noticeEndpoints,
  ...subscriptionEndpoints,
  ...safetyEndpoints,
  ...staffEndpoints,
};

export type Endpoints = typeof endpoints;
/** A method and a path, such as `GET /api/me`. */
export type Endpoint = keyof Endpoints;

type InputPart<E extends Endpoint> = keyof Endpoints[E] & ('params' | 'query' | 'body');

/** What a caller sends. */
export type Input<E extends Endpoint> = { [Part in InputPart<E>]: z.input<Endpoints[E][Part]> };

/** The validated and normalized input that a handler receives. */
export type ParsedInput<E extends Endpoint> = {
  [Part in InputPart<E>]: z.output<Endpoints[E][Part]>;
};

export type Output<E extends Endpoint> = Endpoints[E] extends { response: infer Schema }
  ? z.output<Schema>
  : unknown;
