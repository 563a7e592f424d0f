import pLimit from 'p-limit';
import { LruMap } from 'toad-cache';
import { createThread } from '../../../thread.js';
import { overlap } from '../geometry.js';
import { tileBox } from './tileBox.js';

const CACHED_TILES = 200;

/** Tiles are drawn on a thread of their own, so that a moving map holds up no alert. */
export function createTileSource(regionsFolder, log) {
  const oneAtATime = pLimit(1);
  const caches = new WeakMap();
  const thread = createThread(new URL('worker.js', import.meta.url), { regionsFolder }, log);
  const draw = async (address) => Buffer.from(await thread.call(address), 'base64');

  return {
    async read(regions, { z, x, y }) {
      if (!regions.some(({ bounds }) => overlap(bounds, tileBox({ z, x, y })))) return null;
      if (!caches.has(regions)) caches.set(regions, new LruMap(CACHED_TILES));
      const [cache, key] = [caches.get(regions), `${z}/${x}/${y}`];
      const tile = cache.get(key) ?? (await oneAtATime(draw, { z, x, y }));
      cache.set(key, tile);
      return tile;
    },
    close: () => oneAtATime(thread.close),
  };
}
