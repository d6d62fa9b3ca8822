import { waitFor } from '@testing-library/react-native';

/** Waits until the API stub has received exactly one request for `route`, and returns it. */
export async function waitForRequest(api, route) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  return api.getRequests(route)[0];
}

export function listRequestBodies(api, route) {
  return api.getRequests(route).map(({ body }) => body);
}
