import { resolve } from 'node:path';

/** Runs `work(...arguments)`. Shows `usage` if asked or given the wrong number, and a failure as one line. */
export async function runCommand({ usage, argumentCount }, work) {
  const given = process.argv.slice(2);
  if (given.includes('--help') || given.includes('-h')) return console.log(usage);
  if (given.length !== argumentCount || given.some((word) => word.startsWith('-'))) {
    process.exitCode = 2;
    return console.error(usage);
  }
  try {
    await work(...given);
  } catch (error) {
    process.exitCode = 1;
    console.error(error.message || error.code);
  }
}

/** npm runs scripts from the project's root, and says where it was called from. */
export const givenPath = (path) => resolve(process.env.INIT_CWD ?? '.', path);

export const countOf = (number, noun) => `${number.toLocaleString('en')} ${noun}${number === 1 ? '' : 's'}`;
