import { metresBetween } from '@family/rules/location/geo';
import lodash from 'lodash';
import { isSettlement, KINDS } from '../kinds.js';
import { fold } from '../words.js';

// In the score's units: ten times the people is worth 1, and ten times the distance costs 2.
const FIT = {
  name: { whole: 4, start: 2.5, words: 2 },
  // GeoNames lists a town's name in every language, most of which nobody here would type.
  listedAlias: { whole: 3.5, start: 0.5, words: -3 },
  alias: { whole: 3.9, start: 2.2, words: 1.8 },
  kind: { whole: 8, start: 2.5 },
  scattered: -3,
};
const DISTANCE_WEIGHT = 2;
// Whatever is further than this is simply elsewhere, and the better-known place wins.
const ELSEWHERE_KM = 500;
const SMALLEST_POPULATION = 500;
const SAME_PLACE_WITHIN_M = { settlement: 3000, shop: 50, food: 50, other: 300 };
const NAMED_AFTER_STREETS = ['street', 'stop', 'square', 'parking'];

/** How well the typed words fit one spelling of a name. Those that are not in it must be among `describing`. */
function spellingFit(words, spelling, describing, fits) {
  const parts = spelling.split(' ');
  const [inName, others] = lodash.partition(words, (word) => parts.some(word.begins));
  if (inName.length === 0 || !others.every((word) => describing.includes(word))) return FIT.scattered;
  // A letter or two is the start of a name, even where some village is called just that.
  const couldBeWhole = words.length > 1 || !/^[a-z]{1,2}$/.test(words[0].text);
  if (couldBeWhole && parts.every((part) => inName.some((word) => word.is(part)))) return fits.whole;
  return inName.some((word) => word.begins(parts[0])) ? fits.start : fits.words;
}

/** "School" and "school Camden" ask for a kind, whatever the schools are called. */
function kindFit(words, { kind }, saysWhere) {
  const phrases = KINDS[kind].phrases ?? [];
  const fits = words.map((_, last) => {
    if (!words[0].kinds.includes(kind) || !words.slice(last + 1).every(saysWhere)) return FIT.scattered;
    const typed = lodash.map(words.slice(0, last + 1), 'text').join(' ');
    if (phrases.some((phrase) => typed === phrase || typed === `${phrase}s`)) return FIT.kind.whole;
    return phrases.some((phrase) => phrase.startsWith(typed)) ? FIT.kind.start : FIT.scattered;
  });
  return Math.max(...fits);
}

/** Words may say where or what the place is, as in "Paris Texas" or "Waterloo station". */
function textFit(words, place) {
  const context = (place.context ?? fold(place.area)).split(' ');
  const saysWhere = (word) => context.some(word.begins);
  const describing = words.filter((word) => saysWhere(word) || word.kinds.includes(place.kind));
  const aliases = place.aliases.split(',').filter((alias) => words[0].wholes.some((word) => alias.includes(word)));
  const aliasFits = place.osmId ? FIT.alias : FIT.listedAlias;
  return Math.max(
    spellingFit(words, fold(place.name), describing, FIT.name),
    ...aliases.map((alias) => spellingFit(words, alias, describing, aliasFits)),
    kindFit(words, place, saysWhere),
  );
}

function prominenceOf({ kind, population }, words) {
  // Until a number is typed, a street comes before its houses.
  if (kind === 'address') return words.some(({ text }) => /^\d/.test(text)) ? 0.5 : -2;
  const { landmark, minor } = KINDS[kind];
  const size = Math.log10(Math.max(population / SMALLEST_POPULATION, 1));
  return size + (landmark || kind === 'street' ? 0.3 : 0) - (minor ? 1 : 0);
}

function score(place, words, near) {
  const km = near ? Math.min(metresBetween(near, place) / 1000, ELSEWHERE_KM) : ELSEWHERE_KM;
  return textFit(words, place) + prominenceOf(place, words) - DISTANCE_WEIGHT * Math.log10(1 + km);
}

/** The other name by which a place was found, such as "Munchen" for Munich, or null if its own name explains it. */
export function otherNameFor([first], { name, aliases, otherNames }) {
  const fits = (text) => fold(text).split(' ').some(first.begins);
  if (fits(name) || first.kinds.length > 0) return null;
  const shortest = lodash.minBy((otherNames?.split(';') ?? aliases.split(',')).filter(fits), 'length');
  if (!shortest) return null;
  return otherNames ? shortest : shortest.normalize('NFC').split(' ').map(lodash.upperFirst).join(' ');
}

/** Regions overlap, a country file repeats the bundled towns, and a school may be mapped as a point and an outline. */
export function isSamePlace(a, b) {
  if (a.name !== b.name) return false;
  const isWithin = (kind) => metresBetween(a, b) < (SAME_PLACE_WITHIN_M[kind] ?? SAME_PLACE_WITHIN_M.other);
  if (isSettlement(a) && isSettlement(b)) return isWithin('settlement');
  if ([a.kind, b.kind].includes('street')) {
    const areAlike = [a, b].every(({ kind }) => NAMED_AFTER_STREETS.includes(kind));
    return areAlike && ((a.town === b.town && a.area === b.area) || (a.region !== b.region && isWithin('settlement')));
  }
  return (a.kind === b.kind || [a.kind, b.kind].includes('building')) && isWithin(a.kind);
}

/** Of two records of one place, the one that says more. */
const detailOf = ({ kind, radiusM, osmId }) =>
  (kind === 'street' ? 8 : 0) + (kind === 'building' ? 0 : 4) + (radiusM ? 2 : 0) + (osmId ? 1 : 0);

export function bestOf(candidates, words, near, count) {
  const best = [];
  for (const place of lodash.sortBy(candidates, (candidate) => -score(candidate, words, near))) {
    const twin = best.findIndex((other) => isSamePlace(place, other));
    if (twin < 0 && best.length < count) best.push(place);
    else if (twin >= 0 && detailOf(place) > detailOf(best[twin])) best[twin] = place;
  }
  return best;
}
