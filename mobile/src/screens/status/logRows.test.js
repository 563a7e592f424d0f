import { HOUR } from '@family/rules/time/durations';
import { Settings } from 'luxon';
import { logRows } from './logRows';

Settings.defaultZone = 'Asia/Tokyo';

const MIDNIGHT = Date.parse('2030-01-31T00:00:00+09:00');

/** Takes lines such as "8 arrive School" oldest first, with "?" after an unconfirmed one. */
function rowsOf(...lines) {
  const events = lines.map((line) => {
    const [hour, type, spot, doubt] = line.split(' ');
    const at = new Date(MIDNIGHT + hour * HOUR).toISOString();
    return { id: line, spotId: spot, spotName: spot, type, at, confirmedAt: doubt ? null : at };
  });
  return logRows(events.reverse());
}

const stays = (rows) =>
  Object.fromEntries(rows.filter(({ event }) => event?.stayMs).map(({ id, event }) => [id, event.stayMs / HOUR]));

test('a stay runs from arrival to departure, past midnight and past unconfirmed wobbles', () => {
  const rows = rowsOf('18 arrive Home', '22 depart Home ?', '23 arrive Home ?', '32 depart Home');
  expect(stays(rows)).toEqual({ '32 depart Home': 14 });
  expect(rows.map(({ day }) => day)).toEqual(['2030-02-01', '2030-01-31', '2030-01-31']);
});

test('spots that overlap keep their own stays', () => {
  const rows = rowsOf('8 arrive Campus', '9 arrive Gym', '10 depart Gym', '15 depart Campus');
  expect(stays(rows)).toEqual({ '10 depart Gym': 1, '15 depart Campus': 7 });
});

test('a departure whose arrival is not in the log has no length', () => {
  expect(stays(rowsOf('7 depart Home', '8 arrive Home', '9 depart Home', '20 depart Home'))).toEqual({
    '9 depart Home': 1,
  });
});

test('a run of unconfirmed events folds into one row for each day', () => {
  const rows = rowsOf('22 depart Home ?', '23 arrive Home ?', '25 depart Home ?');
  expect(rows.map(({ unconfirmed }) => unconfirmed.length)).toEqual([1, 2]);
});
