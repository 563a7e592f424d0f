// What each route answers on success. The OpenAPI document publishes this, and the tests hold real replies to it.
import { POSITION } from './shapes.js';
import { FLAG, INSTANT, TEXT, WHOLE, choiceOf, listOf, named, objectOf, orNull } from './types.js';

const json = (schema, status = 200) => ({ status, schema });
const ok = (fields) => json(objectOf(fields));
const created = (fields) => json(objectOf(fields), 201);
const NOTHING = { status: 204 };
const FILE = { status: 200, mediaTypes: ['image/*', 'audio/*'] };

const many = (name) => listOf(named(name));
const nextCursor = orNull(TEXT);
const me = { user: named('User'), family: orNull(named('Family')) };
const signIn = { token: TEXT, ...me };
const entry = ok({ entry: named('Entry') });
const place = { name: TEXT, ...POSITION, kind: TEXT };

/** `'METHOD /path': { status, schema }`, or `mediaTypes` for a file. */
export const REPLIES = {
  'GET /health': ok({ status: choiceOf('ok') }),
  'POST /auth/sign-up': created(signIn),
  'POST /auth/sign-in': ok(signIn),
  'POST /auth/link': ok({ delivery: choiceOf('mail', 'operator') }),
  'POST /auth/link/preview': ok({ email: TEXT, asksPassword: FLAG }),
  'POST /auth/link/redeem': ok(signIn),
  'POST /auth/sign-out': NOTHING,

  'GET /me': ok(me),
  'PATCH /me': ok(me),
  'DELETE /me': NOTHING,
  'PUT /me/device': NOTHING,
  'PUT /me/push-token': NOTHING,

  'POST /families': created(me),
  'POST /families/preview': ok({ name: TEXT, takenColors: many('Color') }),
  'POST /families/join': ok(me),
  'PATCH /family': ok(me),
  'GET /family/invite': json(named('Invite')),
  'POST /family/invite': json(named('Invite')),
  'DELETE /members/:id': NOTHING,

  'POST /locations': ok({
    ...{ accepted: WHOLE, pending: FLAG, sharing: FLAG },
    ...{ serverTime: INSTANT, notifications: many('Notification') },
  }),
  'GET /status': ok({ serverTime: INSTANT, members: many('Member') }),
  'GET /members/:id/spot-events': ok({ events: many('SpotEvent'), nextCursor }),
  'GET /members/:id/route': ok({ points: many('Point') }),
  'GET /spots': ok({ spots: many('Spot'), limit: WHOLE }),
  'POST /spots': created({ spot: named('Spot') }),
  'PATCH /spots/:id': ok({ spot: named('Spot') }),
  'DELETE /spots/:id': NOTHING,
  'GET /places': ok({ places: listOf(objectOf({ ...place, area: TEXT, otherName: orNull(TEXT) })) }),
  'GET /places/nearest': ok({ name: orNull(TEXT) }),
  'GET /map/labels': ok({ towns: listOf(objectOf({ ...place, population: WHOLE })), nearestTown: orNull(TEXT) }),
  'GET /map/tiles': ok({ tiles: orNull(objectOf({ url: TEXT, credit: orNull(TEXT) })) }),

  'GET /notifications': ok({ notifications: many('Notification'), nextCursor }),
  'GET /notifications/unacknowledged': ok({ notifications: many('Notification') }),
  'POST /notifications/acknowledge': NOTHING,

  'GET /billing/status': json(named('Billing')),
  'POST /billing/purchase': json(named('Billing')),
  'POST /billing/restore': json(named('Billing')),

  'GET /entries/changes': ok({
    ...{ entries: many('Entry'), deletedIds: listOf(TEXT), marks: many('Mark') },
    ...{ after: WHOLE, cursor: WHOLE, hasMore: FLAG },
  }),
  'GET /entries/:id': entry,
  'PUT /entries/:id': entry,
  'DELETE /entries/:id': entry,
  'PUT /entries/:id/images/:key': entry,
  'DELETE /entries/:id/images/:key': entry,
  'GET /occurrences': ok({ occurrences: many('Occurrence') }),
  'PUT /occurrences/:entryId': ok({ occurrence: named('Occurrence') }),
  'GET /leaderboard': ok({
    members: listOf(objectOf({ id: TEXT, monthPoints: WHOLE, totalPoints: WHOLE, badges: many('Badge') })),
  }),
  'POST /members/:id/badges/:badgeCode/praise': ok({ badge: named('Badge') }),

  'POST /media': created({ key: TEXT }),
  'GET /media/:key': FILE,
  'GET /media/:key/thumbnail': { ...FILE, mediaTypes: ['image/*'] },

  'GET /threads': ok({ threads: many('Thread') }),
  'GET /messages': ok({ messages: many('Message'), nextCursor }),
  'PUT /messages/:id': ok({ message: named('Message') }),
  'DELETE /messages/:id': NOTHING,
  'POST /messages/:id/read': NOTHING,
};
