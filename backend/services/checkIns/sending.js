import { CHECK_IN_LIFE_MS } from '@family/rules/checkIns/kinds';
import { iso } from '@family/rules/time/iso';
import { DAY, MINUTE } from '@family/rules/time/durations';
import lodash from 'lodash';
import { invalid, notFound } from '../../errors.js';
import { findUser } from '../../models/accounts/users.js';
import { findCheckIn, insertCheckIn, listOpenCheckIns, updateCheckIn } from '../../models/checkIns/checkIns.js';
import { raiseAlert } from '../alerts/raise.js';
import { inMemberTransaction } from '../transactions.js';
import { locate } from './position.js';
import { repeatLater } from './repeating.js';
import { viewCheckIn } from './views.js';

const DELAYED_AFTER_MS = MINUTE;

function requireOwn(checkIn, { member, now }) {
  if (checkIn?.userId !== member.id || checkIn.expiresAt <= now) throw notFound('Check-in not found');
  return checkIn;
}

async function requireAskable({ tx, member }, askedId) {
  const asked = await findUser(tx, askedId);
  if (asked?.familyId !== member.familyId || askedId === member.id || !asked.hasPhone) {
    throw invalid('Choose another member of your family who has a phone', 'askedId');
  }
}

/** A check-in takes the place of its sender's last of that kind, and answers every request for one. */
async function endReplaced({ tx, now, family }, { id, kind, userId, askedId }) {
  const isRepeat = (open) => open.userId === userId && open.kind === kind && open.askedId === askedId;
  const isAnswered = (open) => open.askedId === userId && kind !== 'request';
  for (const open of await listOpenCheckIns(tx, family.id, now)) {
    if (open.id !== id && (isRepeat(open) || isAnswered(open))) await updateCheckIn(tx, open.id, { endedAt: now });
  }
}

function alertFamily(transaction, { id, kind, userId, askedId, placeName, pressedAt }) {
  const { now } = transaction;
  const isDelayed = now - pressedAt > DELAYED_AFTER_MS;
  return raiseAlert(transaction, {
    key: id,
    to: askedId ? [askedId] : undefined,
    // However long it waited, it must not be expired on arrival.
    at: Math.max(pressedAt, now - DAY),
    data: { kind: 'checkIn', type: kind, checkInId: id, userId, placeName, at: iso(pressedAt), late: isDelayed },
  });
}

async function create(transaction, id, { kind, point, pressedAt, askedId = null }) {
  const { tx, now, family, member } = transaction;
  if (askedId !== null) await requireAskable(transaction, askedId);
  const inserted = await insertCheckIn(tx, {
    ...{ id, familyId: family.id, userId: member.id, kind, askedId },
    ...{ pressedAt: lodash.clamp(pressedAt ?? now, 0, now), createdAt: now, expiresAt: now + CHECK_IN_LIFE_MS },
    ...(kind !== 'request' && (await locate(transaction, point))),
  });
  // Another family, under another lock, may have just taken the id.
  const checkIn = requireOwn(inserted, transaction);
  await endReplaced(transaction, checkIn);
  await alertFamily(transaction, checkIn);
  await repeatLater(transaction, checkIn);
  return checkIn;
}

/** A call for help waits for no fix, so its one position may follow it. */
async function addPosition(transaction, checkIn, point) {
  const isWanted = checkIn.lat === null && checkIn.kind !== 'request' && checkIn.endedAt === null;
  const position = isWanted && (await locate(transaction, point));
  return position ? updateCheckIn(transaction.tx, checkIn.id, position) : checkIn;
}

/** The phone makes the id, so a repeat alerts nobody again. The position stays apart from the member's track. */
export const acceptCheckIn = (context, user, id, fields) =>
  inMemberTransaction(context, user, async (transaction) => {
    const existing = await findCheckIn(transaction.tx, id);
    const checkIn = existing
      ? await addPosition(transaction, requireOwn(existing, transaction), fields.point)
      : await create(transaction, id, fields);
    if (checkIn !== existing) transaction.announce('checkIns');
    return viewCheckIn(transaction.tx, checkIn, user);
  });
