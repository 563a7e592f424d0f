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
import { tellFamily } from './tellFamily.js';
import * as messages from '../messages/leaving.js';
import { inAccountTransaction } from '../accounts/accountTransaction.js';
import { endSignIns } from '../accounts/signIns.js';
import { forgetLinksTo } from '../accounts/linkMail.js';
import { ROWS_PER_BATCH, UNFINISHED, inSteps, shedHistory } from '../location/shedding.js';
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
  // First, while the member is still on their entries and it shows which are theirs alone.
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

/** An organiser hands the role over before going. If nobody left could take it, the family ends with its accounts. */
async function releaseOrganiser(transaction, member) {
  if (transaction.family?.organiserId !== member.id) return;
  const others = (await listMembers(transaction.tx, member.familyId)).filter(({ id }) => id !== member.id);
  if (others.some(({ email }) => email)) {
    throw conflict('organiser_stays', 'Hand the organiser role to another member first');
  }
  for (const other of others) await eraseAccount(transaction, other);
}

async function remove(transaction, memberId) {
  const member = await requireMember(transaction.tx, transaction.family.id, memberId);
  const isLeaving = member.id === transaction.member.id;
  if (!isLeaving) requireOrganiser(transaction, 'remove a member');
  await releaseOrganiser(transaction, member);
  if (await shedHistory(transaction, member.id)) return UNFINISHED;
  // With no address there is no way back into an account outside the family.
  if (!member.email) {
    if (await messages.shedMessages(transaction, member, ROWS_PER_BATCH)) return UNFINISHED;
    await eraseAccount(transaction, member);
    await tellFamily(transaction, isLeaving ? 'deleted' : 'erased', member);
  } else if (await takeOutOfFamily(transaction, member)) {
    await tellFamily(transaction, isLeaving ? 'left' : 'removed', member);
  }
}

export const removeMember = (context, user, memberId) =>
  inSteps(() => inMemberTransaction(context, user, (transaction) => remove(transaction, memberId)));

async function deleteOwn(transaction, member) {
  if (!member) throw notFound();
  await releaseOrganiser(transaction, member);
  if (await shedHistory(transaction, member.id)) return UNFINISHED;
  if (await messages.shedMessages(transaction, member, ROWS_PER_BATCH)) return UNFINISHED;
  if (await eraseAccount(transaction, member)) await tellFamily(transaction, 'deleted', member);
}

export const deleteAccount = (context, user) => inSteps(() => inAccountTransaction(context, () => user, deleteOwn));
