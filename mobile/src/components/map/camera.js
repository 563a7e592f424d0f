import { offsetBy } from '@family/rules/location/geo';
import clamp from 'lodash/clamp';

const RADIANS = Math.PI / 180;
const MAX_LATITUDE = 85;
// Room around the outermost places for their pins, which stand above them.
const MARGIN = { side: 76, top: 108, bottom: 56 };
const INHABITED_WORLD = { lat: 25, lng: 10 };

export const ZOOM = { min: 0, max: 18, step: 0.25 };

/** Both map engines draw the world as a Web Mercator square this many points wide. */
export const worldSize = (zoom) => 256 * 2 ** zoom;

/** Where a place lies on that square, from 0 to 1. */
export function project({ lat, lng }) {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

const unproject = ({ x, y }) => ({
  lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lng: (x - 0.5) * 360,
});

/** The camera that looks at what is `points` further down the screen. */
export function panDown(camera, points) {
  const { x, y } = project(camera);
  return { ...unproject({ x, y: y + points / worldSize(camera.zoom) }), zoom: camera.zoom };
}

const edgesOf = (place) =>
  place.radiusM ? [0, 90, 180, 270].map((way) => offsetBy(place, place.radiusM, way)) : place;

function boxAround(places) {
  const box = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { x, y } of places.flatMap(edgesOf).map(project)) {
    [box.left, box.right] = [Math.min(box.left, x), Math.max(box.right, x)];
    [box.top, box.bottom] = [Math.min(box.top, y), Math.max(box.bottom, y)];
  }
  return box;
}

/** The part of the map that nothing covers, as distances from its middle. */
function clearPart({ width, height, inset }, share = 1) {
  const free = height - inset.top - inset.bottom;
  const side = share * Math.min(MARGIN.side, width / 5);
  return {
    left: side - width / 2,
    right: width / 2 - side,
    top: inset.top + share * Math.min(MARGIN.top, free / 3.5) - height / 2,
    bottom: height / 2 - inset.bottom - share * Math.min(MARGIN.bottom, free / 8),
  };
}

/** The `{lat, lng, zoom}` that shows all the places, with any `radiusM` of theirs, in a `{width, height, inset}` frame. */
export function cameraFor(places, frame, maxZoom) {
  if (places.length === 0)
    return { ...INHABITED_WORLD, zoom: Math.max(1, Math.ceil(Math.log2(frame.height / worldSize(0)))) };
  const [box, room] = [boxAround(places), clearPart(frame)];
  const fitting = Math.min(
    (room.right - room.left) / (box.right - box.left),
    Math.max(1, room.bottom - room.top) / (box.bottom - box.top),
  );
  const zoom = clamp(Math.floor(Math.log2(fitting / worldSize(0)) / ZOOM.step) * ZOOM.step, ZOOM.min, maxZoom);
  const middle = unproject({ x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 });
  return panDown({ ...middle, zoom }, -(room.top + room.bottom) / 2);
}

/** Whether a camera still shows the places. They may use half of the margin, so that each small step does not move it. */
export function shows(camera, places, frame) {
  const [box, room, middle, size] = [boxAround(places), clearPart(frame, 0.5), project(camera), worldSize(camera.zoom)];
  return (
    (box.left - middle.x) * size >= room.left &&
    (box.right - middle.x) * size <= room.right &&
    (box.top - middle.y) * size >= room.top &&
    (box.bottom - middle.y) * size <= room.bottom
  );
}

/** What a camera sees: its `zoom` and its `bounds`. */
export function viewThrough(camera, { width, height }) {
  const [{ x, y }, size] = [project(camera), worldSize(camera.zoom)];
  const northWest = unproject({ x: x - width / 2 / size, y: y - height / 2 / size });
  const southEast = unproject({ x: x + width / 2 / size, y: y + height / 2 / size });
  const bounds = { north: northWest.lat, west: northWest.lng, south: southEast.lat, east: southEast.lng };
  return { zoom: camera.zoom, bounds };
}

export const isWithin = ({ south, west, north, east }, { lat, lng }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;
