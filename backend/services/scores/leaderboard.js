import { dayIn, startOfDay } from '@family/rules/time/days';
import { BADGES } from '@family/rules/entries/scoring';
import { iso } from '@family/rules/time/iso';
import lodash from 'lodash';
import { forbidden, noFamily, notFound } from '../../errors.js';
import { insertPraise, listBadges } from '../../models/scores/badges.js';
import { findFamily } from '../../models/families/families.js';
import { listScores } from '../../models/scores/scores.js';
import { inMemberTransaction } from '../transactions.js';
import { raiseAlert } from '../alerts/raise.js';
import { requireMember } from '../families/members.js';

const viewBadge = ({ userId, badgeCode, awardedAt, praisedBy }) => ({
  userId,
  badgeCode,
  awardedAt: iso(awardedAt),
  praisedBy,
});

const startOfMonth = (zone, now) => startOfDay(`${dayIn(zone, now).slice(0, 7)}-01`, zone);

/** Best first, by this month in the family's time zone. */
export async function readLeaderboard({ db }, user) {
  const family = await findFamily(db.read, user.familyId);
  if (!family) throw noFamily();
  const [scores, badges] = await Promise.all([
    listScores(db.read, family.id, startOfMonth(family.timeZone, Date.now())),
    listBadges(db.read, family.id),
  ]);
  return lodash.orderBy(scores, ['monthPoints', 'totalPoints'], ['desc', 'desc']).map((score) => ({
    ...score,
    badges: badges.filter(({ userId }) => userId === score.id).map(viewBadge),
  }));
}

export const praiseBadge = (context, user, memberId, badgeCode) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, family, member } = transaction;
    const owner = await requireMember(tx, family.id, memberId);
    const badge = (await listBadges(tx, family.id)).find((it) => it.userId === owner.id && it.badgeCode === badgeCode);
    if (!badge) throw notFound('Badge not found');
    if (owner.id === member.id) throw forbidden('You cannot praise your own badge');
    if (badge.praisedBy.includes(member.id)) return viewBadge(badge);

    await insertPraise(tx, badge.id, member.id);
    const { points } = BADGES.find((level) => level.badgeCode === badgeCode);
    await raiseAlert(transaction, {
      key: [owner.id, badgeCode, member.id].join(),
      to: [owner.id],
      data: { kind: 'badge', type: 'praised', userId: member.id, badgeCode, points },
    });
    transaction.announce('badges');
    return viewBadge({ ...badge, praisedBy: [...badge.praisedBy, member.id] });
  });
