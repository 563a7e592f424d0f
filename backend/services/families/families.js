import { randomUUID } from 'node:crypto';
import { LIMITS } from '@family/rules/limits';
import { TIERS } from '@family/rules/billing/tiers';
import { EMPTY_TRACK } from '@family/rules/location/track';
import { conflict, forbidden, signedOut } from '../../errors.js';
import { insertFamily, updateFamily } from '../../models/families/families.js';
import { insertTrack } from '../../models/location/tracks.js';
import { listMembers, lockUser, updateUser } from '../../models/accounts/users.js';
import { announceTo, inMemberTransaction, inTransaction, withFamily } from '../transactions.js';
import { assignColor } from './colors.js';
import { raiseAlert } from '../alerts/raise.js';
import { codeNotFound, findInvitingFamily, newInvite } from './invites.js';
import { describeMe } from '../accounts/me.js';
import { requireMembers } from './members.js';

async function addMember(transaction, user, { nickname, color, character }) {
  const { context, tx, now, family } = transaction;
  const current = await lockUser(tx, user.id);
  if (!current) throw signedOut();
  if (current.familyId) throw conflict('in_family', 'Leave your family before you create or join another');
  const others = await listMembers(tx, family.id);
  if (others.length >= LIMITS.membersPerFamily) {
    throw conflict('family_full', `A family can have at most ${LIMITS.membersPerFamily} members`);
  }

  const profile = { nickname, character, color: assignColor(color, others) };
  const member = await updateUser(tx, user.id, {
    ...profile,
    familyId: family.id,
    joinedAt: now,
    sharingChangedAt: now,
  });
  await insertTrack(tx, user.id, EMPTY_TRACK);
  await raiseAlert(transaction, {
    key: ['joined', user.id, now].join(),
    data: { kind: 'family', type: 'joined', userId: user.id, familyName: family.name },
  });
  transaction.afterCommit(() => context.realtime.join(user.id, family.id));
  announceTo(transaction, [user.id], 'me');
  transaction.announce('members', 'badges', 'messages');
  return describeMe(tx, { ...member, session: user.session }, now);
}

export const createFamily = (context, user, { name, timeZone, ...profile }) =>
  inTransaction(context, async (transaction) => {
    const { id } = await insertFamily(transaction.tx, {
      id: randomUUID(),
      name,
      timeZone,
      organiserId: user.id,
      historyDays: TIERS.free.retentionDays,
      createdAt: transaction.now,
      ...(await newInvite(transaction)),
    });
    return addMember(await withFamily(transaction, id), user, profile);
  });

export async function joinFamily(context, user, { inviteCode, ...profile }, address) {
  const { id } = await findInvitingFamily(context, user, inviteCode, address);
  return inTransaction(context, async (transaction) => {
    const locked = await withFamily(transaction, id);
    if (locked.family?.inviteCode !== inviteCode) throw codeNotFound();
    return addMember(locked, user, profile);
  });
}

export const editFamily = (context, user, fields) =>
  inMemberTransaction(context, user, async ({ tx, now, family, member, announce }) => {
    const { organiserId = family.organiserId } = fields;
    if (organiserId !== family.organiserId && family.organiserId !== member.id) {
      throw forbidden('Only the organiser can hand over the role');
    }
    await requireMembers(tx, family.id, [organiserId], 'organiserId');
    await updateFamily(tx, family.id, { ...fields, organiserId });
    announce('me', 'members');
    return describeMe(tx, { ...member, session: user.session }, now);
  });
