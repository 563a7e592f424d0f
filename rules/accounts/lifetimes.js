import { isFromTheFuture } from '../stamps.js';

/** Whether something that is made to last `lifeMs` still does. One that a fast clock made would last too long, so it does not. */
export const isUnexpired = (expiresAt, lifeMs, now) => expiresAt > now && !isFromTheFuture(expiresAt - lifeMs, now);
