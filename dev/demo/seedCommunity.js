import { randomUUID } from 'node:crypto';
import { drawMaintenancePhotos } from './drawMaintenancePhotos.js';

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

const MAINTENANCE_REQUESTS = [
  {
    daysAgo: 48,
    reporter: 'sita',
    title: 'Hallway light flickers',
    description: 'The light by the shoe cabinet flickers in the evening.',
    updates: [{ daysAgo: 47, status: 'closed', note: 'The bulb was loose. Minjun tightened it.' }],
  },
  {
    daysAgo: 21,
    reporter: 'sita',
    title: 'No hot water in the morning',
    description: 'The boiler shows error 03 until we switch it off and on again.',
    updates: [
      { daysAgo: 20, status: 'in_progress' },
      { daysAgo: 18, status: 'resolved', note: 'The igniter has been replaced.' },
    ],
  },
  {
    daysAgo: 4,
    reporter: 'sita',
    title: 'Kitchen sink is leaking',
    description: 'The tap drips all night, and there is water in the cabinet under the sink.',
    drawingNames: ['tap', 'pipe'],
    updates: [
      { daysAgo: 3, status: 'in_progress', note: 'I’ve called the plumber.' },
      { daysAgo: 1, note: 'He comes on Friday at 2 pm. Please keep a bucket under it until then.' },
    ],
  },
  {
    daysAgo: 1,
    reporter: 'ayesha',
    title: 'Mould above the shower',
    description: 'It comes back a week after cleaning. I think the fan has stopped working.',
    drawingNames: ['mould'],
    updates: [],
  },
];

async function buildRequestForm(fields, drawingNames) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  for (const photo of await drawMaintenancePhotos(drawingNames)) {
    form.append('photos', photo, 'photo.jpg');
  }
  return form;
}

export function seedCommunity({ schedule, accounts, spaces }) {
  const post = (account, path, body) =>
    accounts[account].api.post(`/spaces/${spaces.mapo.id}/${path}`, body);

  for (const { daysAgo, body } of ANNOUNCEMENTS) {
    schedule({ daysAgo, time: '10:15' }, () =>
      post('landlord', 'announcements', { id: randomUUID(), body }),
    );
  }

  for (const [daysAgo, time, account, body] of MESSAGES) {
    schedule({ daysAgo, time }, () => post(account, 'messages', { id: randomUUID(), body }));
  }

  for (const request of MAINTENANCE_REQUESTS) {
    const { reporter, title, description, drawingNames = [] } = request;
    const id = randomUUID();
    schedule({ daysAgo: request.daysAgo, time: '08:40' }, async () => {
      const form = await buildRequestForm({ id, title, description }, drawingNames);
      await post(reporter, 'maintenance-requests', form);
    });
    for (const { daysAgo, ...update } of request.updates) {
      schedule({ daysAgo, time: '14:25' }, () =>
        post('landlord', `maintenance-requests/${id}/updates`, { id: randomUUID(), ...update }),
      );
    }
  }
}
