import { randomUUID } from 'node:crypto';
import { DEFAULT_LANGUAGE } from '@hanjip/domain/languages';
import { createApiClient } from './createApiClient.js';
import { createTimeline } from './createTimeline.js';
import { DEMO_FIXTURE, STRESS_FIXTURE } from './fixtures.js';
import { loadFixture } from './loadFixture.js';
import { seedAnnouncements } from './seedAnnouncements.js';
import { seedBills } from './seedBills.js';
import { seedChat } from './seedChat.js';
import { seedDeposits } from './seedDeposits.js';
import { seedInbox } from './seedInbox.js';
import { seedInvites } from './seedInvites.js';
import { seedLedger } from './seedLedger.js';
import { seedMaintenance } from './seedMaintenance.js';
import { seedMembers } from './seedMembers.js';
import { seedOrganiser } from './seedOrganiser.js';
import { seedRent } from './seedRent.js';
import { seedRentAccounts } from './seedRentAccounts.js';
import { seedSettling } from './seedSettling.js';

const HISTORY_START = { monthsAgo: 3, day: 1, time: '08:00' };
const HISTORY_MIDDLE = { monthsAgo: 1, day: 1 };
const SEEDERS = [
  seedAnnouncements,
  seedBills,
  seedChat,
  seedDeposits,
  seedInbox,
  seedInvites,
  seedLedger,
  seedMaintenance,
  seedMembers,
  seedOrganiser,
  seedRent,
  seedRentAccounts,
  seedSettling,
];

async function signUp({ server, mailer, language }, displayName, email) {
  const anonymousApi = createApiClient(server.url);
  await anonymousApi.post('/auth/codes', { email });
  const verificationCode = mailer.getVerificationCode(email);
  const { token } = await anonymousApi.post('/auth/sessions', { email, verificationCode });
  const api = createApiClient(server.url, token);
  return { email, token, api, profile: await api.put('/profile', { displayName, language }) };
}

/** A session expires after 90 days without use, and the history is longer than that. */
function renewSessions(accounts) {
  return Promise.all(Object.values(accounts).map(({ api }) => api.get('/profile')));
}

/**
 * Builds a few months of history through the real API. Each of SEEDERS calls
 * `demo.schedule(relativeTime, step)`, and all steps then run in time order while `clock` moves from
 * the start of the history back to its initial time.
 *
 * @param clock The fake clock that `server` uses.
 * @returns The demo, with its `accounts`, `spaces` and `members` by key.
 */
export async function seedDemo({
  server,
  clock,
  mailer,
  language = DEFAULT_LANGUAGE,
  includesStressData = false,
}) {
  const endInstant = clock.now();
  const timeline = createTimeline(endInstant);
  const start = timeline.resolveTime(HISTORY_START);
  const demo = {
    accounts: {},
    spaces: {},
    members: {},
    today: timeline.today,
    startDate: start.date,
    includesStressData,
    schedule: timeline.addStep,
    runDueJobs: server.runDueJobs,
    createAccount: (displayName, email = `${randomUUID().slice(0, 8)}@hanjip.test`) =>
      signUp({ server, mailer, language }, displayName, email),
  };

  clock.set(start.instant);
  await loadFixture(demo, DEMO_FIXTURE);
  if (includesStressData) {
    await loadFixture(demo, STRESS_FIXTURE);
  }

  demo.schedule(HISTORY_MIDDLE, () => renewSessions(demo.accounts));
  for (const seed of SEEDERS) await seed(demo);

  let previousDate = start.date;
  for (const { run, instant, date, period } of timeline.listSteps()) {
    clock.set(instant);
    if (date !== previousDate) await server.runDueJobs();
    previousDate = date;
    await run({ date, period });
  }
  clock.set(endInstant);
  await server.runDueJobs();
  return demo;
}
