import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_SPACE_COUNT } from '@hanjip/domain/schemas/memberSchemas';
import { assertError } from '../support/assertions.js';
import { createFriendGroup, signUp } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function postGroups(user, groupCount) {
  const postGroup = () =>
    user.post('/spaces', { id: randomUUID(), kind: 'friend_group', name: 'Jeju Trip' });
  return Promise.all(Array.from({ length: groupCount }, postGroup));
}

async function signUpWithGroups(groupCount) {
  const user = await signUp(server);
  for (let index = 0; index < groupCount; index += 1) await postGroups(user, 1);
  return user;
}

test("parallel creates stop at the account's space limit", async () => {
  const user = await signUpWithGroups(MAX_SPACE_COUNT - 1);

  const responses = await postGroups(user, 3);

  const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
  assert.deepEqual(errorCodes, ['space_limit_reached', 'space_limit_reached']);
});

test('an account at its space limit cannot join another', async () => {
  const user = await signUpWithGroups(MAX_SPACE_COUNT);
  const { space } = await createFriendGroup(server, { memberCount: 1 });

  const response = await user.post('/invites/accept', { inviteCode: space.inviteCode });

  assertError(response, 409, 'space_limit_reached');
});
