import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listItems } from '../server/test/support/apiClient.js';
import {
  addGuest,
  createFriendGroup,
  createProperty,
  signUp,
} from '../server/test/support/builders.js';
import { addDebt } from '../server/test/support/ledgerBuilders.js';
import { clickButton } from './support/clickButton.js';
import { fillExpenseForm, saveExpense } from './support/expenseSteps.js';
import { enterInviteCode, readCodeFromChecklist, readInviteCode } from './support/inviteSteps.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const environment = setUpEndToEnd();
const { server, openApp } = environment;

function openMembers(account, space) {
  return openApp({ account, route: { name: 'Members', params: { spaceId: space.id } } });
}

test('a tenant joins a new property by its code and appears without a refresh', async () => {
  const { page } = await openApp({ account: await signUp(server, { displayName: 'Jiyoung' }) });
  await clickButton(page, /Create property/);
  await page.getByLabel('Property name').fill('Mapo House');
  await page.getByRole('button', { name: 'Create property' }).last().click();

  const tenant = await enterInviteCode(environment, 'Sita', await readCodeFromChecklist(page));
  await clickButton(tenant.page, 'Join Mapo House');

  await tenant.page.getByRole('tab', { name: 'Rent' }).waitFor();
  await page.getByRole('button', { name: 'Sita Tenant Rent not set' }).waitFor();
  const [space] = await listItems(tenant.account, '/spaces');
  assert.deepEqual([space.name, space.member.role], ['Mapo House', 'tenant']);
});

test("a personal invite's link shows its rent, which becomes the tenant's charge", async () => {
  const { space, path, landlord } = await createProperty(server, { tenantCount: 0 });
  const { page } = await openMembers(landlord, space);
  await clickButton(page, 'Personal invite');
  await page.getByLabel('Monthly rent').fill('450000');
  await clickButton(page, 'Create invite');

  const account = await signUp(server);
  const tenantApp = await openApp({ account, path: `/join/${await readInviteCode(page)}` });
  await tenantApp.page.getByText('₩450,000 a month').waitFor();
  await clickButton(tenantApp.page, 'Join Mapo House');

  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const [charge] = await listItems(account, `${path}/rent-charges`);
  assert.equal(charge.amountMinor, 450_000);
});

test('a guest claims their history and net with a personal invite', async () => {
  const { space, path, members } = await createFriendGroup(server, { memberCount: 1 });
  const guest = await addGuest(members[0], space, 'Rafi');
  await addDebt(members[0], path, { debtorMemberId: guest.id, amountMinor: 15_000 });
  const { page } = await openMembers(members[0], space);
  await clickButton(page, /Rafi/);
  await clickButton(page, 'Invite to Hanjip');

  const claimant = await enterInviteCode(environment, 'Rafi Ahmed', await readInviteCode(page));
  await claimant.page.getByText('so you’ll owe ₩15,000').waitFor();
  await clickButton(claimant.page, 'Join Jeju Trip');

  await claimant.page.getByRole('button', { name: 'Simplify' }).waitFor();
  const [claimedSpace] = await listItems(claimant.account, '/spaces');
  assert.equal(claimedSpace.member.id, guest.id);
});

test('a friend group goes from creation to settled', async () => {
  const { page } = await openApp({ account: await signUp(server, { displayName: 'Minjun' }) });
  await clickButton(page, /New friend group/);
  await page.getByLabel('Group name').fill('Busan trip');
  await clickButton(page, 'Create group');
  const friend = await enterInviteCode(environment, 'Hana', await readCodeFromChecklist(page));
  await clickButton(friend.page, 'Join Busan trip');

  await fillExpenseForm(friend.page, { amount: '60000', title: 'Dinner' });
  await saveExpense(friend.page);
  await clickButton(friend.page, 'Simplify');
  await clickButton(friend.page, /Mark settled/);

  await friend.page.getByText('Everyone is settled up').waitFor();
  const [space] = await listItems(friend.account, '/spaces');
  const [settlement] = await listItems(friend.account, `/spaces/${space.id}/settlements`);
  assert.equal(settlement.amountMinor, 30_000);
});
