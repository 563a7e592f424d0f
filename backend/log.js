import { setTimeout as sleep } from 'node:timers/promises';
import pino from 'pino';

const LAST_LINES_WAIT_MS = 1000;

// Database errors carry the offending row in further fields, and rows hold names and coordinates.
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** Lines are buffered for up to a tenth of a second, so that logging does not slow uploads. */
export function createLog({ logLevel }) {
  const destination = pino.destination({ sync: false, minLength: 8192, maxLength: 8_000_000, periodicFlush: 100 });
  const log = pino({ level: logLevel, base: undefined, serializers: { err } }, destination);

  // On a full disk, lines wait in the buffer for the next flush, and those past `maxLength` are dropped.
  let failure;
  destination.on('error', (error) => (failure = error));
  destination.on('write', (bytes) => {
    if (!failure || bytes === 0) return;
    const { code } = failure;
    failure = undefined;
    log.warn({ code }, 'the log could not be written for a while');
  });
  // `console.log` shares that file, and its failure would end the process.
  process.stdout.on('error', (error) => (failure = error));
  // pino's own flush at exit would retry a full disk or a closed pipe for ever.
  process.prependOnceListener('exit', () => {
    destination.flushSync = () => {};
  });
  return log;
}

/** Writes the last lines, if they can be written. */
export async function endLog(log) {
  log.level = 'silent';
  const destination = log[pino.symbols.streamSym];
  const closed = new Promise((resolve) => destination.once('close', resolve).end());
  await Promise.race([closed, sleep(LAST_LINES_WAIT_MS)]);
}
