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
