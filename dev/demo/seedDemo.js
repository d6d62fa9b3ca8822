import { randomUUID } from 'node:crypto';
import { DEFAULT_LANGUAGE } from '@hanjip/domain/languages';
import { importMatchingModules } from '../importMatchingModules.js';
import { DEMO_CAST, STRESS_CAST } from './cast.js';
import { createApiClient } from './createApiClient.js';
import { createCast } from './createCast.js';
import { createTimeline } from './createTimeline.js';

const HISTORY_START = { monthsAgo: 3, day: 1, time: '08:00' };
const HISTORY_MIDDLE = { monthsAgo: 1, day: 1 };
const SEEDER_NAME_PATTERN = /^seed(?!Demo$)/;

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
 * Builds a few months of history through the real API. Each seed<Name>.js in this directory calls
 * `demo.schedule(relativeTime, step)`, and all steps then run in time order while `clock` moves from
 * the start of the history back to its initial time.
 *
 * @param clock The fake clock that `server` uses.
 * @returns `{ demo, failures }`; a failure is `{ name, error }`, and stops only its own seeder.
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
  const failures = [];
  const recordFailure = (name, error) => failures.push({ name, error });

  async function runUnlessFailed(name, run) {
    if (failures.some((failure) => failure.name === name)) return;
    try {
      await run();
    } catch (error) {
      recordFailure(name, error);
    }
  }

  const demo = {
    accounts: {},
    spaces: {},
    members: {},
    today: timeline.today,
    startDate: start.date,
    includesStressData,
    clock,
    runDueJobs: server.runDueJobs,
    createAccount: (displayName, email = `${randomUUID().slice(0, 8)}@hanjip.test`) =>
      signUp({ server, mailer, language }, displayName, email),
  };

  clock.set(start.instant);
  await createCast(demo, DEMO_CAST);
  if (includesStressData) {
    await createCast(demo, STRESS_CAST);
  }

  timeline.addStep(HISTORY_MIDDLE, {
    name: 'renewSessions',
    run: () => renewSessions(demo.accounts),
  });
  const directoryUrl = new URL('.', import.meta.url);
  const seeders = await importMatchingModules(directoryUrl, SEEDER_NAME_PATTERN, recordFailure);
  for (const { name, value: seed } of seeders) {
    const schedule = (relativeTime, run) => timeline.addStep(relativeTime, { name, run });
    await runUnlessFailed(name, () => seed({ ...demo, schedule }));
  }

  let previousDate = start.date;
  for (const { name, run, instant, date, period } of timeline.listSteps()) {
    clock.set(instant);
    if (date !== previousDate) {
      await runUnlessFailed('runDueJobs', server.runDueJobs);
      previousDate = date;
    }
    await runUnlessFailed(name, () => run({ date, period }));
  }
  clock.set(endInstant);
  await runUnlessFailed('runDueJobs', server.runDueJobs);

  return { demo, failures };
}
