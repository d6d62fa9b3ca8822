import { RECEIPT_JPEG } from '../support/rentBuilders.js';
import { BANK_DETAILS, LEDGER_CSV } from './routeFixture.js';

const MANAGER = ['manager'];
const TENANT = ['tenant'];
const TENANT_AND_MANAGER = ['tenant', 'manager'];
export const MEMBERS = ['tenant', 'otherTenant', 'manager'];
const SIGNED_IN = [...MEMBERS, 'nonMember', 'formerMember', 'foreignManager'];
export const ACTORS = [...SIGNED_IN, 'signedOut'];

const SPACE = '/spaces/:spaceId';
const MEMBER = `${SPACE}/members/:memberId`;
const EXPENSE = `${SPACE}/expenses/:expenseId`;
const BILL = `${SPACE}/bills/:billId`;
const CHARGES = `${SPACE}/rent-charges`;
const REQUESTS = `${SPACE}/maintenance-requests`;

const PROFILE = {
  displayName: 'Sita',
  language: 'ne',
  pushEnabled: { payments: true, bills: false, announcements: true, chat: false },
};
const SPACE_FIELDS = {
  name: 'Sinchon Flat',
  currency: 'KRW',
  rentDay: 31,
  reminderLeadDays: 14,
  timeZone: 'Asia/Kathmandu',
  icon: 'apartment',
  color: 'blue',
};
const RENT_TERMS = { monthlyRentMinor: 450_000, depositAgreedMinor: 0, startDate: '2027-03-01' };
const CHARGE_FIELDS = { amountMinor: 450_000, dueDate: '2027-03-20' };
const TENANCY_FIELDS = {
  ...RENT_TERMS,
  endDate: '2028-02-29',
  rentDay: 12,
  room: '201',
  maintenanceFeeMinor: 50_000,
  paidThroughPeriod: '2027-02',
  depositHeldMinor: 1_000_000,
  rentChange: { period: '2027-09', monthlyRentMinor: 470_000, maintenanceFeeMinor: 0 },
  moveInPart: { startDate: '2027-03-01', amountMinor: 1000 },
  moveOutPart: { endDate: '2028-02-29', amountMinor: 1000 },
  chargeCorrections: [{ period: '2027-03', amountMinor: 1000 }],
};
const RENT_PAYMENT = { amountMinor: 1000, paidDate: '2027-03-09', method: 'cash', note: 'Half' };
const DEPOSIT_ENTRY = { type: 'paid', amountMinor: 5000, note: 'Key', date: '2027-03-02' };

function buildExpense({ memberId, guestMemberId }) {
  return {
    title: 'Gas',
    amountMinor: 10_001,
    category: 'utilities',
    expenseDate: '2027-03-08',
    payerMemberId: memberId,
    splitMode: 'percent',
    participants: [
      { memberId, basisPoints: 5000, shareMinor: 1 },
      { memberId: guestMemberId, basisPoints: 5000, shareMinor: 10_000 },
    ],
  };
}

function buildItemizedRefund(ids) {
  const { memberId, guestMemberId } = ids;
  return {
    ...buildExpense(ids),
    splitMode: 'items',
    items: [{ title: 'Beer', amountMinor: 500, memberIds: [guestMemberId] }],
    payers: [
      { memberId, paidMinor: 10_000 },
      { memberId: guestMemberId, paidMinor: 1 },
    ],
    isRefund: true,
    original: { currency: 'JPY', amountMinor: 1093, rate: '9.15' },
    note: 'Returned',
  };
}

function buildBill(ids) {
  const { expenseDate, ...fields } = buildExpense(ids);
  return { ...fields, dueDay: 10, endPeriod: '2027-12' };
}

function buildRentCost({ memberId }) {
  return {
    title: 'Electricity',
    amountMinor: 90_000,
    splitMode: 'days',
    participants: [{ memberId, weight: 28 }],
    periodStartDate: '2027-02-01',
    periodEndDate: '2027-02-28',
  };
}

function selectPrepaidTenant({ prepaidMemberId }) {
  return { memberId: prepaidMemberId };
}

function buildSettlement({ memberId, managerMemberId }) {
  return {
    fromMemberId: managerMemberId,
    toMemberId: memberId,
    amountMinor: 1,
    settlementDate: '2027-03-09',
    note: 'Cash',
    transferId: null,
  };
}

