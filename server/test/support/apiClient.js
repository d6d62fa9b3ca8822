import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { assertStatus } from './assertions.js';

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

/** Returns the body of a request that must succeed. */
export async function getBody(request) {
  const response = await request;
  assert.ok(response.ok, `Expected 2xx, received ${response.status}: ${response.text}`);
  return response.body;
}

export async function listItems(user, path) {
  return assertStatus(await user.get(path), 200).items;
}

/** Posts `fields` with a new id unless they have one, and returns the created resource. */
export async function createResource(user, path, fields) {
  return assertStatus(await user.post(path, { id: randomUUID(), ...fields }), 201);
}
