import { updateSessions } from '../../models/accounts/sessions.js';
import { updateUser } from '../../models/accounts/users.js';
import { inMemberTransaction } from '../transactions.js';
import { changedProfile } from '../families/profiles.js';
import { switchSharing } from '../location/sharing.js';
import { describeMe } from './me.js';

export const changeProfile = (context, user, { notify, shareLocation, changedAt, hiddenUntil, resume, ...profile }) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, member } = transaction;
    const fields = { ...(await changedProfile(tx, member, profile)), notify: { ...member.notify, ...notify } };
    const sharing = { shareLocation, changedAt, hiddenUntil, resume };
    Object.assign(fields, await switchSharing(transaction, user.session.id, sharing));
    const changed = await updateUser(tx, member.id, fields);
    transaction.announce('me', 'members', ...(shareLocation === undefined ? [] : ['events']));
    return describeMe(tx, { ...changed, session: user.session }, transaction.now);
  });

export const reportDeviceIssue = (context, user, deviceIssue) =>
  inMemberTransaction(context, user, async ({ tx, member, announce }) => {
    await updateSessions(tx, [user.session.id], { deviceIssue });
    if (member.shareLocation && member.sharingSessionId === user.session.id) announce('members');
  });
