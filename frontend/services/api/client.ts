// The app's only HTTP client, typed by the contract.

import { onlineManager } from '@tanstack/react-query';
import type { Endpoint, Input, Output } from '@tuleruta/contract/api';
import { resolveEndpoint } from '@tuleruta/contract/endpoint-path';
import type { ErrorBody } from '@tuleruta/contract/errors';
import { create, type AxiosRequestConfig } from 'axios';
import { API_URL } from '@/constants/config';
import { recordServerTime } from '../server-clock';
import { clearSession, getSessionToken } from '../session';
import { ApiError } from './api-error';

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

const httpClient = create({ baseURL: API_URL, timeout: TIMEOUT_MS, validateStatus: null });

async function sendRequest<Body>(config: AxiosRequestConfig, token: string | null): Promise<Body> {
  const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await httpClient.request({ ...config, headers }).catch(() => undefined);

  // A response without this header came from a proxy or a Wi-Fi login page.
  const serverTime: string | undefined = response?.headers['x-server-time'];
  onlineManager.setOnline(Boolean(serverTime));
  if (!response || !serverTime) throw new ApiError('NETWORK');
  // A cacheable response carries the time at which it was first fetched.
  if (!String(response.headers['cache-control']).includes('max-age')) recordServerTime(serverTime);
  if (response.status < 400) return response.data as Body;

  const { code = 'INTERNAL', fields } = response.data as Partial<ErrorBody>;
  if (code === 'UNAUTHENTICATED' && token && token === getSessionToken())
    await clearSession('sessionEnded');
  throw new ApiError(code, fields);
}

/** Rejects a response that outlives its session, so that the phone's next user never gets it. */
async function sendSessionRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const token = getSessionToken();
  const body = await sendRequest<Body>(config, token);
  if (token && token !== getSessionToken()) throw new ApiError('UNAUTHENTICATED');
  return body;
}

/** Rejects with an `ApiError`. */
export function callApi<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Output<E>> {
  const parts: { params?: unknown; query?: unknown; body?: unknown } = input ?? {};
  const { method, path } = resolveEndpoint(endpoint, parts.params as Record<string, unknown>);
  return sendSessionRequest({ method, url: path, params: parts.query, data: parts.body });
}

export function uploadForm<E extends Endpoint>(endpoint: E, form: FormData): Promise<Output<E>> {
  const { method, path } = resolveEndpoint(endpoint);
  // React Native needs the header, and adds the boundary to it.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return sendSessionRequest({ method, url: path, data: form, headers, timeout: UPLOAD_TIMEOUT_MS });
}

/** For an endpoint that ends the session of `token`, which may be gone by the time it responds. */
export function callApiWithToken<E extends Endpoint>(
  endpoint: E,
  token: string | null,
): Promise<Output<E>> {
  const { method, path } = resolveEndpoint(endpoint);
  return sendRequest({ method, url: path }, token);
}
