import { randomUUID } from 'node:crypto';
import { after, before, beforeEach } from 'node:test';
import { insertReport } from '../../src/features/chat/reportQueries.js';
import { createResource, getBody, listItems } from '../support/apiClient.js';
import {
  addGuest,
  createFriendGroup,
  createPersonalInvite,
  createProperty,
  generateEmail,
  joinSpace,
  signUp,
} from '../support/builders.js';
import { addDepositEntry } from '../support/depositBuilders.js';
import { buildCsv, createImporter } from '../support/importBuilders.js';
import { buildExpense, buildSettlement } from '../support/ledgerBuilders.js';
import { addTenantByName } from '../support/memberBuilders.js';
import {
  addRentPayment,
  postRentCost,
  selectTenant,
  settleMoveOut,
} from '../support/rentAccountBuilders.js';
import { postReceipt, putTenancy, RECEIPT_JPEG, verifyReceipt } from '../support/rentBuilders.js';
import { startTestServer } from '../support/testServer.js';
import { createStateSnapshot } from './stateSnapshot.js';

export const BANK_DETAILS = { bankName: 'Woori', accountNumber: '1002-555', accountHolder: 'Sita' };

export const LEDGER_CSV = Buffer.from(
  buildCsv([
    '2027-01-05,"Rice, 10 kg",Groceries,30000,KRW,20000,-10000,-10000',
    '2027-01-06,Bora paid Asha,Payment,10000,KRW,-10000,10000,0',
  ]),
);

// Values that are distinctive enough to search a response for.
const TENANT_RENT_MINOR = 487_654_321;
const TENANT_DEPOSIT_MINOR = 3_123_456_789;
const TENANT_ACCOUNT_NUMBER = '110-987-654321';

async function createResourceId(user, path, fields) {
  const { id } = await createResource(user, path, fields);
  return id;
}

async function addLedger({ path, landlord }, tenant) {
  const expensesPath = `${path}/expenses`;
  const addExpense = () => createResourceId(tenant, expensesPath, buildExpense(tenant, [landlord]));
  const deletedExpenseId = await addExpense();
  await getBody(tenant.delete(`${expensesPath}/${deletedExpenseId}`));
  const bankDetails = { ...BANK_DETAILS, accountNumber: TENANT_ACCOUNT_NUMBER };
  await getBody(tenant.put(`${path}/own-bank-details`, bankDetails));
  const settlement = buildSettlement(landlord, tenant, 1000);
  // Due today and without an amount, so its period 2027-03 awaits one.
  const variableBill = buildExpense(tenant, [landlord], { amountMinor: null, dueDay: 10 });
  const expenseId = await addExpense();
  const upload = tenant.post(`${expensesPath}/${expenseId}/photos`).field('id', randomUUID());
  const photo = await getBody(upload.attach('file', RECEIPT_JPEG, 'photo.jpg'));
  return {
    deletedExpenseId,
    expenseId,
    photoId: photo.id,
    settlementId: await createResourceId(tenant, `${path}/settlements`, settlement),
    billId: await createResourceId(tenant, `${path}/bills`, variableBill),
  };
}

/** Sent yesterday, so that the tenant can send another today. */
async function addReminder({ clock }, { path, landlord }, tenant) {
  clock.advance({ days: -1 });
  const fields = { debtorMemberId: landlord.memberId, kind: 'balance' };
  const reminderId = await createResourceId(tenant, `${path}/reminders`, fields);
  clock.advance({ days: 1 });
  return reminderId;
}

const ENDED_TERMS = { monthlyRentMinor: 0, endDate: '2027-03-10' };

/** The tenant pays a charge, moves out and returns. */
async function addPastHome(property, tenant) {
  const { space, path, landlord } = property;
  const account = selectTenant(property, tenant);
  const { id: tenancyId } = await getBody(putTenancy(property, tenant, ENDED_TERMS));
  const fields = { memberId: tenant.memberId, period: '2026-06', amountMinor: 1000 };
  const chargeId = await createResourceId(landlord, `${path}/rent-charges`, fields);
  const receipt = await getBody(
    postReceipt({ tenant, chargePath: `${path}/rent-charges/${chargeId}` }),
  );
  await getBody(verifyReceipt(property, receipt));
  await addDepositEntry(property, tenant);
  const { id: moveOutId } = await settleMoveOut(account);
  await getBody(tenant.delete(account.memberPath));
  await joinSpace(tenant, space.inviteCode);
  return { tenancyId, pastReceiptId: receipt.id, moveOutId };
}

/** A tenant by name whose tenancy ends today with a credit of 5,000. */
async function addPrepaidTenant(property) {
  const tenant = await addTenantByName(property);
  await getBody(putTenancy(property, tenant, ENDED_TERMS));
  await addRentPayment(selectTenant(property, tenant), { amountMinor: 5000 });
  return tenant.memberId;
}

