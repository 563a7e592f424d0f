export const insertRun = async (tx, run) =>
  (await tx.insertInto('serverRuns').values(run).returning('id').executeTakeFirst()).id;

export const extendRun = (tx, id, endedAt) =>
  tx.updateTable('serverRuns').set({ endedAt }).where('id', '=', id).execute();

/** When the server was last at work, or null if never. Release 1.0 kept no runs, so there its sessions tell. */
export async function findLastRanAt(db) {
  const latest = async (table, column) =>
    (await db.selectFrom(table).select(db.fn.max(column).as('time')).executeTakeFirst()).time;
  return (await latest('serverRuns', 'endedAt')) ?? latest('sessions', 'lastUsedAt');
}

export const listRunsSince = (db, time) =>
  db.selectFrom('serverRuns').selectAll().where('endedAt', '>=', time).orderBy('startedAt').execute();

export async function forgetRunsAfter(tx, time) {
  await tx.deleteFrom('serverRuns').where('startedAt', '>', time).execute();
  await tx.updateTable('serverRuns').set({ endedAt: time }).where('endedAt', '>', time).execute();
}

export const forgetRunsBefore = (tx, time) => tx.deleteFrom('serverRuns').where('endedAt', '<', time).execute();
