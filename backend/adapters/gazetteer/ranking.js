import { metresBetween } from '@family/rules/location/geo';
import lodash from 'lodash';
import { beginsWords, fold } from './words.js';

// In the score's units: ten times the people is worth 1, and ten times the distance costs 2.
const FIT = { name: 4, alias: 3.5, nameStart: 2.5, nameWords: 2, aliasStart: 0.5, scattered: -3 };
const DISTANCE_WEIGHT = 2;
// Whatever is further than this is simply elsewhere, and the better-known place wins.
const ELSEWHERE_KM = 500;
const SMALLEST_POPULATION = 500;
const SAME_PLACE_WITHIN_M = 300;

function nameFit(words, name, aliases) {
  const typed = words.join(' ');
  // A letter or two is the start of a name, even where some village is called just that.
  const couldBeWhole = !/^[a-z]{1,2}$/.test(typed);
  if (couldBeWhole && name === typed) return FIT.name;
  if (couldBeWhole && aliases.includes(`,${typed},`)) return FIT.alias;
  if (name.startsWith(typed)) return FIT.nameStart;
  if (beginsWords(words, name)) return FIT.nameWords;
  return aliases.includes(`,${typed}`) ? FIT.aliasStart : FIT.scattered;
}

/** The last words may say where or what the place is, as in "Paris Texas" or "Waterloo station". */
function textFit(words, place) {
  const [name, aliases] = [fold(place.name), `,${place.aliases},`];
  const fits = words.map((_, last) => {
    const rest = words.slice(last + 1);
    const describesIt = rest.length === 0 || beginsWords(rest, fold(`${place.area} ${place.kind}`));
    return describesIt ? nameFit(words.slice(0, last + 1), name, aliases) : FIT.scattered;
  });
  return Math.max(...fits);
}

function score(place, words, near) {
  const km = near ? Math.min(metresBetween(near, place) / 1000, ELSEWHERE_KM) : ELSEWHERE_KM;
  const size = Math.log10(Math.max(place.population, SMALLEST_POPULATION));
  return textFit(words, place) + size - DISTANCE_WEIGHT * Math.log10(1 + km);
}

/** The other name by which a place was found, such as "Munchen" for Munich, or null if its own name explains it. */
export function otherNameFor([first], { name, aliases }) {
  if (beginsWords([first], fold(name))) return null;
  const matching = aliases.split(',').filter((alias) => beginsWords([first], alias));
  const shortest = lodash.minBy(matching, 'length');
  return shortest ? shortest.normalize('NFC').split(' ').map(lodash.upperFirst).join(' ') : null;
}

/** A country file repeats the bundled towns. */
export const isSamePlace = (a, b) =>
  a.name === b.name && a.kind === b.kind && metresBetween(a, b) < SAME_PLACE_WITHIN_M;

export function bestOf(candidates, words, near, count) {
  const best = [];
  for (const place of lodash.sortBy(candidates, (candidate) => -score(candidate, words, near))) {
    if (!best.some((other) => isSamePlace(place, other))) best.push(place);
    if (best.length === count) break;
  }
  return best;
}
