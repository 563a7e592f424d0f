import { MINUTE } from '@family/rules/time/durations';
import { pingServer } from '../api/client';
import { t } from '../i18n';
import { changeOperation, markOperation } from './operations';

// What depends on an operation that is stuck fails with its error, and so follows it aside at once.
const STUCK_CODES = ['stuck', 'storage_full'];
const MOST_FAILURES_ALONE = 3;
// With these the server turns away everyone, so they say nothing about one operation.
const BUSY_STATUSES = [429, 503];

export const ASIDE_FOR_MS = 5 * MINUTE;

/** Goes both ways, in case the phone's clock was set back. */
export const isDueAgain = ({ setAsideAt }) => Math.abs(Date.now() - setAsideAt) >= ASIDE_FOR_MS;

/** A server that has just answered is asked if it is well. A silent one is not, as that would double the wait. */
async function hasFailedAlone(error, wasOnline) {
  if (error.status === 0) return error.code === 'offline' && wasOnline;
  if (BUSY_STATUSES.includes(error.status)) return false;
  return pingServer().then(
    () => true,
    () => false,
  );
}

const fail = (id, { status, code, message, fields }, setAsideAt) =>
  changeOperation(id, { status: 'failed', progress: undefined, error: { status, code, message, fields }, setAsideAt });

/** Notes why an attempt failed. Resolves with whether the operations behind this one may go ahead. */
export async function recordFailure({ id, setAsideAt, failuresAlone = 0 }, error, { stepsAside, wasOnline }) {
  if (!error.isTemporary) return fail(id, error).then(() => true);

  const isKnownStuck = Boolean(setAsideAt) || STUCK_CODES.includes(error.code);
  const isAlone = stepsAside && !isKnownStuck && (await hasFailedAlone(error, wasOnline));
  if (isKnownStuck || (isAlone && failuresAlone + 1 >= MOST_FAILURES_ALONE)) {
    const stuck = { status: error.status, code: 'stuck', message: t('messages.state.stuck') };
    await fail(id, STUCK_CODES.includes(error.code) ? error : stuck, Date.now());
    return true;
  }
  const waiting = { status: 'pending', progress: undefined };
  if (isAlone) await changeOperation(id, { ...waiting, failuresAlone: failuresAlone + 1 });
  else markOperation(id, waiting);
  return false;
}
