import { CHECK_IN_KINDS } from '@family/rules/checkIns/kinds';
import { forbidden, notFound } from '../../errors.js';
import { findCheckIn, updateCheckIn } from '../../models/checkIns/checkIns.js';
import { raiseAlert } from '../alerts/raise.js';
import { inMemberTransaction } from '../transactions.js';
import { maySee, viewCheckIn } from './views.js';

/** `change(transaction, checkIn)` gives the fields to set and the type of alert to raise, or nothing for a repeat. */
const changing = (change) => (context, user, id) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now, member } = transaction;
    const checkIn = await findCheckIn(tx, id);
    if (!checkIn || checkIn.expiresAt <= now || !maySee(checkIn, member)) throw notFound('Check-in not found');
    const { fields, type } = change(transaction, checkIn) ?? {};
    if (!fields) return viewCheckIn(tx, checkIn, member);

    const data = { kind: 'checkIn', type, checkInId: id, userId: member.id };
    if (type) await raiseAlert(transaction, { key: `${id}:${type}:${member.id}`, data });
    transaction.announce('checkIns');
    return viewCheckIn(tx, await updateCheckIn(tx, id, fields), member);
  });

/** "I'm on it". The first answer stands, and stops a call for help from repeating. */
export const answerCheckIn = changing(({ now, member }, { kind, userId, answeredBy, endedAt }) => {
  if (!CHECK_IN_KINDS[kind].wantsAnswer || userId === member.id) throw forbidden('There is nothing for you to answer');
  if (answeredBy !== null || endedAt !== null) return undefined;
  return { fields: { answeredBy: member.id, answeredAt: now }, type: 'answered' };
});

/** For a call for help this is "I'm safe", which gives the all-clear. */
export const endCheckIn = changing(({ now, member }, { kind, userId, endedAt }) => {
  if (userId !== member.id) throw forbidden('Only its sender can end it');
  return endedAt === null ? { fields: { endedAt: now }, type: kind === 'help' && 'safe' } : undefined;
});
