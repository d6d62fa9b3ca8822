import { readdirSync } from 'node:fs';

/**
 * Imports each module of `directoryUrl` whose name matches `namePattern`, and returns
 * `{ name, value }` with the export that is named like the file. A module that fails to load is
 * passed to `onError(name, error)` and left out.
 */
export async function importMatchingModules(directoryUrl, namePattern, onError) {
  const names = readdirSync(directoryUrl)
    .map((fileName) => fileName.replace(/\.js$/, ''))
    .filter((name) => namePattern.test(name))
    .sort();

  const modules = [];
  for (const name of names) {
    try {
      const { [name]: value } = await import(new URL(`${name}.js`, directoryUrl));
      if (!value) {
        throw new Error(`${name}.js has no export named ${name}`);
      }
      modules.push({ name, value });
    } catch (error) {
      onError(name, error);
    }
  }
  return modules;
}
