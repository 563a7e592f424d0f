import pLimit from 'p-limit';
import { unavailable } from './errors.js';

/** Returns a function that runs work `atOnce` at a time. Past `waiting` it refuses with 503, so no queue grows. */
export function limitBacklog({ atOnce, waiting }) {
  const limit = pLimit(atOnce);
  return (work) =>
    limit.activeCount + limit.pendingCount < atOnce + waiting ? limit(work) : Promise.reject(unavailable());
}
