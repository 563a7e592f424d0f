import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { WEB_BUILD } from './paths.js';

const NEEDED_OFFLINE = /^\/(index\.html|keep-offline\.js|(_expo|assets)\/.+\.\w+)$/;
const COMPRESSIBLE = /\.(js|css|ttf)$/;
// As large as all the rest, and never needed for the first screen.
const COASTLINES = /countries-/;

// The last quality takes twice as long for a fiftieth fewer bytes.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

// Browsers accept Brotli only over HTTPS and on localhost.
async function compress(file) {
  const content = readFileSync(file);
  writeFileSync(`${file}.gz`, await promisify(gzip)(content));
  if (!COASTLINES.test(file)) writeFileSync(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
}

/** Adds to Expo's export what the service worker needs, and the compressed files that the server prefers to send. */
export async function finishWebBuild(version) {
  const page = join(WEB_BUILD, 'index.html');
  const html = readFileSync(page, 'utf8');
  writeFileSync(page, html.replace('</body>', '<script src="/keep-offline.js" defer></script></body>'));

  const paths = readdirSync(WEB_BUILD, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name).slice(WEB_BUILD.length).replaceAll('\\', '/'))
    .filter((path) => NEEDED_OFFLINE.test(path));
  writeFileSync(join(WEB_BUILD, 'offline-files.js'), `self.offlineFiles = ${JSON.stringify({ version, paths })};\n`);

  await Promise.all(paths.filter((path) => COMPRESSIBLE.test(path)).map((path) => compress(join(WEB_BUILD, path))));
}
