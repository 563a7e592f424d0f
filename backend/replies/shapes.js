import { ALERT_TOGGLES, DEVICE_ISSUES } from '@family/rules/accounts/accountSchemas';
import { ENTRY_TYPES, REPEATS } from '@family/rules/entries/entrySchemas';
import { MEMBER_COLORS } from '@family/rules/accounts/palette';
import { TIERS } from '@family/rules/billing/tiers';
import { BADGES } from '@family/rules/entries/scoring';
import lodash from 'lodash';
import {
  DAY,
  FLAG,
  INSTANT,
  NUMBER,
  TEXT,
  WHOLE,
  choiceOf,
  each,
  listOf,
  mapOf,
  named,
  objectOf,
  orNull,
} from './types.js';

export const POSITION = { lat: NUMBER, lng: NUMBER };

const profile = { nickname: TEXT, color: named('Color'), character: WHOLE };
const point = { ...POSITION, accuracyM: orNull(NUMBER), recordedAt: INSTANT };
const times = each(['start', 'end', 'due'], orNull(named('DayOrInstant')));
const completion = { doneBy: orNull(TEXT), doneAt: orNull(INSTANT) };

/** The things that replies are made of. */
export const SHAPES = {
  Error: objectOf({ error: objectOf({ code: TEXT, message: TEXT }, { fields: mapOf(TEXT) }) }),
  Color: choiceOf(...MEMBER_COLORS),
  DayOrInstant: { anyOf: [DAY, INSTANT] },

  User: objectOf({
    id: TEXT,
    email: TEXT,
    ...lodash.mapValues({ ...profile, familyId: TEXT }, orNull),
    shareLocation: FLAG,
    reporting: choiceOf('here', 'elsewhere', 'nowhere'),
    notify: objectOf(each(ALERT_TOGGLES, FLAG)),
  }),
  Family: objectOf({
    ...each(['id', 'name', 'timeZone', 'organiserId'], TEXT),
    inviteCode: orNull(TEXT),
    plan: named('Plan'),
  }),
  Invite: objectOf({ code: TEXT, expiresAt: INSTANT, link: TEXT }),
  Plan: objectOf({
    tier: choiceOf(...Object.keys(TIERS)),
    spotLimit: WHOLE,
    retentionDays: WHOLE,
    hasRoute: FLAG,
    subscriberId: orNull(TEXT),
    expiresAt: orNull(INSTANT),
  }),
  Billing: objectOf(
    { plan: named('Plan'), billing: choiceOf('stores', 'local', 'none') },
    { shop: objectOf({ stores: listOf(choiceOf('apple', 'google')), productId: TEXT }) },
  ),

  Point: objectOf(point),
  Member: objectOf({
    id: TEXT,
    ...profile,
    shareLocation: FLAG,
    location: orNull(objectOf({ ...point, batteryPct: orNull(WHOLE) })),
    placeName: orNull(TEXT),
    spot: orNull(objectOf({ id: TEXT, name: TEXT, since: orNull(INSTANT) })),
    lastSpotEvent: orNull(named('SpotEvent')),
    issue: orNull(choiceOf(...DEVICE_ISSUES, 'signedOut')),
  }),
  Spot: objectOf({
    ...each(['id', 'familyId', 'name'], TEXT),
    ...POSITION,
    radiusM: WHOLE,
    watchedUserIds: orNull(listOf(TEXT)),
    ...each(['notifyArrive', 'notifyDepart', 'readOnly'], FLAG),
    createdBy: orNull(TEXT),
  }),
  SpotEvent: objectOf({
    ...each(['id', 'spotId', 'spotName', 'userId'], TEXT),
    type: choiceOf('arrive', 'depart'),
    at: INSTANT,
    confirmedAt: orNull(INSTANT),
  }),
  Notification: objectOf({
    ...each(['id', 'title', 'body'], TEXT),
    // Each kind adds the ids of what it tells of.
    data: {
      ...objectOf({ kind: choiceOf('spot', 'todo', 'late', 'message', 'badge', 'family'), userId: orNull(TEXT) }),
      additionalProperties: true,
    },
    createdAt: INSTANT,
  }),

  Entry: objectOf(
    {
      ...each(['id', 'familyId', 'title', 'note', 'timeZone'], TEXT),
      type: choiceOf(...ENTRY_TYPES),
      ...each(['assigneeIds', 'imageKeys'], listOf(TEXT)),
      ...times,
      ...each(['allDay', 'lateAlert'], FLAG),
      place: orNull(objectOf({ name: TEXT, ...POSITION })),
      alertMinutes: orNull(WHOLE),
      repeat: choiceOf(...REPEATS),
      points: WHOLE,
      createdBy: orNull(TEXT),
      createdAt: INSTANT,
    },
    { changedAt: INSTANT },
  ),
  Occurrence: objectOf({
    entryId: TEXT,
    date: DAY,
    ...times,
    status: choiceOf('open', 'done', 'missed'),
    ...completion,
  }),
  Mark: objectOf({
    ...{ entryId: TEXT, slot: TEXT, date: DAY, status: choiceOf('open', 'done') },
    ...{ ...completion, changedAt: INSTANT },
  }),
  Badge: objectOf({
    userId: TEXT,
    badgeCode: choiceOf(...lodash.map(BADGES, 'badgeCode')),
    awardedAt: INSTANT,
    praisedBy: listOf(TEXT),
  }),

  Message: objectOf({
    ...each(['id', 'familyId', 'senderId'], TEXT),
    ...each(['recipientId', 'text', 'audioKey'], orNull(TEXT)),
    kind: choiceOf('text', 'voice'),
    durationS: orNull(WHOLE),
    status: choiceOf('scheduled', 'sent', 'cancelled'),
    sendAt: INSTANT,
    readBy: listOf(TEXT),
  }),
  Thread: objectOf({ with: TEXT, lastMessage: orNull(named('Message')), unread: WHOLE, unreadBySender: mapOf(WHOLE) }),
};
