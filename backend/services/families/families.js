import { randomUUID } from 'node:crypto';
import { TIERS } from '@family/rules/billing/tiers';
import { conflict, signedOut } from '../../errors.js';
import { deletePairingsShownBy } from '../../models/accounts/pairings.js';
import { findUser, lockUser } from '../../models/accounts/users.js';
import { insertFamily, updateFamily } from '../../models/families/families.js';
import { codeNotFound } from '../accounts/codes.js';
import { describeMe } from '../accounts/me.js';
import { announceTo, inMemberTransaction, inTransaction, withFamily } from '../transactions.js';
import { findInvitingFamily, newInvite } from './invites.js';
import { putInFamily } from './joining.js';
import { requireMembers, requireOrganiser } from './members.js';
import { tellFamily } from './tellFamily.js';

const inFamily = () => conflict('in_family', 'Leave your family before you create or join another');

async function enterFamily(transaction, user, profile) {
  const { context, tx, now, family } = transaction;
  const current = await lockUser(tx, user.id);
  if (!current) throw signedOut();
  if (current.familyId) throw inFamily();

  const member = await putInFamily(transaction, user.id, profile);
  await tellFamily(transaction, 'joined', member);
  transaction.afterCommit(() => context.realtime.join(user.id, family.id));
  announceTo(transaction, [user.id], 'me');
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
    return enterFamily(await withFamily(transaction, id), user, profile);
  });

export async function joinFamily(context, user, { inviteCode, inviteKey, ...profile }, address) {
  const { id } = await findInvitingFamily(context, { inviteCode, inviteKey }, { userId: user.id, address });
  return inTransaction(context, async (transaction) => {
    const locked = await withFamily(transaction, id);
    if (locked.family?.inviteCode !== inviteCode) throw codeNotFound();
    return enterFamily(locked, user, profile);
  });
}

async function handOver(transaction, organiserId) {
  const { tx, family, member } = transaction;
  await requireMembers(tx, family.id, [organiserId], 'organiserId');
  const successor = await findUser(tx, organiserId);
  if (!successor.email) {
    throw conflict('address_needed', 'The organiser needs an e-mail address of their own', 'organiserId');
  }
  // Or a code would come back to life with the role.
  await deletePairingsShownBy(tx, member.id);
  await tellFamily(transaction, 'organiser', successor);
}

export const editFamily = (context, user, fields) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now, family, member } = transaction;
    const isChanged = (field) => fields[field] !== undefined && fields[field] !== family[field];
    // A repeated hand-over comes from someone who is no longer the organiser, and changes nothing.
    if (Object.keys(fields).some(isChanged)) {
      requireOrganiser(transaction, 'change the name, the time zone or the organiser');
      const edited = { ...transaction, family: await updateFamily(tx, family.id, fields) };
      if (isChanged('name')) await tellFamily(edited, 'renamed', member);
      if (isChanged('timeZone')) await tellFamily(edited, 'timeZone', member);
      if (isChanged('organiserId')) await handOver(edited, fields.organiserId);
      transaction.announce('me', 'members');
    }
    return describeMe(tx, { ...member, session: user.session }, now);
  });
