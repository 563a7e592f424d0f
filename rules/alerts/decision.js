import { isQuietAt, wantsCrossing } from './choices.js';
import { kindOf } from './kinds.js';

function isInAudience({ data, to }, reader) {
  if (!reader.hasPhone || (to && !to.includes(reader.id))) return false;
  return reader.id !== data.userId || kindOf(data).audience === 'everyone';
}

function isWanted({ data }, reader) {
  const { toggle } = kindOf(data);
  if (toggle && reader.notify[toggle] === false) return false;
  return data.kind !== 'spot' || wantsCrossing(reader.crossings, { ...data, memberId: data.userId });
}

export const isHushed = (data, quietHours, now) => kindOf(data).urgency === 'routine' && isQuietAt(quietHours, now);

/**
 * Gives 'drop', 'silent' or 'sound'. An alert's `to` narrows its kind's audience, and `knownTo` lists the readers who
 * were there when it happened.
 */
export function decide(alert, reader, now) {
  if (!isInAudience(alert, reader) || !isWanted(alert, reader)) return 'drop';
  return alert.knownTo?.includes(reader.id) || isHushed(alert.data, reader.quietHours, now) ? 'silent' : 'sound';
}

/** What one reader is told of alerts raised together, oldest first. Of those in one `batch`, only the last is kept. */
export function alertsFor(reader, alerts, now) {
  const kept = alerts
    .map((alert) => ({ ...alert, outcome: decide(alert, reader, now) }))
    .filter(({ outcome }) => outcome !== 'drop');
  const lastOf = new Map(kept.map((alert) => [alert.batch, alert]));
  return kept.filter((alert) => !alert.batch || lastOf.get(alert.batch) === alert);
}
