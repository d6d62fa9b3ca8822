import { randomUUID } from 'node:crypto';

const ANNOUNCEMENTS = [
  {
    daysAgo: 60,
    body: 'Welcome to Mapo House! Quiet hours are 11 pm to 7 am. If anything breaks, send me a photo from Maintenance.',
  },
  {
    daysAgo: 12,
    body: 'Recycling has moved to Tuesday and Friday evenings.\n\nFood waste goes in the yellow bags from the shop on the corner. The district fines us for mixed bags, so please take care.',
  },
  {
    daysAgo: 1,
    body: 'The yearly gas safety check is next week. It takes about 15 minutes and someone needs to be home. Tell me in the chat which morning suits you.',
  },
];

export function seedAnnouncements({ schedule, accounts, spaces }) {
  const path = `/spaces/${spaces.mapo.id}/announcements`;
  for (const { daysAgo, body } of ANNOUNCEMENTS) {
    schedule({ daysAgo, time: '10:15' }, () =>
      accounts.landlord.api.post(path, { id: randomUUID(), body }),
    );
  }
}
