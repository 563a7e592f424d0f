import { ENTRY_TYPES } from '@family/rules/entries/entrySchemas';
import { REPEATS } from '@family/rules/entries/recurrence';
import { BADGES } from '@family/rules/entries/scoring';
import { Type } from '@sinclair/typebox';
import { Day, Enum, Id, Instant, Nullable, coordinates } from './common.js';

const EntryTime = Type.Union([Day, Instant, Type.Null()], { title: 'EntryTime' });
const times = { start: EntryTime, end: EntryTime, due: EntryTime };
const done = { doneBy: Nullable(Id), doneAt: Nullable(Instant) };

const details = {
  title: Type.String(),
  note: Type.String(),
  assigneeIds: Type.Array(Id),
  place: Nullable(Type.Object({ name: Type.String(), ...coordinates })),
  alertMinutes: Nullable(Type.Integer()),
  points: Type.Integer(),
  lateAlert: Type.Boolean(),
  lateGraceMinutes: Type.Integer(),
};

const schedule = {
  type: Enum(ENTRY_TYPES),
  ...times,
  allDay: Type.Boolean(),
  timeZone: Type.String(),
  repeat: Enum(REPEATS),
  repeatEvery: Type.Integer(),
  repeatDays: Nullable(Type.Array(Type.Integer())),
  repeatUntil: Nullable(Day),
};

const AnyOf = (fields) => Type.Partial(Type.Object(fields));

const Entry = Type.Object(
  {
    id: Id,
    familyId: Id,
    ...details,
    ...schedule,
    earlier: Type.Array(Type.Object({ until: Day, fields: AnyOf({ ...details, ...schedule }) })),
    exceptions: Type.Record(Type.String(), AnyOf({ ...details, ...times, isSkipped: Type.Boolean() })),
    imageKeys: Type.Array(Type.String()),
    createdBy: Nullable(Id),
    createdAt: Instant,
    changedAt: Type.Optional(Instant),
  },
  { title: 'Entry' },
);

const Occurrence = Type.Object(
  {
    ...{ entryId: Id, date: Day, ...times, assigneeIds: details.assigneeIds },
    ...{ status: Enum(['open', 'done', 'missed', 'skipped']), ...done },
  },
  { title: 'Occurrence' },
);

const Completion = Type.Object(
  { entryId: Id, slot: Type.String(), date: Day, status: Enum(['open', 'done']), ...done, changedAt: Instant },
  { title: 'Completion' },
);

const Badge = Type.Object(
  {
    userId: Id,
    badgeCode: Enum(BADGES.map(({ badgeCode }) => badgeCode)),
    awardedAt: Instant,
    praisedBy: Type.Array(Id),
  },
  { title: 'Badge' },
);

export const EntryChanges = Type.Object({
  entries: Type.Array(Entry),
  deletedIds: Type.Array(Id),
  marks: Type.Array(Completion),
  after: Type.Integer(),
  cursor: Type.Integer(),
  hasMore: Type.Boolean(),
});

export const OneEntry = Type.Object({ entry: Entry });
export const OccurrenceList = Type.Object({ occurrences: Type.Array(Occurrence) });
export const OneOccurrence = Type.Object({ occurrence: Occurrence });
export const OneBadge = Type.Object({ badge: Badge });

export const Leaderboard = Type.Object({
  members: Type.Array(
    Type.Object({ id: Id, monthPoints: Type.Integer(), totalPoints: Type.Integer(), badges: Type.Array(Badge) }),
  ),
});
