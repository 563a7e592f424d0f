import { MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { listMembers } from '../../models/accounts/users.js';
import { listTracks, saveTracks } from '../../models/location/tracks.js';
import { requireMembers } from '../families/members.js';
import { inMemberTransaction } from '../transactions.js';

const ASK_EVERY_MS = MINUTE;

/**
 * Asks the phones of those among these members who share for a fresh fix, each at most once a minute. Returns
 * `{ userId, requestedAt }` for each of them, with the earlier time for one who has just been asked.
 */
export async function requestFixes({ context, tx, now, family, afterCommit }, memberIds) {
  const sharing = (await listMembers(tx, family.id)).filter((it) => it.shareLocation && memberIds.includes(it.id));
  const tracks = (await listTracks(tx, family.id)).filter(({ userId }) => sharing.some(({ id }) => id === userId));
  const due = tracks.filter(({ state }) => Math.abs(now - (state.fixRequestedAt ?? 0)) >= ASK_EVERY_MS);
  for (const { state } of due) state.fixRequestedAt = now;
  await saveTracks(tx, due);

  const userIds = due.map(({ userId }) => userId);
  afterCommit(() => context.realtime.toUsers(userIds, 'location:request', { requestedAt: iso(now) }));
  return tracks.map(({ userId, state }) => ({ userId, requestedAt: iso(state.fixRequestedAt) }));
}

/** With no `memberIds`, everyone else is asked. */
export const askForFixes = (context, user, memberIds) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, family } = transaction;
    if (memberIds) await requireMembers(tx, family.id, memberIds, 'memberIds');
    const others = async () => (await listMembers(tx, family.id)).map(({ id }) => id).filter((id) => id !== user.id);
    return requestFixes(transaction, memberIds ?? (await others()));
  });
