// Calls the API as the app does: for demo data, tests and benchmarks.

import type { Endpoint, Input, Output } from '@tuleruta/contract/api';
import { resolveEndpoint } from '@tuleruta/contract/endpoint-path';
import type { ErrorBody } from '@tuleruta/contract/errors';

export interface ApiResponse {
  status: number;
  body: unknown;
}

export interface UncheckedInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export class ApiCallError extends Error {
  readonly status: number;
  readonly code: ErrorBody['code'];
  readonly fields: ErrorBody['fields'];

  constructor(endpoint: string, { status, body }: ApiResponse) {
    super(`${endpoint} returned ${status} ${JSON.stringify(body)}`);
    this.status = status;
    ({ code: this.code, fields: this.fields } = body as ErrorBody);
  }
}

function toRequest(
  endpoint: string,
  { params = {}, query = {} }: UncheckedInput,
): { method: string; path: string } {
  const { method, path } = resolveEndpoint(endpoint, params);
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== null) search.set(name, String(value));
  }
  return { method, path: search.size > 0 ? `${path}?${search}` : path };
}

export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** Sends unchecked input, and returns the response whatever its status. */
  async send(endpoint: string, input: UncheckedInput = {}): Promise<ApiResponse> {
    const { method, path } = toRequest(endpoint, input);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(input.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(input.body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  /** Throws `ApiCallError` on a refusal. */
  async call<E extends Endpoint>(endpoint: E, input?: Partial<Input<E>>): Promise<Output<E>> {
    const response = await this.send(endpoint, input as UncheckedInput);
    if (response.status >= 400) throw new ApiCallError(endpoint, response);
    return response.body as Output<E>;
  }
}
