import { awardsFor, badgesReachedAt } from '@family/rules/scoring';
import sumBy from 'lodash/sumBy.js';
import { insertBadges } from '../../models/badges.js';
import { addToTotal, deletePointEvents, insertPointEvents } from '../../models/scores.js';

/** Takes back what an occurrence paid. Badges stay. */
export async function reversePoints({ tx, announce }, entryId, slot) {
  for (const { userId, points } of await deletePointEvents(tx, entryId, slot)) await addToTotal(tx, userId, -points);
  announce('badges');
}

/** Pays for an occurrence as of the `tick`, and awards each badge that its member's total has reached. */
export async function payPoints({ tx, now, announce }, entry, occurrence, { userId, slot, at }) {
  const awards = awardsFor(entry, occurrence, at);
  await insertPointEvents(
    tx,
    awards.map((award) => ({ ...award, userId, entryId: entry.id, slot, at })),
  );
  const total = await addToTotal(tx, userId, sumBy(awards, 'points'));
  const badges = badgesReachedAt(total).map(({ badgeCode }) => ({ userId, badgeCode, awardedAt: now }));
  if (badges.length > 0) await insertBadges(tx, badges);
  announce('badges');
}
