import { workerData } from 'node:worker_threads';
import { gzipSync } from 'node:zlib';
import { answerCalls } from '../../../thread.js';
import { watchRegions } from '../regions/folder.js';
import { drawTile } from './drawTile.js';

const regions = watchRegions(workerData.regionsFolder);

answerCalls(
  (address) => gzipSync(drawTile(regions.current(), address), { level: 4 }).toString('base64'),
  regions.close,
);
