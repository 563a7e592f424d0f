import { kindOf } from '@family/rules/alerts/kinds';
import sortBy from 'lodash/sortBy';
import { fetchUnread } from '../api/notifications';
import { dismissNotification, listTray, showNotification } from '../device/notifications';
import { serverNow } from '../sync/clock';
import { formatMomentInSentence } from '../utils/time';
import { withLock } from '../utils/withLock';
import { wordsOf } from './words';

// Android drops an app's notifications past 50, and reminders need room too.
const MOST_IN_TRAY = 40;
const LINES_SHOWN = 4;
const LINES_KEPT = 50;

const sharesMembersPlace = (data) => kindOf(data).place === 'member' && Boolean(data.userId);

/** Names an alert's place in the tray. An all-clear takes its warning's, and a repeated call for help its own. */
export function placeOf({ id, data }) {
  if (sharesMembersPlace(data)) return `member ${data.userId}`;
  const { place, quotes } = kindOf(data);
  return place === 'cause' ? `${data.kind} ${data[quotes] ?? ''} ${data.userId}` : `alert ${id}`;
}

/** A notification's `data.lines` are the alerts that it stands for, newest first. */
export const alertIdsOf = (data) => data?.lines?.map(({ id }) => id) ?? [];

function toLine(alert) {
  const clock = (moment) => formatMomentInSentence(moment, serverNow());
  return { id: alert.id, data: alert.data, ...wordsOf(alert, clock) };
}

function toNotification(id, alerts, inTray) {
  const { lines: held = [], ...heldData } = inTray?.data ?? {};
  const earlier = held.map((line) => ({ ...line, data: heldData }));
  const lines = sortBy([...earlier, ...alerts.map(toLine)], (line) => -line.id).slice(0, LINES_KEPT);
  const [{ title, data }] = lines;
  const shown = lines.slice(0, sharesMembersPlace(data) ? LINES_SHOWN : 1);
  const { channel, urgency } = kindOf(data);
  return {
    ...{ id, channel, urgency, silent: alerts.every((alert) => alert.data.silent) },
    title: shown.length > 1 ? (data.nickname ?? title) : title,
    body: shown.map(({ body }) => body).join('\n'),
    data: { ...data, lines: lines.map((line) => ({ id: line.id, title: line.title, body: line.body })) },
  };
}

/** The oldest routine ones go first. They are still in the inbox, and still unread. */
async function makeRoom(tray) {
  const own = tray.filter(({ data }) => data?.kind);
  const leastNeeded = sortBy(own, ({ data }) => kindOf(data).urgency !== 'routine', 'at');
  for (const { id } of leastNeeded.slice(0, Math.max(0, tray.length + 1 - MOST_IN_TRAY))) await dismissNotification(id);
}

/** Shows alerts that have one place as one notification. Resolves with false if nobody could have seen it. */
export const showInTray = (place, alerts) =>
  withLock('tray', async () => {
    const tray = await listTray();
    const inTray = tray.find(({ id }) => id === place);
    if (!inTray) await makeRoom(tray);
    return showNotification(toNotification(place, alerts, inTray));
  });

/** Takes out of the tray what has been read on any device, or erased. */
export async function clearReadFromTray() {
  // Listed first, since an alert that arrives meanwhile may be missing from the server's answer.
  const heldIds = (await listTray()).flatMap(({ data }) => alertIdsOf(data));
  if (heldIds.length === 0) return;
  const { ids: unreadIds } = await fetchUnread();
  const isRead = (id) => heldIds.includes(id) && !unreadIds.includes(id);
  await withLock('tray', async () => {
    for (const { id, data } of await listTray()) {
      if (data?.lines?.every((line) => isRead(line.id))) await dismissNotification(id);
    }
  });
}
