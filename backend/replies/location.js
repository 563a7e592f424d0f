import { DEVICE_ISSUES } from '@family/rules/accounts/accountSchemas';
import { Type } from '@sinclair/typebox';
import { profile } from './accounts.js';
import { Alert } from './alerts.js';
import { Cursor, Enum, Id, Instant, Nullable, coordinates } from './common.js';

const point = { ...coordinates, accuracyM: Nullable(Type.Number()), recordedAt: Instant };

const Position = Type.Object({ ...point, batteryPct: Nullable(Type.Integer()), ridingUntil: Nullable(Instant) });
const RoutePoint = Type.Object({ ...point, afterHidden: Type.Optional(Type.Boolean()) });

const SpotEvent = Type.Object(
  {
    id: Id,
    spotId: Id,
    spotName: Type.String(),
    userId: Id,
    type: Enum(['arrive', 'depart']),
    at: Instant,
    notBefore: Nullable(Instant),
    confirmedAt: Nullable(Instant),
    passed: Type.Boolean(),
    stay: Nullable(Type.Object({ unheardMs: Type.Integer() })),
  },
  { title: 'SpotEvent' },
);

const Member = Type.Object(
  {
    ...profile,
    shareLocation: Type.Boolean(),
    hiddenUntil: Nullable(Instant),
    location: Nullable(Position),
    heardAt: Nullable(Instant),
    placeName: Nullable(Type.String()),
    spot: Nullable(
      Type.Object({ id: Id, name: Type.String(), since: Nullable(Instant), unheardMs: Type.Optional(Type.Integer()) }),
    ),
    lastSpotEvent: Nullable(SpotEvent),
    issue: Nullable(Enum([...DEVICE_ISSUES, 'signedOut'])),
  },
  { title: 'Member' },
);

const Spot = Type.Object(
  {
    id: Id,
    familyId: Id,
    name: Type.String(),
    ...coordinates,
    radiusM: Type.Integer(),
    watchedUserIds: Nullable(Type.Array(Id)),
    notifyArrive: Type.Boolean(),
    notifyDepart: Type.Boolean(),
    readOnly: Type.Boolean(),
    createdBy: Nullable(Id),
  },
  { title: 'Spot' },
);

export const UploadReceipt = Type.Object({
  accepted: Type.Integer(),
  pending: Type.Boolean(),
  sharing: Type.Boolean(),
  serverTime: Instant,
  notifications: Type.Array(Alert),
});

export const Status = Type.Object({ serverTime: Instant, members: Type.Array(Member) });
export const FixRequests = Type.Object({ requests: Type.Array(Type.Object({ userId: Id, requestedAt: Instant })) });
export const SpotEventPage = Type.Object({ events: Type.Array(SpotEvent), nextCursor: Cursor });
export const Route = Type.Object({ points: Type.Array(RoutePoint) });
export const SpotList = Type.Object({ spots: Type.Array(Spot), limit: Type.Integer() });
export const OneSpot = Type.Object({ spot: Spot });
