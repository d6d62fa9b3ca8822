import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { runExpoCli } from '../preview/expoCli.js';

const require = createRequire(import.meta.url);

const APP_DIRECTORY = fileURLToPath(new URL('../../app', import.meta.url));
const EXPO_DIRECTORY = path.dirname(require.resolve('expo/package.json'));
const CONFIG_ENTRIES = ['app.config.js', 'app.json', 'assets', 'package.json', 'plugins'];

/**
 * Generates the iOS and Android projects in a temporary `directory`, from the template inside the
 * expo package. It needs no network and no SDK. `regenerate` runs the prebuild over its own output.
 */
export async function generateNativeProjects(environment) {
  const directory = await mkdtemp(path.join(tmpdir(), 'hanjip-native-'));
  for (const entry of CONFIG_ENTRIES) {
    await cp(path.join(APP_DIRECTORY, entry), path.join(directory, entry), { recursive: true });
  }
  await symlink(path.dirname(EXPO_DIRECTORY), path.join(directory, 'node_modules'));

  const template = path.join(EXPO_DIRECTORY, 'template.tgz');
  const runPrebuild = (...flags) =>
    runExpoCli(['prebuild', '--no-install', '--template', template, ...flags], {
      directory,
      environment,
    });
  await runPrebuild();

  return {
    directory,
    regenerate: () => runPrebuild('--no-clean'),
    remove: () => rm(directory, { recursive: true }),
  };
}

async function runAutolinking(command, platform) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: APP_DIRECTORY },
  );
  return JSON.parse(stdout);
}

/** Returns the package directories of the Expo and React Native modules that a build links. */
export async function listLinkedPackages(platform) {
  const expoModules = await runAutolinking('search', platform);
  const { dependencies } = await runAutolinking('react-native-config', platform);
  return [
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map(({ root }) => root),
  ];
}
