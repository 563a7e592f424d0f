import { once } from 'node:events';
import { request } from 'node:http';
import { posix } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { nativeCalls, phonePart } from '../hardware';

const [DOCUMENTS, CACHE] = ['file:///app/documents', 'file:///app/cache'];
const BOUNDARY = 'native-boundary';

// `files` maps a URI to its bytes.
const disk = phonePart('files', () => ({ files: new Map(), folders: new Set([DOCUMENTS, CACHE]), isFull: false }));
const native = nativeCalls();
const { run } = globalThis.bench;

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Item {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    if (!this.uri.startsWith('file:///')) throw new Error('URI is not absolute');
  }

  get name() {
    return posix.basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }

  delete() {
    if (!this.exists) throw new Error(`Unable to delete: path '${this.uri}' does not exist`);
    if (run.isKilled) return;
    const isInside = (uri) => `${uri}/`.startsWith(`${this.uri}/`);
    for (const items of [disk.files, disk.folders])
      [...items.keys()].filter(isInside).forEach((it) => items.delete(it));
  }
}

export class Directory extends Item {
  get exists() {
    return disk.folders.has(this.uri);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists || !(intermediates || this.parentDirectory.exists)) throw new Error('Unable to create directory');
    this.parentDirectory.create({ intermediates, idempotent: true });
    disk.folders.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error('A folder with the same name does not exist');
    const inside = (items) => [...items.keys()].filter((uri) => parentOf(uri) === this.uri);
    return [
      ...inside(disk.folders).map((uri) => new Directory(uri)),
      ...inside(disk.files).map((uri) => new File(uri)),
    ];
  }
}

export class File extends Item {
  get exists() {
    return disk.files.has(this.uri);
  }

  bytesSync() {
    if (!this.exists) throw new Error(`The file ${this.uri} does not exist`);
    return disk.files.get(this.uri);
  }

  write(content) {
    if (!this.parentDirectory.exists) throw new Error('No such file or directory');
    if (disk.isFull) throw new Error('No space left on device');
    if (!run.isKilled) disk.files.set(this.uri, Buffer.from(content));
  }

  text = native(() => this.bytesSync().toString());

  copy = native((destination) => {
    if (destination.exists) throw new Error('Destination already exists');
    destination.write(this.bytesSync());
  });

  // Resolves with any status. The field's name defaults to the file's, and iOS may capitalise the reply's headers.
  upload = native(async (url, { uploadType, fieldName = this.name, mimeType, headers, signal, onProgress }) => {
    const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${fieldName}"; filename="${this.name}"\r\n`;
    const form = [`${head}Content-Type: ${mimeType}\r\n\r\n`, this.bytesSync(), `\r\n--${BOUNDARY}--\r\n`];
    const isForm = uploadType === UploadType.MULTIPART;
    const body = isForm ? Buffer.concat(form.map((part) => Buffer.from(part))) : this.bytesSync();
    const type = isForm && { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` };

    const sending = request(url, { method: 'POST', headers: { ...headers, ...type }, signal });
    onProgress?.({ bytesSent: body.length >> 1, totalBytes: body.length });
    const [reply] = await once(sending.end(body), 'response');
    onProgress?.({ bytesSent: body.length, totalBytes: body.length });
    const replyHeaders = Object.entries(reply.headers).map(([name, value]) => [name.toUpperCase(), value]);
    return { status: reply.statusCode, headers: Object.fromEntries(replyHeaders), body: String(await buffer(reply)) };
  });
}

export const Paths = { document: new Directory(DOCUMENTS), cache: new Directory(CACHE) };
