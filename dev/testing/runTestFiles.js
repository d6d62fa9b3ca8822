import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const BATCH_SCRIPT_PATH = fileURLToPath(new URL('runTestBatch.js', import.meta.url));
/** With several batches each, the processes finish at about the same time. */
const BATCHES_PER_PROCESS = 3;

function splitIntoBatches(testFiles, batchCount) {
  return Array.from({ length: Math.min(batchCount, testFiles.length) }, (_, batchIndex) =>
    testFiles.filter((_, fileIndex) => fileIndex % batchCount === batchIndex),
  );
}

/** Resolves with the batch's report, and whether all of its tests passed. */
async function runBatch(testFiles, environment) {
  const child = spawn(process.execPath, ['--test-reporter=spec', BATCH_SCRIPT_PATH, ...testFiles], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...environment },
  });
  const [report, [exitCode]] = await Promise.all([text(child.stdout), once(child, 'close')]);
  return { report, isSuccess: exitCode === 0 };
}

/**
 * Runs node:test files in batches that share a process, and resolves with an exit code. `node --test`
 * starts a process per file, and loading the server takes longer than the tests of most files.
 */
export async function runTestFiles(testFiles, { processCount, environment }) {
  const batches = splitIntoBatches(testFiles, processCount * BATCHES_PER_PROCESS);
  const failedReports = [];

  async function runRemainingBatches() {
    while (batches.length > 0) {
      const { report, isSuccess } = await runBatch(batches.shift(), environment);
      if (isSuccess) process.stdout.write(report);
      else failedReports.push(report);
    }
  }
  await Promise.all(Array.from({ length: processCount }, runRemainingBatches));

  // Failures come last, where the end of a log shows them.
  process.stdout.write(failedReports.join(''));
  console.log(`Test files: ${testFiles.length}, failed batches: ${failedReports.length}`);
  return failedReports.length === 0 ? 0 : 1;
}
