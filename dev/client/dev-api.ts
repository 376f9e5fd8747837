import { API_URL } from '@/constants/config';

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
  if (!response.ok) throw new Error(`${path} responded with status ${response.status}`);
  return (await response.json()) as Result;
}
