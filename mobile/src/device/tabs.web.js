import { withLock } from '../utils/withLock';

/** A page served over plain HTTP has no Web Locks. Its tabs may then repeat a write, which the server ignores. */
export const exclusively = (name, work) =>
  navigator.locks ? navigator.locks.request(name, () => work()) : withLock(name, work);

/** Calls `listener` with each storage key that another tab changes. */
export function onOtherTabWrite(listener) {
  const report = ({ key }) => key && listener(key);
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
}
