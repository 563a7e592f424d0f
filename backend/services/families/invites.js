import { INVITE_CODE_LENGTH } from '@family/rules/accounts/codes';
import { isUnexpired } from '@family/rules/accounts/lifetimes';
import { DAY } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { findFamily, findFamilyByInvite, updateFamily } from '../../models/families/families.js';
import { listMembers } from '../../models/accounts/users.js';
import { lookUpCode, newCode, newCodeKey } from '../accounts/codes.js';
import { hashToken } from '../accounts/tokens.js';
import { inMemberTransaction } from '../transactions.js';

const INVITE_LIFE_MS = 7 * DAY;

export const hasLiveInvite = (family, now) =>
  Boolean(family) && isUnexpired(family.inviteExpiresAt, INVITE_LIFE_MS, now);

export async function newInvite({ tx, now }) {
  for (;;) {
    const inviteCode = newCode(INVITE_CODE_LENGTH);
    if (await findFamilyByInvite(tx, inviteCode)) continue;
    return { inviteCode, inviteKey: newCodeKey(), inviteExpiresAt: now + INVITE_LIFE_MS };
  }
}

export async function replaceInvite(transaction) {
  transaction.announce('me');
  return updateFamily(transaction.tx, transaction.family.id, await newInvite(transaction));
}

/** How a link carries an invite. One made by release 1.0 has no key. */
export const inviteParameters = ({ inviteCode, inviteKey }) =>
  `code=${inviteCode}${inviteKey ? `&key=${inviteKey}` : ''}`;

const viewInvite = ({ config }, family) => ({
  code: family.inviteCode,
  expiresAt: iso(family.inviteExpiresAt),
  link: `${config.publicUrl}/join?${inviteParameters(family)}`,
});

export async function readInvite(context, user) {
  const family = await findFamily(context.db.read, user.familyId);
  if (hasLiveInvite(family, Date.now())) return viewInvite(context, family);
  return inMemberTransaction(context, user, async (transaction) =>
    viewInvite(
      context,
      hasLiveInvite(transaction.family, transaction.now) ? transaction.family : await replaceInvite(transaction),
    ),
  );
}

export const renewInvite = (context, user) =>
  inMemberTransaction(context, user, async (transaction) => viewInvite(context, await replaceInvite(transaction)));

/** The `guesser` is an `address`, with a `userId` once signed in. */
export const findInvitingFamily = (context, { inviteCode, inviteKey }, guesser) =>
  lookUpCode(
    context,
    { kind: 'invite', ...guesser },
    {
      async find() {
        const family = await findFamilyByInvite(context.db.read, inviteCode);
        return hasLiveInvite(family, Date.now()) ? family : undefined;
      },
      // By their hashes, so that the time taken tells nothing of the key.
      hasKey: (family) =>
        Boolean(inviteKey && family.inviteKey) && hashToken(inviteKey) === hashToken(family.inviteKey),
    },
  );

export async function previewFamily(context, invite, guesser) {
  const { id, name } = await findInvitingFamily(context, invite, guesser);
  return { name, takenColors: (await listMembers(context.db.read, id)).map(({ color }) => color) };
}
