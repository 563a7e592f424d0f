// The format is described at https://wiki.openstreetmap.org/wiki/PBF_Format. The parser's own stream throws where no
// caller can catch it, and cannot tell a cut-off file from a damaged one, so its blocks are taken apart here.
import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { ImportError } from '../ImportError.js';
import { CUT_OFF, DAMAGED, HISTORY, convertFirst } from './refusals.js';

const LARGEST_BLOCK = 32 * 2 ** 20;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

function readBlobHeader(field, header, pbf) {
  if (field === 1) header.type = pbf.readString();
  if (field === 3) header.size = pbf.readVarint();
}

function readBlob(field, blob, pbf) {
  if (field === 1) blob.plain = pbf.readBytes();
  if (field === 3) blob.deflated = pbf.readBytes();
}

function unpack(bytes) {
  const { plain, deflated } = new PbfReader(bytes).readFields(readBlob, {});
  if (!plain && !deflated) throw new ImportError(convertFirst('Its blocks are not compressed with zlib.'));
  return plain ?? inflateSync(deflated, { maxOutputLength: LARGEST_BLOCK, chunkSize: 2 ** 18 });
}

function checkRequiredFeature(field, _, pbf) {
  const feature = field === 4 && pbf.readString();
  if (feature === 'HistoricalInformation') throw new ImportError(HISTORY);
  if (feature && !KNOWN_FEATURES.includes(feature)) throw new ImportError(convertFirst(`It needs "${feature}".`));
}

function elementsOf(type, bytes) {
  if (type === 'OSMData') return parse(unpack(bytes), { node: true, way: true, relation: true });
  if (type === 'OSMHeader') new PbfReader(unpack(bytes)).readFields(checkRequiredFeature, {});
  return [];
}

function decoding(decode) {
  try {
    return decode();
  } catch (cause) {
    throw cause instanceof ImportError ? cause : new ImportError(DAMAGED, { cause });
  }
}

/** Reads a `.osm.pbf` file as batches of `{ elements, bytesRead }`. */
export async function* readPbf(file, size) {
  const handle = await open(file);
  let bytesRead = 0;
  async function take(length) {
    if (!(length > 0 && length <= LARGEST_BLOCK)) throw new ImportError(DAMAGED);
    if (bytesRead + length > size) throw new ImportError(CUT_OFF);
    const { buffer } = await handle.read(Buffer.alloc(length), 0, length, bytesRead);
    bytesRead += length;
    return buffer;
  }

  try {
    while (bytesRead < size) {
      const headerBytes = await take((await take(4)).readUInt32BE());
      const header = decoding(() => new PbfReader(headerBytes).readFields(readBlobHeader, {}));
      const blob = await take(header.size);
      yield { elements: decoding(() => elementsOf(header.type, blob)), bytesRead };
    }
  } finally {
    await handle.close();
  }
}
