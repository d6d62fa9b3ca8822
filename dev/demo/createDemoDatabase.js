import { createDatabase, dropDatabase, getDatabaseUrl, renameDatabase } from '../databases.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createFakeMailer } from '../fakes/createFakeMailer.js';
import { startApiServer } from '../startApiServer.js';
import { seedDemo } from './seedDemo.js';

/** Seeds under another name and renames at the end, so an interrupted run leaves no partial demo. */
export async function createDemoDatabase({ databaseName, uploadDirectory }) {
  const stagingName = `${databaseName}_staging`;
  await dropDatabase(stagingName);
  await createDatabase(stagingName);

  const clock = createFakeClock();
  const mailer = createFakeMailer();
  const databaseUrl = getDatabaseUrl(stagingName);
  const server = await startApiServer({ databaseUrl, uploadDirectory, clock, mailer });
  try {
    await seedDemo({ server, clock, mailer });
  } finally {
    await server.close();
  }
  await renameDatabase(stagingName, databaseName);
}
