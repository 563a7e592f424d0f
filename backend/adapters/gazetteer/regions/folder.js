// Each imported region is one file in one folder, so that adding, replacing or removing it is a single step on disk.
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import lodash from 'lodash';
import { overlap } from '../geometry.js';
import { openRegion } from './region.js';

const EXTENSION = '.db';

export const regionFile = (folder, name) => path.join(folder, name + EXTENSION);

export const regionNamesIn = (folder) =>
  (existsSync(folder) ? readdirSync(folder) : [])
    .filter((file) => file.endsWith(EXTENSION))
    .map((file) => path.basename(file, EXTENSION));

/** Every region that opens, newest first. The others go to `onUnreadable(name, error)`. */
export function openRegions(folder, onUnreadable) {
  const regions = regionNamesIn(folder).flatMap((name) => {
    try {
      return { name, ...openRegion(regionFile(folder, name)) };
    } catch (error) {
      onUnreadable(name, error);
      return [];
    }
  });
  return lodash.orderBy(regions, 'importedAt', 'desc');
}

export const closeRegions = (regions) => regions.forEach(({ db }) => db.close());

/** The regions in a folder as they are now: `current()` gives the same list until the folder changes. */
export function watchRegions(folder, log) {
  let [regions, changedAt] = [[], undefined];
  const warn = (name, err) => log?.warn({ err }, `the map region "${name}" cannot be read: import it again`);
  return {
    current() {
      const latest = folder && statSync(folder, { throwIfNoEntry: false })?.mtimeMs;
      if (latest === changedAt) return regions;
      closeRegions(regions);
      [regions, changedAt] = [openRegions(folder, warn), latest];
      return regions;
    },
    close: () => closeRegions(regions),
  };
}

export const shapesAcross = (regions) => (shelf, box) =>
  regions.filter(({ bounds }) => overlap(bounds, box)).flatMap((region) => region.shapesIn(shelf, box));
