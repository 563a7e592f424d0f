import { withDefaults } from '@family/rules/entries/fieldSets';
import { dayRangeOf } from '@family/rules/entries/repeats';
import lodash from 'lodash';
import { bulkQuery } from '../../database/prepared.js';
import { inVersions } from './calendars.js';

// A record is `{id, familyId, version, entry, history}`. A deleted entry's has no `entry` or `history`.

const IDS_PER_STATEMENT = 500;
const ROWS_PER_READ = 250;

const toEntry = ({ id, familyId, createdBy, fields }) =>
  fields && withDefaults(Object.assign(JSON.parse(fields), { id, familyId, createdBy }));

function toRecord(row) {
  const { id, familyId, version, history } = row;
  return { id, familyId, version, entry: toEntry(row), history: JSON.parse(history) };
}

function toRow({ id, familyId, version, entry, history }) {
  const { id: _id, familyId: _familyId, createdBy = null, ...fields } = entry ?? {};
  const { firstDay = null, lastDay = null } = entry ? dayRangeOf(entry) : {};
  const json = (value) => (entry ? JSON.stringify(value) : null);
  return {
    id,
    familyId,
    version,
    createdBy,
    firstDay,
    lastDay,
    fields: json(fields),
    history: json(history),
  };
}

const records = (db) => db.selectFrom('entries').selectAll();
const fetchRecords = async (query) => (await query.execute()).map(toRecord);

export const findRecord = async (db, id) => (await fetchRecords(records(db).where('id', '=', id)))[0];

export const listRecordsInVersions = (db, familyId, versions) =>
  fetchRecords(inVersions(records(db), familyId, versions));

/** Searches `limit` records past a version. Gives those `found`, `upTo` which version it came, and if that `isLast`. */
export async function searchForMentions(db, familyId, id, { after, limit }) {
  const versions = { after, upTo: Number.MAX_SAFE_INTEGER, limit };
  const searched = await inVersions(db.selectFrom('entries').select('version'), familyId, versions).execute();
  const upTo = searched.at(-1)?.version ?? after;
  const mentioning = records(db).where('fields', 'like', `%"${id}"%`);
  const found = await fetchRecords(inVersions(mentioning, familyId, { ...versions, upTo }));
  return { found, upTo, isLast: searched.length < limit };
}

export const listRecordsCreatedBy = (db, familyId, userId, limit) =>
  fetchRecords(records(db).where('createdBy', '=', userId).where('familyId', '=', familyId).limit(limit));

export async function listFamilyIdsWithEntriesBy(db, userId) {
  const rows = await db.selectFrom('entries').select('familyId').distinct().where('createdBy', '=', userId).execute();
  return rows.map(({ familyId }) => familyId);
}

/** Lists of the entries that may have an occurrence between two days, a few at a time. */
export async function* entriesAround(db, familyId, { from, to }) {
  let after = [from, ''];
  for (;;) {
    const rows = await db
      .selectFrom('entries')
      .select(['id', 'familyId', 'createdBy', 'fields', 'lastDay'])
      .where('familyId', '=', familyId)
      .where((row) => row(row.refTuple('lastDay', 'id'), '>', row.tuple(...after)))
      .where('firstDay', '<=', to)
      .orderBy('lastDay')
      .orderBy('id')
      .limit(ROWS_PER_READ)
      .execute();
    yield rows.map(toEntry);
    if (rows.length < ROWS_PER_READ) return;
    after = [rows.at(-1).lastDay, rows.at(-1).id];
  }
}

const CHANGING_COLUMNS = ['version', 'createdBy', 'firstDay', 'lastDay', 'fields', 'history'];

const upsert = bulkQuery((db, rows) =>
  db
    .insertInto('entries')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) => Object.fromEntries(CHANGING_COLUMNS.map((name) => [name, ref(`excluded.${name}`)])))
        // The family's lock does not keep another family from taking the same id at the same moment.
        .whereRef('entries.familyId', '=', 'excluded.familyId'),
    ),
);

/** Returns how many were saved. */
export const saveRecords = async (tx, changed) => (await upsert(tx, changed.map(toRow))).count;

/** For entries that are deleted, whose rows stay. */
export async function deleteRowsUnder(tx, entryIds) {
  for (const ids of lodash.chunk(entryIds, IDS_PER_STATEMENT)) {
    for (const table of ['ticks', 'marks', 'lateNotices'])
      await tx.deleteFrom(table).where('entryId', 'in', ids).execute();
  }
}
