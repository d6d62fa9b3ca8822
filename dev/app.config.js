import { readFileSync } from 'node:fs';
import path from 'node:path';

/**
 * This workspace only serves JavaScript. The development build on a phone is compiled from app/,
 * so the icons, permissions and config plugins are not needed here.
 */
export default function createConfig({ projectRoot }) {
  const { expo } = JSON.parse(readFileSync(path.join(projectRoot, '../app/app.json'), 'utf8'));
  const { name, slug, version, scheme, userInterfaceStyle, platforms } = expo;
  return { name, slug, version, scheme, userInterfaceStyle, platforms: [...platforms, 'web'] };
}
