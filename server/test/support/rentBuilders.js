import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { generateRentCharges } from '../../src/features/rent/chargeGeneration.js';
import { sendRentReminders } from '../../src/features/rent/rentReminders.js';
import { getBody } from './apiClient.js';
import { createProperty } from './builders.js';
import { setSeoulTime } from './clock.js';

export const RECEIPT_JPEG = await sharp({
  create: { width: 40, height: 30, channels: 3, background: 'white' },
})
  .jpeg()
  .toBuffer();

export async function runRentJobs(server, date, time) {
  await setSeoulTime(server, date, time);
  await generateRentCharges(server.context);
  await sendRentReminders(server.context);
}

export function putTenancy({ path, landlord }, tenant, terms) {
  return landlord.put(`${path}/members/${tenant.memberId}/tenancy`, {
    monthlyRentMinor: 500_000,
    depositAgreedMinor: 3_000_000,
    startDate: '2026-01-01',
    ...terms,
  });
}

export async function listCharges({ path }, user, query = '') {
  const { items } = await getBody(user.get(`${path}/rent-charges${query}`));
  return items;
}

export async function listDueDates(property, user) {
  const charges = await listCharges(property, user);
  return charges.map((charge) => charge.dueDate).sort();
}

/** Creates a property on `date` whose first tenant, returned as `tenant`, has a rent of 500,000. */
export async function createRentedProperty(
  server,
  { date = '2027-01-10', terms, ...options } = {},
) {
  await setSeoulTime(server, date);
  const property = await createProperty(server, { tenantCount: 1, rentDay: 25, ...options });
  const [tenant] = property.tenants;
  await getBody(putTenancy(property, tenant, terms));
  return { ...property, tenant };
}

/** Like createRentedProperty, with the tenant's pending charge, due on 25 January 2027. */
export async function createChargedProperty(server, options) {
  const property = await createRentedProperty(server, options);
  const [charge] = await listCharges(property, property.tenant);
  return { ...property, charge, chargePath: `${property.path}/rent-charges/${charge.id}` };
}

/** Copies the property, with its one tenant and tenancy, `copyCount` times under the name 'Copy'. */
export function copyProperty(server, { tenant }, copyCount) {
  return server.pool.query(
    `WITH copied_spaces AS (
       INSERT INTO spaces (id, kind, name, currency, rent_day, reminder_lead_days, time_zone,
         invite_code, invite_expires_at, created_by, created_at)
       SELECT gen_random_uuid(), 'property', 'Copy', 'KRW', 25, 3, 'Asia/Seoul', copy_index, $3, $1, $3
       FROM generate_series(1, $2) AS copy_index
       RETURNING id
     ), copied_members AS (
       INSERT INTO members (space_id, profile_id, role, member_order, joined_at)
       SELECT id, $1, 'tenant', 1, $3 FROM copied_spaces
       RETURNING space_id, id
     )
     INSERT INTO tenancies (space_id, member_id, monthly_rent_minor, start_date, opened_at,
       next_charge_period)
     SELECT space_id, id, 500000, $3::date, $3, get_period($3::date) FROM copied_members`,
    [tenant.profile.id, copyCount, server.clock.now()],
  );
}

export function getCharge({ landlord, chargePath }) {
  return getBody(landlord.get(chargePath));
}

export function postReceipt({ tenant, chargePath }, options = {}) {
  const { user = tenant, id = randomUUID(), file = RECEIPT_JPEG } = options;
  return user.post(`${chargePath}/receipts`).field('id', id).attach('file', file, 'receipt.jpg');
}

export function verifyReceipt({ path, landlord }, receipt) {
  return landlord.post(`${path}/receipts/${receipt.id}/decision`, { decision: 'verified' });
}

export function rejectReceipt({ path, landlord }, receipt, rejectReason = 'amount_unreadable') {
  const body = { decision: 'rejected', rejectReason };
  return landlord.post(`${path}/receipts/${receipt.id}/decision`, body);
}

/** The user's notifications about rent charges, oldest first. */
export async function listRentNotifications(server, user) {
  const { rows } = await server.pool.query(
    `SELECT type, params, created_at AS "createdAt" FROM notifications
     WHERE member_id = $1 AND params ? 'chargeId'
     ORDER BY sequence_number`,
    [user.memberId],
  );
  return rows;
}

export async function listRentNotificationTypes(server, user) {
  const notifications = await listRentNotifications(server, user);
  return notifications.map((notification) => notification.type);
}
