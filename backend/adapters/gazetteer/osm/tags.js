// What OpenStreetMap's tags say about a feature's names, address and form.
import lodash from 'lodash';

const LONGEST_NAME = 80;
const OTHER_NAME = /^(?:(?:alt|short|official|loc|int|nat|reg)_)?name(?::[a-z]{2,3}(?:[-_][A-Za-z]+)?)?$/;
const LINEAR = ['highway', 'railway', 'waterway'];

const tidy = (text) => text && lodash.truncate(text.trim(), { length: LONGEST_NAME, omission: '…' });

/** A lookup from a table of `{ result: 'key=value,value key=*' }`. The table's first key that a feature has decides. */
export function tagLookup(table) {
  const byKey = new Map();
  for (const [result, rules] of Object.entries(table)) {
    for (const [key, values] of rules.split(' ').map((rule) => rule.split('='))) {
      if (!byKey.has(key)) byKey.set(key, new Map());
      for (const value of values.split(',')) byKey.get(key).set(value, result);
    }
  }
  const keys = [...byKey];
  return (tags) => {
    let general;
    for (const [key, results] of keys) {
      const value = tags[key];
      if (value === undefined || value === 'no') continue;
      if (results.has(value)) return results.get(value);
      general ??= results.get('*');
    }
    return general;
  };
}

export const nameOf = (tags) => tidy(tags.name ?? tags['name:en'] ?? tags['addr:housename'] ?? tags.brand);

/** Its names in other languages, and its short and local ones. */
export function otherNamesOf(tags) {
  const names = new Set();
  for (const key in tags) {
    if (key !== 'name' && OTHER_NAME.test(key)) for (const name of tags[key].split(';')) names.add(tidy(name));
  }
  return [...names].filter((name) => name && name !== tags.name);
}

export const addressOf = (tags) => ({
  // What follows a comma and a space is a floor or a staircase.
  number: tidy(tags['addr:housenumber']?.replace(/, .*[^\d\s,].*/, '')),
  // Where streets have no names, houses are numbered within a village or a block.
  street: tidy(tags['addr:street'] ?? tags['addr:place'] ?? tags['addr:neighbourhood'] ?? tags['addr:quarter']),
  city: tidy(tags['addr:city']),
  postcode: tidy(tags['addr:postcode']),
});

/** Whether a way that ends where it began is an outline, and not a roundabout or an island's coast. */
export function isArea(tags) {
  if (tags.natural === 'coastline' || tags.area === 'no') return false;
  if (tags.area === 'yes' || tags.building || tags.waterway === 'riverbank' || tags.railway === 'station') return true;
  return !LINEAR.some((key) => tags[key]);
}

export const isUnderground = (tags) =>
  tags.location === 'underground' || tags.tunnel === 'yes' || (tags.layer < 0 && !tags.waterway && !tags.natural);

/** 2 for a country, about 8 for a town, and up to 11 for its parts. Undefined for what is no such border. */
export function borderLevelOf(tags) {
  const level = Number(tags.admin_level);
  return tags.boundary === 'administrative' && tags.name && level >= 2 && level <= 11 ? level : undefined;
}

export const isWantedRelation = ({ type }) => ['multipolygon', 'boundary', 'associatedStreet'].includes(type);
