import { LIMITS } from '@family/rules/limits';
import { EMPTY_TRACK } from '@family/rules/location/track';
import { conflict } from '../../errors.js';
import { listMembers, updateUser } from '../../models/accounts/users.js';
import { insertTrack } from '../../models/location/tracks.js';
import { newProfile } from './profiles.js';

/** Makes a user a member of the transaction's family, and returns them. */
export async function putInFamily(transaction, userId, profile) {
  const { tx, now, family } = transaction;
  const others = await listMembers(tx, family.id);
  if (others.length >= LIMITS.membersPerFamily) {
    throw conflict('family_full', `A family can have at most ${LIMITS.membersPerFamily} members`);
  }
  const member = await updateUser(tx, userId, {
    ...newProfile(profile, others),
    familyId: family.id,
    joinedAt: now,
    sharingChangedAt: now,
  });
  await insertTrack(tx, userId, EMPTY_TRACK);
  transaction.announce('members', 'badges', 'messages');
  return member;
}
