import { Type } from '@sinclair/typebox';
import { Cursor, Enum, Id, Instant, Nullable } from './common.js';

const Message = Type.Object(
  {
    id: Id,
    familyId: Id,
    senderId: Id,
    recipientId: Nullable(Id),
    kind: Enum(['text', 'voice']),
    text: Nullable(Type.String()),
    audioKey: Nullable(Type.String()),
    durationS: Nullable(Type.Integer()),
    status: Enum(['scheduled', 'sent', 'cancelled']),
    sendAt: Instant,
    readBy: Type.Array(Id),
  },
  { title: 'Message' },
);

const Thread = Type.Object(
  {
    with: Type.String(),
    lastMessage: Nullable(Message),
    unread: Type.Integer(),
    unreadBySender: Type.Record(Id, Type.Integer()),
    firstUnreadId: Nullable(Id),
  },
  { title: 'Thread' },
);

export const ThreadList = Type.Object({ threads: Type.Array(Thread) });
export const MessagePage = Type.Object({ messages: Type.Array(Message), nextCursor: Cursor });
export const OneMessage = Type.Object({ message: Message });
export const StoredMedia = Type.Object({ key: Type.String() });
