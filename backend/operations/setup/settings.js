import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';

const toLine = ([name, value]) => `${name}=${/[\s#]/.test(value) ? `"${value}"` : value}\n`;

/** Writes the `chosen` settings, and the `defaults` that the file lacks. Its other lines stay. Returns all it holds. */
export async function writeSettings(file, chosen, defaults) {
  const before = existsSync(file) ? await readFile(file, 'utf8') : '';
  const present = parseEnv(before);
  const missing = Object.entries(defaults).filter(([name]) => !(name in present));
  const isReplaced = (line) => Object.keys(parseEnv(line)).some((name) => name in chosen);
  const kept = before.split(/\r?\n/).filter((line) => !isReplaced(line));
  const added = [...Object.entries(chosen), ...missing].map(toLine);
  const text = `${kept.join('\n').trim()}\n${added.join('')}`.trimStart();
  // It may come to hold the mail server's password.
  await writeFile(file, text, { mode: 0o600 });
  return parseEnv(text);
}
