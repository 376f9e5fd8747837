import { ApiError } from '@/services/api/api-error';
import * as apiClient from '@/services/api/client';

/** Delays the app's calls to `heldEndpoint` until the returned function is called. */
export function holdRequests(heldEndpoint) {
  const { callApi } = apiClient;
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  jest.spyOn(apiClient, 'callApi').mockImplementation(async (endpoint, input) => {
    if (endpoint === heldEndpoint) await released;
    return callApi(endpoint, input);
  });
  return releaseRequests;
}

/** Rejects the app's next call to `failingEndpoint` with a network error. */
export function failNextRequest(failingEndpoint) {
  const { callApi } = apiClient;
  const callFailingEndpoint = jest.fn(callApi).mockRejectedValueOnce(new ApiError('NETWORK'));
  jest
    .spyOn(apiClient, 'callApi')
    .mockImplementation((endpoint, input) =>
      endpoint === failingEndpoint
        ? callFailingEndpoint(endpoint, input)
        : callApi(endpoint, input),
    );
}

/** Rejects the app's calls to `failingEndpoints` until the returned function is called. */
export function failRequests(...failingEndpoints) {
  const { callApi } = apiClient;
  const spy = jest.spyOn(apiClient, 'callApi').mockImplementation(async (endpoint, input) => {
    // Unlike `INTERNAL`, this code is not retried with backoff.
    if (failingEndpoints.includes(endpoint)) throw new ApiError('NOT_FOUND');
    return callApi(endpoint, input);
  });
  return () => spy.mockRestore();
}

/** The app's next call to `failingEndpoint` reaches the server, and then fails with a network error. */
export function dropNextResponse(failingEndpoint) {
  const { callApi } = apiClient;
  const spy = jest.spyOn(apiClient, 'callApi').mockImplementation(async (endpoint, input) => {
    const output = await callApi(endpoint, input);
    if (endpoint !== failingEndpoint) return output;
    spy.mockRestore();
    throw new ApiError('NETWORK');
  });
}
