import { deleteTimer, saveTimer } from '../../models/timers.js';

// Of a transaction these need only `tx` and `now`, so the upload thread can call them too.

/**
 * Has the handler of `kind` run at `dueAt`, in place of any timer of that kind and key in the family. The family is
 * the transaction's unless one is given. With a `userId`, the timer goes when that member does.
 */
export const setTimer = ({ tx, now, family }, { kind, key, dueAt, userId = null, familyId = family.id }) =>
  saveTimer(tx, { familyId, kind, key, userId, dueAt: Math.ceil(dueAt), setAt: now, failures: 0 });

export const cancelTimer = ({ tx, family }, { kind, key, familyId = family.id }) =>
  deleteTimer(tx, { familyId, kind, key });
