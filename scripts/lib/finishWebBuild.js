import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { WEB_BUILD } from './paths.js';

const NEEDED_OFFLINE = /^\/(index\.html|keep-offline\.js|(_expo|assets)\/.+\.\w+)$/;
const COMPRESSIBLE = /\.(js|css|ttf)$/;

/** Adds to Expo's export what the service worker needs, and the compressed files that the server prefers to send. */
export function finishWebBuild(version) {
  const page = join(WEB_BUILD, 'index.html');
  const html = readFileSync(page, 'utf8');
  writeFileSync(page, html.replace('</body>', '<script src="/keep-offline.js" defer></script></body>'));

  const paths = readdirSync(WEB_BUILD, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name).slice(WEB_BUILD.length).replaceAll('\\', '/'))
    .filter((path) => NEEDED_OFFLINE.test(path));
  writeFileSync(join(WEB_BUILD, 'offline-files.js'), `self.offlineFiles = ${JSON.stringify({ version, paths })};\n`);

  for (const file of paths.filter((path) => COMPRESSIBLE.test(path)).map((path) => join(WEB_BUILD, path))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}
