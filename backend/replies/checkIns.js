import { CHECK_IN_KINDS } from '@family/rules/checkIns/kinds';
import { Type } from '@sinclair/typebox';
import { coordinates, Enum, Id, Instant, Nullable } from './common.js';

const CheckIn = Type.Object(
  {
    id: Id,
    kind: Enum(Object.keys(CHECK_IN_KINDS)),
    userId: Id,
    askedId: Nullable(Id),
    point: Nullable(Type.Object({ ...coordinates, accuracyM: Nullable(Type.Number()), recordedAt: Instant })),
    placeName: Nullable(Type.String()),
    pressedAt: Instant,
    receivedBy: Type.Array(Id),
    answeredBy: Nullable(Id),
    answeredAt: Nullable(Instant),
    endedAt: Nullable(Instant),
    shownUntil: Instant,
  },
  { title: 'CheckIn' },
);

export const OneCheckIn = Type.Object({ checkIn: CheckIn });
export const CheckInList = Type.Object({ checkIns: Type.Array(CheckIn) });
