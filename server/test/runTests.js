import { runTestFiles } from '../../dev/testing/runTestFiles.js';

// A process waits for PostgreSQL about a third of the time, so three keep two cores busy.
process.exitCode = await runTestFiles(process.argv.slice(2), { processCount: 3 });
