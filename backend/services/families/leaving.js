import { SECOND } from '@family/rules/time/durations';
import { conflict, notFound } from '../../errors.js';
import { deleteFamily, forgetSubscriber } from '../../models/families/families.js';
import { deletePairingFor } from '../../models/accounts/pairings.js';
import { deleteSpotEventsOf } from '../../models/location/spotEvents.js';
import { deleteTrack } from '../../models/location/tracks.js';
import { deleteTimersOf } from '../../models/timers.js';
import { deleteUser, listMembers, lockUser, updateUser } from '../../models/accounts/users.js';
import { accountOf, membershipOf, recordDeparture } from '../../operations/departures.js';
import { announceTo, inMemberTransaction } from '../transactions.js';
import * as alerts from '../alerts/leaving.js';
import * as checkIns from '../checkIns/leaving.js';
import * as entries from '../entries/leaving.js';
import { replaceInvite } from './invites.js';
import { requireMember, requireOrganiser } from './members.js';
import { shed } from './shedding.js';
import { tellFamily } from './tellFamily.js';
import * as messages from '../messages/leaving.js';
import { inAccountTransaction } from '../accounts/accountTransaction.js';
import { endSignIns } from '../accounts/signIns.js';
import { forgetLinksTo } from '../accounts/linkMail.js';
import { UNFINISHED, inSteps } from '../steps.js';
import { setTimer } from '../timers/timers.js';
import { stopWatching } from '../location/spots.js';

const RESUMES_AFTER_MS = 10 * SECOND;
const NO_FAMILY = { familyId: null, joinedAt: null, shareLocation: false, sharingSessionId: null, hiddenUntil: null };

/** Returns whether the family goes on without them. */
async function takeOutOfFamily(transaction, member) {
  const { context, tx, family } = transaction;
  const isLast = (await listMembers(tx, family.id)).length === 1;

  await deleteTrack(tx, member.id);
  await deleteSpotEventsOf(tx, member.id);
  await alerts.memberLeft(transaction, member);
  await deletePairingFor(tx, member.id);
  await stopWatching(transaction, member.id);
  await messages.memberLeft(transaction, member);
  await checkIns.memberLeft(transaction, member);
  await entries.memberLeft(transaction, member, { isLast });
  await deleteTimersOf(tx, member.id);
  await updateUser(tx, member.id, NO_FAMILY);
  recordDeparture(transaction, membershipOf(member));

  transaction.afterCommit(() => context.realtime.leave(member.id, family.id));
  announceTo(transaction, [member.id], 'me');
  if (isLast) {
    await deleteFamily(tx, family.id);
  } else {
    await replaceInvite(transaction);
    transaction.announce('members', 'spots', 'inbox', 'entries', 'messages', 'badges');
  }
  return !isLast;
}

/** Returns whether they leave a family that goes on. */
async function eraseAccount(transaction, user) {
  await messages.accountDeleted(transaction, user);
  await entries.accountDeleted(transaction, user);
  const goesOn = user.familyId && (await takeOutOfFamily(transaction, user));
  await forgetSubscriber(transaction.tx, user.id);
  if (user.email) await forgetLinksTo(transaction, user.email);
  await endSignIns(transaction, user);
  await deleteUser(transaction.tx, user.id);
  recordDeparture(transaction, accountOf(user));
  return goesOn;
}

const listOthers = async ({ tx }, member) =>
  (await listMembers(tx, member.familyId)).filter(({ id }) => id !== member.id);

const isOrganiser = ({ family }, member) => family?.organiserId === member.id;

/** An organiser hands the role over before going, if anyone could take it. */
const mustHandOver = async (transaction, member) =>
  isOrganiser(transaction, member) && (await listOthers(transaction, member)).some(({ email }) => email);

/** Does a batch of what must go before the member can. Returns whether more may be left. */
async function clearWay(transaction, member, { isErased }) {
  // With no organiser, the accounts that have no address end with the family.
  for (const other of isOrganiser(transaction, member) ? await listOthers(transaction, member) : []) {
    if (await shed(transaction, other, { isErased: true })) return true;
    await eraseAccount(transaction, other);
  }
  return shed(transaction, member, { isErased });
}

/** One step of a member's going, of the `type` that the family is told. If no next step comes, a timer takes over. */
async function depart(transaction, member, type, resumesAfterMs = RESUMES_AFTER_MS) {
  if (await mustHandOver(transaction, member)) {
    throw conflict('organiser_stays', 'Hand the organiser role to another member first');
  }
  const isErased = ['deleted', 'erased'].includes(type);
  if (await clearWay(transaction, member, { isErased })) {
    const timer = { kind: 'departure', key: `${type} ${member.id}`, userId: member.id };
    if (member.familyId) await setTimer(transaction, { ...timer, dueAt: transaction.now + resumesAfterMs });
    return UNFINISHED;
  }
  const goesOn = await (isErased ? eraseAccount : takeOutOfFamily)(transaction, member);
  if (goesOn) await tellFamily(transaction, type, member);
}

/** Goes on with what a crash or an outage cut short. */
export async function resumeDeparture(transaction, { key, userId }) {
  const member = await lockUser(transaction.tx, userId);
  if (!(await mustHandOver(transaction, member))) await depart(transaction, member, key.split(' ')[0], 0);
}

async function remove(transaction, memberId) {
  const member = await requireMember(transaction.tx, transaction.family.id, memberId);
  const isLeaving = member.id === transaction.member.id;
  if (!isLeaving) requireOrganiser(transaction, 'remove a member');
  // With no address there is no way back into an account outside the family.
  if (!member.email) return depart(transaction, member, isLeaving ? 'deleted' : 'erased');
  return depart(transaction, member, isLeaving ? 'left' : 'removed');
}

export const removeMember = (context, user, memberId) =>
  inSteps(() => inMemberTransaction(context, user, (transaction) => remove(transaction, memberId)));

function deleteOwn(transaction, member) {
  if (!member) throw notFound();
  return depart(transaction, member, 'deleted');
}

export const deleteAccount = (context, user) => inSteps(() => inAccountTransaction(context, () => user, deleteOwn));
