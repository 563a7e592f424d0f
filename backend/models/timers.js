import { preparedQuery } from '../database/prepared.js';

const named = (query, { familyId, kind, key }) =>
  query.where('familyId', '=', familyId).where('kind', '=', kind).where('key', '=', key);

export const saveTimer = preparedQuery((db, timer) =>
  db
    .insertInto('timers')
    .values(timer)
    .onConflict((conflict) =>
      conflict.columns(['familyId', 'kind', 'key']).doUpdateSet((row) => ({
        userId: row.ref('excluded.userId'),
        dueAt: row.ref('excluded.dueAt'),
        setAt: row.ref('excluded.setAt'),
        failures: row.ref('excluded.failures'),
      })),
    ),
);

export const deleteTimer = preparedQuery((db, name) => named(db.deleteFrom('timers'), name));

export const deleteTimersOf = (tx, userId) => tx.deleteFrom('timers').where('userId', '=', userId).execute();

const selectDue = preparedQuery((db, { now, limit }) =>
  db.selectFrom('timers').selectAll().where('dueAt', '<=', now).orderBy('dueAt').limit(limit),
);

export const listDueTimers = (db, now, limit) => selectDue(db, { now, limit });

/** Deletes and returns the timer, unless it has been run, moved or cancelled since it was listed. */
export const claimTimer = (tx, timer, now) =>
  named(tx.deleteFrom('timers'), timer).where('dueAt', '<=', now).returningAll().executeTakeFirst();

export const postponeTimer = (tx, timer, now, dueAt) =>
  named(tx.updateTable('timers'), timer)
    .where('dueAt', '=', timer.dueAt)
    .set({ dueAt, setAt: now, failures: timer.failures + 1 })
    .execute();

/** Makes the timers of these kinds that were set after `time` due `now`. */
export const bringTimersForward = (tx, kinds, time, now) =>
  tx
    .updateTable('timers')
    .set({ dueAt: now, setAt: now })
    .where('setAt', '>', time)
    .where((row) => row.or([row('failures', '>', 0), ...kinds.map((kind) => row('kind', '=', kind))]))
    .execute();
