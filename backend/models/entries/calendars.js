const EMPTY = { version: 0, floor: 0, entryCount: 0 };

export const findCalendar = async (db, familyId) =>
  (await db.selectFrom('calendars').selectAll().where('familyId', '=', familyId).executeTakeFirst()) ?? EMPTY;

/** Takes the family's next `versions` and returns the first. Under the family's lock, they commit in order. */
export async function takeVersions(tx, familyId, { now, versions = 1, addedEntries = 0 }) {
  const { version } = await tx
    .insertInto('calendars')
    .values({ familyId, floor: now, version: now + versions, entryCount: addedEntries })
    .onConflict((conflict) =>
      conflict.column('familyId').doUpdateSet((row) => ({
        version: row('calendars.version', '+', versions),
        entryCount: row('calendars.entryCount', '+', addedEntries),
      })),
    )
    .returning('version')
    .executeTakeFirst();
  return version - versions + 1;
}

/** For a database restored from a backup: moves every version past those that phones hold, so each starts again. */
export async function restartFeeds(tx, now) {
  const restarted = (table) => (row) =>
    row
      .selectFrom('calendars as calendar')
      .select((pair) => pair(pair(`${table}.version`, '-', pair.ref('calendar.floor')), '+', now).as('version'))
      .whereRef('calendar.familyId', '=', `${table}.familyId`);
  for (const table of ['entries', 'marks']) await tx.updateTable(table).set('version', restarted(table)).execute();
  await tx
    .updateTable('calendars')
    .set({ version: restarted('calendars'), floor: now })
    .execute();
}

/** Narrows a query to a family's rows with versions after one and up to another, oldest first. */
export const inVersions = (query, familyId, { after, upTo, limit }) =>
  query
    .where('familyId', '=', familyId)
    .where('version', '>', after)
    .where('version', '<=', upTo)
    .orderBy('version')
    .limit(limit);
