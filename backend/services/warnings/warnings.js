import { randomUUID } from 'node:crypto';
import { wordAlert } from '@family/rules/alerts/wording';
import { TIERS } from '@family/rules/billing/tiers';
import { DAY, HOUR } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { notFound } from '../../errors.js';
import { listNotificationsByKey } from '../../models/alerts/notifications.js';
import { findFamily } from '../../models/families/families.js';
import { deleteWarning, insertWarning, listWarningsFor, saveAnswer } from '../../models/warnings/warnings.js';
import { clockIn, fullKey, raiseAlert } from '../alerts/raise.js';
import { markAlertsRead } from '../alerts/reading.js';
import { viewNotification } from '../alerts/views.js';
import { inMemberTransaction } from '../transactions.js';

const OPEN_FOR_MS = TIERS.free.retentionDays * DAY;
const ANSWER_SHOWN_MS = 2 * HOUR;

/** Raises an alert that stays open until it is cleared. Raising it again for more readers adds them to the same one. */
export async function openWarning(transaction, alert, plan = {}) {
  const { tx, now, family, announce } = transaction;
  const { kind, userId } = alert.data;
  const key = fullKey(kind, alert.key);
  await insertWarning(tx, {
    id: randomUUID(),
    key,
    kind,
    familyId: family.id,
    userId,
    ...plan,
    expiresAt: now + OPEN_FOR_MS,
  });
  if ((await raiseAlert(transaction, alert)).length > 0) announce('warnings');
}

/** Ends a warning. With an `allClear`'s data, exactly those who were warned are told. */
export async function closeWarning(transaction, { id, key, kind, userId }, allClear) {
  const { tx, announce } = transaction;
  await deleteWarning(tx, id);
  announce('warnings');
  if (!allClear) return;
  const to = (await listNotificationsByKey(tx, key)).map((row) => row.userId);
  await raiseAlert(transaction, { key: id, to, data: { kind, userId, ...allClear } });
}

/** A member who has since hidden is late like any other, but where they were last seen is no longer shown. */
function withoutSighting(notification, timeZone) {
  const data = { ...notification.data, hidden: true, lastSeen: null };
  return { ...notification, data, ...wordAlert(data, { name: data.nickname, clock: clockIn(timeZone) }) };
}

async function describeWarnings(db, member, now) {
  const shown = (await listWarningsFor(db, member, now))
    .filter(({ answeredAt }) => answeredAt === null || now - answeredAt < ANSWER_SHOWN_MS)
    .filter(({ isHidden, notification }) => !isHidden || notification.data.kind === 'late');
  const family = shown.some(({ isHidden }) => isHidden) && (await findFamily(db, member.familyId));
  const warnings = shown.map(({ id, notification, isHidden, answeredBy, answeredAt }) => ({
    id,
    notification: viewNotification(isHidden ? withoutSighting(notification, family.timeZone) : notification),
    answeredBy,
    answeredAt: iso(answeredAt),
  }));
  return { warnings };
}

export const readWarnings = ({ db }, user) => describeWarnings(db.read, user, Date.now());

export const answerWarning = (context, user, id) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now, member, announce } = transaction;
    const warning = (await listWarningsFor(tx, member, now)).find((it) => it.id === id);
    if (!warning) throw notFound('That warning is no longer open');
    await saveAnswer(tx, id, member.id, now);
    await markAlertsRead(transaction, member, { ids: [warning.notification.id] });
    announce('warnings');
    return describeWarnings(tx, member, now);
  });
