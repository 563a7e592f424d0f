// Writes extracts as their publishers do: https://wiki.openstreetmap.org/wiki/PBF_Format
import { deflateSync } from 'node:zlib';
import lodash from 'lodash';
import { PbfWriter } from 'pbf';

const BLOCK_ELEMENTS = 8000;
const MEMBER_TYPES = ['node', 'way', 'relation'];

function bytesOf(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const deltas = (numbers) => numbers.map((number, index) => number - (numbers[index - 1] ?? 0));

function fileBlock(type, content) {
  const blob = bytesOf((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = bytesOf((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

export const headerBlock = (...moreFeatures) =>
  fileBlock(
    'OSMHeader',
    bytesOf((pbf) =>
      ['OsmSchema-V0.6', 'DenseNodes', ...moreFeatures].forEach((name) => pbf.writeStringField(4, name)),
    ),
  );

function writeNodes({ nodes, indexOf }, pbf) {
  pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
  pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
  pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
  pbf.writePackedVarint(
    10,
    nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(indexOf), 0]),
  );
}

function writeWayOrRelation({ element: { id, tags = {}, refs, members }, indexOf }, pbf) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
  pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
  if (refs) return pbf.writePackedSVarint(8, deltas(refs));
  pbf.writePackedVarint(
    8,
    members.map(({ role }) => indexOf(role)),
  );
  pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
  pbf.writePackedVarint(
    10,
    members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
  );
}

function dataBlock(elements) {
  // The first string is never used: 0 ends a node's tags.
  const strings = [''];
  const indexOf = lodash.memoize((text) => strings.push(String(text)) - 1);
  const group = bytesOf((pbf) => {
    if (elements[0].type === 'node') return pbf.writeMessage(2, writeNodes, { nodes: elements, indexOf });
    for (const element of elements) pbf.writeMessage(element.refs ? 3 : 4, writeWayOrRelation, { element, indexOf });
  });
  const table = bytesOf((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  return fileBlock(
    'OSMData',
    bytesOf((pbf) => [table, group].forEach((part, index) => pbf.writeBytesField(index + 1, part))),
  );
}

/** Blocks for elements of one type, in the shapes that the parser gives. */
export const dataBlocks = (elements) => lodash.chunk(elements, BLOCK_ELEMENTS).map(dataBlock);
