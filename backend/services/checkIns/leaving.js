import { clearAnswersBy, deleteCheckInsInvolving } from '../../models/checkIns/checkIns.js';
import { eraseAlertsQuoting } from '../alerts/inbox.js';
import { repeatLater } from './repeating.js';

/** Their check-ins go, with every alert about one. A call for help that they had answered sounds again. */
export async function memberLeft(transaction, member) {
  const deletedIds = (await deleteCheckInsInvolving(transaction.tx, member.id)).map(({ id }) => id);
  await eraseAlertsQuoting(transaction, deletedIds);
  for (const checkIn of await clearAnswersBy(transaction.tx, member.id)) await repeatLater(transaction, checkIn);
}
