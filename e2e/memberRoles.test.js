import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listItems } from '../server/test/support/apiClient.js';
import {
  addGuest,
  createFriendGroup,
  createPersonalInvite,
  createProperty,
  joinSpace,
  signUp,
} from '../server/test/support/builders.js';
import { addDebt, listNets } from '../server/test/support/ledgerBuilders.js';
import { listManagerNames } from '../server/test/support/memberBuilders.js';
import { clickButton } from './support/clickButton.js';
import { enterInviteCode, readInviteCode } from './support/inviteSteps.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const environment = setUpEndToEnd();
const { server, openApp } = environment;

function openSpaceScreen(account, name, space) {
  return openApp({ account, route: { name, params: { spaceId: space.id } } });
}

test('a tenant by name is charged, is claimed, and then sees their whole history', async () => {
  const { space, path, landlord } = await createProperty(server, { tenantCount: 0 });
  const { page } = await openSpaceScreen(landlord, 'Members', space);
  await clickButton(page, /Add tenant by name/);
  await page.getByLabel('Tenant’s name').fill('Tanvir');
  await page.getByLabel('Monthly rent').fill('450000');
  await clickButton(page, 'Start date, Choose');
  await clickButton(page.getByRole('dialog'), '1');
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: /Tanvir.*₩450,000 a month/ }).waitFor();
  const [charge] = await listItems(landlord, `${path}/rent-charges`);
  await landlord.put(`${path}/rent-charges/${charge.id}/payment`, {});
  await addDebt(landlord, path, { debtorMemberId: charge.memberId, amountMinor: 15_000 });
  await clickButton(page, /Tanvir.*a month/);
  await clickButton(page, 'Invite to Hanjip');

  const tenant = await enterInviteCode(environment, 'Tanvir Hasan', await readInviteCode(page));
  await clickButton(tenant.page, 'Join Mapo House');

  await tenant.page.getByText('Paid', { exact: true }).filter({ visible: true }).first().waitFor();
  await tenant.page.getByRole('tab', { name: 'Balances' }).click();
  await tenant.page.getByRole('button', { name: /^You owe.*₩15,000/ }).waitFor();
  const [tenantCharge] = await listItems(tenant.account, `${path}/rent-charges`);
  assert.equal(tenantCharge.id, charge.id);
});

test("the manager confirms a friend's take-over invite from its notification, which merges", async () => {
  const { space, path, members } = await createFriendGroup(server);
  const [manager, friend] = members;
  const guest = await addGuest(manager, space, 'Rafi');
  await addDebt(manager, path, { debtorMemberId: guest.id, amountMinor: 15_000 });
  const { inviteCode } = await createPersonalInvite(friend, path, { guestMemberId: guest.id });
  await joinSpace(await signUp(server, { displayName: 'Rafi Ahmed' }), inviteCode);
  const { page } = await openApp({ account: manager, route: { name: 'Inbox' } });

  await clickButton(page, /Rafi Ahmed/);
  await page.getByText('Together').waitFor();
  await clickButton(page, 'Merge');
  await clickButton(page, 'Merge for good');

  await page.getByRole('heading', { name: '3 members' }).waitFor();
  assert.deepEqual(await listNets(manager, path), [15_000, 0, -15_000]);
});

test("a landlord joins an organiser's house and takes over its management", async () => {
  const property = await createProperty(server, { tenantCount: 0, isResident: true });
  const { space, path, landlord: organiser } = property;
  const { page } = await openSpaceScreen(organiser, 'SpaceSettings', space);
  await clickButton(page, /Invite a landlord/);
  await page.getByText('You stay as a tenant').waitFor();
  await clickButton(page, 'Create invite');

  const owner = await enterInviteCode(environment, 'Owner', await readInviteCode(page));
  await owner.page.getByText('Management passes to you').waitFor();
  await clickButton(owner.page, 'Join Mapo House');

  await page.getByText(/ask .?Owner.? for a code/).waitFor();
  assert.deepEqual(await listManagerNames(owner.account, path), ['Owner']);
});
