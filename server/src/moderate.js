import { readDatabaseUrl } from './config.js';
import { createLogger } from './createLogger.js';
import { createPool } from './database/createPool.js';
import { deleteMessageAsOperator, setChatSuspension } from './features/chat/operatorCommands.js';

const USAGE =
  'Usage: npm run moderate -- delete-message MESSAGE_ID | suspend PROFILE_ID | unsuspend PROFILE_ID';

const COMMANDS = new Map([
  ['delete-message', deleteMessageAsOperator],
  ['suspend', (pool, profileId) => setChatSuspension(pool, { profileId, isSuspended: true })],
  ['unsuspend', (pool, profileId) => setChatSuspension(pool, { profileId, isSuspended: false })],
]);

const [commandName, id] = process.argv.slice(2);

try {
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand || !id) throw new Error(USAGE);
  const pool = createPool(readDatabaseUrl(process.env), createLogger());
  await runCommand(pool, id);
  await pool.end();
  process.stdout.write(`Done: ${commandName} ${id}\n`);
} catch (error) {
  process.stderr.write(`Moderation failed: ${error.message || error.code}\n`);
  process.exit(1);
}
