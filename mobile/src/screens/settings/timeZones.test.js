import { describeZone, searchZones } from './timeZones';

test.each([
  [' SÃO  paulo', 'America/Sao_Paulo'],
  ['new york', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['osaka', 'Asia/Tokyo'],
  ['calcutta', 'Asia/Kolkata'],
  ['norway', 'Europe/Oslo'],
])('searching for "%s" finds %s first', (query, zone) => expect(searchZones(query)[0]).toBe(zone));

test('nonsense finds nothing', () => expect(searchZones('zzzz')).toEqual([]));

test('a zone is described under its older name too', () => expect(describeZone('Asia/Calcutta')).toMatch(/^India/));
