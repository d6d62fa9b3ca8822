import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createApiClient } from './apiClient.js';
import { waitUntil } from './waitUntil.js';

/** Runs a file of src/ as a child process. Returns `{ child, output, exitCode }`; the last is a promise. */
export function startScript(fileName, environment) {
  const scriptPath = fileURLToPath(new URL(`../../src/${fileName}`, import.meta.url));
  const child = spawn(process.execPath, [scriptPath], { env: environment });
  const script = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      script.output += chunk;
    });
  }
  return script;
}

/** Resolves with the URL of an index.js script once it listens. */
export async function waitForServerUrl(script) {
  const [, port] = await waitUntil(() => {
    assert.equal(script.child.exitCode, null, `The server exited: ${script.output}`);
    return script.output.match(/"port":(\d+)/);
  });
  return `http://127.0.0.1:${port}`;
}

/**
 * Starts the production entry on the database and upload directory of the test server `server`, and
 * kills it after the test. It uses the system clock, and sends no email: sign up through `server`.
 */
export async function startProductionServer(testContext, server, variables) {
  const script = startScript('index.js', {
    DATABASE_URL: server.databaseUrl,
    PORT: '0',
    SMTP_URL: 'smtp://smtp.invalid',
    MAIL_FROM: 'sign-in@example.com',
    AUTH_SECRET: server.authSecret,
    UPLOAD_DIRECTORY: server.uploadDirectory,
    REQUESTS_PER_MINUTE: '1000000',
    ...variables,
  });
  async function kill() {
    script.child.kill('SIGKILL');
    await script.exitCode;
  }
  testContext.after(kill);
  const url = await waitForServerUrl(script);
  return { script, url, kill, createClient: (user) => createApiClient(url, user.token) };
}
