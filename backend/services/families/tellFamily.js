import { randomUUID } from 'node:crypto';
import { listMembers } from '../../models/accounts/users.js';
import { raiseAlert } from '../alerts/raise.js';

/** Alerts the family to a `type` of change that is `about` a member. Whoever made the change is not told. */
export async function tellFamily(transaction, type, about) {
  const { tx, family, member: actor } = transaction;
  const memberIds = (await listMembers(tx, family.id)).map(({ id }) => id);
  // Nothing that stays may name a deleted account, so such an alert belongs to the organiser.
  const { id, nickname } = ['deleted', 'erased'].includes(type) ? { id: family.organiserId, nickname: null } : about;
  await raiseAlert(transaction, {
    key: randomUUID(),
    to: memberIds.filter((readerId) => readerId !== actor?.id),
    aboutUserId: id,
    data: {
      ...{ kind: 'family', type, nickname, familyName: family.name },
      ...(type === 'timeZone' && { timeZone: family.timeZone }),
      // A tap opens the member, if they are still there.
      userId: memberIds.includes(about.id) ? about.id : null,
    },
  });
}
