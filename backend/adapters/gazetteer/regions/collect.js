// The first step of an import. Shapes are saved as they come; places and streets wait until the towns are known.
import { SPOT_RADIUS_M } from '@family/rules/location/spotSchemas';
import lodash from 'lodash';
import { boxOf, diagonalOf, middleOf, piecesOf, rulerAt, stretchesOf } from '../geometry.js';
import { isSettlement } from '../kinds.js';
import { areaKindOf, areaZoomOf, kindOf, lineKindOf, lineZoomOf, populationOf, REACH_M } from '../osm/classify.js';
import { osmIdOf } from '../osm/features.js';
import { addressOf, borderLevelOf, isUnderground, nameOf, otherNamesOf } from '../osm/tags.js';
import { zoomShelf } from './shapes.js';

// A fix taken at the gate may be this far out.
const RADIUS_MARGIN_M = 20;

function radiusAround(position, outline) {
  const ruler = rulerAt(position[1]);
  const farthestM = outline.reduce((most, corner) => Math.max(most, ruler.distance(position, corner)), 0);
  return lodash.clamp(lodash.ceil(farthestM + RADIUS_MARGIN_M, -1), SPOT_RADIUS_M.min, SPOT_RADIUS_M.max);
}

/** Gives the function that takes each feature of an extract. */
export function featureCollector({ saveShape, saveForLater, streetNames, streetsOfHouses }) {
  function saveArea(shelf, { layer, kind, name, size }, polygons) {
    for (const polygon of polygons)
      for (const lines of piecesOf(polygon)) saveShape(shelf, { layer, kind, name, size, lines });
  }

  function collectLines({ osmId, tags, lines }) {
    const kind = lineKindOf(tags);
    if (!kind) return;
    const [name, zoom] = [tags.highway && nameOf(tags), lineZoomOf(kind, tags)];
    const otherNames = name && otherNamesOf(tags);
    if (otherNames?.length > 0) streetNames.set(name, JSON.stringify(otherNames));
    const shelf = kind === 'coast' ? 'coasts' : zoom && zoomShelf(zoom);
    for (const line of lines) {
      if (name) saveForLater({ osmId, position: line[line.length >> 1], name, otherNames, road: { kind, zoom, line } });
      else if (shelf) for (const part of stretchesOf(line)) saveShape(shelf, { layer: 'lines', kind, lines: [part] });
    }
  }

  function drawArea({ tags, polygons }) {
    const kind = areaKindOf(tags);
    if (!kind || isUnderground(tags)) return;
    for (const polygon of polygons) {
      const zoom = areaZoomOf(kind, diagonalOf(boxOf(polygon[0])));
      saveArea(zoomShelf(zoom), { layer: 'areas', kind }, [polygon]);
    }
  }

  function collectPlace({ osmId, tags, polygons, position: given }) {
    const name = nameOf(tags);
    const kind = name && kindOf(tags);
    if (!kind && !tags['addr:housenumber']) return;
    const outline = polygons?.flatMap(([outer]) => outer);
    const box = outline && boxOf(outline);
    const position = given ?? middleOf(box);
    const { number, street, city, postcode } = addressOf(tags);
    const place = {
      osmId,
      position,
      number,
      street,
      city,
      postcode,
      kind,
      name,
      otherNames: kind && otherNamesOf(tags),
    };

    if (isSettlement(place)) {
      place.population = populationOf(tags);
      saveShape('settlements', { kind, name, size: REACH_M[tags.place], lines: [[position]] });
    } else if (kind && polygons) {
      place.radiusM = radiusAround(position, outline);
      // A street says more than "Block B" does.
      if (kind !== 'building' && !isUnderground(tags))
        saveArea('grounds', { kind, name, size: Math.round(diagonalOf(box)) }, polygons);
    }
    saveForLater(place);
  }

  /** In France above all, houses are tied to their street by a relation and not by a tag. */
  function collectHouses({ tags, members }) {
    const houses = nameOf(tags) ? members.filter(({ role }) => role !== 'street') : [];
    for (const { type, ref } of houses) streetsOfHouses.set(osmIdOf(type, ref), nameOf(tags));
  }

  return (feature) => {
    const { tags, lines, polygons, members } = feature;
    if (members) return collectHouses(feature);
    if (lines) return collectLines(feature);
    const level = borderLevelOf(tags);
    if (polygons && level) saveArea('borders', { name: nameOf(tags), size: level }, polygons);
    if (polygons) drawArea(feature);
    // A town's border may be tagged as the town, whose own point marks its middle better.
    if (!level) collectPlace(feature);
  };
}
