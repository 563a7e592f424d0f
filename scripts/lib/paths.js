import { readdirSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');
export const MOBILE = join(ROOT, 'mobile');
export const WEB_BUILD = join(MOBILE, 'dist');
export const CACHE = join(ROOT, '.cache');

const GENERATED = new Set(['node_modules', 'dist', 'android', 'ios', 'screenshots']);

/** The project's own files under a folder, as sorted paths from the root with forward slashes. */
export function sourceFiles(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !GENERATED.has(name) && !name.startsWith('.'))
    .flatMap((entry) => {
      const path = relative(ROOT, join(ROOT, folder, entry.name)).replaceAll(sep, '/');
      return entry.isDirectory() ? sourceFiles(path) : [path];
    })
    .sort();
}

export const isTest = (path) => path.endsWith('.test.js');
export const isShipped = (path) => !isTest(path) && !path.includes('/testing/');
