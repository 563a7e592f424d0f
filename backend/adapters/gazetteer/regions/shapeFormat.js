// Shapes as bytes, one after another. Each starts with its length and its box, so that a reader can skip it.
import { PbfReader } from 'pbf';
import { overlap, UNITS_PER_DEGREE } from '../geometry.js';

const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);

export function writeLine(line, pbf) {
  pbf.writeVarint(line.length);
  let [lastX, lastY] = [0, 0];
  for (const position of line) {
    const [x, y] = [toUnits(position[0]), toUnits(position[1])];
    pbf.writeSVarint(x - lastX);
    pbf.writeSVarint(y - lastY);
    lastX = x;
    lastY = y;
  }
}

export function readLine(pbf) {
  const line = new Array(pbf.readVarint());
  for (let index = 0, x = 0, y = 0; index < line.length; index++) {
    x += pbf.readSVarint();
    y += pbf.readSVarint();
    line[index] = [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE];
  }
  return line;
}

export function writeShape({ layer = '', kind = '', name = '', size = 0, lines }, box, writer) {
  writer.writeRawMessage((_, pbf) => {
    for (const degrees of box) pbf.writeSFixed32(toUnits(degrees));
    pbf.writeString(layer);
    pbf.writeString(kind);
    pbf.writeString(name);
    pbf.writeVarint(size);
    for (const line of lines) writeLine(line, pbf);
  });
}

/** The shapes in `bytes` whose boxes touch `box`. */
export function readShapes(bytes, box) {
  const [pbf, wanted, shapes] = [new PbfReader(bytes), box.map(toUnits), []];
  while (pbf.pos < bytes.length) {
    const end = pbf.readVarint() + pbf.pos;
    if (overlap(wanted, [pbf.readSFixed32(), pbf.readSFixed32(), pbf.readSFixed32(), pbf.readSFixed32()])) {
      const [layer, kind, name, size] = [pbf.readString(), pbf.readString(), pbf.readString(), pbf.readVarint()];
      const lines = [];
      while (pbf.pos < end) lines.push(readLine(pbf));
      shapes.push({ layer, kind, name, size, lines });
    }
    pbf.pos = end;
  }
  return shapes;
}