/**
 * Every route, as `[route, permitted actors, their status, options]`, with a valid request.
 * A path parameter takes the fixture's id of the same name.
 *
 * - `body`, `query`: an object, or a function of the fixture's ids and codes.
 * - `creates`: the body also gets a new `id`. The value names an existing id of that resource.
 * - `params`: a function that returns the path parameters that differ from the default.
 * - `file`: `[fieldName, contents]`, which makes the request multipart.
 * - `statusByActor`: the exceptions to the status that the other arguments imply.
 */
// prettier-ignore
const ROWS = [
  ['GET /health', ACTORS, 200],
  ['POST /auth/codes', ACTORS, 202, { body: { email: 'sita@example.com', language: 'ko' } }],
  ['POST /auth/sessions', ACTORS, 201, { body: ({ email, verificationCode }) => ({ email, verificationCode, device: { name: 'Pixel 8', platform: 'android' } }) }],
  ['GET /auth/sessions', SIGNED_IN, 200],
  ['DELETE /auth/sessions/current', SIGNED_IN, 204],
  ['DELETE /auth/sessions/:sessionId', SIGNED_IN, 204],
  ['GET /profile', SIGNED_IN, 200],
  ['PUT /profile', SIGNED_IN, 200, { body: PROFILE }],
  ['PATCH /profile', SIGNED_IN, 200, { body: PROFILE }],
  ['POST /profile/email-codes', SIGNED_IN, 202, { body: { email: 'rai@example.com', language: 'ko' } }],
  ['PUT /profile/email', SIGNED_IN, 200, { body: ({ newEmail, emailChangeCode }) => ({ email: newEmail, verificationCode: emailChangeCode }), statusByActor: { otherTenant: 400, manager: 400, nonMember: 400, formerMember: 400, foreignManager: 400 } }],
  ['DELETE /profile', SIGNED_IN, 204, { statusByActor: { tenant: 409, manager: 409, foreignManager: 409 } }],
  ['GET /profile/deletion-blockers', SIGNED_IN, 200],
  ['GET /operator', SIGNED_IN, 200],
  ['GET /home', SIGNED_IN, 200],
  ['GET /own-bank-details', SIGNED_IN, 200],
  ['GET /dashboard', SIGNED_IN, 200],
  ['GET /dashboard/years/:year', SIGNED_IN, 200, { params: () => ({ year: '2027' }) }],
  ['GET /dashboard/years/:year/payments.csv', SIGNED_IN, 200, { params: () => ({ year: '2027' }) }],
  ['GET /past-homes', SIGNED_IN, 200],
  ['GET /past-homes/:tenancyId', TENANT, 200],
  ['GET /past-homes/:tenancyId/receipts/:receiptId/file', TENANT, 200, { params: (ids) => ({ receiptId: ids.pastReceiptId }) }],

  ['PUT /device-tokens', SIGNED_IN, 204, { body: { platform: 'ios', token: 'device-token' } }],
  ['GET /notifications', SIGNED_IN, 200, { query: { cursor: [1000] } }],
  ['GET /notifications/unread-count', SIGNED_IN, 200],
  ['PUT /notifications/read', SIGNED_IN, 204, { body: { lastSequenceNumber: 1000 } }],
  ['PUT /notifications/:notificationId/read', TENANT, 204],

  ['GET /spaces', SIGNED_IN, 200],
  ['POST /spaces', SIGNED_IN, 201, { creates: 'spaceId', body: { ...SPACE_FIELDS, kind: 'property', isResident: true, guestNames: ['Tom'] } }],
  [`GET ${SPACE}`, MEMBERS, 200],
  [`PATCH ${SPACE}`, MANAGER, 200, { body: { ...SPACE_FIELDS, bankDetails: BANK_DETAILS } }],
  [`DELETE ${SPACE}`, MANAGER, 409],
  [`PUT ${SPACE}/manager`, MANAGER, 200, { body: ({ memberId }) => ({ memberId }) }],
  [`PUT ${SPACE}/archive`, MEMBERS, 409],
  [`DELETE ${SPACE}/archive`, MEMBERS, 204],
  [`GET ${SPACE}/members`, MEMBERS, 200],
  [`POST ${SPACE}/guests`, MEMBERS, 201, { creates: 'guestMemberId', body: { name: 'Tom' } }],
  [`POST ${SPACE}/tenants`, MANAGER, 201, { creates: 'memberId', body: { name: 'Kim' } }],
  [`PATCH ${MEMBER}`, MEMBERS, 200, { params: (ids) => ({ memberId: ids.guestMemberId }), body: { name: 'Tim' } }],
  [`PATCH ${MEMBER}`, MANAGER, 200, { params: (ids) => ({ memberId: ids.guestMemberId }), body: { role: 'tenant' } }],
  [`GET ${MEMBER}/merge`, MANAGER, 200, { query: ({ guestMemberId }) => ({ sourceMemberId: guestMemberId }) }],
  [`POST ${MEMBER}/merge`, MANAGER, 200, { body: ({ guestMemberId }) => ({ sourceMemberId: guestMemberId, keptTerms: 'target' }) }],
  [`GET ${MEMBER}/departure-blockers`, TENANT_AND_MANAGER, 200],
  [`DELETE ${MEMBER}`, TENANT_AND_MANAGER, 409],

  ['POST /invites/preview', SIGNED_IN, 200, { body: ({ inviteCode }) => ({ inviteCode }) }],
  ['POST /invites/accept', SIGNED_IN, 201, { body: ({ inviteCode }) => ({ inviteCode }) }],
  [`POST ${SPACE}/invite-code`, MANAGER, 200],
  [`GET ${SPACE}/invites`, MANAGER, 200],
  [`POST ${SPACE}/invites`, MANAGER, 201, { creates: 'inviteId', body: ({ guestMemberId }) => ({ ...RENT_TERMS, guestMemberId, name: 'Tom', role: null }) }],
  [`DELETE ${SPACE}/invites/:inviteId`, MANAGER, 204],

  [`GET ${SPACE}/expenses`, MEMBERS, 200, { query: { period: '2027-03', search: 'Gro', category: 'groceries', fromDate: '2027-03-01', toDate: '2027-03-31', amountMinor: 9000, cursor: ['2027-03-31', 1] } }],
  [`POST ${SPACE}/expenses`, MEMBERS, 201, { creates: 'expenseId', body: buildExpense }],
  [`GET ${EXPENSE}`, MEMBERS, 200],
  [`PUT ${EXPENSE}`, TENANT_AND_MANAGER, 200, { body: (ids) => ({ ...buildItemizedRefund(ids), version: 1 }) }],
  [`DELETE ${EXPENSE}`, TENANT_AND_MANAGER, 204, { body: { version: 1 } }],
  [`POST ${EXPENSE}/restore`, TENANT_AND_MANAGER, 200, { params: (ids) => ({ expenseId: ids.deletedExpenseId }) }],
  [`POST ${EXPENSE}/photos`, TENANT_AND_MANAGER, 201, { creates: 'photoId', file: ['file', RECEIPT_JPEG] }],
  [`GET ${EXPENSE}/photos/:photoId`, MEMBERS, 200],
  [`DELETE ${EXPENSE}/photos/:photoId`, TENANT_AND_MANAGER, 204],
  [`GET ${SPACE}/expense-suggestions`, MEMBERS, 200],
  [`GET ${SPACE}/usual-split`, MEMBERS, 200],
  [`GET ${SPACE}/default-split`, MEMBERS, 200],
  [`PUT ${SPACE}/default-split`, MEMBERS, 200, { body: ({ memberId }) => ({ splitMode: 'shares', participants: [{ memberId, weight: 2 }] }) }],
  [`DELETE ${SPACE}/default-split`, MEMBERS, 204],
  [`GET ${SPACE}/activity`, MEMBERS, 200, { query: { cursor: [1000] } }],
  [`GET ${SPACE}/balances`, MEMBERS, 200],
  [`POST ${SPACE}/settlement-plan`, MEMBERS, 200],
  [`GET ${SPACE}/settlements`, MEMBERS, 200, { query: { cursor: ['2027-04-01', 1] } }],
  [`POST ${SPACE}/settlements`, TENANT_AND_MANAGER, 201, { creates: 'settlementId', body: buildSettlement }],
  [`GET ${SPACE}/settlements/:settlementId`, MEMBERS, 200],
  [`DELETE ${SPACE}/settlements/:settlementId`, TENANT_AND_MANAGER, 204],
  [`GET ${MEMBER}/statement`, MEMBERS, 200, { query: { isEarlier: false, cursor: [1000] } }],
  [`GET ${SPACE}/insights`, MEMBERS, 200, { query: { period: '2027-03', isOwn: true } }],
  [`GET ${SPACE}/reminders`, MEMBERS, 200],
  [`POST ${SPACE}/reminders`, TENANT, 201, { creates: 'reminderId', body: (ids) => ({ debtorMemberId: ids.managerMemberId, kind: 'balance' }) }],
  [`GET ${SPACE}/own-bank-details`, MEMBERS, 200],
  [`PUT ${SPACE}/own-bank-details`, MEMBERS, 200, { body: BANK_DETAILS }],
  [`DELETE ${SPACE}/own-bank-details`, MEMBERS, 204],

  [`POST ${SPACE}/imports`, MANAGER, 201, { creates: 'importId', body: ({ memberId }) => ({ isDryRun: false, keepsEarlierImports: true, memberMapping: { Asha: memberId } }), file: ['file', LEDGER_CSV] }],
  [`GET ${SPACE}/imports`, MANAGER, 200],
  [`GET ${SPACE}/imports/:importId/undo`, MANAGER, 200],
  [`DELETE ${SPACE}/imports/:importId`, MANAGER, 204],
  [`GET ${SPACE}/expenses.csv`, MEMBERS, 200],
  [`GET ${SPACE}/rent-ledger.csv`, MANAGER, 200, { query: { year: 2027 } }],

  [`GET ${SPACE}/bills`, MEMBERS, 200],
  [`POST ${SPACE}/bills`, MEMBERS, 201, { creates: 'billId', body: buildBill }],
  [`PUT ${BILL}`, TENANT_AND_MANAGER, 200, { body: (ids) => ({ ...buildBill(ids), version: 1 }) }],
  [`DELETE ${BILL}`, TENANT_AND_MANAGER, 204],
  [`POST ${BILL}/periods/:period/expense`, TENANT_AND_MANAGER, 201, { creates: 'expenseId', params: () => ({ period: '2027-03' }), body: buildExpense }],
  [`DELETE ${BILL}/periods/:period`, TENANT_AND_MANAGER, 204, { params: () => ({ period: '2027-03' }) }],

  [`GET ${SPACE}/tenancies`, MEMBERS, 200],
  [`GET ${MEMBER}/tenancy`, TENANT_AND_MANAGER, 200],
  [`PUT ${MEMBER}/tenancy`, MANAGER, 200, { body: TENANCY_FIELDS }],
  [`GET ${SPACE}/rent-day-preview`, MANAGER, 200, { query: { rentDay: 20 } }],
  [`GET ${SPACE}/rent-grid`, MANAGER, 200, { query: { period: '2027-03' } }],
  [`GET ${MEMBER}/rent-account`, TENANT_AND_MANAGER, 200],
  [`GET ${MEMBER}/rent-account`, TENANT_AND_MANAGER, 200, { query: ({ tenancyId }) => ({ tenancyId }) }],
  [`POST ${MEMBER}/rent-payments`, MANAGER, 201, { creates: 'paymentId', body: ({ chargeId }) => ({ ...RENT_PAYMENT, chargeId }) }],
  [`PUT ${MEMBER}/rent-payments/:paymentId`, MANAGER, 200, { body: ({ chargeId }) => ({ ...RENT_PAYMENT, chargeId }) }],
  [`DELETE ${MEMBER}/rent-payments/:paymentId`, MANAGER, 204],
  [`POST ${MEMBER}/rent-refunds`, MANAGER, 201, { creates: 'paymentId', params: selectPrepaidTenant, body: RENT_PAYMENT }],
  [`GET ${SPACE}/rent-costs`, MANAGER, 200, { query: { cursor: [1000] } }],
  [`POST ${SPACE}/rent-costs`, MANAGER, 201, { creates: 'costId', body: buildRentCost }],
  [`DELETE ${SPACE}/rent-costs/:costId`, MANAGER, 204],
  [`GET ${CHARGES}`, MEMBERS, 200, { query: { period: '2027-03', isUnpaid: true } }],
  [`GET ${CHARGES}`, TENANT_AND_MANAGER, 200, { query: ({ memberId }) => ({ memberId, cursor: ['2027-04', memberId] }) }],
  [`POST ${CHARGES}`, MANAGER, 201, { creates: 'chargeId', body: ({ memberId }) => ({ ...CHARGE_FIELDS, memberId, period: '2026-12' }) }],
  [`GET ${CHARGES}/:chargeId`, TENANT_AND_MANAGER, 200],
  [`PATCH ${CHARGES}/:chargeId`, MANAGER, 200, { body: CHARGE_FIELDS }],
  [`PUT ${CHARGES}/:chargeId/payment`, MANAGER, 200, { body: { paidDate: '2027-03-09', method: 'cash' } }],
  [`DELETE ${CHARGES}/:chargeId/payment`, MANAGER, 200, { params: (ids) => ({ chargeId: ids.paidChargeId }) }],
  [`PUT ${CHARGES}/:chargeId/void`, MANAGER, 200],
  [`DELETE ${CHARGES}/:chargeId/void`, MANAGER, 200, { params: (ids) => ({ chargeId: ids.voidedChargeId }) }],
  [`POST ${CHARGES}/:chargeId/receipts`, TENANT, 201, { creates: 'receiptId', body: { amountMinor: 1000, paidDate: '2027-03-09' }, file: ['file', RECEIPT_JPEG] }],
  [`GET ${SPACE}/receipts/:receiptId/file`, TENANT_AND_MANAGER, 200],
  [`POST ${SPACE}/receipts/:receiptId/decision`, MANAGER, 200, { body: { decision: 'rejected', rejectReason: 'wrong_month' } }],
  [`POST ${SPACE}/receipts/:receiptId/decision`, MANAGER, 200, { body: ({ paymentId }) => ({ decision: 'verified', paymentId }) }],

  [`GET ${SPACE}/deposits`, MEMBERS, 200],
  [`GET ${MEMBER}/deposit`, TENANT_AND_MANAGER, 200],
  [`POST ${MEMBER}/deposit/entries`, MANAGER, 201, { creates: 'entryId', body: { ...DEPOSIT_ENTRY, type: 'deduction' } }],
  [`PUT ${MEMBER}/deposit/entries/:entryId`, MANAGER, 200, { body: DEPOSIT_ENTRY }],
  [`DELETE ${MEMBER}/deposit/entries/:entryId`, MANAGER, 204],
  [`GET ${MEMBER}/move-out`, TENANT_AND_MANAGER, 200],
  [`POST ${MEMBER}/move-out`, MANAGER, 201, { creates: 'moveOutId', params: selectPrepaidTenant, body: { refundMinor: 5000, method: 'cash' } }],

  [`GET ${SPACE}/announcements`, MEMBERS, 200, { query: { cursor: [1000] } }],
  [`POST ${SPACE}/announcements`, MANAGER, 201, { creates: 'announcementId', body: { body: 'No water today' } }],
  [`PUT ${SPACE}/announcements/:announcementId`, MANAGER, 200, { body: { body: 'No water today' } }],
  [`DELETE ${SPACE}/announcements/:announcementId`, MANAGER, 204],
  [`GET ${SPACE}/messages`, MEMBERS, 200, { query: { cursor: [1000] } }],
  [`POST ${SPACE}/messages`, MEMBERS, 201, { creates: 'messageId', body: { body: 'Dinner?' } }],
  [`GET ${SPACE}/messages`, MEMBERS, 200, { query: { beforeSequenceNumber: 1000 } }],
  [`GET ${SPACE}/messages/changes`, MEMBERS, 200, { query: { cursor: { sequenceNumber: 1, deletionNumber: 0, viewKey: 'key' } } }],
  [`DELETE ${SPACE}/messages/:messageId`, TENANT_AND_MANAGER, 204],
  [`PUT ${SPACE}/messages/:messageId/report`, ['otherTenant', 'manager'], 204, { body: { reason: 'spam' } }],
  [`GET ${SPACE}/messages/:messageId/report`, MANAGER, 200],
  [`PUT ${SPACE}/messages/:messageId/author-block`, ['otherTenant', 'manager'], 204],
  ['GET /blocks', SIGNED_IN, 200],
  ['DELETE /blocks/:blockId', SIGNED_IN, 204],
  [`GET ${SPACE}/messages/unread-count`, MEMBERS, 200],
  [`PUT ${SPACE}/messages/read-position`, MEMBERS, 204, { body: { sequenceNumber: 1 } }],
  [`GET ${REQUESTS}`, MEMBERS, 200, { query: { status: 'open', cursor: [1000] } }],
  [`POST ${REQUESTS}`, MEMBERS, 201, { creates: 'requestId', body: { title: 'Boiler', description: 'Cold' }, file: ['photos', RECEIPT_JPEG] }],
  [`GET ${REQUESTS}/:requestId`, TENANT_AND_MANAGER, 200],
  [`GET ${REQUESTS}/:requestId/photos/:photoIndex`, TENANT_AND_MANAGER, 200, { params: () => ({ photoIndex: 0 }) }],
  [`POST ${REQUESTS}/:requestId/updates`, MANAGER, 201, { creates: 'updateId', body: { status: 'resolved', note: 'Done' } }],
];

export const ROUTES = ROWS.map(([name, permittedActors, status, options]) => ({
  name,
  permittedActors,
  status,
  ...options,
}));

/** The routes outside /api, for browsers and the phone's system. Anyone may read them. */
export const PUBLIC_ROUTE_NAMES = [
  'GET /join/:inviteCode',
  'GET /privacy',
  'GET /terms',
  'GET /delete-account',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
];

/** Forms of pages, which an emailed code authorizes. account/deletionPage.test.js covers them. */
export const FORM_ROUTE_NAMES = ['POST /delete-account'];
