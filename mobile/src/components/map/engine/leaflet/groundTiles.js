import L from 'leaflet';
import { outlinesAt } from './outlines';

const TILE_SIZE = 256;
const SHARPNESS = Math.min(Math.ceil(window.devicePixelRatio), 2);
const RULING = { fine: 32, bold: 128, cross: 4 };
// The outlines are off by up to a kilometre. Any closer than this they would put a seaside home in the sea.
const LAST_ZOOM_WITH_COASTS = 11;

/** Adds the paths that touch a tile, skipping steps too small to see and runs that lie off one side of it. */
function trace(pen, paths, tile) {
  const tiles = 2 ** tile.z;
  const top = tile.y / tiles;
  const sidesOf = (x, y) => (x < -2) | ((x > TILE_SIZE + 2) << 1) | ((y < -2) << 2) | ((y > TILE_SIZE + 2) << 3);
  pen.beginPath();
  for (const left of [-1, 0, 1].map((world) => tile.x / tiles + world)) {
    for (const { points, ...box } of paths) {
      if (box.right < left || box.left > left + 1 / tiles || box.bottom < top || box.top > top + 1 / tiles) continue;
      const at = (index) => [(points[index] - left) * tiles * TILE_SIZE, (points[index + 1] - top) * tiles * TILE_SIZE];
      let last = at(0);
      pen.moveTo(...last);
      for (let index = 2; index < points.length; index += 2) {
        const [x, y] = at(index);
        const isEnd = index + 2 === points.length;
        const isTiny = Math.abs(x - last[0]) + Math.abs(y - last[1]) < 0.7;
        if (!isEnd && (isTiny || sidesOf(...last) & sidesOf(x, y) & sidesOf(...at(index + 2)))) continue;
        pen.lineTo(x, y);
        last = [x, y];
      }
    }
  }
}

function drawOutlines(pen, tile, { coasts, frontiers }, colors) {
  trace(pen, coasts, tile);
  Object.assign(pen, { strokeStyle: colors.coast, lineWidth: 1.2, lineJoin: 'round' }).stroke();
  // The sea goes round the land and under the grid, and the land is the page behind the tile.
  pen.rect(-8, -8, TILE_SIZE + 16, TILE_SIZE + 16);
  Object.assign(pen, { fillStyle: colors.sea, globalCompositeOperation: 'destination-over' }).fill('evenodd');
  trace(pen, frontiers, tile);
  Object.assign(pen, {
    strokeStyle: colors.frontier,
    lineWidth: 0.8,
    globalCompositeOperation: 'source-over',
  }).stroke();
}

function drawGrid(pen, colors, isCloseUp) {
  pen.fillStyle = colors.grid;
  for (let along = RULING.fine / 2; along < TILE_SIZE; along += RULING.fine) {
    const isBold = along % RULING.bold === RULING.fine / 2;
    if (!isBold && !isCloseUp) continue;
    pen.globalAlpha = isBold && isCloseUp ? 0.11 : 0.045;
    pen.fillRect(along, 0, 1, TILE_SIZE);
    pen.fillRect(0, along, TILE_SIZE, 1);
  }
  pen.globalAlpha = isCloseUp ? 0.35 : 0;
  for (let x = RULING.fine / 2; x < TILE_SIZE; x += RULING.bold) {
    for (let y = RULING.fine / 2; y < TILE_SIZE; y += RULING.bold) {
      pen.fillRect(x - RULING.cross, y, 2 * RULING.cross + 1, 1);
      pen.fillRect(x, y - RULING.cross, 1, 2 * RULING.cross + 1);
    }
  }
  pen.globalAlpha = 1;
}

/** The map's own tiles: coasts and borders from afar, and close up a surveyor's grid in place of streets. */
export function groundTiles(colors) {
  const Ground = L.GridLayer.extend({
    createTile(tile, done) {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: TILE_SIZE * SHARPNESS,
        height: TILE_SIZE * SHARPNESS,
      });
      const pen = canvas.getContext('2d');
      pen.scale(SHARPNESS, SHARPNESS);
      const isCloseUp = tile.z > LAST_ZOOM_WITH_COASTS;
      drawGrid(pen, colors, isCloseUp);
      Promise.resolve(isCloseUp ? null : outlinesAt(tile.z))
        .then((outlines) => outlines && drawOutlines(pen, tile, outlines, colors))
        // With no network the grid is still a usable map.
        .catch((error) => console.warn('The coastlines could not be loaded.', error))
        .then(() => done(null, canvas));
      return canvas;
    },
  });
  return new Ground({ updateWhenZooming: false, updateWhenIdle: false });
}
