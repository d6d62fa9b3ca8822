import { randomUUID } from 'node:crypto';

const TENANTS_BY_NAME = {
  kimByName: { name: 'Kim Haeun', monthlyRentMinor: 430_000, depositAgreedMinor: 2_000_000 },
  tanvir: { name: 'Tanvir', monthlyRentMinor: 400_000, depositAgreedMinor: 2_000_000 },
};

/** Hapjeong Rooms has two landlords and tenants by name, one of whom has joined and awaits a merge. */
export function seedMembers({ schedule, accounts, spaces, members }) {
  const { api } = accounts.seojin;
  const path = `/spaces/${spaces.hapjeong.id}`;
  const createInvite = (fields) => api.post(`${path}/invites`, { id: randomUUID(), ...fields });
  const acceptInvite = (account, { inviteCode }) =>
    account.api.post('/invites/accept', { inviteCode });

  schedule({ monthsAgo: 1, day: 1 }, async ({ date }) => {
    const invite = await createInvite({ name: 'Doyun', role: 'landlord' });
    members.hapjeong.doyun = await acceptInvite(accounts.doyun, invite);
    for (const [key, { name, ...terms }] of Object.entries(TENANTS_BY_NAME)) {
      const tenant = await api.post(`${path}/tenants`, { id: randomUUID(), name });
      await api.put(`${path}/members/${tenant.id}/tenancy`, { ...terms, startDate: date });
      members.hapjeong[key] = tenant;
    }
  });

  schedule({ daysAgo: 1 }, async () => {
    spaces.hapjeong.generalInvite = await api.post(`${path}/invite-code`);
    members.hapjeong.haeun = await acceptInvite(accounts.haeun, spaces.hapjeong.generalInvite);
    spaces.hapjeong.tenantInvite = await createInvite({
      guestMemberId: members.hapjeong.tanvir.id,
    });
  });
}
