import { randomUUID } from 'node:crypto';
import { getBody } from './apiClient.js';
import { joinSpace, signUp } from './builders.js';
import { setSeoulTime } from './clock.js';
import { listCharges, postReceipt, putTenancy, rejectReceipt } from './rentBuilders.js';

const ACTIONS_BY_STATUS = {
  pending: async () => {},
  paid: ({ landlord, chargePath }) => getBody(landlord.put(`${chargePath}/payment`)),
  voided: ({ landlord, chargePath }) => getBody(landlord.put(`${chargePath}/void`)),
  submitted: (target) => getBody(postReceipt(target)),
  rejected: async (target) => getBody(rejectReceipt(target, await getBody(postReceipt(target)))),
};

/**
 * Gives `landlord` a property with one tenant for each of `charges` (`{ status, rentDay }`), each
 * charged 500,000 for March 2027. Leaves the clock on 10 March.
 */
export async function createPropertyWithCharges(
  server,
  landlord,
  { name = 'Mapo House', charges },
) {
  await setSeoulTime(server, '2027-03-01');
  const fields = { id: randomUUID(), kind: 'property', name, rentDay: 25 };
  const space = await getBody(landlord.post('/spaces', fields));
  const property = { space, path: `/spaces/${space.id}`, landlord, tenants: [] };

  for (const { status, rentDay } of charges) {
    const tenant = await joinSpace(await signUp(server), space.inviteCode);
    await getBody(putTenancy(property, tenant, { rentDay }));
    const [charge] = await listCharges(property, tenant);
    const chargePath = `${property.path}/rent-charges/${charge.id}`;
    await ACTIONS_BY_STATUS[status]({ ...property, tenant, chargePath });
    property.tenants.push(tenant);
  }

  await setSeoulTime(server, '2027-03-10');
  return property;
}

/** Two properties with five charges in mixed states, of which Sinchon Flat's rejected one is overdue. */
export async function createMixedPortfolio(server) {
  const landlord = await signUp(server, { displayName: 'Jiyoung' });
  const mapo = await createPropertyWithCharges(server, landlord, {
    charges: [{ status: 'paid' }, { status: 'submitted' }, { status: 'pending' }],
  });
  const sinchon = await createPropertyWithCharges(server, landlord, {
    name: 'Sinchon Flat',
    charges: [{ status: 'paid' }, { status: 'rejected', rentDay: 5 }],
  });
  return { landlord, mapo, sinchon };
}
