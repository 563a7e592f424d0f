import { open } from 'node:fs/promises';
import { ImportError } from '../ImportError.js';
import { CUT_OFF, HISTORY, WEB_PAGE, convertFirst } from './refusals.js';

async function beginningOf(file) {
  const handle = await open(file).catch((error) => {
    throw error.code === 'ENOENT' ? new ImportError('There is no such file.') : error;
  });
  try {
    if ((await handle.stat()).isDirectory()) throw new ImportError('It is a folder, not a file.');
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(2048));
    return buffer.toString('latin1', 0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** "pbf" or "xml" for an OpenStreetMap extract, whatever it is called, and null for what may be a GeoNames file. */
export async function extractFormatOf(file) {
  const beginning = await beginningOf(file);
  if (/\.osh\b/i.test(file.slice(-12))) throw new ImportError(HISTORY);
  if (beginning.slice(4, 32).includes('OSMHeader')) return 'pbf';
  if (/<osm(Change)?[\s>]/.test(beginning)) return 'xml';
  if (/<(!doctype html|html|head|body)\b/i.test(beginning)) throw new ImportError(WEB_PAGE);
  if (/\.(osm\.(bz2|gz|xz)|o5m)$/i.test(file)) throw new ImportError(convertFirst('It is packed in another format.'));
  if (!/\.(pbf|osm)$/i.test(file)) return null;
  throw new ImportError(beginning.length < 32 ? CUT_OFF : 'It is not an OpenStreetMap extract. Download it again.');
}
