import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@hanjip/domain/dates';

/** Issues current invites. Sinchon Flat keeps its first code, which has expired. */
export function seedInvites({ schedule, accounts, spaces, members }) {
  const mapoPath = `/spaces/${spaces.mapo.id}`;
  const landlordApi = accounts.landlord.api;

  schedule({ daysAgo: 1 }, async ({ date }) => {
    spaces.mapo.generalInvite = await landlordApi.post(`${mapoPath}/invite-code`);
    spaces.mapo.personalInvite = await landlordApi.post(`${mapoPath}/invites`, {
      id: randomUUID(),
      name: 'Daniel',
      monthlyRentMinor: 450_000,
      depositAgreedMinor: 3_000_000,
      startDate: addCalendarDays(date, 14),
    });

    const busanPath = `/spaces/${spaces.busan.id}`;
    await accounts.minjun.api.post(`${busanPath}/invite-code`);
    spaces.busan.guestInvite = await accounts.minjun.api.post(`${busanPath}/invites`, {
      id: randomUUID(),
      guestMemberId: members.busan.tom.id,
    });
  });
}
