import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import path from 'node:path';
import { servePreview } from '../dev/preview/servePreview.js';
import { runTestFiles } from '../dev/testing/runTestFiles.js';

const TEST_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

function listTestFiles() {
  return readdirSync(TEST_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => path.join(TEST_DIRECTORY, fileName));
}

const requestedFiles = process.argv.slice(2);
const testFiles = requestedFiles.length > 0 ? requestedFiles : listTestFiles();

const preview = await servePreview();
process.exitCode = await runTestFiles(testFiles, {
  processCount: 2,
  environment: { PREVIEW_URL: preview.url },
});
await preview.close();
