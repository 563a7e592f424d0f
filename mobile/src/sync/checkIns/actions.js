import { SECOND } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { putCheckIn } from '../../api/checkIns';
import { newId } from '../../device/ids';
import { takeFix } from '../../device/location';
import { readLocationAccess } from '../../device/locationAccess';
import { findMyPosition } from '../../device/whereAmI';
import { familyScope } from '../../stores/session';
import { logFailure } from '../../utils/logFailure';
import { withDeadline } from '../../utils/withDeadline';
import { serverNow } from '../clock';
import { amendOperation, discardOperation, enqueue, getOperations } from '../queue';
import { ANSWER, CALL, END, SAFE, SEND } from './operations';

const PATIENCE_FOR_A_FIX_MS = 5 * SECOND;

const toPoint = ({ lat, lng, accuracyM }) => ({ lat, lng, accuracyM, recordedAt: iso(serverNow()) });
const askForPoint = () => findMyPosition().then(toPoint, logFailure('find a position to send'));
const newCheckIn = (kind) => ({ id: newId(), kind, pressedAt: iso(serverNow()) });

/** The server takes a position that comes after its check-in. One that still waits in the queue gets it there too. */
async function followWithPoint(operation, locating) {
  const scope = familyScope();
  const point = await locating;
  if (!point || scope !== familyScope()) return;
  const payload = { ...operation.payload, point };
  const waiting = getOperations().find(({ id }) => id === operation.id);
  if (waiting) await amendOperation(operation.id, payload);
  if (!waiting || waiting.status === 'sending') await enqueue(operation.kind, payload);
}

/** `kind` is "here" or "pickUp". Resolves once it is in the queue, after a short wait for a fresh position. */
export async function checkIn(kind) {
  const fields = newCheckIn(kind);
  const locating = askForPoint();
  const point = await withDeadline(locating, PATIENCE_FOR_A_FIX_MS).catch(logFailure('wait for a position'));
  const operation = await enqueue(SEND, { ...fields, point });
  if (!point) followWithPoint(operation, locating).catch(logFailure('send a position'));
}

/** Starts looking for a position, with no permission prompt to hold anything up. Gives the function that calls. */
export function prepareCallForHelp() {
  const fields = newCheckIn('help');
  const locating = readLocationAccess()
    .then(async ({ canLocate }) => canLocate && (fields.point = toPoint(await takeFix())))
    .catch(logFailure('find a position to send'));

  return async function call() {
    const payload = { ...fields };
    // A phone whose storage is full can still try the network.
    const operation = await enqueue(CALL, payload).catch(() => putCheckIn(payload));
    if (!operation || payload.point) return;
    const finding = locating.then((point) => point || askForPoint());
    followWithPoint(operation, finding).catch(logFailure('send a position'));
  };
}

export const askToCheckIn = (askedId) => enqueue(SEND, { ...newCheckIn('request'), askedId });

export const answerCheckIn = ({ id }) => enqueue(ANSWER, { id });

/** The server is told even of one that seems unsent, as only its reply may have been lost. */
export async function endCheckIn({ id, kind }) {
  await enqueue(kind === 'help' ? SAFE : END, { id });
  // A call for help still goes, so that the family learns what happened.
  for (const unsent of getOperations(SEND)) if (unsent.payload.id === id) await discardOperation(unsent.id);
}
