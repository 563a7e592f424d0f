// A browser streams its recording: the file states no duration and leaves its clusters' sizes open, which
// music-metadata cannot read. Each block does carry its time, so this walks them.

const SIGNATURE = Buffer.from([0x1a, 0x45, 0xdf, 0xa3]);
const ID = {
  segment: 0x18538067,
  info: 0x1549a966,
  timestampScale: 0x2ad7b1,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  trackType: 0x83,
  cluster: 0x1f43b675,
  clusterTimestamp: 0xe7,
  blockGroup: 0xa0,
  block: 0xa1,
  simpleBlock: 0xa3,
};
const CONTAINERS = new Set([ID.segment, ID.info, ID.tracks, ID.trackEntry, ID.cluster, ID.blockGroup]);
const AUDIO_TRACK = 2;
// Four times what a minute of the shortest Opus frames needs. It bounds the time that a junk file can take.
const MOST_ELEMENTS = 100_000;
const NANOSECONDS_PER_SECOND = 1e9;

const toNumber = (bytes, start = 0) => bytes.reduce((value, byte) => value * 256 + byte, start);

// The leading zeros of a variable-length number's first byte count the bytes that follow it.
const widthAt = (bytes, offset) => Math.clz32(bytes[offset] ?? 0) - 23;

/** Steps into containers instead of over them, so their sizes are never needed. */
function* leafElements(bytes) {
  for (let offset = 0, count = 0; offset < bytes.length && count < MOST_ELEMENTS; count += 1) {
    const sizeAt = offset + widthAt(bytes, offset);
    const sizeWidth = widthAt(bytes, sizeAt);
    const id = toNumber(bytes.subarray(offset, sizeAt));
    offset = sizeAt + sizeWidth;
    if (CONTAINERS.has(id)) continue;
    const size = toNumber(bytes.subarray(sizeAt + 1, offset), bytes[sizeAt] & (0xff >> sizeWidth));
    yield { id, body: bytes.subarray(offset, offset + size) };
    offset += size;
  }
}

export const isWebm = (bytes) => SIGNATURE.equals(bytes.subarray(0, SIGNATURE.length));

/** Gives the time of the last block in seconds, or undefined unless the file holds sound and nothing else. */
export function measureWebmAudio(bytes) {
  const trackTypes = new Set();
  let nanosecondsPerTick = 1_000_000;
  let clusterTick = 0;
  let lastTick = -1;
  for (const { id, body } of leafElements(bytes)) {
    if (id === ID.trackType) trackTypes.add(toNumber(body));
    if (id === ID.timestampScale) nanosecondsPerTick = toNumber(body);
    if (id === ID.clusterTimestamp) clusterTick = toNumber(body);
    // A block starts with its track's number, and then its time from the start of the cluster.
    if ((id === ID.simpleBlock || id === ID.block) && body.length >= widthAt(body, 0) + 2) {
      lastTick = Math.max(lastTick, clusterTick + body.readInt16BE(widthAt(body, 0)));
    }
  }
  const isSound = trackTypes.size === 1 && trackTypes.has(AUDIO_TRACK) && lastTick >= 0;
  return isSound ? (lastTick * nanosecondsPerTick) / NANOSECONDS_PER_SECOND : undefined;
}
