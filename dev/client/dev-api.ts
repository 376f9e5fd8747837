import type { ErrorBody } from '@tuleruta/contract/errors';
import { API_URL } from '@/constants/config';
import { ApiError } from '@/services/api/api-error';

/** Calls a /dev route: a GET, or a POST when there is a `body`. */
export async function callDevRoute<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(
    API_URL + path,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new ApiError(((await response.json()) as ErrorBody).code);
  return (await response.json()) as Result;
}
