import { createReadStream } from 'node:fs';
import { SaxesParser } from 'saxes';
import { ImportError } from '../ImportError.js';
import { CHANGES, CUT_OFF, HISTORY } from './refusals.js';

const ELEMENTS = ['node', 'way', 'relation'];

/** Reads `.osm` XML as batches of `{ elements, bytesRead }`, in the shapes that the PBF parser gives. */
export async function* readXml(file) {
  const parser = new SaxesParser();
  const finished = [];
  let element;
  let isAtEnd = false;

  function begin(type, { id, lat, lon, visible, action }) {
    if (visible === 'false' || (element?.type === type && element.id === Number(id))) throw new ImportError(HISTORY);
    element = { type, id: Number(id), lat: Number(lat), lon: Number(lon), refs: [], members: [], action };
  }

  parser.on('opentag', ({ name, attributes }) => {
    if (name === 'osmChange') throw new ImportError(CHANGES);
    if (ELEMENTS.includes(name)) begin(name, attributes);
    else if (name === 'tag' && element) (element.tags ??= {})[attributes.k] = attributes.v;
    else if (name === 'nd') element?.refs.push(Number(attributes.ref));
    else if (name === 'member') element?.members.push({ ...attributes, ref: Number(attributes.ref) });
  });
  // An editor's file keeps what its user has deleted.
  parser.on('closetag', ({ name }) => ELEMENTS.includes(name) && element.action !== 'delete' && finished.push(element));
  parser.on('error', ({ message }) => {
    throw new ImportError(isAtEnd ? CUT_OFF : `Its XML is damaged, at line and column ${message}`);
  });

  const stream = createReadStream(file, 'utf8');
  for await (const chunk of stream) {
    parser.write(chunk);
    yield { elements: finished.splice(0), bytesRead: stream.bytesRead };
  }
  isAtEnd = true;
  parser.close();
}
