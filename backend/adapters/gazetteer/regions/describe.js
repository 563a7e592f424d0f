// The second step of an import: what was put aside gets its town, its words and its label.
import lodash from 'lodash';
import { LruMap } from 'toad-cache';
import { boxOf, middleOf, rulerAt, stretchesOf } from '../geometry.js';
import { joinLines } from '../joinLines.js';
import { isSettlement, KINDS } from '../kinds.js';
import { houseNumberSpellings, spellingsOf } from '../search/spellings.js';
import { LAST_ZOOM } from '@family/rules/places/tiles';
import { fold } from '../words.js';
import { zoomShelf } from './shapes.js';

const countries = new Intl.DisplayNames('en', { type: 'region' });
const NUMBER_FIRST = 'GB IE US CA AU NZ FR LU MC ZA IN PK LK SG MY PH TH VN HK NG KE GH'
  .split(' ')
  .map((code) => countries.of(code));
const LABELLED_EARLY_FROM_RADIUS_M = 200;

const putsNumberFirst = lodash.memoize((area) => NUMBER_FIRST.includes(area.split(', ').at(-1)));
const writeAddress = ({ street, number }, area) =>
  putsNumberFirst(area) ? `${number} ${street}` : `${street} ${number}`;

/** The same few streets and towns come up again and again. */
function remembering(work) {
  const results = new LruMap(5000);
  return (text) => {
    if (results.get(text) === undefined) results.set(text, work(text));
    return results.get(text);
  };
}

function labelZoomOf({ kind, radiusM }) {
  if (!KINDS[kind].landmark) return LAST_ZOOM;
  return radiusM >= LABELLED_EARLY_FROM_RADIUS_M ? LAST_ZOOM - 2 : LAST_ZOOM - 1;
}

/** Gives `describeCell(items)` for all that lies in one cell, and `describeStreet(roads)` for one street of one town. */
export function placeDescriber({ localityAt, savePlace, saveShape, streets, streetNames, streetsOfHouses }) {
  const spellWords = remembering((text) =>
    lodash.uniq(text.split('\n').flatMap(spellingsOf).join(' ').split(' ')).join(' ').trim(),
  );
  const spellNumber = remembering(houseNumberSpellings);
  const spellStreet = remembering((name) => [name, ...JSON.parse(streetNames.get(name) ?? '[]')].flatMap(spellingsOf));

  function save(place, { town, district, area, within }, moreContext) {
    const { kind, name, otherNames, city, postcode, spellings = [name, ...otherNames].flatMap(spellingsOf) } = place;
    const texts = [[town, district, city, area, ...within].join('\n'), postcode, moreContext];
    const context = lodash.compact(texts).map(spellWords).join(' ');
    savePlace(place, { town: kind === 'town' ? null : (city ?? town), area, spellings, context });
  }

  const label = (zoom, layer, name, { kind, position }) =>
    saveShape(zoomShelf(zoom), { layer, kind, name, lines: [[position]] });

  function saveAddress({ osmId, position, street, number, city, postcode }, locality) {
    const numbers = spellNumber(number);
    const spellings = spellStreet(street).flatMap((spelling) => numbers.map((each) => `${spelling} ${each}`));
    const name = writeAddress({ street, number }, locality.area);
    save({ osmId, kind: 'address', name, position, city, postcode, spellings }, locality);
    label(LAST_ZOOM, 'numbers', number, { position });
  }

  function saveNamed(place, locality) {
    const street = place.street && (place.number ? writeAddress(place, locality.area) : place.street);
    save({ ...place, street }, locality, street);
    if (!isSettlement(place) && !KINDS[place.kind].minor) label(labelZoomOf(place), 'places', place.name, place);
  }

  return {
    describeCell(items) {
      const addresses = new Set();
      // A house's own point or outline marks its address better than the shops that share it.
      for (const item of lodash.sortBy(items, ({ kind }) => Boolean(kind) && kind !== 'building')) {
        const locality = localityAt(item.position);
        if (item.road) {
          streets.add(`${fold(item.name)}\n${locality.town}`, { ...item, locality });
          continue;
        }
        if (item.number) item.street ??= streetsOfHouses.get(item.osmId);
        if (item.kind) saveNamed(item, locality);
        const address =
          item.number && item.street && `${item.street} ${item.number} ${item.city ?? locality.town}`.toLowerCase();
        if (address && !addresses.has(address)) saveAddress(item, locality);
        addresses.add(address);
      }
    },

    describeStreet(parts) {
      for (const alike of Object.values(lodash.groupBy(parts, ({ road }) => `${road.kind} ${road.zoom}`))) {
        const [{ name, road }] = alike;
        // A tunnel is not drawn, and whoever walks above it is not on it.
        if (!road.zoom) continue;
        for (const line of joinLines(alike.map((part) => part.road.line)).flatMap(stretchesOf)) {
          saveShape(zoomShelf(road.zoom), { layer: 'lines', kind: road.kind, name, lines: [line] });
          saveShape('streets', { name, lines: [line] });
        }
      }
      const middle = middleOf(boxOf(parts.map(({ position }) => position)));
      const central = lodash.minBy(parts, ({ position }) => rulerAt(middle[1]).distance(middle, position));
      const otherNames = lodash.uniq(parts.flatMap((part) => part.otherNames));
      const districts = lodash.uniq(parts.map(({ locality }) => locality.district));
      save({ ...central, kind: 'street', otherNames }, central.locality, districts.join('\n'));
    },
  };
}
