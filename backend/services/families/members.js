import { forbidden, invalid, notFound } from '../../errors.js';
import { findUser, listMembers } from '../../models/accounts/users.js';

/** For an id in a path: someone in another family is as absent as someone who never was. */
export async function requireMember(db, familyId, id) {
  const member = await findUser(db, id);
  if (!member || member.familyId !== familyId) throw notFound('Member not found');
  return member;
}

/** For ids in a body's `field`. */
export async function requireMembers(db, familyId, ids, field) {
  const memberIds = (await listMembers(db, familyId)).map(({ id }) => id);
  if (!ids.every((id) => memberIds.includes(id))) throw invalid('Choose members of your family', field);
}

export function requireOrganiser({ family, member }, action) {
  if (family.organiserId !== member.id) throw forbidden(`Only the organiser can ${action}`);
}
