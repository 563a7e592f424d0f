import { sweepMedia } from '../media/sweep.js';
import { checkLateArrivals } from './lateCheck.js';

export const jobs = [
  { name: 'late arrivals', pattern: '*/15 * * * * *', run: checkLateArrivals },
  { name: 'media sweep', pattern: '30 3 * * *', run: sweepMedia },
];
