import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createResource, listItems } from '../support/apiClient.js';
import { createFriendGroup } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const BANK_DETAILS = { bankName: 'Woori', accountNumber: '1002-555', accountHolder: 'Sita' };

async function createGroupWithBankDetails() {
  const { space, path, members } = await createFriendGroup(server);
  const [otherMember, owner] = members;
  await owner.put(`${path}/own-bank-details`, BANK_DETAILS).expect(200);
  return { space, path, owner, otherMember };
}

test('lists the bank details of each space, which a new space does not inherit', async () => {
  const { space, owner } = await createGroupWithBankDetails();
  const newSpace = await createResource(owner, '/spaces', { kind: 'friend_group', name: 'Osaka' });

  assert.deepEqual(await listItems(owner, '/own-bank-details'), [
    { spaceId: space.id, spaceName: 'Jeju Trip', bankDetails: BANK_DETAILS },
    { spaceId: newSpace.id, spaceName: 'Osaka', bankDetails: null },
  ]);
});

test("excludes another member's bank details", async () => {
  const { space, otherMember } = await createGroupWithBankDetails();

  assert.deepEqual(await listItems(otherMember, '/own-bank-details'), [
    { spaceId: space.id, spaceName: 'Jeju Trip', bankDetails: null },
  ]);
});

test('excludes a space that the user has left', async () => {
  const { path, owner } = await createGroupWithBankDetails();
  await owner.delete(`${path}/members/${owner.memberId}`).expect(204);

  assert.deepEqual(await listItems(owner, '/own-bank-details'), []);
});
