import { MINUTE, SECOND } from '@family/rules/time/durations';
import { readStored, writeStored } from '../device/storage';
import { createListeners } from '../utils/listeners';
import { logFailure } from '../utils/logFailure';

const KEY = 'clock';
// A steady offset gives a write the same time each time it is sent.
const TOLERANCE_MS = 2 * SECOND;
// Under the 5 minutes by which the server lets a point run ahead.
const TRUSTED_FOR_MS = 4 * MINUTE;

let clock = { offset: 0, checkedAt: null };

const corrections = createListeners('a change of the clock');

/** Called whenever `serverNow` leaps, until the returned function is called. */
export const onClockChange = corrections.add;

function setClock(next) {
  const hasLeapt = next.offset !== clock.offset;
  clock = next;
  if (hasLeapt) corrections.notify();
}

/** The server's time in epoch milliseconds, however wrong the phone's clock is. */
export const serverNow = () => Date.now() + clock.offset;

/** `offset` turns the phone's time into the server's; `checkedAt` is the server's time when that was last confirmed. */
export const readClock = () => clock;

export const isClockSetBack = () => serverNow() < clock.checkedAt - TOLERANCE_MS;

/** False after a silence, and when the phone's clock has been set since the last reply. */
export const isClockTrusted = () => !isClockSetBack() && serverNow() < clock.checkedAt + TRUSTED_FOR_MS;

export async function restoreClock() {
  const stored = await readStored(KEY);
  if (stored && clock.checkedAt === null) setClock(stored);
}

/** The server stamped its reply at some moment between `sentAt` and now, by the phone's clock. */
export function noteServerTime(serverTime, sentAt) {
  const [least, most] = [serverTime - Date.now(), serverTime - sentAt];
  const holds = clock.offset >= least - TOLERANCE_MS && clock.offset <= most + TOLERANCE_MS;
  const isWorthSaving = !holds || !isClockTrusted();
  setClock({ offset: holds ? clock.offset : least, checkedAt: serverTime });
  if (isWorthSaving) writeStored(KEY, clock).catch(logFailure("save the server's time"));
}
