import { randomUUID } from 'node:crypto';
import { forbidden } from '../../errors.js';
import { insertUser, updateUser } from '../../models/accounts/users.js';
import { inMemberTransaction } from '../transactions.js';
import { putInFamily } from './joining.js';
import { requireMember, requireOrganiser } from './members.js';
import { changedProfile, viewProfile } from './profiles.js';
import { tellFamily } from './tellFamily.js';

/** The organiser edits and pairs the members who have no address, and never one who has. */
export const isManagedBy = (member, userId, family) => member.email === null && family.organiserId === userId;

export async function requireManagedMember({ tx, family, member: caller }, id) {
  const member = await requireMember(tx, family.id, id);
  if (!isManagedBy(member, caller.id, family)) {
    throw forbidden('Only the organiser can do this, and only for a member with no e-mail address');
  }
  return member;
}

/** Adds someone who has no address, and as yet no phone. */
export const addMember = (context, user, { id = randomUUID(), ...profile }) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now } = transaction;
    requireOrganiser(transaction, 'add a member');
    const isRepeat = !(await insertUser(tx, { id, createdAt: now }));
    if (isRepeat) return { member: viewProfile(await requireManagedMember(transaction, id)) };
    const member = await putInFamily(transaction, id, profile);
    await tellFamily(transaction, 'added', member);
    return { member: viewProfile(member) };
  });

export const editMember = (context, user, id, changes) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, announce } = transaction;
    const member = await requireManagedMember(transaction, id);
    announce('me', 'members');
    return { member: viewProfile(await updateUser(tx, id, await changedProfile(tx, member, changes))) };
  });
