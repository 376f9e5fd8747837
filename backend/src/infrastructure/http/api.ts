// Turns an endpoint of the contract into a route, with its access, rate limit and schemas.

import {
  endpoints,
  type Endpoint,
  type Endpoints,
  type Output,
  type ParsedInput,
} from '@tuleruta/contract/api';
import type { EndpointDefinition } from '@tuleruta/contract/endpoints/definition';
import { ERROR_CODES, FIELD_PROBLEMS } from '@tuleruta/contract/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { enforceRateLimit } from '../rate-limiter';
import { refuse } from '../refusal';

export interface Caller {
  userId: string;
  sessionId: string;
  profileComplete: boolean;
  isStaff: boolean;
}

type Call<E extends Endpoint> = ParsedInput<E> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (Endpoints[E]['access'] extends 'public' ? unknown : Caller);

export interface Api {
  /** For what is not an endpoint of the contract, such as the socket and the public pages. */
  app: FastifyInstance;
  route<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<Output<E>> | Output<E>,
  ): void;
}

export type Authenticate = (context: Context, token: string) => Promise<Caller>;

const DEFAULT_RATE = { calls: 300, minutes: 1 };

const errorBody = z.object({
  code: z.enum(ERROR_CODES),
  fields: z.record(z.string(), z.enum(FIELD_PROBLEMS)).optional(),
});

export const getBearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

function toSchema(definition: EndpointDefinition): FastifySchema {
  const { summary, access, params, query, body, upload, response, produces } = definition;
  const success = response ?? (produces ? z.string() : undefined);
  return {
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    ...(produces && { produces: [produces] }),
    response: { ...(success ? { 200: success } : { 204: z.null() }), default: errorBody },
  };
}

export function createApi(app: FastifyInstance, context: Context, authenticate: Authenticate): Api {
  const callers = new WeakMap<FastifyRequest, Caller>();

  async function authorizeRequest(request: FastifyRequest, endpoint: Endpoint): Promise<void> {
    const definition: EndpointDefinition = endpoints[endpoint];
    const { access, rate = DEFAULT_RATE } = definition;
    if (access !== 'public') {
      const caller = await authenticate(
        context,
        getBearerToken(request) ?? refuse('UNAUTHENTICATED'),
      );
      if (access === 'staff' && !caller.isStaff) refuse('FORBIDDEN');
      if (access === 'member' && !caller.profileComplete) refuse('PROFILE_INCOMPLETE');
      callers.set(request, caller);
    }
    if (rate === 'unlimited') return;
    await enforceRateLimit(context, callers.get(request) ?? { ip: request.ip }, endpoint, rate);
  }

  return {
    app,
    route(endpoint, handler) {
      const definition: EndpointDefinition = endpoints[endpoint];
      const [method = '', url = ''] = endpoint.split(' ');
      app.route({
        method,
        url,
        schema: toSchema(definition),
        onRequest: (request) => authorizeRequest(request, endpoint),
        async handler(request, reply) {
          const { params, query, body } = request;
          const call = { ...callers.get(request), params, query, body, request, reply };
          const result = await handler(call as Call<typeof endpoint>);
          if (definition.produces) return reply.type(definition.produces).send(result);
          reply.header('cache-control', 'no-store');
          return definition.response ? reply.send(result) : reply.code(204).send();
        },
      });
    },
  };
}
