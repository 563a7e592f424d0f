import { offsetBy } from '@family/rules/location/geo';
import lodash from 'lodash';
import { dataBlocks, headerBlock } from './writePbf.js';

const xmlAttributes = (values) =>
  Object.entries(values)
    .map(([name, value]) => ` ${name}="${lodash.escape(value)}"`)
    .join('');

function xmlOf({ type, tags = {}, refs = [], members = [], ...attributes }) {
  const children = [
    ...refs.map((ref) => `<nd ref="${ref}"/>`),
    ...members.map((member) => `<member${xmlAttributes(member)}/>`),
    ...Object.entries(tags).map(([k, v]) => `<tag${xmlAttributes({ k, v })}/>`),
  ];
  return `<${type}${xmlAttributes(attributes)}>${children.join('')}</${type}>\n`;
}

export const rectangle = ([west, south], [east, north]) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];

/** An OpenStreetMap extract that is drawn in code. A place in it is `[metres east, metres north]` of `origin`. */
export class Extract {
  elements = { node: [], way: [], relation: [] };
  #lastId;

  constructor(origin, { firstId = 1 } = {}) {
    this.origin = origin;
    this.#lastId = firstId - 1;
  }

  at = ([east, north]) => offsetBy(offsetBy(this.origin, north, 0), east, 90);

  #add(type, fields) {
    this.elements[type].push({ type, id: (this.#lastId += 1), ...fields });
    return this.#lastId;
  }

  node(place, tags) {
    const { lat, lng } = this.at(place);
    return this.#add('node', { lat, lon: lng, tags });
  }

  /** A number among the places is a node's id, which need not exist. */
  #refsOf = (places) => places.map((place) => (typeof place === 'number' ? place : this.node(place)));

  line = (places, tags) => this.#add('way', { refs: this.#refsOf(places), tags });

  outline(places, tags) {
    const refs = this.#refsOf(places);
    return this.line([...refs, refs[0]], tags);
  }

  /** `ways` are lists of ids by their role. */
  relation(ways, tags) {
    const members = Object.entries(ways).flatMap(([role, ids]) => ids.map((ref) => ({ type: 'way', ref, role })));
    return this.#add('relation', { members, tags });
  }

  toPbf = (...features) =>
    Buffer.concat([headerBlock(...features), ...Object.values(this.elements).flatMap(dataBlocks)]);

  toXml = () =>
    `<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n${Object.values(this.elements).flat().map(xmlOf).join('')}</osm>\n`;
}