async function addRent(property, tenant) {
  const { path, landlord } = property;
  const { memberId } = tenant;
  await getBody(
    putTenancy({ path, landlord }, tenant, {
      monthlyRentMinor: TENANT_RENT_MINOR,
      depositAgreedMinor: TENANT_DEPOSIT_MINOR,
    }),
  );
  const chargesPath = `${path}/rent-charges`;
  const [{ id: chargeId }] = await listItems(tenant, chargesPath);
  const upload = tenant.post(`${chargesPath}/${chargeId}/receipts`).field('id', randomUUID());
  const receipt = await getBody(upload.attach('file', RECEIPT_JPEG, 'receipt.jpg'));

  async function addClosedCharge(period, action) {
    const id = await createResourceId(landlord, chargesPath, {
      memberId,
      period,
      amountMinor: 1000,
    });
    await getBody(landlord.put(`${chargesPath}/${id}/${action}`));
    return id;
  }

  return {
    chargeId,
    receiptId: receipt.id,
    paidChargeId: await addClosedCharge('2027-01', 'payment'),
    voidedChargeId: await addClosedCharge('2027-02', 'void'),
    entryId: (await addDepositEntry(property, tenant)).id,
    paymentId: (await addRentPayment(selectTenant(property, tenant))).id,
    costId: (await getBody(postRentCost({ ...property, tenant }))).id,
  };
}

async function addMaintenance({ path, landlord }, tenant) {
  const requestsPath = `${path}/maintenance-requests`;
  const fields = { id: randomUUID(), title: 'Leak', description: 'Under the sink' };
  const upload = tenant.post(requestsPath).field(fields).attach('photos', RECEIPT_JPEG, 'a.jpg');
  const { id: requestId } = await getBody(upload);
  const updatesPath = `${requestsPath}/${requestId}/updates`;
  return { requestId, updateId: await createResourceId(landlord, updatesPath, { note: 'Seen' }) };
}

/** Inserts the report directly, because sending its email would change the snapshot later. */
async function addChat({ pool, clock }, { path }, { tenant, otherTenant }) {
  const messageId = await createResourceId(tenant, `${path}/messages`, { body: 'Hello' });
  const reporterProfileId = otherTenant.profile.id;
  await insertReport(pool, {
    messageId,
    reporterProfileId,
    reason: 'spam',
    createdAt: clock.now(),
  });
  await getBody(otherTenant.put(`${path}/messages/${messageId}/author-block`));
  const [{ id: blockId }] = await listItems(otherTenant, '/blocks');
  return { messageId, blockId };
}

async function addImport({ path, landlord }) {
  const csv = buildCsv(['2027-01-01,Taxi,General,2000,KRW,1000,-1000'], 'Dev,Eun');
  const { id } = await createImporter(landlord, path).importCsv(csv);
  return id;
}

/** Creates a property with one of every resource. All that a tenant can own belong to `tenant`. */
async function createPopulatedSpace(server) {
  const property = await createProperty(server, { tenantCount: 3 });
  const { space, path, landlord } = property;
  const [tenant, otherTenant, formerMember] = property.tenants;
  await getBody(formerMember.delete(`${path}/members/${formerMember.memberId}`));
  const invite = await createPersonalInvite(landlord, path);

  const privateIds = {
    ...(await addPastHome(property, tenant)),
    ...(await addRent(property, tenant)),
    ...(await addMaintenance(property, tenant)),
    notificationId: (await listItems(tenant, '/notifications'))[0].id,
  };
  const ids = {
    ...privateIds,
    ...(await addLedger(property, tenant)),
    reminderId: await addReminder(server, property, tenant),
    spaceId: space.id,
    memberId: tenant.memberId,
    managerMemberId: landlord.memberId,
    formerMemberId: formerMember.memberId,
    guestMemberId: (await addGuest(landlord, space)).id,
    prepaidMemberId: await addPrepaidTenant(property),
    inviteId: invite.id,
    sessionId: (await getBody(tenant.get('/auth/sessions'))).items[0].id,
    importId: await addImport(property),
    announcementId: await createResourceId(landlord, `${path}/announcements`, { body: 'Hello' }),
    ...(await addChat(server, property, { tenant, otherTenant })),
  };
  return {
    ids,
    inviteCode: space.inviteCode,
    users: { manager: landlord, tenant, otherTenant, formerMember },
    managerSecrets: [space.inviteCode, invite.inviteCode],
    tenantSecrets: [
      ...Object.values(privateIds),
      ...[TENANT_RENT_MINOR, TENANT_DEPOSIT_MINOR, TENANT_ACCOUNT_NUMBER].map(String),
    ],
  };
}

/** Returns the valid codes that the routes outside a space take. */
async function createCodes(server, tenant) {
  const { space } = await createFriendGroup(server, { memberCount: 1 });
  const email = generateEmail();
  await getBody(server.anonymous.post('/auth/codes', { email }));
  const verificationCode = server.mailer.getVerificationCode(email);
  const newEmail = generateEmail();
  await getBody(tenant.post('/profile/email-codes', { email: newEmail }));
  return {
    inviteCode: space.inviteCode,
    email,
    verificationCode,
    newEmail,
    emailChangeCode: server.mailer.getVerificationCode(newEmail),
  };
}

async function createFixture(server) {
  const space = await createPopulatedSpace(server);
  const foreignSpace = await createPopulatedSpace(server);
  const actors = {
    signedOut: server.anonymous,
    nonMember: await signUp(server),
    foreignManager: foreignSpace.users.manager,
    ...space.users,
  };
  const codes = await createCodes(server, actors.tenant);
  return { space, foreignSpace, actors, codes, state: await createStateSnapshot(server) };
}

/** Runs a server with two spaces for the calling file, and restores them before each test. */
export function setUpRouteFixture(serverOptions) {
  const fixture = {};
  before(async () => {
    fixture.server = await startTestServer(serverOptions);
    Object.assign(fixture, await createFixture(fixture.server));
  });
  beforeEach(() => fixture.state.restore());
  after(() => fixture.server?.stop());
  return fixture;
}
