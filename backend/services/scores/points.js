import { awardsFor, badgesReachedAt } from '@family/rules/entries/scoring';
import lodash from 'lodash';
import { insertBadges } from '../../models/scores/badges.js';
import { addToTotal, deletePointEvents, insertPointEvents } from '../../models/scores/scores.js';
import { listMembers } from '../../models/accounts/users.js';
import { raiseAlert } from '../alerts/raise.js';

/** Takes back what an occurrence paid. Badges stay. */
export async function reversePoints({ tx, announce }, entryId, occurrenceKey) {
  for (const { userId, points } of await deletePointEvents(tx, entryId, occurrenceKey))
    await addToTotal(tx, userId, -points);
  announce('badges');
}

/** The family hears of a new badge, so that they can praise it. */
async function awardBadges(transaction, userId, total) {
  const { tx, now, family } = transaction;
  const reached = badgesReachedAt(total);
  if (reached.length === 0) return;
  const awarded = await insertBadges(
    tx,
    reached.map(({ badgeCode }) => ({ userId, badgeCode, awardedAt: now })),
  );
  if (awarded.length === 0) return;

  const { badgeCode, points } = reached.at(-1);
  // An un-tick can pass the points to the tick of someone who has since left.
  if (!(await listMembers(tx, family.id)).some(({ id }) => id === userId)) return;
  await raiseAlert(transaction, {
    key: [userId, badgeCode].join(),
    data: { kind: 'badge', type: 'earned', userId, badgeCode, points },
  });
}

/** Pays for an occurrence as of a tick's time, and awards each badge that the member's total has reached. */
export async function payPoints(transaction, occurrence, { userId, entryId, occurrenceKey, at }) {
  const { tx, announce } = transaction;
  const awards = awardsFor(occurrence, at);
  await insertPointEvents(
    tx,
    awards.map((award) => ({ ...award, userId, entryId, occurrenceKey, at })),
  );
  await awardBadges(transaction, userId, await addToTotal(tx, userId, lodash.sumBy(awards, 'points')));
  announce('badges');
}
