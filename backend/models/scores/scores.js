export const insertPointEvents = (tx, events) =>
  tx
    .insertInto('pointEvents')
    .values(events.map(({ occurrenceKey, ...event }) => ({ ...event, slot: occurrenceKey })))
    .execute();

/** Returns the events that went. */
export const deletePointEvents = (tx, entryId, occurrenceKey) =>
  tx
    .deleteFrom('pointEvents')
    .where('entryId', '=', entryId)
    .where('slot', '=', occurrenceKey)
    .returningAll()
    .execute();

/** Returns the user's new lifetime total. */
export async function addToTotal(tx, userId, points) {
  const total = await tx
    .insertInto('pointTotals')
    .values({ userId, points })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((row) => ({ points: row('pointTotals.points', '+', points) })),
    )
    .returning('points')
    .executeTakeFirst();
  return total.points;
}

/** Each member's `{id, monthPoints, totalPoints}`, in the order in which they joined. */
export async function listScores(db, familyId, monthStart) {
  const rows = await db
    .selectFrom('users')
    .leftJoin('pointTotals', 'pointTotals.userId', 'users.id')
    .select(({ selectFrom }) => [
      'users.id',
      'pointTotals.points as totalPoints',
      selectFrom('pointEvents')
        .select(({ fn }) => fn.sum('pointEvents.points').as('points'))
        .whereRef('pointEvents.userId', '=', 'users.id')
        .where('at', '>=', monthStart)
        .as('monthPoints'),
    ])
    .where('familyId', '=', familyId)
    .orderBy('joinedAt')
    .orderBy('users.id')
    .execute();
  return rows.map((row) => ({ id: row.id, monthPoints: row.monthPoints ?? 0, totalPoints: row.totalPoints ?? 0 }));
}
