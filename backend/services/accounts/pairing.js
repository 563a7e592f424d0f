import { PAIRING_CODE_LENGTH } from '@family/rules/accounts/codes';
import { isUnexpired } from '@family/rules/accounts/lifetimes';
import { PAIRING_LIFE_MS } from '@family/rules/accounts/pairingSchemas';
import { iso } from '@family/rules/time/iso';
import { deletePairingFor, findPairing, insertPairing } from '../../models/accounts/pairings.js';
import { deletePrivateAlertsOf } from '../../models/accounts/privateAlerts.js';
import { findSession } from '../../models/accounts/sessions.js';
import { findUser, updateUser } from '../../models/accounts/users.js';
import { findFamily } from '../../models/families/families.js';
import { hideDirectMessagesFrom } from '../../models/messages/messages.js';
import { signedOut } from '../../errors.js';
import { isManagedBy, requireManagedMember } from '../families/addedMembers.js';
import { tellFamily } from '../families/tellFamily.js';
import { inMemberTransaction } from '../transactions.js';
import { inAccountTransaction } from './accountTransaction.js';
import { codeNotFound, lookUpCode, newCode, newCodeKey } from './codes.js';
import { switchSharing } from '../location/sharing.js';
import { endSignIns, repeatable, startSignIn } from './signIns.js';
import { hashToken } from './tokens.js';

/** A code for the caller's own second device, or from the organiser for a member with no address. It replaces the last. */
export const showPairingCode = (context, user, memberId) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now } = transaction;
    if (memberId !== user.id) await requireManagedMember(transaction, memberId);
    if (!(await findSession(tx, user.session.id))) throw signedOut();
    await deletePairingFor(tx, memberId);
    const key = newCodeKey();
    const expiresAt = now + PAIRING_LIFE_MS;
    const pairing = { keyHash: hashToken(key), userId: memberId, shownBySessionId: user.session.id, expiresAt };
    for (;;) {
      const code = newCode(PAIRING_CODE_LENGTH);
      if (await insertPairing(tx, { ...pairing, id: hashToken(code) })) {
        return { code, expiresAt: iso(expiresAt), link: `${context.config.publicUrl}/pair?code=${code}&key=${key}` };
      }
    }
  });

/** The code's pairing with its `member` and `family`, while whoever showed it still has the right to. */
async function findUsable(db, code, now) {
  const pairing = await findPairing(db, hashToken(code));
  if (!pairing || !isUnexpired(pairing.expiresAt, PAIRING_LIFE_MS, now)) return undefined;
  const member = await findUser(db, pairing.userId);
  const family = member?.familyId && (await findFamily(db, member.familyId));
  if (!family) return undefined;
  const isOwn = pairing.shownBy === member.id;
  return isOwn || isManagedBy(member, pairing.shownBy, family) ? { ...pairing, member, family, isOwn } : undefined;
}

const lookUp = (context, { code, key }, address) =>
  lookUpCode(
    context,
    { kind: 'pairing', address },
    {
      find: () => findUsable(context.db.read, code, Date.now()),
      hasKey: ({ keyHash }) => Boolean(key) && hashToken(key) === keyHash,
    },
  );

/** Uses nothing up, so that the new phone can ask "Is this you?" first. */
export async function previewPairing(context, given, address) {
  const { member, family, isOwn } = await lookUp(context, given, address);
  const { nickname, color, character } = member;
  return { familyName: family.name, member: { nickname, color, character }, replacesPhone: !isOwn && member.hasPhone };
}

/** Whoever holds the new phone may not be the member, so it starts with none of what was theirs alone. */
async function replacePhone(transaction, member) {
  const { tx, now } = transaction;
  await endSignIns(transaction, member);
  await deletePrivateAlertsOf(tx, member.id);
  await hideDirectMessagesFrom(tx, member.id);
  const sharingOff = await switchSharing({ ...transaction, member }, null, { shareLocation: false });
  transaction.announce('events', 'messages');
  return updateUser(tx, member.id, { ...sharingOff, pairedAt: now });
}

async function pairDevice(context, { code, key, device }, address) {
  const { member } = await lookUp(context, { code, key }, address);
  return inAccountTransaction(
    context,
    ({ tx }) => findUser(tx, member.id),
    async (transaction) => {
      // Again under the lock, so that of two phones with one code only the first gets in.
      const pairing = await findUsable(transaction.tx, code, transaction.now);
      if (pairing?.userId !== member.id) throw codeNotFound();
      await deletePairingFor(transaction.tx, member.id);
      const user = pairing.isOwn ? pairing.member : await replacePhone(transaction, pairing.member);
      await tellFamily(transaction, 'paired', user);
      return startSignIn(transaction, user, device);
    },
  );
}

export const pair = repeatable(({ code }) => code, pairDevice);
