import { TOGETHER_MS, spotAlertsOf } from '@family/rules/alerts/spotAlerts';
import { listCrossingsOfOthers } from '../../models/alerts/readers.js';
import { raiseAlerts } from './raise.js';

/** Tells the family of a member's events that are now beyond doubt, each `{spot, type, at, notBefore, confirmedAt}`. */
export async function raiseSpotAlerts(transaction, userId, confirmations) {
  if (confirmations.length === 0) return [];
  const { tx, now, family } = transaction;
  const times = confirmations.map(({ at }) => at);
  const [from, to] = [Math.min(...times) - TOGETHER_MS, Math.max(...times) + TOGETHER_MS];
  const otherEvents = await listCrossingsOfOthers(tx, { familyId: family.id, userId }, from, to);
  return raiseAlerts(transaction, spotAlertsOf(userId, confirmations, otherEvents, now));
}
