// What a typed word may stand for.
import lodash from 'lodash';
import { KINDS } from '../kinds.js';
import { wordsOf } from '../words.js';

const MOST_WORDS = 10;
const SHORTEST_KIND_START = 3;

// Each short form, and then its long ones. Names are written either way, so each stands for the other.
const SHORT_FORMS = (
  'st street saint sankt sint, ste sainte, rd road, ave avenue, av avenue avenida, blvd boulevard, bd boulevard, ' +
  'dr drive doctor doktor, ln lane, ct court, pl place platz plaza, sq square, cres crescent, cl close, ' +
  'gdns gardens, terr terrace, hwy highway, pkwy parkway, pk park, mt mount, ft fort, stn station, ' +
  'str strasse straat, ul ulica, ул улица, n north, s south, e east, w west, nw northwest, ne northeast, ' +
  'sw southwest, se southeast, center centre, 1st first, 2nd second, 3rd third, 4th fourth, 5th fifth'
)
  .split(', ')
  .map((forms) => forms.split(' '));

const otherFormsOf = (text) =>
  SHORT_FORMS.flatMap(([short, ...long]) => (text === short ? long : long.includes(text) ? [short] : []));

const PHRASES = Object.entries(KINDS).flatMap(([kind, { phrases = [] }]) =>
  phrases.map((phrase) => ({ kind, phrase })),
);

function kindsFor(text, isFirst) {
  if (text.length < SHORTEST_KIND_START) return [];
  const singular = text.replace(/(?<=...)s$/, '');
  const fits = ({ phrase }) => (isFirst ? phrase.startsWith(singular) : ` ${phrase}`.includes(` ${singular}`));
  return lodash.uniq(PHRASES.filter(fits).map(({ kind }) => kind));
}

function typedWord(text, index, all) {
  const wholes = [text, ...otherFormsOf(text)];
  // A house number that other words follow is finished.
  const isOpen = index === all.length - 1 || !/^\d+$/.test(text);
  // "Hauptstr." is the whole name.
  if (/.str$/.test(text)) wholes.push(`${text}asse`, `${text}aat`);
  return {
    text,
    wholes,
    isOpen,
    kinds: kindsFor(text, index === 0),
    is: (word) => wholes.includes(word),
    begins: (word) => (isOpen && word.startsWith(text)) || wholes.includes(word),
  };
}

/**
 * The ways to read a query, most literal first. The later ones are for when it finds nothing: the town may have come
 * first, and the map may lack the flat, the postcode or the house.
 */
export function readingsOf(query) {
  const words = wordsOf(query).slice(0, MOST_WORDS);
  const isNumber = (word) => /\d/.test(word);
  const isDetail = (word) => isNumber(word) || /^(\p{Script=Latin}|the|no|nr)$/u.test(word);
  const plain = wordsOf(words.join(' ').replace(/\b(flat|apt|apartment|unit|suite) \w+/, ''));
  const house = plain.findIndex((word) => /^\d{1,4}\p{L}?$/u.test(word));
  const withHouse = (number) => plain.flatMap((word, index) => (index === house ? number : isDetail(word) ? [] : word));
  const readings = [
    words,
    [...words.slice(1), ...words.slice(0, 1)],
    ...(house < 0 ? [] : [withHouse(plain[house]), withHouse(String(parseInt(plain[house])))]),
    lodash.reject(plain, isDetail),
  ];
  const hasName = (reading, index) => (index === 0 ? reading.length > 0 : !reading.every(isDetail));
  return lodash.uniqBy(readings.filter(hasName), String).map((reading) => reading.map(typedWord));
}
