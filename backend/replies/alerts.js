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
