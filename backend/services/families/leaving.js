import { conflict, notFound } from '../../errors.js';
import { deleteFamily, forgetSubscriber } from '../../models/families/families.js';
import { deletePairingFor } from '../../models/accounts/pairings.js';
import { deleteSpotEventsOf } from '../../models/location/spotEvents.js';
import { deleteTrack } from '../../models/location/tracks.js';
import { deleteTimersOf } from '../../models/timers.js';
import { deleteUser, listMembers, updateUser } from '../../models/accounts/users.js';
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
import { stopWatching } from '../location/spots.js';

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

/** An organiser hands the role over before going. If nobody left could take it, these accounts end with the family. */
async function listEndingWith(transaction, member) {
  if (transaction.family?.organiserId !== member.id) return [];
  const others = (await listMembers(transaction.tx, member.familyId)).filter(({ id }) => id !== member.id);
  if (others.some(({ email }) => email)) {
    throw conflict('organiser_stays', 'Hand the organiser role to another member first');
  }
  return others;
}

/** Does a batch of what must go before the member can. Returns whether more may be left. */
async function clearWay(transaction, member, { isErased }) {
  for (const other of await listEndingWith(transaction, member)) {
    if (await shed(transaction, other, { isErased: true })) return true;
    await eraseAccount(transaction, other);
  }
  return shed(transaction, member, { isErased });
}

async function remove(transaction, memberId) {
  const member = await requireMember(transaction.tx, transaction.family.id, memberId);
  const isLeaving = member.id === transaction.member.id;
  if (!isLeaving) requireOrganiser(transaction, 'remove a member');
  // With no address there is no way back into an account outside the family.
  const isErased = !member.email;
  if (await clearWay(transaction, member, { isErased })) return UNFINISHED;
  if (isErased) {
    await eraseAccount(transaction, member);
    await tellFamily(transaction, isLeaving ? 'deleted' : 'erased', member);
  } else if (await takeOutOfFamily(transaction, member)) {
    await tellFamily(transaction, isLeaving ? 'left' : 'removed', member);
  }
}

export function removeMember(context, user, memberId) {
  const searched = new Map();
  const step = (transaction) => remove({ ...transaction, searched }, memberId);
  return inSteps(() => inMemberTransaction(context, user, step));
}

async function deleteOwn(transaction, member) {
  if (!member) throw notFound();
  if (await clearWay(transaction, member, { isErased: true })) return UNFINISHED;
  if (await eraseAccount(transaction, member)) await tellFamily(transaction, 'deleted', member);
}

export function deleteAccount(context, user) {
  const searched = new Map();
  const step = (transaction, member) => deleteOwn({ ...transaction, searched }, member);
  return inSteps(() => inAccountTransaction(context, () => user, step));
}
