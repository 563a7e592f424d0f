import { HELP_REPEATS_EVERY_MS } from '@family/rules/checkIns/kinds';
import { findCheckIn } from '../../models/checkIns/checkIns.js';
import { repeatAlert } from '../alerts/raise.js';
import { setTimer } from '../timers/timers.js';

const isCalling = ({ kind, answeredBy, endedAt, expiresAt }, now) =>
  kind === 'help' && answeredBy === null && endedAt === null && expiresAt > now;

/** Does nothing unless this is a call for help that is still unanswered. */
export async function repeatLater(transaction, checkIn) {
  const { now } = transaction;
  if (!isCalling(checkIn, now)) return;
  await setTimer(transaction, {
    kind: 'help',
    key: checkIn.id,
    userId: checkIn.userId,
    dueAt: now + HELP_REPEATS_EVERY_MS,
  });
}

/** A call for help's timer. */
export async function repeatCallForHelp(transaction, { key }) {
  const checkIn = await findCheckIn(transaction.tx, key);
  if (!checkIn || !isCalling(checkIn, transaction.now)) return;
  await repeatAlert(transaction, 'checkIn', key);
  await repeatLater(transaction, checkIn);
}
