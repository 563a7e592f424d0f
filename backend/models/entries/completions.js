import { ONLY_KEY } from '@family/rules/entries/repeats';
import { inVersions } from './calendars.js';

// Completions are stored as `marks`, and an occurrence's key as its `slot`.

const withSlot = ({ occurrenceKey, ...row }) => ({ ...row, slot: occurrenceKey });
const withKey = ({ slot, ...row }) => ({ ...row, occurrenceKey: slot });
const fetchAll = async (query) => (await query.execute()).map(withKey);

const completions = (db) => db.selectFrom('marks').selectAll();

export const listCompletionsInVersions = (db, familyId, versions) =>
  fetchAll(inVersions(completions(db), familyId, versions));

/** Every completion that some entries' occurrences with dates between two days may have. */
export async function listCompletions(db, entryIds, { from, to }) {
  const ofEntries = completions(db).where('entryId', 'in', entryIds);
  const dated = ofEntries.where('slot', '>=', from).where('slot', '<=', to);
  return [...(await fetchAll(dated)), ...(await fetchAll(ofEntries.where('slot', '=', ONLY_KEY)))];
}

/** The latest date of an entry that is done, or that kept its points when it was un-ticked, if there is one. */
export async function listLastTicked(db, entryId) {
  const paid = db.selectFrom('pointEvents').select('slot').where('entryId', '=', entryId);
  const query = completions(db)
    .where('entryId', '=', entryId)
    .where((row) => row.or([row('status', '=', 'done'), row('slot', 'in', paid)]));
  return fetchAll(query.orderBy('date', 'desc').limit(1));
}

export const saveCompletion = (tx, completion) =>
  tx
    .insertInto('marks')
    .values(withSlot(completion))
    .onConflict((conflict) => conflict.columns(['entryId', 'slot']).doUpdateSet(withSlot(completion)))
    .execute();

/** In the order in which they arrived. */
export const listTicks = (db, entryId, occurrenceKey) =>
  fetchAll(
    db.selectFrom('ticks').selectAll().where('entryId', '=', entryId).where('slot', '=', occurrenceKey).orderBy('id'),
  );

export const insertTick = (tx, tick) => tx.insertInto('ticks').values(withSlot(tick)).execute();
