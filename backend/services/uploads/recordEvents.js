import { chooseAlerts, wordAlert } from '@family/rules/alerts/spotAlerts';
import { retentionMsAt } from '@family/rules/billing/tiers';
import { iso } from '@family/rules/time/iso';
import { findFamily } from '../../models/families/families.js';
import { insertNotifications } from '../../models/alerts/notifications.js';
import { confirmSpotEvent, insertSpotEvents } from '../../models/location/spotEvents.js';
import { listMembers } from '../../models/accounts/users.js';
import { inboxRow } from '../alerts/inbox.js';

async function writeAlerts(tx, { userId, familyId }, confirmations, now) {
  const family = await findFamily(tx, familyId);
  const members = await listMembers(tx, familyId);
  const { nickname } = members.find(({ id }) => id === userId);
  const toNotice = (alert) => ({
    ...wordAlert(alert, nickname, family.timeZone),
    aboutUserId: userId,
    at: alert.at,
    data: { kind: 'spot', type: alert.type, late: alert.late, spotId: alert.spot.id, at: iso(alert.at) },
  });
  const rows = members
    .filter(({ id }) => id !== userId)
    .flatMap((reader) =>
      chooseAlerts(confirmations, reader.notify, now).map((alert) => inboxRow(family, reader, toNotice(alert), now)),
    );
  return insertNotifications(tx, rows);
}

/** Logs one upload's events, and puts those now beyond doubt in the family's inboxes. Returns what to announce. */
export async function recordEvents(tx, sender, events, confirmations, now) {
  const { userId } = sender;
  const retentionMs = retentionMsAt(sender, now);
  await insertSpotEvents(
    tx,
    events.map(({ spot, type, at }) => ({
      userId,
      spotId: spot.id,
      spotName: spot.name,
      type,
      at,
      expiresAt: at + retentionMs,
    })),
  );

  const confirmed = [];
  for (const { spot, at, confirmedAt } of confirmations) {
    const event = await confirmSpotEvent(tx, { userId, spotId: spot.id, at, confirmedAt });
    if (event) confirmed.push(event);
  }
  const notifications = confirmations.length > 0 ? await writeAlerts(tx, sender, confirmations, now) : [];
  return { hasEvents: events.length > 0, confirmed, notifications };
}
