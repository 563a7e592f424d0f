// A backup cannot know what members have decided since. Wherever that is in doubt, these take the private side.
import { randomUUID } from 'node:crypto';
import { listMembers, updateUser } from '../models/accounts/users.js';
import { findFamily, updateFamily } from '../models/families/families.js';
import { raiseAlert } from '../services/alerts/raise.js';
import { replaceInvite } from '../services/families/invites.js';
import { deleteAccount, removeMember } from '../services/families/leaving.js';
import { switchSharing } from '../services/location/sharing.js';
import { inFamilyTransaction } from '../services/transactions.js';
import { accountOf, membershipOf } from './departures.js';

const listAll = (db, table) => db.read.selectFrom(table).selectAll().execute();

/** An organiser who went must have handed over. To whom is not known, so it is the longest-standing who stayed. */
const replaceOrganiser = (context, familyId, hasGone) =>
  inFamilyTransaction(context, familyId, async ({ tx }) => {
    const heir = (await listMembers(tx, familyId)).find((member) => member.email && !hasGone(member));
    if (heir) await updateFamily(tx, familyId, { organiserId: heir.id });
  });

/** Has those who left or deleted their account since do so again. Returns how many did. */
export async function repeatDepartures(context, departures) {
  const { db } = context;
  const isDeleted = (user) => departures.has(accountOf(user));
  const hasGone = (user) => isDeleted(user) || departures.has(membershipOf(user));
  const isOrganiser = async ({ id, familyId }) => (await findFamily(db.read, familyId))?.organiserId === id;
  const gone = (await listAll(db, 'users')).filter((user) => isDeleted(user) || (user.familyId && hasGone(user)));

  const [members, organisers] = [[], []];
  for (const user of gone) ((await isOrganiser(user)) ? organisers : members).push(user);
  for (const { familyId } of organisers) await replaceOrganiser(context, familyId, hasGone);
  for (const user of [...members, ...organisers]) {
    await (isDeleted(user) ? deleteAccount(context, user) : removeMember(context, user, user.id));
  }
  return gone.length;
}

async function stopSharing(transaction) {
  const { tx, family } = transaction;
  for (const member of await listMembers(tx, family.id)) {
    const fields = await switchSharing({ ...transaction, member }, null, { shareLocation: false });
    await updateUser(tx, member.id, { ...fields, shareLocation: false });
  }
}

/** Ends every sign-in, link and code, switches all sharing off, and leaves each member an alert that says so. */
export async function withdrawAccess(context) {
  // Push tokens and pairing codes go with their sign-ins.
  await context.db.write(async (tx) => {
    for (const table of ['sessions', 'signInLinks']) await tx.deleteFrom(table).execute();
  });
  for (const { id, organiserId } of await listAll(context.db, 'families')) {
    await inFamilyTransaction(context, id, async (transaction) => {
      await stopSharing(transaction);
      await replaceInvite(transaction);
      await raiseAlert(transaction, { key: randomUUID(), data: { kind: 'restored', userId: organiserId } });
    });
  }
}
