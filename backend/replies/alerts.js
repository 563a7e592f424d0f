import { Type } from '@sinclair/typebox';
import { Cursor, Enum, Id, Instant, Nullable } from './common.js';

export const Alert = Type.Object(
  {
    id: Id,
    title: Type.String(),
    body: Type.String(),
    // Each kind adds the ids of what it tells of.
    data: Type.Object(
      { kind: Enum(['spot', 'todo', 'late', 'message', 'badge', 'family']), userId: Nullable(Id) },
      { additionalProperties: true },
    ),
    createdAt: Instant,
  },
  { title: 'Notification' },
);

export const InboxPage = Type.Object({ notifications: Type.Array(Alert), nextCursor: Cursor });
export const AlertList = Type.Object({ notifications: Type.Array(Alert) });
