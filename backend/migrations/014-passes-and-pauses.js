const NO_MOTION = { movedAt: 0, rodeAt: 0, quickSteps: 0, heading: 0, walkedSteps: 0, walkedMs: 0 };

const addColumn = (db, table, name, type) => db.schema.alterTable(table).addColumn(name, type).execute();

const upgradePresence = ({ unsettled, ...presence }) => ({
  ...presence,
  unsettled: unsettled && { ...unsettled, notBefore: null, onRide: false, isHeld: false },
  unheardMs: 0,
  knownFrom: presence.since,
});

function upgradeTrack({ presences, ...track }) {
  const upgraded = Object.entries(presences ?? {}).map(([spotId, presence]) => [spotId, upgradePresence(presence)]);
  return { ...track, gap: null, motion: NO_MOTION, presences: presences && Object.fromEntries(upgraded) };
}

/** A stay that began after the member's last switch cannot have had hidden time in it. */
const keepUnbrokenStays = (db) =>
  db
    .updateTable('spotEvents')
    .set({ unheardMs: 0 })
    .where('type', '=', 'depart')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('spotEvents as arrival')
          .innerJoin('users', 'users.id', 'arrival.userId')
          .select('arrival.id')
          .whereRef('arrival.userId', '=', 'spotEvents.userId')
          .whereRef('arrival.spotId', '=', 'spotEvents.spotId')
          .where('arrival.type', '=', 'arrive')
          .whereRef('arrival.at', '<', 'spotEvents.at')
          .whereRef('arrival.at', '>=', 'users.sharingChangedAt'),
      ),
    )
    .execute();

export async function up(db) {
  // The end of a pause. It stays until sharing is next switched, since the phone may come back late.
  await addColumn(db, 'users', 'hiddenUntil', 'bigint');

  await addColumn(db, 'points', 'speedCmps', 'integer');
  // Set on the first point after sharing was switched.
  await addColumn(db, 'points', 'afterHidden', 'boolean');

  await addColumn(db, 'spotEvents', 'notBefore', 'bigint');
  await addColumn(db, 'spotEvents', 'passed', 'boolean');
  // Only on a departure that ends a stay which was shared from its arrival on.
  await addColumn(db, 'spotEvents', 'unheardMs', 'bigint');
  await keepUnbrokenStays(db);

  for (const { id, state } of await db.selectFrom('tracks').select(['id', 'state']).execute()) {
    const upgraded = JSON.stringify(upgradeTrack(JSON.parse(state)));
    await db.updateTable('tracks').set({ state: upgraded }).where('id', '=', id).execute();
  }
}
