import { randomUUID } from 'node:crypto';
import { conflict, forbidden, notFound } from '../../errors.js';
import { deleteFamily, forgetSubscriber } from '../../models/families/families.js';
import { deleteNotificationsInvolving } from '../../models/alerts/notifications.js';
import { deleteSessionsOf } from '../../models/accounts/sessions.js';
import { deleteSpotEventsOf } from '../../models/location/spotEvents.js';
import { deleteTrack } from '../../models/location/tracks.js';
import { deleteTimersOf } from '../../models/timers.js';
import { deleteUser, listMembers, lockUser, updateUser } from '../../models/accounts/users.js';
import { announceTo, inMemberTransaction, inTransaction } from '../transactions.js';
import * as entries from '../entries/leaving.js';
import { raiseAlert } from '../alerts/raise.js';
import { replaceInvite } from './invites.js';
import { requireMember } from './members.js';
import * as messages from '../messages/leaving.js';
import { disconnectSessions } from '../accounts/sessions.js';
import { forgetLinksTo } from '../accounts/signInLinks.js';
import { stopWatching } from '../location/spots.js';

const NO_FAMILY = { familyId: null, joinedAt: null, shareLocation: false, sharingSessionId: null };

/** Those who stay are told the `type` of going, with the `nickname`, for as long as `aboutUserId` has an account. */
async function takeOutOfFamily(transaction, member, { type, nickname, aboutUserId }) {
  const { context, tx, family } = transaction;
  const others = (await listMembers(tx, family.id)).filter(({ id }) => id !== member.id);
  const isLast = others.length === 0;
  if (family.organiserId === member.id && !isLast) {
    throw conflict('organiser_stays', 'Hand the organiser role to another member first');
  }

  await deleteTrack(tx, member.id);
  await deleteSpotEventsOf(tx, member.id);
  await deleteNotificationsInvolving(tx, member.id);
  await stopWatching(transaction, member.id);
  await messages.memberLeft(transaction, member);
  await entries.memberLeft(transaction, member, { isLast });
  await deleteTimersOf(tx, member.id);
  await updateUser(tx, member.id, NO_FAMILY);

  transaction.afterCommit(() => context.realtime.leave(member.id, family.id));
  announceTo(transaction, [member.id], 'me');
  if (isLast) {
    await deleteFamily(tx, family.id);
  } else {
    await replaceInvite(transaction);
    await raiseAlert(transaction, {
      key: randomUUID(),
      to: others.map(({ id }) => id).filter((id) => id !== transaction.member.id),
      aboutUserId,
      // There is no member left for a tap on it to open.
      data: { kind: 'family', type, userId: null, nickname, familyName: family.name },
    });
    transaction.announce('members', 'spots', 'inbox', 'entries', 'messages', 'badges');
  }
}

export const removeMember = (context, user, memberId) =>
  inMemberTransaction(context, user, async (transaction) => {
    const member = await requireMember(transaction.tx, transaction.family.id, memberId);
    if (member.id !== user.id && transaction.family.organiserId !== user.id) {
      throw forbidden('Only the organiser can remove a member');
    }
    const type = member.id === user.id ? 'left' : 'removed';
    await takeOutOfFamily(transaction, member, { type, nickname: member.nickname, aboutUserId: member.id });
  });

export function deleteAccount(context, user) {
  async function erase(transaction) {
    const current = await lockUser(transaction.tx, user.id);
    if (!current) throw notFound();
    if (current.familyId !== user.familyId) throw conflict('in_family', 'Your family has just changed. Try again');
    // First, while the member is still on their entries and it shows which are theirs alone.
    await messages.accountDeleted(transaction, current);
    await entries.accountDeleted(transaction, current);
    if (current.familyId) {
      // Nothing that stays may name them.
      const aboutUserId = transaction.family.organiserId;
      await takeOutOfFamily(transaction, current, { type: 'deleted', nickname: null, aboutUserId });
    }
    await forgetSubscriber(transaction.tx, user.id);
    await forgetLinksTo(transaction, current.email);
    disconnectSessions(transaction, await deleteSessionsOf(transaction.tx, user.id));
    await deleteUser(transaction.tx, user.id);
  }
  return user.familyId ? inMemberTransaction(context, user, erase) : inTransaction(context, erase);
}
