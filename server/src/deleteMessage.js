import { readDatabaseUrl } from './config.js';
import { createLogger } from './createLogger.js';
import { createPool } from './database/createPool.js';
import { deleteMessageAsOperator } from './features/chat/chatService.js';

const [messageId] = process.argv.slice(2);

try {
  if (!messageId) throw new Error('Usage: npm run delete-message -- MESSAGE_ID');
  const pool = createPool(readDatabaseUrl(process.env), createLogger());
  await deleteMessageAsOperator(pool, messageId);
  await pool.end();
  process.stdout.write(`Deleted messageId=${messageId}\n`);
} catch (error) {
  process.stderr.write(`Deletion failed: ${error.message || error.code}\n`);
  process.exit(1);
}
