import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createStorage } from './storage.js';
import { tidyUp } from './tidyUp.js';

/** Runs `commands/<name>.js` as an operator would. Gives `{ code, output }`. */
export function command(name, { DATA_DIR, DATABASE_URL, BACKUP_DIR }, ...args) {
  const file = fileURLToPath(new URL(`../commands/${name}.js`, import.meta.url));
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [file, ...args],
      { env: { ...process.env, DATA_DIR, DATABASE_URL, BACKUP_DIR } },
      (error, ...streams) => resolve({ code: error ? error.code : 0, output: streams.join('') }),
    );
  });
}

/** The settings of an empty installation that lasts as long as the test. */
export async function emptyInstallation(t) {
  const { env, remove } = await createStorage();
  tidyUp(t, remove);
  return env;
}
