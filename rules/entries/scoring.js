import { DAY } from '../time/durations.js';
import { deadlineOf } from './occurrenceStatus.js';

export const ON_TIME_BONUS = 5;
const REVERSIBLE_FOR_MS = DAY;

export const BADGES = [50, 200, 500, 1000, 2000].map((points) => ({ badgeCode: `points${points}`, points }));

export const badgesReachedAt = (totalPoints) => BADGES.filter(({ points }) => totalPoints >= points);

const rankOf = (tick) => tick.rank ?? tick.at;

/** A tick ranks by its own time, but after any `earlier` one that a fast clock stamped in the future. */
export const rankAmong = (earlier, at, now) =>
  earlier.map(rankOf).reduce((rank, other) => (other > now ? Math.max(rank, other) : rank), at);

/**
 * Replays an occurrence's ticks and un-ticks `{status, at}` by their own times, so the outcome does not depend on which
 * phone came online first. Gives the tick by which it is `done` and the one that is `paid`; either may be null.
 */
export function replayTicks(ticks) {
  let done = null;
  let paid = null;
  for (const tick of [...ticks].sort((a, b) => rankOf(a) - rankOf(b))) {
    if (tick.status === 'done') {
      done ??= tick;
      paid ??= tick;
    } else if (done) {
      if (paid === done && tick.at - done.at <= REVERSIBLE_FOR_MS) paid = null;
      done = null;
    }
  }
  return { done, paid };
}

export function awardsFor(occurrence, doneAt) {
  const deadline = deadlineOf(occurrence);
  const isOnTime = deadline !== null && doneAt <= deadline;
  return [
    { reason: 'done', points: occurrence.entry.points },
    ...(isOnTime ? [{ reason: 'onTime', points: ON_TIME_BONUS }] : []),
  ];
}

/** A member with no phone cannot tick, so a to-do that is theirs alone pays them, whoever ticks it. */
export const earnerOf = ({ assigneeIds }, members) =>
  assigneeIds.length === 1
    ? members.find(({ id, hasPhone }) => id === assigneeIds[0] && hasPhone === false)
    : undefined;
