import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
const PLURAL_SUFFIX_PATTERN = /(_ordinal)?_(zero|one|two|few|many|other)$/;

/** Returns the translations of a workspace as a Map from dotted key to text. */
export function readTranslations(workspace, language) {
  function listEntries(value, key) {
    if (typeof value === 'string') return [[key, value]];
    return Object.entries(value).flatMap(([name, child]) =>
      listEntries(child, key ? `${key}.${name}` : name),
    );
  }
  const filePath = path.join(REPOSITORY_DIRECTORY, workspace, 'src/locales', `${language}.json`);
  return new Map(listEntries(JSON.parse(readFileSync(filePath, 'utf8'))));
}

export function readSourceText(...workspaces) {
  return workspaces
    .map((workspace) => path.join(REPOSITORY_DIRECTORY, workspace, 'src'))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true })
        .filter((fileName) => fileName.endsWith('.js'))
        .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8')),
    )
    .join('\n');
}

export function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

/** Returns the keys that `language` needs for an English key: one per plural category. */
export function expandPluralKey(key, language) {
  const match = key.match(PLURAL_SUFFIX_PATTERN);
  if (!match) return [key];
  const [, ordinalSuffix = ''] = match;
  const rules = new Intl.PluralRules(language, { type: ordinalSuffix ? 'ordinal' : 'cardinal' });
  return rules
    .resolvedOptions()
    .pluralCategories.map((category) => `${removePluralSuffix(key)}${ordinalSuffix}_${category}`);
}

export function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}|<\/?\w+>/g))].sort();
}
