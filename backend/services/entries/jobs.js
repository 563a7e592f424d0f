import { sweepMedia } from '../media/sweep.js';

export const jobs = [{ name: 'media sweep', pattern: '30 3 * * *', run: sweepMedia }];
