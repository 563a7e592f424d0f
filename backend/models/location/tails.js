// A commit writes every page that it touches, and each upload rewrites its member's track anyway. So the newest few
// points wait in the track's `tail`, and then move to the table together. A tail is a JSON list without its brackets,
// so that a point is added without reading the others.

const MOST_BYTES = 400;
const POINT_BYTES = 60;

const pack = ({ recordedAt, latE7, lngE7, accuracyM, speedCmps, afterHidden, expiresAt }) =>
  JSON.stringify([recordedAt, latE7, lngE7, accuracyM, speedCmps, afterHidden, expiresAt]);

/** A track's tail as rows of `points`. */
export const rowsInTail = ({ id, tail }) =>
  JSON.parse(`[${tail}]`).map(([recordedAt, latE7, lngE7, accuracyM, speedCmps, afterHidden, expiresAt]) => ({
    trackId: id,
    recordedAt,
    latE7,
    lngE7,
    accuracyM,
    speedCmps,
    afterHidden,
    expiresAt,
  }));

/** Adds new rows to a track's tail, or empties it if they do not fit. Returns the rows that must go to the table now. */
export function addToTail(track, rows) {
  const fits = track.tail.length + rows.length * POINT_BYTES <= MOST_BYTES;
  const moving = fits ? [] : [...rowsInTail(track), ...rows];
  track.tail = fits ? [track.tail, ...rows.map(pack)].filter(Boolean).join() : '';
  return moving;
}
