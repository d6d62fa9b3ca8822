import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError } from '../support/assertions.js';
import { generateEmail, signUp } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Requests a code for a new email from each address in turn, and returns the statuses. */
async function requestCodesFrom(instance, forwardedAddresses) {
  const statuses = [];
  for (const address of forwardedAddresses) {
    const request = instance.anonymous.post('/auth/codes', { email: generateEmail() });
    statuses.push((await request.set('X-Forwarded-For', address)).status);
  }
  return statuses;
}

test('limits an email to seven codes from one address across instances', async () => {
  const email = generateEmail();
  const otherInstance = await server.startInstance();
  for (let requestIndex = 0; requestIndex < 7; requestIndex += 1) {
    const instance = requestIndex % 2 === 0 ? server : otherInstance;
    await instance.anonymous.post('/auth/codes', { email });
  }

  const response = await otherInstance.anonymous.post('/auth/codes', { email });

  assertError(response, 429, 'rate_limited');
  assert.equal(response.get('Retry-After'), String(response.body.error.details.retryAfterSeconds));
});

test('limits each forwarded address separately behind a configured proxy', async () => {
  const limits = { signInCodesPerIpPerHour: 1 };
  const instance = await server.startInstance({ trustProxy: 1, limits });

  const statuses = await requestCodesFrom(instance, ['192.0.2.1', '192.0.2.2', '192.0.2.1']);

  assert.deepEqual(statuses, [202, 202, 429]);
});

test('limits a forwarded address across instances, whatever the client prepends', async () => {
  const options = { trustProxy: 1, limits: { signInCodesPerIpPerHour: 1 } };
  const firstInstance = await server.startInstance(options);
  const secondInstance = await server.startInstance(options);
  await requestCodesFrom(firstInstance, ['192.0.2.5']);

  assert.deepEqual(await requestCodesFrom(secondInstance, ['192.0.2.6, 192.0.2.5']), [429]);
});

test('ignores X-Forwarded-For without a configured proxy', async () => {
  await server.pool.query('DELETE FROM rate_limits');
  const instance = await server.startInstance({ limits: { signInCodesPerIpPerHour: 1 } });

  assert.deepEqual(await requestCodesFrom(instance, ['192.0.2.3', '192.0.2.4']), [202, 429]);
});

test('limits the addresses of one IPv6 /64 together', async () => {
  const limits = { signInCodesPerIpPerHour: 1 };
  const instance = await server.startInstance({ trustProxy: 1, limits });
  const addresses = ['2001:db8:0:1::1', '2001:db8:0:2::1', '2001:DB8:0:1:ffff::2'];

  assert.deepEqual(await requestCodesFrom(instance, addresses), [202, 202, 429]);
});

test('limits an IPv4-mapped address as its IPv4 address', async () => {
  const limits = { signInCodesPerIpPerHour: 1 };
  const instance = await server.startInstance({ trustProxy: 1, limits });
  const addresses = ['::ffff:192.0.2.7', '::ffff:192.0.2.8', '192.0.2.7'];

  assert.deepEqual(await requestCodesFrom(instance, addresses), [202, 202, 429]);
});

test('limits all requests of one IPv6 /64 together', async () => {
  const instance = await server.startInstance({ trustProxy: 1, limits: { requestsPerMinute: 1 } });
  const addresses = ['2001:db8:0:3::1', '2001:db8:0:3::2'];

  assert.deepEqual(await requestCodesFrom(instance, addresses), [202, 429]);
});

test('limits the failed invites of one IPv6 /64 together', async () => {
  const limits = { failedInvitesPerIpPerHour: 1 };
  const user = await signUp(await server.startInstance({ trustProxy: 1, limits }));
  const previewFrom = (address) =>
    user.post('/invites/preview', { inviteCode: 'ABCD2345' }).set('X-Forwarded-For', address);
  await previewFrom('2001:db8:0:4::1');

  assertError(await previewFrom('2001:db8:0:4::2'), 429, 'rate_limited');
});

test('limits a forwarded value that is not an IP address by its text', async () => {
  const limits = { signInCodesPerIpPerHour: 1 };
  const instance = await server.startInstance({ trustProxy: 1, limits });

  assert.deepEqual(await requestCodesFrom(instance, ['unknown', 'unknown']), [202, 429]);
});
