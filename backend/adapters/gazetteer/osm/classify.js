import lodash from 'lodash';
import { KINDS } from '../kinds.js';
import { FIRST_ZOOM, LAST_ZOOM } from '@family/rules/places/tiles';
import { isUnderground, tagLookup } from './tags.js';

const taggedKindOf = tagLookup(lodash.pickBy(lodash.mapValues(KINDS, 'tags')));

/** One of `KINDS`, or undefined for what nobody would look for. */
export function kindOf(tags) {
  const kind = taggedKindOf(tags);
  if (kind === 'sports' && tags.sport === 'swimming') return 'pool';
  // Signposts and notice boards carry the names of what they point to.
  return tags.tourism === 'information' ? undefined : kind;
}

export const lineKindOf = tagLookup({
  motorway: 'highway=motorway,trunk',
  major: 'highway=primary,secondary',
  middle: 'highway=tertiary,motorway_link,trunk_link,primary_link,secondary_link,tertiary_link',
  minor: 'highway=residential,unclassified,living_street,pedestrian,road',
  service: 'highway=service,track,busway',
  path: 'highway=footway,path,cycleway,steps,bridleway',
  rail: 'railway=rail,light_rail,subway,narrow_gauge',
  river: 'waterway=river,canal',
  stream: 'waterway=stream',
  coast: 'natural=coastline',
});

const LINE_ZOOMS = { motorway: 11, major: 11, river: 11, rail: 13, middle: 13, minor: 13, stream: 14, service: 15 };

/** The first zoom whose tiles show a line, or null if none does. */
export function lineZoomOf(kind, tags) {
  if (kind === 'coast' || (tags.tunnel && isUnderground(tags))) return null;
  // Pavements, crossings and sidings would double every street and railway.
  if (tags.footway || (kind === 'rail' && tags.service)) return LAST_ZOOM;
  return tags.highway === 'secondary' ? 12 : (LINE_ZOOMS[kind] ?? 15);
}

export const areaKindOf = tagLookup({
  building: 'building=*',
  water: 'natural=water waterway=riverbank landuse=reservoir,basin leisure=swimming_pool',
  green:
    'leisure=park,garden,pitch,playground,golf_course,common natural=wood,scrub,heath,grassland ' +
    'landuse=grass,forest,meadow,cemetery,allotments,recreation_ground,village_green',
  campus: 'amenity=school,kindergarten,college,university,hospital',
  paved: 'highway=pedestrian place=square man_made=pier',
});

// At the first zoom an area shows from this size across, and each zoom after it halves that.
const SMALLEST_AREA_M = 600;

export function areaZoomOf(kind, acrossM) {
  const zoom = lodash.clamp(FIRST_ZOOM + Math.ceil(Math.log2(SMALLEST_AREA_M / acrossM)), FIRST_ZOOM, 15);
  return kind === 'building' ? Math.max(zoom, 14) : zoom;
}

/** How far from its middle a settlement's name is still the natural one to use. */
export const REACH_M = {
  city: 10_000,
  town: 4000,
  village: 1500,
  borough: 2500,
  suburb: 1500,
  quarter: 800,
  neighbourhood: 500,
  hamlet: 500,
};

const USUAL_POPULATION = { city: 100_000, town: 10_000, village: 1000 };

export const populationOf = (tags) => parseInt(tags.population) || (USUAL_POPULATION[tags.place] ?? 0);
