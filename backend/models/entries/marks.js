import { ONLY_SLOT } from '@family/rules/entries/occurrenceStatus';
import { inVersions } from './calendars.js';
import { entriesAround } from './entries.js';

const marks = (db) => db.selectFrom('marks').selectAll();

export const listMarksInSlots = (db, entryId, slots) =>
  marks(db).where('entryId', '=', entryId).where('slot', 'in', slots).execute();

export const listMarksInVersions = (db, familyId, versions) => inVersions(marks(db), familyId, versions).execute();

/** Every mark that an occurrence between two days may have. */
export async function listMarksAround(db, familyId, days) {
  const dated = marks(db).where('familyId', '=', familyId).where('slot', '>=', days.from).where('slot', '<=', days.to);
  const undated = marks(db)
    .where('slot', '=', ONLY_SLOT)
    .where('entryId', 'in', entriesAround(db, familyId, days).select('id'));
  return (await Promise.all([dated.execute(), undated.execute()])).flat();
}

export const saveMark = (tx, mark) =>
  tx
    .insertInto('marks')
    .values(mark)
    .onConflict((conflict) => conflict.columns(['entryId', 'slot']).doUpdateSet(mark))
    .execute();

/** In the order in which they arrived. */
export const listTicks = (db, entryId, slot) =>
  db.selectFrom('ticks').selectAll().where('entryId', '=', entryId).where('slot', '=', slot).orderBy('id').execute();

export const insertTick = (tx, tick) => tx.insertInto('ticks').values(tick).execute();
