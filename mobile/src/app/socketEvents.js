import { collectAlerts, deliverPush } from '../alerts/delivery';
import { clearReadFromTray } from '../alerts/tray';
import { storeMessage } from '../api/messages';
import { queryClient, refetchTopics } from '../api/queryClient';
import { followRoute } from '../api/route';
import { patchMember, refetchMember } from '../api/status';
import { refreshEntries } from '../sync/entries';
import { refreshFences } from '../sync/location/arming';
import { sendFreshFix } from '../sync/location/recorder';
import { flushQueue } from '../sync/queue';
import { callAll } from '../utils/listeners';

const forTopic =
  (topic, handler) =>
  ({ topics }) =>
    topics.includes(topic) && handler();

/** Every event that the server sends, and what the app does with it. */
const HANDLERS = {
  changed: [
    ({ topics }) => refetchTopics(topics),
    forTopic('entries', refreshEntries),
    forTopic('spots', refreshFences),
    forTopic('inbox', clearReadFromTray),
  ],
  push: [deliverPush, () => refetchTopics(['inbox'])],
  'location:update': [({ userId, ...whereabouts }) => patchMember(userId, whereabouts), followRoute],
  'location:request': [sendFreshFix],
  // An event can be confirmed after a later one, so the server says which is the last.
  'spot:event': [({ userId }) => refetchMember(userId)],
  'message:new': [storeMessage],
  'message:released': [storeMessage],
};

/** What makes up for events that may have been missed. */
const CATCH_UPS = [
  flushQueue,
  collectAlerts,
  clearReadFromTray,
  refreshEntries,
  refreshFences,
  () => queryClient.invalidateQueries(),
];

export const handleEvent = (event, payload) => callAll(HANDLERS[event] ?? [], `"${event}"`, payload);

/** For connecting, reconnecting and coming to the front. */
export const catchUp = () => callAll(CATCH_UPS, 'catching up');
