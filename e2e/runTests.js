import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import path from 'node:path';
import { servePreview } from '../dev/preview/servePreview.js';

const TEST_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

function listTestFiles() {
  return readdirSync(TEST_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => path.join(TEST_DIRECTORY, fileName));
}

const requestedFiles = process.argv.slice(2);
const testFiles = requestedFiles.length > 0 ? requestedFiles : listTestFiles();

const preview = await servePreview();
const testProcess = spawn(process.execPath, ['--test', '--test-concurrency=2', ...testFiles], {
  stdio: 'inherit',
  env: { ...process.env, PREVIEW_URL: preview.url },
});
const [exitCode] = await once(testProcess, 'exit');
await preview.close();
process.exitCode = exitCode ?? 1;
