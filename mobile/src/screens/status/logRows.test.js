import { HOUR } from '@family/rules/time/durations';
import { Settings } from 'luxon';
import { logRows } from './logRows';

Settings.defaultZone = 'Asia/Tokyo';

const MIDNIGHT = Date.parse('2030-01-31T00:00:00+09:00');

/** Takes lines such as "8 arrive School" oldest first, with "?" after an unconfirmed one. */
const eventsOf = (...lines) =>
  lines.map((line) => {
    const [hour, type, spot, doubt] = line.split(' ');
    const at = new Date(MIDNIGHT + hour * HOUR).toISOString();
    return {
      id: line,
      spotId: spot,
      spotName: spot,
      type,
      at,
      confirmedAt: doubt ? null : at,
      stay: type === 'depart' ? { unheardMs: 0 } : null,
      passed: doubt === 'passed',
    };
  });

const rowsOf = (...lines) => logRows(eventsOf(...lines).reverse());

const stays = (rows) =>
  Object.fromEntries(rows.filter(({ event }) => event?.stayed).map(({ id, event }) => [id, event.stayed.ms / HOUR]));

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

test('a stay is not counted across hidden time, nor past the last point before a span', () => {
  const [arrival, departure, { at: noon }] = eventsOf('8 arrive School', '18 depart School', '12 arrive Clock');
  const stayWith = (fields) => logRows([{ ...departure, ...fields }, arrival])[0].event.stayed;
  expect(stayWith({ stay: null })).toBeUndefined();
  expect(stayWith({ notBefore: noon })).toEqual({ ms: 4 * HOUR, unheardMs: 0, isAtLeast: true });
});

test('a ride through is one row', () => {
  const rows = rowsOf('7 depart Home', '8 arrive School ?', '8.1 depart School passed', '9 arrive School');
  expect(rows.map(({ id }) => id)).toEqual(['9 arrive School', '8.1 depart School passed', '7 depart Home']);
});
