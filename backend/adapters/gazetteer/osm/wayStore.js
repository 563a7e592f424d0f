import { PbfReader, PbfWriter } from 'pbf';
import { scratchMap } from '../regions/scratch.js';
import { readLine, writeLine } from '../regions/shapeFormat.js';

/** Every way's line by its id, since the relations that are made of them come last in an extract. */
export function createWayStore(folder) {
  const { set, get, discard } = scratchMap(folder, 'ways');
  const reused = new Uint8Array(2 ** 15);
  return {
    add(id, line) {
      const pbf = new PbfWriter(reused);
      writeLine(line, pbf);
      set(id, pbf.finish());
    },
    lineOf(id) {
      const bytes = get(id);
      return bytes && readLine(new PbfReader(bytes));
    },
    discard,
  };
}
