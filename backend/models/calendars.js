const EMPTY = { version: 0, entryCount: 0 };

export const findCalendar = async (db, familyId) =>
  (await db.selectFrom('calendars').selectAll().where('familyId', '=', familyId).executeTakeFirst()) ?? EMPTY;

/** Takes the family's next `versions` and returns the first. Under the family's lock, they commit in order. */
export async function takeVersions(tx, familyId, versions, { addedEntries = 0 } = {}) {
  const { version } = await tx
    .insertInto('calendars')
    .values({ familyId, version: versions, entryCount: addedEntries })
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

/** Narrows a query to a family's rows with versions after one and up to another, oldest first. */
export const inVersions = (query, familyId, { after, upTo, limit }) =>
  query
    .where('familyId', '=', familyId)
    .where('version', '>', after)
    .where('version', '<=', upTo)
    .orderBy('version')
    .limit(limit);
