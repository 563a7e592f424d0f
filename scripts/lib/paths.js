import { readdirSync, readFileSync } from 'node:fs';
import { join, posix, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

// Not import.meta.dirname: a Node too old to have it must get as far as being told so.
export const ROOT = resolve(fileURLToPath(import.meta.url), '../../..');
export const MOBILE = join(ROOT, 'mobile');
export const WEB_BUILD = join(MOBILE, 'dist');
export const CACHE = join(ROOT, '.cache');

const GENERATED =
  /(^|\/)(node_modules|\.[^/]+)$|^(data|backups|deploy|dist|mobile\/(dist|android|ios)|e2e\/screenshots)$/;

/** The project's own files under a folder, as sorted paths from the root with forward slashes. */
export function sourceFiles(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .flatMap((entry) => {
      const path = posix.join(folder, entry.name);
      if (GENERATED.test(path)) return [];
      return entry.isDirectory() ? sourceFiles(path) : [path];
    })
    .sort();
}

export const isTest = (path) => path.endsWith('.test.js');
export const isShipped = (path) => !isTest(path) && !/\/(testing|tests)\//.test(path);

export const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
