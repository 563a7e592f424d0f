import { groupByDay, layOutWeek, monthWeeks } from './days';

test.each([
  ['2031-03-12', 1, '2031-02-24', '2031-04-06'],
  ['2031-03-12', 7, '2031-02-23', '2031-04-05'],
  ['2031-03-12', 6, '2031-03-01', '2031-04-04'],
  ['2027-02-28', 1, '2027-02-01', '2027-02-28'],
])('the month of %s, with weeks from weekday %i, runs from %s to %s', (day, firstWeekday, first, last) => {
  const weeks = monthWeeks(day, firstWeekday);
  expect([weeks[0][0], weeks.at(-1)[6]]).toEqual([first, last]);
});

test('a plan that runs past both ends of the days is on each of them, and on no other', () => {
  const gapYear = { firstDay: '2030-09-01', lastDay: '2031-08-31' };
  const tea = { firstDay: '2031-03-02', lastDay: '2031-03-02' };
  expect([...groupByDay([gapYear, tea], '2031-03-01', '2031-03-02')]).toEqual([
    ['2031-03-01', [gapYear]],
    ['2031-03-02', [gapYear, tea]],
  ]);
});

test('long plans that overlap each keep a lane, and a lane is used again once it is free', () => {
  const plan = (name, from, to) => ({ name, firstDay: `2031-03-${from}`, lastDay: `2031-03-${to}` });
  const plans = [plan('camp', '08', 11), plan('trip', 11, 14), plan('tea', 12, 12), plan('fair', 14, 20)];
  const byDay = groupByDay(plans, '2031-03-10', '2031-03-16');
  const lanes = layOutWeek([...byDay.keys()], byDay).map(({ bars }) => bars.map((bar) => bar?.name ?? '-').join());
  expect(lanes).toEqual(['camp', 'camp,trip', '-,trip', '-,trip', 'fair,trip', 'fair', 'fair']);
});
