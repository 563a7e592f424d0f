// npm runs this after an install in a clone, and also before it packs a clone that it is installing from a git URL.
// Only the second needs the browser version now: in a clone, `npm start` builds it when it is first wanted.
import { isAbsolute, relative } from 'node:path';
import { ensureWebBuild } from './lib/expo.js';
import { ROOT } from './lib/paths.js';
import { main } from './lib/run.js';

const wayToCaller = relative(ROOT, process.env.INIT_CWD ?? ROOT);
if (wayToCaller.startsWith('..') || isAbsolute(wayToCaller)) await main(ensureWebBuild);
