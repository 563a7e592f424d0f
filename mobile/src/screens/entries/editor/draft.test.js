import { entryFormSchema } from '@family/rules/entries/entrySchemas';
import { localTime } from '../../../utils/time';
import { blankDraft, withAllDay, withStart, withType } from './draft';

// Times with no offset are in the machine's zone, whichever that is.
const at = (wallTime) => localTime(wallTime).toMillis();
const instant = (wallTime) => new Date(at(wallTime)).toISOString();
const plan = (start, end) => ({ type: 'plan', allDay: false, start: instant(start), end: instant(end), due: null });

test('a new entry starts at the usual hour, or the next one if that has passed', () => {
  const now = at('2031-06-12T14:20');
  expect(blankDraft({ date: '2031-06-20' }, now)).toMatchObject(plan('2031-06-20T09:00', '2031-06-20T10:00'));
  expect(blankDraft({}, now)).toMatchObject(plan('2031-06-12T15:00', '2031-06-12T16:00'));
  expect(blankDraft({ type: 'todo' }, now)).toMatchObject({ start: null, due: instant('2031-06-12T18:00') });
});

test('a link with a wrong type or date still opens a draft that can be saved', () => {
  const draft = blankDraft({ type: 'party', date: '2031-02-31', assigneeId: 'mum' }, at('2031-06-12T06:00'));
  expect(entryFormSchema.validateSync({ ...draft, title: 'Tea' })).toMatchObject(
    plan('2031-06-12T09:00', '2031-06-12T10:00'),
  );
});

test("moving the start keeps the plan's length", () => {
  const evening = plan('2031-06-12T22:00', '2031-06-12T23:30');
  expect(withStart(evening, at('2031-06-14T23:00')).end).toBe(instant('2031-06-15T00:30'));
  const trip = { allDay: true, start: '2031-06-12', end: '2031-06-14' };
  expect(withStart(trip, at('2031-06-30'))).toEqual({ start: '2031-06-30', end: '2031-07-02' });
});

test('a plan that ends at midnight becomes one whole day, and switching back gives its hours again', () => {
  const timed = plan('2031-06-12T20:00', '2031-06-13T00:00');
  const allDay = { ...timed, ...withAllDay(timed, true) };
  expect(allDay).toMatchObject({ start: '2031-06-12', end: '2031-06-12' });
  expect({ ...allDay, ...withAllDay(allDay, false, timed) }).toEqual(timed);
});

test('an undated to-do that becomes a plan gets times', () => {
  const undated = { type: 'todo', allDay: false, start: null, end: null, due: null };
  expect({ ...undated, ...withType(undated, 'plan', at('2031-06-12T06:00')) }).toEqual(
    plan('2031-06-12T09:00', '2031-06-12T10:00'),
  );
});
