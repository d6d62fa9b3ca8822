import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoCli } from './preview/expoCli.js';

const PLATFORMS = ['ios', 'android'];
const PRODUCTION_ENTRY = '/app/index.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|server|app\/test|node_modules\/react-native-web)\//;

async function exportBundles(outputDirectory) {
  const cliArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') cliArguments.push('--no-bytecode');
  await runExpoCli(cliArguments, {
    workspace: 'app',
    environment: { EXPO_PUBLIC_API_URL: 'https://api.hanjip.example' },
  });
}

/** Returns the paths, from the repository's root, of the files in the platform's bundle. */
async function listBundledSources(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  return JSON.parse(await readFile(path.join(bundleDirectory, sourceMapName), 'utf8')).sources;
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hanjip-bundles-'));
try {
  await exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    const sources = await listBundledSources(outputDirectory, platform);
    assert.ok(
      sources.includes(PRODUCTION_ENTRY),
      `The ${platform} bundle lacks ${PRODUCTION_ENTRY}`,
    );
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );
    console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
