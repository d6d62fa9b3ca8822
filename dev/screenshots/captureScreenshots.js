import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { DEFAULT_LANGUAGE } from '@hanjip/domain/languages';
import { startTestServer } from '../../server/test/support/testServer.js';
import { seedDemo } from '../demo/seedDemo.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { launchBrowser } from '../preview/launchBrowser.js';
import { servePreview } from '../preview/servePreview.js';
import { captureScene } from './captureScene.js';
import { SCENES } from './scenes/index.js';
import { writeContactSheet } from './writeContactSheet.js';

const USAGE = `Usage: npm run screenshots -- [name ...] [options]

  name               Capture the scenes whose name contains this text (default: all)
  --language <code>  Language of the device and the accounts (default: ${DEFAULT_LANGUAGE})
  --theme <name>     The device's appearance: light or dark (default: light)
  --width <points>   Screen width (default: 390)
  --height <points>  Screen height, to see a long screen whole (default: a phone's of that width)
  --font-scale <n>   The device's text size, such as 1.35 or 2 (default: 1)
  --output <path>    Output directory (default: dev/.data/screenshots)
  --sheet            Also write contact sheets
  --list             Print the scene names and exit

Set PREVIEW_URL to use a running preview instead of exporting the web build.`;

const THEME_NAMES = ['light', 'dark'];
const SHEET_COLUMN_COUNT = 4;
const PIXEL_RATIO = 1.5;
const MAX_PROBLEM_LENGTH = 600;
const ERROR_LOG_LEVEL = 50;
const APP_LINKS = {
  appStoreUrl: 'https://apps.example/hanjip',
  playStoreUrl: 'https://play.example/hanjip',
};
// Several scenes may request a sign-in code for one address.
const SERVER_LIMITS = { signInCodesPerEmailPerHour: 1000 };

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', default: DEFAULT_LANGUAGE },
    theme: { type: 'string', default: 'light' },
    width: { type: 'string', default: '390' },
    height: { type: 'string' },
    'font-scale': { type: 'string', default: '1' },
    output: {
      type: 'string',
      default: fileURLToPath(new URL('../.data/screenshots', import.meta.url)),
    },
    sheet: { type: 'boolean' },
    list: { type: 'boolean' },
    help: { type: 'boolean' },
  },
});

const fontScale = Number(options['font-scale']);

function reportFailure(name, error) {
  console.error(`FAILED ${name}: ${error.stack}`);
  process.exitCode = 1;
}

function selectScenes() {
  if (nameFilters.length === 0) return SCENES;
  return SCENES.filter(({ name }) => nameFilters.some((text) => name.includes(text)));
}

function reportServerErrors({ logLines }) {
  const errorLines = logLines.filter((line) => JSON.parse(line).level >= ERROR_LOG_LEVEL);
  for (const line of errorLines) console.warn(`Server error: ${line.slice(0, MAX_PROBLEM_LENGTH)}`);
}

/** Starts the API on a temporary database with the demo; `cleanups` receives the stop function. */
async function startDemoServer(cleanups) {
  const server = await startTestServer({
    clock: createFakeClock(),
    limits: SERVER_LIMITS,
    appLinks: APP_LINKS,
  });
  cleanups.push(server.stop, () => reportServerErrors(server));

  const { clock, mailer } = server;
  const demo = await seedDemo({
    server,
    clock,
    mailer,
    language: options.language,
    includesStressData: true,
  });
  return { apiUrl: server.url, demo, mailer };
}

function getOutputPath(name) {
  const themeSuffix = options.theme === 'light' ? '' : `-${options.theme}`;
  const scaleSuffix = fontScale === 1 ? '' : `-x${fontScale}`;
  return path.resolve(
    options.output,
    `${name}-${options.language}-${options.width}${themeSuffix}${scaleSuffix}.png`,
  );
}

async function captureScenes(scenes, cleanups) {
  const preview = await servePreview();
  cleanups.push(preview.close);
  const { apiUrl, demo, mailer } = await startDemoServer(cleanups);
  const browser = await launchBrowser();
  cleanups.push(() => browser.close());

  const pageOptions = {
    previewUrl: preview.url,
    apiUrl,
    language: options.language,
    colorScheme: options.theme,
    width: Number(options.width),
    height: options.height && Number(options.height),
    fontScale,
    pixelRatio: PIXEL_RATIO,
  };
  const reportedTexts = new Set();
  for (const scene of scenes) {
    const outputPath = getOutputPath(scene.name);
    const { error, problems } = await captureScene(scene, {
      browser,
      demo,
      mailer,
      outputPath,
      pageOptions,
    });
    console.log(outputPath);
    if (error) reportFailure(scene.name, error);
    for (const { type, text } of problems) {
      if (!reportedTexts.has(text)) console.warn(`  ${type}: ${text.slice(0, MAX_PROBLEM_LENGTH)}`);
      reportedTexts.add(text);
    }
  }
}

async function writeContactSheets(scenes) {
  const imagePaths = scenes.map(({ name }) => getOutputPath(name));
  for (let index = 0; index < imagePaths.length; index += SHEET_COLUMN_COUNT) {
    const sheetPath = getOutputPath(`sheet-${index / SHEET_COLUMN_COUNT + 1}`);
    await writeContactSheet(imagePaths.slice(index, index + SHEET_COLUMN_COUNT), sheetPath);
    console.log(sheetPath);
  }
}

async function runCommand() {
  if (options.help) {
    console.log(USAGE);
    return;
  }
  if (!THEME_NAMES.includes(options.theme)) {
    throw new Error(`--theme must be light or dark; received "${options.theme}"`);
  }
  if (!(fontScale > 0)) {
    throw new Error(`--font-scale must be a positive number; received "${options['font-scale']}"`);
  }
  const scenes = selectScenes();
  if (scenes.length === 0) {
    throw new Error(`No scene name contains any of: ${nameFilters.join(', ')}`);
  }
  if (options.list) {
    console.log(scenes.map(({ name }) => name).join('\n'));
    return;
  }

  await mkdir(options.output, { recursive: true });
  const cleanups = [];
  try {
    await captureScenes(scenes, cleanups);
  } finally {
    for (const cleanUp of cleanups.toReversed()) await cleanUp();
  }
  if (options.sheet) await writeContactSheets(scenes);
}

await runCommand();
