import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts the Expo CLI in `directory` or that of `workspace`, set up to need no internet access. */
export function spawnExpoCli(cliArguments, { workspace = 'dev', directory, environment } = {}) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: directory ?? fileURLToPath(new URL(`../../${workspace}`, import.meta.url)),
    // Standard output is left to the caller: the benchmark prints its tables there.
    stdio: ['ignore', process.stderr, process.stderr],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}

export async function runExpoCli(cliArguments, options) {
  const [exitCode] = await once(spawnExpoCli(cliArguments, options), 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo ${cliArguments.join(' ')} failed: exitCode=${exitCode}`);
  }
}
