export const TIME_FIELDS = ['type', 'start', 'end', 'due', 'allDay', 'timeZone'];
export const RULE_FIELDS = ['repeat', 'repeatEvery', 'repeatDays', 'repeatUntil'];

/** All that decides when an entry's occurrences are. */
export const SCHEDULE_FIELDS = [...TIME_FIELDS, ...RULE_FIELDS];

// One date of a repeat can have its own times and details.
export const OWN_TIMES = ['start', 'end', 'due'];
export const DETAIL_FIELDS = [
  ...['title', 'note', 'assigneeIds', 'place'],
  ...['alertMinutes', 'points', 'lateAlert', 'lateGraceMinutes'],
];

export const ENTRY_DEFAULTS = {
  ...{ note: '', place: null, alertMinutes: null, points: 10, lateAlert: false, lateGraceMinutes: 10 },
  ...{ start: null, end: null, due: null, allDay: false },
  ...{ repeat: 'none', repeatEvery: 1, repeatDays: null, repeatUntil: null },
};

const BLANK_ENTRY = { ...ENTRY_DEFAULTS, earlier: [], exceptions: {} };

/** Completes a new entry, or one that was stored before some of its fields existed. */
export const withDefaults = (entry) => ('exceptions' in entry ? entry : { ...BLANK_ENTRY, ...entry });

export const filterFields = (fields, isKept) =>
  Object.fromEntries(Object.entries(fields).filter(([name, value]) => isKept(name, value)));

export const pickFields = (fields, names) => filterFields(fields, (name) => names.includes(name));

export const omitFields = (fields, names) => filterFields(fields, (name) => !names.includes(name));

export const hasFields = (fields) => Object.keys(fields).length > 0;

export const changedFields = (before, after) =>
  filterFields(after, (name, value) => value !== undefined && JSON.stringify(value) !== JSON.stringify(before[name]));

export const differs = (before, after) => hasFields(changedFields(before, after));
