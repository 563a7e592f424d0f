import { offsetBy } from '@family/rules/location/geo';
import truncate from 'lodash/truncate';
import { t } from '../../i18n';
import { describePlace, presenceOf } from '../../utils/whereabouts';
import { clusterAt } from './clusters';
import { boxAt, isClearOf, widthOfText } from './declutter';

// Markers are not measured, since Google's are pictures. These follow the styles in `pins/`.
export const TAG_WIDTH = { short: 116, long: 170 };
const FACE = { width: 64, height: 60, top: -64 };
const FACES = { ...FACE, width: 104 };
const NAME_TAG = { width: TAG_WIDTH.short, height: 24, top: -90 };
const CAPTIONED_TAG = { height: 38, top: -104 };
const HANGING_TAG = { height: 22, top: 3 };
const STANDING_TAG = { height: 22, top: -25 };
const ENTRY_TAG_HEIGHT = 32;
// Nearest to the place first. The longest stem clears a member's whole pin.
const ENTRY_WAYS = [0, 15, 30, 45, 60, 75, 90].flatMap((stem) => [false, true].map((isAbove) => ({ stem, isAbove })));
const LONGEST_SPOT_IN_CAPTION = 12;

const tagWidth = (text, padding) => Math.min(widthOfText(text) + padding, TAG_WIDTH.long);

/** "At School since 08:12" for one member in a spot, and "At Home" for several who are all in it now. */
function captionOf(members, now) {
  const [first] = members;
  if (!first.spot) return null;
  const name = truncate(first.spot.name, { length: LONGEST_SPOT_IN_CAPTION, omission: '…' });
  if (members.length === 1) return describePlace({ ...first, spot: { ...first.spot, name } }, now);
  const isThere = (member) => member.spot?.id === first.spot.id && presenceOf(member, now) === 'live';
  return members.every(isThere) ? t('status.where.at', { spot: name }) : null;
}

/** Members who have a `location`, as pins of `{lat, lng, items, boxes}` with no captions. */
export const placeMembers = (members, zoom) =>
  clusterAt(members, zoom, ({ location }) => location).map((pin) => ({
    ...pin,
    boxes: [pin.items.length > 1 ? FACES : FACE, NAME_TAG].map((size) => boxAt(pin, zoom, size)),
  }));

/** As `placeMembers`, but a pin has a `caption` if that would cover none of the others, and none of the `entryPins`. */
export function layOutMembers(members, zoom, now, entryPins = []) {
  const pins = placeMembers(members, zoom);
  for (const pin of pins) {
    const caption = captionOf(pin.items, now);
    if (!caption) continue;
    const box = boxAt(pin, zoom, { ...CAPTIONED_TAG, width: tagWidth(caption, 8) });
    const others = [...pins, ...entryPins].flatMap((other) => (other === pin ? [] : other.boxes));
    if (isClearOf(others, box)) Object.assign(pin, { caption, boxes: [...pin.boxes, box] });
  }
  return pins;
}

/**
 * Occurrences that have a place, as pins of `{lat, lng, items, isAbove, stem, boxes}`. A tag hangs below its place. To
 * clear the `memberPins` and other tags it may stand above it, or at the end of a stem.
 */
export function layOutEntries(occurrences, zoom, memberPins = []) {
  const pins = [];
  for (const pin of clusterAt(occurrences, zoom, ({ entry }) => entry.place)) {
    const taken = [...memberPins, ...pins].flatMap(({ boxes }) => boxes);
    const size = { width: tagWidth(pin.items[0].entry.title, 60), height: ENTRY_TAG_HEIGHT };
    const ways = ENTRY_WAYS.map(({ stem, isAbove }) => {
      const top = isAbove ? -stem - ENTRY_TAG_HEIGHT : stem + HANGING_TAG.top;
      return { ...pin, stem, isAbove, boxes: [boxAt(pin, zoom, { ...size, top })] };
    });
    pins.push(ways.find(({ boxes: [box] }) => isClearOf(taken, box)) ?? ways[0]);
  }
  return pins;
}

/**
 * Spots' names, as `{lat, lng, spot, isAbove, boxes}`. Each hangs from the foot of its circle, or failing that stands
 * on top of it. A name that would be under one of the `pins` or another name either way is left out.
 */
export function layOutSpotNames(spots, zoom, pins = []) {
  const names = [];
  for (const spot of spots) {
    const taken = [...pins, ...names].flatMap(({ boxes }) => boxes);
    const ways = [false, true].map((isAbove) => {
      const place = offsetBy(spot, spot.radiusM, isAbove ? 0 : 180);
      const size = { ...(isAbove ? STANDING_TAG : HANGING_TAG), width: tagWidth(spot.name, 30) };
      return { ...place, spot, isAbove, boxes: [boxAt(place, zoom, size)] };
    });
    const clear = ways.find(({ boxes: [box] }) => isClearOf(taken, box));
    if (clear) names.push(clear);
  }
  return names;
}
