const toInbox = () => ['Inbox'];
const toStatus = () => ['Tabs', { screen: 'Status' }];
const toMember = ({ userId }) => (userId ? ['MemberDetail', { memberId: userId }] : toInbox());
const toEntry = ({ entryId, date }) => ['EntryDetail', { entryId, ...(date && { date }) }];
const toThread = (data) => ['Thread', { with: data.with }];
const toCalendar = () => ['Tabs', { screen: 'Calendar' }];
const toLeaderboard = () => ['Leaderboard'];

const USUAL = {
  // 'others' leaves out the member whom the alert is about, and 'everyone' does not.
  audience: 'others',
  // The reader's switch that drops it, if any does.
  toggle: null,
  // 'routine' is silent in quiet hours. 'prompt' sounds in them. 'warning' is also mailed if no device collects it,
  // and 'emergency' is mailed at once.
  urgency: 'routine',
  channel: 'family',
  icon: 'notifications',
  // Its place in a phone's tray: its member's one 'member' place, one for its 'cause', or its 'own'.
  place: 'member',
  // The field of its data that holds the id of the entry, message or check-in whose words it repeats.
  quotes: null,
  // Whether a phone that receives it fetches the entries, so that its reminders follow with the app closed.
  changesReminders: false,
  // Gives the arguments for the app's `navigate`.
  opens: toInbox,
};

const WARNING = { toggle: 'warnings', urgency: 'warning', channel: 'warnings', place: 'cause', opens: toStatus };
// Whoever was woken by a warning is waiting for this.
const ALL_CLEAR = { urgency: 'prompt', icon: 'checkmark-circle' };

/** Every kind of alert, by its `data.kind`. `types` holds what differs by `data.type`. Its words are in wording.js. */
export const ALERT_KINDS = {
  spot: {
    channel: 'spots',
    opens: toMember,
    types: { arrive: { toggle: 'arrivals', icon: 'enter' }, depart: { toggle: 'departures', icon: 'exit' } },
  },
  message: {
    toggle: 'messages',
    channel: 'messages',
    icon: 'chatbubble',
    place: 'own',
    quotes: 'messageId',
    opens: toThread,
  },
  todo: { toggle: 'todos', icon: 'checkmark-circle', quotes: 'entryId', changesReminders: true, opens: toEntry },
  entry: {
    toggle: 'entries',
    icon: 'calendar',
    changesReminders: true,
    quotes: 'entryId',
    opens: toEntry,
    types: { several: { opens: toCalendar }, timeLost: { audience: 'everyone', toggle: null } },
  },
  badge: { audience: 'everyone', toggle: 'family', icon: 'ribbon', opens: toLeaderboard },
  family: {
    toggle: 'family',
    icon: 'people',
    opens: toMember,
    types: { organiser: { audience: 'everyone', toggle: null } },
  },
  late: {
    ...WARNING,
    icon: 'time',
    quotes: 'entryId',
    opens: toEntry,
    types: { notArrived: { opens: toStatus }, noSign: { opens: toStatus }, arrived: ALL_CLEAR },
  },
  silence: { ...WARNING, icon: 'cloud-offline', types: { back: ALL_CLEAR } },
  battery: {
    ...WARNING,
    icon: 'battery-dead',
    types: {
      lowAtSpot: { urgency: 'routine' },
      charged: { ...ALL_CLEAR, urgency: 'routine', icon: 'battery-charging' },
    },
  },
  checkIn: {
    urgency: 'prompt',
    channel: 'messages',
    icon: 'location',
    place: 'cause',
    quotes: 'checkInId',
    opens: toStatus,
    types: {
      here: { urgency: 'routine', toggle: 'messages', place: 'member' },
      pickUp: { icon: 'car' },
      request: { icon: 'hand-left' },
      help: { urgency: 'emergency', channel: 'help', icon: 'alert-circle' },
      answered: { icon: 'walk' },
      safe: { ...ALL_CLEAR, channel: 'warnings' },
    },
  },
  restored: { audience: 'everyone', icon: 'refresh', opens: toStatus },
  signIn: { audience: 'everyone', urgency: 'prompt', icon: 'key', place: 'own' },
  test: { audience: 'everyone', urgency: 'prompt', channel: 'spots', place: 'own' },
  // Scheduled by the phone, and never raised by the server.
  reminder: { channel: 'reminders', icon: 'alarm', opens: toEntry },
};

/** The row for an alert's `data`. A newer server may send a kind that is unknown here. */
export function kindOf({ kind, type }) {
  const { types, ...row } = ALERT_KINDS[kind] ?? {};
  return { ...USUAL, ...row, ...types?.[type] };
}
