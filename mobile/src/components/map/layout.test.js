import { HOUR } from '@family/rules/time/durations';
import { offsetBy } from '@family/rules/location/geo';
import { formatClock } from '../../utils/time';
import { isClearOf } from './declutter';
import { layOutEntries, layOutMembers, layOutSpotNames, placeMembers } from './layout';

const NOW = new Date(2031, 2, 12, 15).getTime();
const SCHOOL = { id: 'school', name: 'School', lat: 35, lng: 135, radiusM: 100 };
const IN_SCHOOL = { id: SCHOOL.id, name: SCHOOL.name, since: new Date(NOW - HOUR).toISOString() };
// A point on the screen is about 10 m.
const ZOOM = 13.65;

const member = ({ lat, lng }, spot, ageMs = 0) => ({
  shareLocation: true,
  location: { lat, lng, recordedAt: new Date(NOW - ageMs).toISOString() },
  spot,
});
const captions = (...members) => layOutMembers(members, ZOOM, NOW).map(({ caption }) => caption);

test('a pin says which spot its member is in and since when, unless that would cover another pin', () => {
  const pupil = member(SCHOOL, IN_SCHOOL);
  expect(captions(pupil, member(offsetBy(SCHOOL, 3000)))).toEqual([
    `At School since ${formatClock(NOW - HOUR)}`,
    undefined,
  ]);
  expect(captions(pupil, member(offsetBy(SCHOOL, 1100, 90)))).toEqual([undefined, undefined]);
});

test('a cluster is at a spot only if everyone in it is there now', () => {
  const pupil = member(SCHOOL, IN_SCHOOL);
  expect(captions(pupil, pupil)).toEqual(['At School']);
  expect(captions(pupil, member(SCHOOL, IN_SCHOOL, HOUR))).toEqual([undefined]);
  expect(captions(pupil, member(offsetBy(SCHOOL, 300)))).toEqual([undefined]);
});

test("a spot's name moves above its circle to clear a pin, and is left out if that is no better", () => {
  const sideWith = (metresSouth) => {
    const pins = layOutMembers([member(offsetBy(SCHOOL, metresSouth, 180))], ZOOM, NOW);
    return layOutSpotNames([SCHOOL], ZOOM, pins).map(({ isAbove }) => (isAbove ? 'above' : 'below'));
  };
  expect([sideWith(0), sideWith(1000), sideWith(400)]).toEqual([['below'], ['above'], []]);
});

test("an entry's tag is never under a member's pin, and hangs below one who has arrived", () => {
  const lesson = [{ entry: { title: 'Piano', place: SCHOOL } }];
  for (let metresSouth = 0; metresSouth <= 1500; metresSouth += 50) {
    const pins = placeMembers([member(offsetBy(SCHOOL, metresSouth, 180))], ZOOM);
    const [{ boxes, isAbove, stem }] = layOutEntries(lesson, ZOOM, pins);
    expect(isClearOf(pins[0].boxes, boxes[0])).toBe(true);
    if (metresSouth === 0) expect([isAbove, stem]).toEqual([false, 0]);
  }
});
