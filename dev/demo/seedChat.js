import { randomUUID } from 'node:crypto';

/** Each entry is [daysAgo, time, account, body]. */
const MESSAGES = [
  [3, '18:02', 'ayesha', 'I’m going to the mart. Do we need anything?'],
  [3, '18:05', 'sita', 'Rice and dish soap, please'],
  [3, '18:06', 'minjun', 'And eggs! 고마워요'],
  [2, '19:10', 'sita', 'I’m making momos on Saturday. Who’s in?'],
  [2, '19:12', 'ayesha', 'Me! I’ll bring chai'],
  [1, '10:20', 'landlord', 'Which morning works for the gas check?'],
  [1, '10:41', 'sita', 'I’m home on Thursday until noon'],
  [1, '10:42', 'sita', 'I can let them in'],
  [1, '11:03', 'landlord', 'Thank you, Sita. Thursday at 10 it is.'],
  [0, '08:15', 'minjun', 'There’s a parcel for you by the door, Sita'],
  [0, '08:16', 'minjun', 'I moved it out of the rain'],
];

export function seedChat({ schedule, accounts, spaces }) {
  const path = `/spaces/${spaces.mapo.id}/messages`;
  for (const [daysAgo, time, accountKey, body] of MESSAGES) {
    schedule({ daysAgo, time }, () =>
      accounts[accountKey].api.post(path, { id: randomUUID(), body }),
    );
  }
}
