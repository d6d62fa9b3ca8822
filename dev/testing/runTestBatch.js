// Runs the node:test files in the arguments in this process. Each is a suite, which scopes its hooks.
import path from 'node:path';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

for (const testFile of process.argv.slice(2)) {
  // One import at a time, because node:test adds a test to the suite whose callback declared it.
  await new Promise((resolve) => {
    describe(path.relative('.', testFile), () => import(pathToFileURL(testFile)).finally(resolve));
  });
}
