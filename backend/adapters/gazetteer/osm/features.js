import { statSync } from 'node:fs';
import path from 'node:path';
import { isOnGlobe } from '@family/rules/location/geo';
import { boxOf, closeRing, extendBox } from '../geometry.js';
import { ImportError } from '../ImportError.js';
import { assemblePolygons } from './multipolygons.js';
import { createNodeStore } from './nodeStore.js';
import { readPbf } from './pbf.js';
import { CUT_OFF, UNSORTED } from './refusals.js';
import { isArea, isWantedRelation } from './tags.js';
import { createWayStore } from './wayStore.js';
import { readXml } from './xml.js';

const READERS = { pbf: readPbf, xml: readXml };
const TYPES = ['node', 'way', 'relation'];
// An outline of more would not fit in memory. Only the largest countries and seas have one.
const MOST_POINTS_IN_A_RELATION = 1_000_000;
const MOST_LOOSE_NODES = 1000;

/** Nodes, ways and relations are numbered separately. This is one number for all three. */
export const osmIdOf = (type, id) => id * TYPES.length + TYPES.indexOf(type);

/** The runs of a way that lie within the extract. */
function unbrokenRuns(positions) {
  const runs = [[]];
  for (const position of positions) {
    if (position) runs.at(-1).push(position);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}

/**
 * Reads an extract once, and calls `onFeature({ osmId, tags, position | lines | polygons | members })` for whatever has
 * tags. Keeps its working files in `folder`. Gives the box around all that it read.
 */
export async function readFeatures({ source, format, folder, onFeature, onProgress }) {
  const nodes = createNodeStore(path.join(folder, 'nodes'));
  const ways = createWayStore(folder);
  const bounds = boxOf([]);
  const seen = { untaggedNodes: 0, ways: 0, wayWithoutNodes: false };

  function node({ id, lat, lon: lng, tags }) {
    if (seen.wayWithoutNodes) throw new ImportError(UNSORTED);
    if (!isOnGlobe({ lat, lng })) return;
    nodes.add(id, lng, lat);
    extendBox(bounds, lng, lat);
    if (tags) onFeature({ osmId: osmIdOf('node', id), tags, position: [lng, lat] });
    else seen.untaggedNodes += 1;
  }

  function way({ id, refs, tags }) {
    const positions = refs.map(nodes.positionOf);
    const known = positions.filter(Boolean);
    seen.ways += 1;
    seen.wayWithoutNodes ||= known.length === 0 && refs.length > 0;
    if (known.length < 2) return;
    // An outline that the edge cuts is closed straight across.
    const ring = refs[0] === refs.at(-1) && known.length > 2 && closeRing(known);
    ways.add(id, ring || known);
    if (!tags) return;
    const osmId = osmIdOf('way', id);
    if (ring && isArea(tags)) onFeature({ osmId, tags, polygons: [[ring]] });
    else onFeature({ osmId, tags, lines: unbrokenRuns(positions) });
  }

  function relation({ id, members, tags }) {
    if (!tags || !isWantedRelation(tags)) return;
    const osmId = osmIdOf('relation', id);
    if (tags.type === 'associatedStreet') return onFeature({ osmId, tags, members });
    const [outer, inner] = [[], []];
    let points = 0;
    for (const { type, ref, role } of members) {
      const line = type === 'way' && ways.lineOf(ref);
      if (!line) continue;
      if ((points += line.length) > MOST_POINTS_IN_A_RELATION) return;
      (role === 'inner' ? inner : outer).push(line);
    }
    const polygons = assemblePolygons(outer, inner);
    if (polygons.length > 0) onFeature({ osmId, tags, polygons });
    // What the edge has cut open cannot be drawn, but can still be found.
    else if (outer.length > 0) onFeature({ osmId, tags, position: outer[0][outer[0].length >> 1] });
  }

  try {
    const { size } = statSync(source);
    const handlers = { node, way, relation };
    for await (const { elements, bytesRead } of READERS[format](source, size)) {
      for (const element of elements) handlers[element.type](element);
      onProgress(bytesRead / size);
    }
    // Ways follow nodes, so this is a download that happened to stop between two blocks.
    if (seen.ways === 0 && seen.untaggedNodes > MOST_LOOSE_NODES) throw new ImportError(CUT_OFF);
    return bounds;
  } finally {
    nodes.close();
    ways.discard();
  }
}
