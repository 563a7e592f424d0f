import { randomInt } from 'node:crypto';
import { DAY, HOUR } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { notFound } from '../../errors.js';
import { findFamily, findFamilyByInvite, updateFamily } from '../../models/families/families.js';
import { listMembers } from '../../models/accounts/users.js';
import { limitGuesses } from '../accounts/attempts.js';
import { inMemberTransaction } from '../transactions.js';

// Without 0, O, 1, I and L, which are mistaken for each other.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;
const INVITE_LIFE_MS = 7 * DAY;

export const codeNotFound = () => notFound('Code not found');

export async function newInvite({ tx, now }) {
  for (;;) {
    const inviteCode = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
    if (!(await findFamilyByInvite(tx, inviteCode))) return { inviteCode, inviteExpiresAt: now + INVITE_LIFE_MS };
  }
}

export async function replaceInvite(transaction) {
  transaction.announce('me');
  return updateFamily(transaction.tx, transaction.family.id, await newInvite(transaction));
}

const viewInvite = ({ config }, { inviteCode, inviteExpiresAt }) => ({
  code: inviteCode,
  expiresAt: iso(inviteExpiresAt),
  link: `${config.publicUrl}/join?code=${inviteCode}`,
});

export async function readInvite(context, user) {
  const family = await findFamily(context.db.read, user.familyId);
  if (family?.inviteExpiresAt > Date.now()) return viewInvite(context, family);
  return inMemberTransaction(context, user, async (transaction) =>
    viewInvite(
      context,
      transaction.family.inviteExpiresAt > transaction.now ? transaction.family : await replaceInvite(transaction),
    ),
  );
}

export const renewInvite = (context, user) =>
  inMemberTransaction(context, user, async (transaction) => viewInvite(context, await replaceInvite(transaction)));

export async function findInvitingFamily(context, user, inviteCode, address) {
  const limits = [
    { key: `invite:${user.id}`, max: 10, windowMs: HOUR },
    { key: `invite:${address}`, max: 30, windowMs: HOUR },
  ];
  const family = await limitGuesses(context, limits, 'Too many wrong codes. Try again in an hour', async () => {
    const found = await findFamilyByInvite(context.db.read, inviteCode);
    return found?.inviteExpiresAt > Date.now() ? found : undefined;
  });
  if (!family) throw codeNotFound();
  return family;
}

export async function previewFamily(context, user, inviteCode, address) {
  const { id, name } = await findInvitingFamily(context, user, inviteCode, address);
  return { name, takenColors: (await listMembers(context.db.read, id)).map(({ color }) => color) };
}
