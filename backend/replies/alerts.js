import { ALERT_KINDS } from '@family/rules/alerts/kinds';
import { Type } from '@sinclair/typebox';
import { Cursor, Enum, Id, Instant, Nullable } from './common.js';

export const Alert = Type.Object(
  {
    id: Id,
    title: Type.String(),
    body: Type.String(),
    // Each kind adds the ids of what it tells of.
    data: Type.Object({ kind: Enum(Object.keys(ALERT_KINDS)), userId: Nullable(Id) }, { additionalProperties: true }),
    createdAt: Instant,
    read: Type.Boolean(),
  },
  { title: 'Notification' },
);

export const InboxPage = Type.Object({ notifications: Type.Array(Alert), nextCursor: Cursor });
export const Unread = Type.Object({ count: Type.Integer(), ids: Type.Array(Id) });
export const AlertList = Type.Object({ notifications: Type.Array(Alert) });

export const Warnings = Type.Object({
  warnings: Type.Array(
    Type.Object({ id: Id, notification: Alert, answeredBy: Nullable(Id), answeredAt: Nullable(Instant) }),
  ),
});

const CrossingChoice = Type.Object({
  memberId: Type.Optional(Id),
  spotId: Type.Optional(Id),
  type: Type.Optional(Enum(['arrive', 'depart'])),
  wanted: Type.Boolean(),
});

export const AlertChoices = Type.Object({
  choices: Type.Object({
    crossings: Type.Array(CrossingChoice),
    quietHours: Nullable(Type.Object({ from: Type.String(), until: Type.String(), timeZone: Type.String() })),
    silenceHours: Type.Object({}, { additionalProperties: Type.Integer() }),
  }),
  // Whether warnings can also be mailed to this member.
  mail: Enum(['none', 'unproven', 'ready']),
});
