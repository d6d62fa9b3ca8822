import { readDatabaseUrl } from './config.js';
import { createLogger } from './createLogger.js';
import { runMigrations } from './database/runMigrations.js';

try {
  await runMigrations(readDatabaseUrl(process.env), createLogger());
} catch (error) {
  process.stderr.write(`Migration of DATABASE_URL failed: ${error.message || error.code}\n`);
  process.exit(1);
}
