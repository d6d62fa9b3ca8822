import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { dropDatabase, getDatabaseUrl, hasDatabase, POSTGRES_URL } from './databases.js';
import { createDemoDatabase } from './demo/createDemoDatabase.js';
import { DEMO_FIXTURE, getDemoEmail } from './demo/fixtures.js';
import { createFakeMailer } from './fakes/createFakeMailer.js';
import { createFakePushSender } from './fakes/createFakePushSender.js';
import { spawnExpoCli } from './preview/expoCli.js';
import { startApiServer } from './startApiServer.js';

const DATABASE_NAME = 'hanjip_development';
const UPLOAD_DIRECTORY = fileURLToPath(new URL('.data/uploads', import.meta.url));
const API_PORT = Number(process.env.PORT ?? 3000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function checkDatabaseServer() {
  try {
    await hasDatabase(DATABASE_NAME);
  } catch (error) {
    const address = URL.canParse(POSTGRES_URL) ? new URL(POSTGRES_URL).host : 'DATABASE_URL';
    exitWithMessage(
      `Cannot connect to PostgreSQL at ${address} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to a server on which you may create databases.',
    );
  }
}

async function checkPort(port, variableName) {
  try {
    const probe = createServer().listen(port);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  } catch (error) {
    exitWithMessage(
      `Cannot listen on port ${port} (${error.code}). Set ${variableName} to a free port.`,
    );
  }
}

async function prepareDatabase({ shouldReset }) {
  if (shouldReset) await dropDatabase(DATABASE_NAME);
  if (await hasDatabase(DATABASE_NAME)) return;

  console.log(`Creating the database ${DATABASE_NAME} with demo data...`);
  await rm(UPLOAD_DIRECTORY, { recursive: true, force: true });
  await mkdir(UPLOAD_DIRECTORY, { recursive: true });
  await createDemoDatabase({ databaseName: DATABASE_NAME, uploadDirectory: UPLOAD_DIRECTORY });
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanHostname() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? 'localhost';
}

function printInstructions(lanHostname) {
  const testLogins = Object.entries(DEMO_FIXTURE.accounts).map(
    ([key, { displayName, description }]) =>
      `    ${getDemoEmail(key).padEnd(22)}${displayName}: ${description}`,
  );
  console.log(`
Hanjip is running. Ctrl-C stops it.

  Browser preview  http://localhost:${PREVIEW_PORT} (the first load builds the bundle)
  API              http://localhost:${API_PORT}
  Phone            Install a development build once, from app/:
                     npx expo run:android --device --no-bundler (or run:ios)
                   Then open it on the same Wi-Fi and enter http://${lanHostname}:${PREVIEW_PORT}

  Test logins. Any other address also works, and each sign-in code is printed here.
${testLogins.join('\n')}

  To start again from a new demo: npm run dev -- --reset
`);
}

const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });

await checkDatabaseServer();
await checkPort(API_PORT, 'PORT');
await checkPort(PREVIEW_PORT, 'PREVIEW_PORT');
await prepareDatabase({ shouldReset: options.reset });

const server = await startApiServer({
  databaseUrl: getDatabaseUrl(DATABASE_NAME),
  port: API_PORT,
  host: '0.0.0.0',
  uploadDirectory: UPLOAD_DIRECTORY,
  clock: { now: () => new Date() },
  mailer: createFakeMailer({
    onSend: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  }),
  pushSender: createFakePushSender({
    onSend: ({ title, body }) => console.log(`Push: ${title}: ${body}`),
  }),
});
await server.startSchedule();

const lanHostname = getLanHostname();
const expoProcess = spawnExpoCli(['start', '--dev-client', '--port', String(PREVIEW_PORT)], {
  environment: {
    EXPO_PUBLIC_API_URL: `http://${lanHostname}:${API_PORT}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanHostname,
  },
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => expoProcess.kill());
}
printInstructions(lanHostname);

const [exitCode] = await once(expoProcess, 'exit');
await server.close();
process.exitCode = exitCode ?? 0;
