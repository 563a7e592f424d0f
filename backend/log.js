import pino from 'pino';

// Database errors carry the offending row in further fields, and rows hold names and coordinates.
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** Lines are buffered for up to a tenth of a second, so that logging does not slow uploads. */
export function createLog({ logLevel }) {
  const destination = pino.destination({ sync: false, minLength: 8192, maxLength: 8_000_000, periodicFlush: 100 });
  return pino({ level: logLevel, base: undefined, serializers: { err } }, destination);
}
