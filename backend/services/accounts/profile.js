import { restartTrack } from '@family/rules/location/track';
import { updateSessions } from '../../models/accounts/sessions.js';
import { findTrack, saveTracks } from '../../models/location/tracks.js';
import { updateUser } from '../../models/accounts/users.js';
import { inMemberTransaction } from '../transactions.js';
import { changedProfile } from '../families/profiles.js';
import { describeMe } from './me.js';

/** Returns the user's fields to change. Turning sharing on makes this sign-in the one that reports. */
export async function switchSharing({ tx, now, member }, sessionId, shareLocation, changedAt = now) {
  const isOwnSwitch = member.sharingSessionId === sessionId;
  if (shareLocation === member.shareLocation && isOwnSwitch) return {};
  // An "on" that waited on an offline phone must not undo a later choice made elsewhere. "Off" always counts.
  if (shareLocation && member.sharingSessionId && !isOwnSwitch && changedAt < member.sharingChangedAt) return {};

  const track = await findTrack(tx, member.id);
  await saveTracks(tx, [{ ...track, state: restartTrack(track.state) }]);
  const sharingChangedAt = Math.max(Math.min(changedAt, now), member.sharingChangedAt);
  return { shareLocation, sharingChangedAt, sharingSessionId: sessionId };
}

export const changeProfile = (context, user, { notify, shareLocation, changedAt, ...profile }) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, member } = transaction;
    const fields = { ...(await changedProfile(tx, member, profile)), notify: { ...member.notify, ...notify } };
    if (shareLocation !== undefined) {
      Object.assign(fields, await switchSharing(transaction, user.session.id, shareLocation, changedAt));
    }
    const changed = await updateUser(tx, member.id, fields);
    transaction.announce('me', 'members', ...(shareLocation === undefined ? [] : ['events']));
    return describeMe(tx, { ...changed, session: user.session }, transaction.now);
  });

export const reportDeviceIssue = (context, user, deviceIssue) =>
  inMemberTransaction(context, user, async ({ tx, member, announce }) => {
    await updateSessions(tx, [user.session.id], { deviceIssue });
    if (member.shareLocation && member.sharingSessionId === user.session.id) announce('members');
  });
