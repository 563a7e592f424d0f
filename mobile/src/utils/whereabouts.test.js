import { MINUTE } from '@family/rules/time/durations';
import { Settings } from 'luxon';
import { describeLastEvent, describePlace, describeTrouble, moodOf, placeTellsLastEvent } from './whereabouts';

Settings.defaultZone = 'UTC';

const NOW = Date.parse('2030-01-31T12:00:00Z');
const SCHOOL = { id: 's', name: 'School', since: '2030-01-31T08:12:00Z' };

const seen = (minutesAgo, fields, batteryPct = null) => ({
  shareLocation: true,
  location: { recordedAt: new Date(NOW - minutesAgo * MINUTE).toISOString(), batteryPct },
  placeName: 'Near Kyoto',
  ...fields,
});
const hidden = { shareLocation: false, location: null, issue: 'permission' };

test.each([
  ['At School since 08:12', seen(30, { spot: SCHOOL })],
  ['At School', seen(1, { spot: { ...SCHOOL, since: null } })],
  ['Near Kyoto', seen(1)],
  ['Last seen at School', seen(31, { spot: SCHOOL })],
  ['Last seen near Kyoto', seen(31)],
  ['Last seen away from your spots', seen(31, { placeName: null })],
  ['At School since yesterday 18:10', seen(1, { spot: { ...SCHOOL, since: '2030-01-30T18:10:00Z' } })],
  ['No position yet', { shareLocation: true, location: null }],
  ['Location hidden', hidden],
  ['Location hidden until 16:00', { ...hidden, hiddenUntil: '2030-01-31T16:00:00Z' }],
  ['Location hidden', { ...hidden, hiddenUntil: '2030-01-31T11:00:00Z' }],
])('the place reads "%s"', (text, member) => {
  expect(describePlace(member, NOW)).toBe(text);
});

test('live, stale and hidden members look different', () => {
  expect([seen(1), seen(31), hidden].map((member) => moodOf(member, NOW))).toEqual(['awake', 'dozing', 'incognito']);
});

test.each([
  [/lost its location permission/, seen(1, { issue: 'permission' })],
  [/signed out/, seen(1, { issue: 'signedOut' })],
  [/only while the app is open/, seen(31, { issue: 'foregroundOnly' })],
  [/battery was low/, seen(31, {}, 0)],
  [/gone quiet/, seen(31, {}, 80)],
  [/gone quiet/, seen(31)],
])('the reason matches %s', (reason, member) => {
  expect(describeTrouble(member, NOW)).toMatch(reason);
});

test('nothing is blamed on a live or a hidden member', () => {
  for (const member of [seen(1, {}, 3), seen(1, { issue: 'foregroundOnly' }), hidden]) {
    expect(describeTrouble(member, NOW)).toBeNull();
  }
});

test("the reader's own lost connection is not blamed on the member's phone", () => {
  for (const member of [seen(31), seen(31, { issue: 'foregroundOnly' })]) {
    expect(describeTrouble(member, NOW, { isOffline: true })).toMatch(/You are offline/);
  }
});

test('the last event is left out only when the place says the same', () => {
  const lastSpotEvent = { type: 'arrive', spotId: SCHOOL.id, at: SCHOOL.since };
  const members = [
    seen(1, { spot: SCHOOL, lastSpotEvent }),
    seen(31, { spot: SCHOOL, lastSpotEvent }),
    seen(1, { spot: { ...SCHOOL, since: null }, lastSpotEvent }),
    seen(1, { spot: SCHOOL, lastSpotEvent: { ...lastSpotEvent, type: 'depart', spotId: 'gym' } }),
    seen(1, { spot: null, lastSpotEvent: null }),
  ];
  expect(members.map((member) => placeTellsLastEvent(member, NOW))).toEqual([true, false, false, false, false]);
});

test('a crossing that nobody saw is told with its span, and never as "since"', () => {
  const unseen = { spotId: SCHOOL.id, spotName: 'School', at: SCHOOL.since, notBefore: '2030-01-30T21:00:00Z' };
  const member = seen(1, { spot: SCHOOL, lastSpotEvent: { ...unseen, type: 'arrive' } });
  expect([describePlace(member, NOW), placeTellsLastEvent(member, NOW)]).toEqual(['At School', false]);
  expect(describeLastEvent(member.lastSpotEvent, NOW)).toBe('Arrived at School by 08:12');
  expect(describeLastEvent({ ...unseen, type: 'depart' }, NOW)).toBe('Left School between yesterday 21:00 and 08:12');
});
