import { pruneChoices } from '@family/rules/alerts/choices';
import lodash from 'lodash';
import { listMembers } from '../../models/accounts/users.js';
import { deleteChoices, findChoices, saveChoices } from '../../models/alerts/choices.js';
import { deleteNotificationsInvolving } from '../../models/alerts/notifications.js';
import { deleteWarningsInvolving } from '../../models/warnings/warnings.js';

/** Their inbox and choices go, with every alert, warning and choice about them. */
export async function memberLeft({ tx, family }, member) {
  await deleteNotificationsInvolving(tx, member.id);
  await deleteWarningsInvolving(tx, member.id);
  await deleteChoices(tx, member.id);
  for (const { id } of await listMembers(tx, family.id)) {
    const before = await findChoices(tx, id);
    const choices = pruneChoices(before, (named) => named === member.id);
    if (!lodash.isEqual(choices, before)) await saveChoices(tx, id, choices);
  }
}
