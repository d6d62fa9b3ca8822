import { randomUUID } from 'node:crypto';
import { getDemoEmail } from './fixtures.js';

async function createSpace(demo, spaceKey, { manager, fields, members, guests }) {
  const managerApi = demo.accounts[manager].api;
  const space = await managerApi.post('/spaces', { id: randomUUID(), ...fields });
  const path = `/spaces/${space.id}`;
  const spaceMembers = { [manager]: (await managerApi.get(`${path}/members`)).items[0] };

  for (const [accountKey, tenancyTerms] of Object.entries(members)) {
    const { inviteCode } = space;
    const member = await demo.accounts[accountKey].api.post('/invites/accept', { inviteCode });
    if (tenancyTerms) {
      const tenancy = { ...tenancyTerms, startDate: demo.startDate };
      await managerApi.put(`${path}/members/${member.id}/tenancy`, tenancy);
    }
    spaceMembers[accountKey] = member;
  }
  for (const [guestKey, name] of Object.entries(guests)) {
    spaceMembers[guestKey] = await managerApi.post(`${path}/guests`, { id: randomUUID(), name });
  }

  demo.spaces[spaceKey] = space;
  demo.members[spaceKey] = spaceMembers;
}

/** Creates the accounts and spaces of `fixture`, and adds them to `demo` under the same keys. */
export async function loadFixture(demo, fixture) {
  for (const [accountKey, { displayName }] of Object.entries(fixture.accounts)) {
    demo.accounts[accountKey] = await demo.createAccount(displayName, getDemoEmail(accountKey));
  }
  for (const [spaceKey, definition] of Object.entries(fixture.spaces)) {
    await createSpace(demo, spaceKey, definition);
  }
}
