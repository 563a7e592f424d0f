import { Readable } from 'node:stream';
import { createPacer } from '../services/pacer.js';

const CHARACTERS_PER_WRITE = 64 * 1024;

async function* asJson(name, parts) {
  const pace = createPacer();
  let [text, separator] = [`{"${name}":[`, ''];
  for (const part of parts) {
    if (part.length === 0) continue;
    text += separator + JSON.stringify(part).slice(1, -1);
    separator = ',';
    await pace();
    if (text.length < CHARACTERS_PER_WRITE) continue;
    yield text;
    text = '';
  }
  yield `${text}]}`;
}

/** Replies `{ [name]: list }` from the list's `parts`. Writing megabytes at once would hold up every other request. */
export const sendLongList = (reply, name, parts) =>
  reply.type('application/json; charset=utf-8').send(Readable.from(asJson(name, parts), { objectMode: false }));
