import { DOUBLE_TAP } from '../utils/doubleTap';

let last;

/**
 * Whether a press counts, or is the second half of a double tap. It goes by where and when the finger came down, since
 * by then another control may lie there. A screen reader's press has no place, and always counts.
 */
export function acceptTap(event) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  if (!pageX && !pageY) return true;
  const isSecond =
    last &&
    Math.abs(timestamp - last.timestamp) < DOUBLE_TAP.ms &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.reach;
  if (!isSecond) last = { pageX, pageY, timestamp };
  return !isSecond;
}
