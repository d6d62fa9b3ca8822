import assert from 'node:assert/strict';

/** Asserts the status, and returns the body. A mismatch reports the body. */
export function assertStatus(response, expectedStatus) {
  const message = `Expected status ${expectedStatus}, got ${response.status}: ${response.text}`;
  assert.equal(response.status, expectedStatus, message);
  return response.body;
}

export function assertError(response, expectedStatus, expectedCode) {
  assert.deepEqual(
    { status: response.status, code: response.body.error?.code },
    { status: expectedStatus, code: expectedCode },
  );
}
