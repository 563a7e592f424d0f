import { DOUBLE_TAP } from '../utils/doubleTap';

/** Covers the place of a click for a moment, so that a second one reaches nothing: no control, field, link or map. */
export function acceptTap(event) {
  const { detail, clientX, clientY } = event?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no place.
  if (!detail) return true;
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: 2 ** 31 - 1,
    left: `${clientX - DOUBLE_TAP.reach}px`,
    top: `${clientY - DOUBLE_TAP.reach}px`,
    width: `${2 * DOUBLE_TAP.reach}px`,
    height: `${2 * DOUBLE_TAP.reach}px`,
    borderRadius: '50%',
    cursor: 'pointer',
    touchAction: 'manipulation',
  });
  // The click would otherwise take the focus away, and select the nearest word.
  cover.addEventListener('mousedown', (second) => second.preventDefault());
  document.body.append(cover);
  setTimeout(() => cover.remove(), DOUBLE_TAP.ms);
  return true;
}
