// Hermes cannot list the zones that it knows.
import zones from '@vvo/tzdb/raw-time-zones.json';
import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';

const MOST_RESULTS = 20;

const fold = (text) => deburr(text).toLowerCase().replaceAll('_', ' ');

export const zoneLabel = (name) => name.replaceAll('_', ' ');

/** "Japan · Tokyo, Yokohama, Osaka" */
export function describeZone(name) {
  const zone = zones.find((it) => it.name === name) ?? zones.find(({ group }) => group.includes(name));
  return zone && [zone.countryName, zone.mainCities.join(', ')].filter(Boolean).join(' · ');
}

/** Names of the zones whose name, country or large cities hold each word. Those that only share a clock come last. */
export function searchZones(query) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const holdsAll = (texts) => words.every((word) => fold(texts.join(' ')).includes(word));
  const ownNames = ({ name, countryName, mainCities }) => [name, countryName, ...mainCities];
  const matches = zones.filter((zone) => holdsAll([...ownNames(zone), zone.alternativeName, ...zone.group]));
  return sortBy(matches, (zone) => !holdsAll(ownNames(zone)))
    .slice(0, MOST_RESULTS)
    .map(({ name }) => name);
}
