import supertest from 'supertest';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** Returns `{ get, post, ... }`: each takes a path below /api and a body, and is a supertest call. */
export function createApiClient(serverUrl, token) {
  function sendRequest(method, path, body) {
    const request = supertest(serverUrl)[method](`/api${path}`);
    if (token) {
      request.auth(token, { type: 'bearer' });
    }
    return body === undefined ? request : request.send(body);
  }
  return Object.fromEntries(
    METHODS.map((method) => [method, (path, body) => sendRequest(method, path, body)]),
  );
}
