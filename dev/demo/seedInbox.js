/** Leaves only the newest few notifications of each account unread. */
export function seedInbox({ schedule, accounts }) {
  schedule({ daysAgo: 2, time: '22:00' }, async () => {
    for (const { api } of Object.values(accounts)) {
      const [newest] = (await api.get('/notifications')).items;
      if (newest) {
        await api.put('/notifications/read', { lastSequenceNumber: newest.sequenceNumber });
      }
    }
  });
}
