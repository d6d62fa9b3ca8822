import { randomUUID } from 'node:crypto';
import { drawMaintenancePhotos } from './drawMaintenancePhotos.js';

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

export function seedMaintenance({ schedule, accounts, spaces }) {
  const path = `/spaces/${spaces.mapo.id}/maintenance-requests`;

  for (const request of MAINTENANCE_REQUESTS) {
    const { reporter, title, description, drawingNames = [] } = request;
    const id = randomUUID();
    schedule({ daysAgo: request.daysAgo, time: '08:40' }, async () => {
      const form = await buildRequestForm({ id, title, description }, drawingNames);
      await accounts[reporter].api.post(path, form);
    });
    for (const { daysAgo, ...update } of request.updates) {
      schedule({ daysAgo, time: '14:25' }, () =>
        accounts.landlord.api.post(`${path}/${id}/updates`, { id: randomUUID(), ...update }),
      );
    }
  }
}
