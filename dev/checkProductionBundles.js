import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoCli } from './preview/expoCli.js';

const PLATFORMS = ['ios', 'android'];
const PRODUCTION_ENTRY = '/app/index.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|server|app\/test|node_modules\/react-native-web)\//;
const API_URL = 'https://api.hanjip.example';
const TEST_LOGIN_DOMAIN = 'hanjip.test';
const FONT_FILE_PATTERN = /\.(otf|ttf)$/;
const FONT_CONFIG_URL = new URL('../app/src/config/fonts.js', import.meta.url);
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 7.25;
const MAX_ASSETS_MB = 7.4;
// The Hermes compiler has no build for Linux on Arm.
const HAS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

async function exportBundles(outputDirectory) {
  const cliArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  if (!HAS_BYTECODE) cliArguments.push('--no-bytecode');
  await runExpoCli(cliArguments, {
    workspace: 'app',
    environment: { EXPO_PUBLIC_API_URL: API_URL },
  });
}

/** Returns the platform's `code`, and its `sources` as paths from the repository's root. */
async function readBundle(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  const sourceMapPath = path.join(bundleDirectory, sourceMapName);
  return {
    code: await readFile(sourceMapPath.replace(/\.map$/, '')),
    sources: JSON.parse(await readFile(sourceMapPath, 'utf8')).sources,
  };
}

function assertProductionCode({ code, sources }, platform) {
  assert.ok(sources.includes(PRODUCTION_ENTRY), `The ${platform} bundle lacks ${PRODUCTION_ENTRY}`);
  assert.ok(code.includes(API_URL), `The ${platform} bundle lacks EXPO_PUBLIC_API_URL=${API_URL}`);
  assert.ok(
    !code.includes(TEST_LOGIN_DOMAIN),
    `The ${platform} bundle contains ${TEST_LOGIN_DOMAIN}`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
}

/** Importing a font package by its root would bundle all of its weights. */
async function assertConfiguredFonts(fontPaths, platform) {
  const fontConfig = await readFile(FONT_CONFIG_URL, 'utf8');
  const fontNames = fontPaths.map((fontPath) => path.parse(fontPath).name);
  assert.ok(fontNames.length > 0, `The ${platform} bundle has no fonts`);
  assert.deepEqual(fontNames, [...new Set(fontNames)]);
  assert.deepEqual(
    fontNames.filter((name) => !new RegExp(`\\b${name}\\b`).test(fontConfig)),
    [],
  );
}

async function sumAssetBytes(outputDirectory, platform) {
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const assetPaths = new Set(metadata.fileMetadata[platform].assets.map((asset) => asset.path));
  const assetStats = await Promise.all(
    [...assetPaths].map((assetPath) => stat(path.join(outputDirectory, assetPath))),
  );
  return assetStats.reduce((byteCount, { size }) => byteCount + size, 0);
}

function assertSize(name, byteCount, maxMb) {
  const sizeMb = byteCount / BYTES_PER_MB;
  console.log(`${name}: ${sizeMb.toFixed(2)} MB of at most ${maxMb} MB`);
  assert.ok(sizeMb <= maxMb, `${name} exceeds its budget: sizeMb=${sizeMb}, maxMb=${maxMb}`);
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hanjip-bundles-'));
try {
  await exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    const bundle = await readBundle(outputDirectory, platform);
    const fontPaths = bundle.sources.filter((source) => FONT_FILE_PATTERN.test(source));
    assertProductionCode(bundle, platform);
    await assertConfiguredFonts(fontPaths, platform);
    console.log(
      `The ${platform} bundle has ${bundle.sources.length} modules, ${fontPaths.length} fonts ` +
        'and no development code.',
    );
    if (HAS_BYTECODE) assertSize(`${platform} bytecode`, bundle.code.length, MAX_BYTECODE_MB);
    assertSize(`${platform} assets`, await sumAssetBytes(outputDirectory, platform), MAX_ASSETS_MB);
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
