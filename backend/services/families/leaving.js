import { conflict, forbidden, notFound } from '../../errors.js';
import { deleteFamily, forgetSubscriber } from '../../models/families/families.js';
import { deleteNotificationsInvolving } from '../../models/alerts/notifications.js';
import { deleteSessionsOf } from '../../models/accounts/sessions.js';
import { deleteSpotEventsOf } from '../../models/location/spotEvents.js';
import { deleteTrack } from '../../models/location/tracks.js';
import { deleteUser, listMembers, lockUser, updateUser } from '../../models/accounts/users.js';
import { announceTo, changeAsMember, transact } from '../transactions.js';
import * as entries from '../entries/leaving.js';
import { notify } from '../alerts/inbox.js';
import { replaceInvite } from './invites.js';
import { requireMember } from './members.js';
import * as messages from '../messages/leaving.js';
import { disconnectSessions } from '../accounts/sessions.js';
import { forgetLinksTo } from '../accounts/signInLinks.js';
import { stopWatching } from '../location/spots.js';

const NO_FAMILY = { familyId: null, joinedAt: null, shareLocation: false, sharingSessionId: null };

/** `news` is what those who stay are told, as `{ aboutUserId, body }`. */
async function takeOutOfFamily(change, member, news) {
  const { context, tx, family } = change;
  const others = (await listMembers(tx, family.id)).filter(({ id }) => id !== member.id);
  const isLast = others.length === 0;
  if (family.organiserId === member.id && !isLast) {
    throw conflict('organiser_stays', 'Hand the organiser role to another member first');
  }

  await deleteTrack(tx, member.id);
  await deleteSpotEventsOf(tx, member.id);
  await deleteNotificationsInvolving(tx, member.id);
  await stopWatching(change, member.id);
  await messages.memberLeft(change, member);
  await entries.memberLeft(change, member, { isLast });
  await updateUser(tx, member.id, NO_FAMILY);

  change.afterCommit(() => context.realtime.leave(member.id, family.id));
  announceTo(change, [member.id], 'me');
  if (isLast) {
    await deleteFamily(tx, family.id);
  } else {
    await replaceInvite(change);
    const readers = others.filter(({ id }) => id !== change.member.id);
    // There is no member left for a tap on it to open.
    const data = { kind: 'family', userId: null };
    await notify(change, readers, { toggle: 'family', title: family.name, data, ...news });
    change.announce('members', 'spots', 'inbox', 'entries', 'messages', 'badges');
  }
}

export const removeMember = (context, user, memberId) =>
  changeAsMember(context, user, async (change) => {
    const member = await requireMember(change.tx, change.family.id, memberId);
    if (member.id !== user.id && change.family.organiserId !== user.id) {
      throw forbidden('Only the organiser can remove a member');
    }
    const body = `${member.nickname} ${member.id === user.id ? 'left' : 'was removed from'} the family`;
    await takeOutOfFamily(change, member, { aboutUserId: member.id, body });
  });

export function deleteAccount(context, user) {
  async function erase(change) {
    const current = await lockUser(change.tx, user.id);
    if (!current) throw notFound();
    if (current.familyId !== user.familyId) throw conflict('in_family', 'Your family has just changed. Try again');
    // First, while the member is still on their entries and it shows which are theirs alone.
    await messages.accountDeleted(change, current);
    await entries.accountDeleted(change, current);
    if (current.familyId) {
      // Nothing that stays may name them.
      const news = {
        aboutUserId: change.family.organiserId,
        body: 'A member deleted their account and left the family',
      };
      await takeOutOfFamily(change, current, news);
    }
    await forgetSubscriber(change.tx, user.id);
    await forgetLinksTo(change, current.email);
    disconnectSessions(change, await deleteSessionsOf(change.tx, user.id));
    await deleteUser(change.tx, user.id);
  }
  return user.familyId ? changeAsMember(context, user, erase) : transact(context, erase);
}
