import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

function readArguments(options) {
  try {
    return parseArgs({ options: { ...options, help: { type: 'boolean', short: 'h' } }, allowPositionals: true });
  } catch (error) {
    if (!error.code?.startsWith('ERR_PARSE_ARGS')) throw error;
    return undefined;
  }
}

/**
 * Runs `work(...arguments, options)`, where the last `optionalCount` arguments may be left out. Shows `usage` if asked
 * or given anything else, and a failure as one line.
 */
export async function runCommand({ usage, argumentCount, optionalCount = 0, options }, work) {
  const { values, positionals } = readArguments(options) ?? {};
  if (values?.help) return console.log(usage);
  if (!values || positionals.length > argumentCount || positionals.length < argumentCount - optionalCount) {
    process.exitCode = 2;
    return console.error(usage);
  }
  try {
    await work(...Array.from({ length: argumentCount }, (_, index) => positionals[index]), values);
  } catch (error) {
    process.exitCode = 1;
    console.error(error.message || error.code);
  }
}

/** npm runs scripts from the project's root, and says where it was called from. */
export const givenPath = (path) => resolve(process.env.INIT_CWD ?? '.', path);

export const countOf = (number, noun) => `${number.toLocaleString('en')} ${noun}${number === 1 ? '' : 's'}`;
