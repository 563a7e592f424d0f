import { isOnGlobe } from './geo.js';

const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DECIMAL}(?:,|%2C)(?:\s|\+|%20)*${DECIMAL}`;

// A link's pin comes before the middle of its view. Google's also lists the places looked at before the chosen one.
const LINKS = [
  String.raw`^[^]*!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  String.raw`(?:/place/|/search/|^geo:)${PAIR}`,
  String.raw`/@${PAIR}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const WITH_UNITS = String.raw`[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
// Minutes and seconds need no marks when a compass letter shows where the angle ends.
const LOOSE = String.raw`${NUMBER}(?:[ °'"]+${NUMBER}){0,2}[ °'"]*`;
const TYPED = [
  String.raw`^(${LOOSE}[NSEW])[ ,;/]*(${LOOSE}[NSEW])$`,
  String.raw`^([NSEW] ?${LOOSE})[ ,;/]*([NSEW] ?${LOOSE})$`,
  String.raw`^(${WITH_UNITS})[ ,;/]+(${WITH_UNITS})$`,
].map((pattern) => new RegExp(pattern));

function tidy(text) {
  const plain = text
    .replace(/[º˚]/g, '°')
    .replace(/[’‘′´]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[()[\]]|\b(LAT(ITUDE)?|LON(G|GITUDE)?|LNG)\b ?[:=]?/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  // Two commas that each stand between digits are decimal marks, as in "48,8584 2,2945".
  const hasDecimalCommas = !plain.includes('.') && plain.match(/\d,\d/g)?.length === 2;
  return hasDecimalCommas ? plain.replace(/(\d),(\d)/g, '$1.$2') : plain;
}

function degreesOf(angle) {
  const [degrees, minutes = 0, seconds = 0] = angle.match(new RegExp(NUMBER, 'g')).map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (/[-SW]/.test(angle) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

const firstMatch = (patterns, text) => patterns.map((pattern) => pattern.exec(text)?.slice(1)).find(Boolean);

function typedAngles(text) {
  const typed = tidy(text);
  // Two bare whole numbers are more likely part of an address.
  const angles = /[.°NSEW]/.test(typed) && firstMatch(TYPED, typed);
  if (!angles) return null;
  const [lat, lng] = /[EW]/.test(angles[0]) || /^\W*(lon|lng)/i.test(text) ? [...angles].reverse() : angles;
  return /[EW]/.test(lat) || /[NS]/.test(lng) ? null : [lat, lng];
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. Gives `{lat, lng}` or null. */
export function parseCoordinates(text) {
  const angles = firstMatch(LINKS, text.trim()) ?? typedAngles(text);
  if (!angles) return null;
  const point = { lat: degreesOf(angles[0]), lng: degreesOf(angles[1]) };
  return isOnGlobe(point) ? point : null;
}

/** Five decimals are about a metre. */
export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
