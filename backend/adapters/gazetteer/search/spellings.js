// The other ways in which people write a name. They are indexed beside it, and never shown.
import { fold } from '../words.js';

const WITHOUT_DOTS = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };
const HAS_DOTS = /[äöüåø]/g;
const JOINED_STREET = /(?<=\p{L}{3})(strasse|gasse|platz|weg|allee|straat|laan|plein)\b/gu;
const SEPARATE_STREET = / (strasse|gasse|platz|weg|allee|straat|laan|plein)\b/g;
const LONGEST_RANGE = 20;

/** Folded, with the name itself first. */
export function spellingsOf(name) {
  const folded = fold(name);
  const spellings = new Set([folded, folded.replace(JOINED_STREET, ' $1'), folded.replace(SEPARATE_STREET, '$1')]);
  // "Karl-Marx-Straße" is often typed as one word, and "l'École" as two.
  if (name.includes('-')) spellings.add(fold(name.replaceAll('-', '')));
  if (/['’]\p{L}{2}/u.test(name)) spellings.add(fold(name.replace(/['’]/g, ' ')));
  const dotless = name
    .normalize()
    .toLowerCase()
    .replace(HAS_DOTS, (letter) => WITHOUT_DOTS[letter]);
  if (dotless.length > name.length) spellings.add(fold(dotless));
  return [...spellings];
}

function numbersInRange(number) {
  const [first, last] = (/^(\d+) ?[-–] ?(\d+)$/.exec(number)?.slice(1) ?? []).map(Number).sort((a, b) => a - b);
  if (!(last - first <= LONGEST_RANGE)) return [];
  const step = (last - first) % 2 === 0 ? 2 : 1;
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => String(first + index * step));
}

/** "12 B" is also "12b", and "2-6" and "2;4;6" are also each house in them. */
export function houseNumberSpellings(number) {
  const parts = [number, ...number.split(/[;,]/), ...numbersInRange(number)].map(fold);
  const spellings = parts.flatMap((part) => [
    part.replace(/(\d) (?=\p{L})/u, '$1'),
    part.replace(/(\d)(?=\p{L})/u, '$1 '),
  ]);
  return [...new Set(spellings)];
}
