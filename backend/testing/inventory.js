// Everything that the server stores. tests/inventory.test.js fails until a new table or file is listed here, and then
// holds it to its line. The phone's stores are listed in mobile/src/app/inventory.test.js.

// What ends a member's rows in a table. Each also ends them at the later ones.
export const EXPIRY = 'the history has passed';
export const LEAVING = 'the member has left';
export const DELETION = 'the account is deleted';

/**
 * Tables that hold a member's whereabouts or words, and what ends them. A row is the member's if it has their id, unless
 * `isTheirs(row, { member, trackId })` says otherwise. `fill(household)` makes one for the child, if the household lacks it.
 */
export const PERSONAL_TABLES = {
  points: { endedBy: EXPIRY, isTheirs: (row, { trackId }) => row.trackId === trackId },
  spotEvents: { endedBy: EXPIRY },
  checkIns: { endedBy: EXPIRY },
  untoldChanges: {
    endedBy: EXPIRY,
    fill: ({ organiser, child }) =>
      organiser.ok('PUT', `/entries/${crypto.randomUUID()}`, { title: 'Bins', assigneeIds: [child.id] }),
  },
  // Those who stay are told who left.
  notifications: {
    endedBy: EXPIRY,
    isTheirs: (row, { member }) => row.aboutUserId === member.id && !row.data.includes('"left"'),
  },
  warnings: { endedBy: EXPIRY },
  // Its positions and times expire, which the search for traces shows.
  tracks: { endedBy: LEAVING },
  messages: { endedBy: DELETION },
  media: { endedBy: DELETION },
  // Those that others share stay, with no author.
  entries: { endedBy: DELETION },
  spots: { endedBy: DELETION },
  users: { endedBy: DELETION },
  sessions: { endedBy: DELETION },
};

/** Tables of ids, times, counts and choices. They too must not name a deleted account. */
export const OTHER_TABLES = [
  ...['families', 'purchases', 'attempts', 'pairings', 'pushTokens', 'signInLinks', 'alertChoices'],
  ...['calendars', 'lateNotices', 'ticks', 'marks', 'pointEvents', 'pointTotals', 'badges', 'praises'],
  ...['attachments', 'abandonedFolders', 'readMarks', 'timers', 'serverRuns'],
];

/** What the data folder may hold. The search for traces reads all but the database's own files. */
export const DATA_FOLDER = [
  /^family\.db/,
  /^places\.db/,
  /^regions\W/,
  /^media\W/,
  /^mail\W/,
  /^server\.lock$/,
  /^departures\.log$/,
];
