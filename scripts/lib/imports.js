import { readFileSync } from 'node:fs';
import { join, posix } from 'node:path';
import { ROOT } from './paths.js';

/** Whether a file imports `target`, by itself or through other files of the project. Paths are from the root. */
export function importsFile(file, target) {
  const reached = new Set([file]);
  for (const path of reached) {
    for (const [, imported] of readFileSync(join(ROOT, path), 'utf8').matchAll(/ from '(\.[^']+\.js)'/g)) {
      reached.add(posix.join(posix.dirname(path), imported));
    }
  }
  return reached.has(target);
}
