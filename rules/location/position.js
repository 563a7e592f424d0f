import { HOUR, MINUTE } from '../time/durations.js';
import { metresBetween } from './geo.js';

export const STALE_AFTER_MS = 30 * MINUTE;
/** Any longer without a point is a gap in the record, even for a phone that lay still. */
export const UNHEARD_AFTER_MS = HOUR;
export const USABLE_ACCURACY_M = 500;
export const PLACE_RADIUS_M = 200;

/** How far a point may be off. Unknown accuracy (null) is worse than any known one. */
export const errorOf = ({ accuracyM }) => accuracyM ?? Infinity;

/** Only usable points make spot events. */
export const isUsable = (point) => errorOf(point) <= USABLE_ACCURACY_M;

/** `recordedAt` may be epoch milliseconds or an ISO instant. */
export const isStale = ({ recordedAt }, now) => now - new Date(recordedAt).getTime() > STALE_AFTER_MS;

/** Whether a position is fresh and sharp enough to say that a member is, or is not, at a place. */
export const isTrustworthy = (location, now) => !isStale(location, now) && errorOf(location) <= PLACE_RADIUS_M;

export const isAtPlace = (location, place, now) =>
  isTrustworthy(location, now) && metresBetween(location, place) <= PLACE_RADIUS_M;

/** Whether a point's error circle rules out all of a circle, or of a place if it has no radius. */
export const excludes = (point, place) => metresBetween(point, place) > errorOf(point) + (place.radiusM ?? 0);
