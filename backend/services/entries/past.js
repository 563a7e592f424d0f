import { SCHEDULE_FIELDS, differs, pickFields } from '@family/rules/entries/fieldSets';
import { lastTickedOf } from '@family/rules/entries/occurrenceStatus';
import { ONLY_KEY, occurrenceOn } from '@family/rules/entries/repeats';
import { repeats } from '@family/rules/entries/recurrence';
import { isSeries, withEdit, withScheduleRestored } from '@family/rules/entries/series';
import { takeVersions } from '../../models/entries/calendars.js';
import { listLastTicked, saveCompletion } from '../../models/entries/completions.js';

// No edit rewrites the past: up to the last date that was ticked, a repeat keeps the schedule that it had.

export const findLastTicked = async (tx, entry) => lastTickedOf(entry, await listLastTicked(tx, entry.id));

/** Applies an edit to an entry's dates `from` one on, or to all. */
export async function withPastKept({ tx, now, family }, entry, changes, from) {
  const mayReschedule = from || differs(entry, pickFields(changes, SCHEDULE_FIELDS));
  const ticked = mayReschedule ? await listLastTicked(tx, entry.id) : [];
  const lastTicked = lastTickedOf(entry, ticked);
  const edited = withEdit(entry, changes, { from, lastTicked });
  // A series finds a tick by its date, and a single to-do may have been moved since it was ticked.
  if (!isSeries(entry) && isSeries(edited) && ticked[0]?.occurrenceKey === ONLY_KEY && ticked[0].date !== lastTicked) {
    await saveCompletion(tx, { ...ticked[0], date: lastTicked, version: await takeVersions(tx, family.id, { now }) });
  }
  return edited;
}

/** A tick that was made before an edit took its date away, and arrives after it, brings the date back. */
export async function withTickedDate(tx, { entry, history }, { date, at }) {
  const schedule = history.replaced?.find((it) => it.at >= at)?.schedule;
  if (!schedule || !repeats(schedule) || occurrenceOn(entry, date)?.date === date) return entry;
  const lastTicked = await findLastTicked(tx, entry);
  const hadDate = occurrenceOn({ ...entry, ...schedule, earlier: [] }, date);
  if (!hadDate || date <= lastTicked || (lastTicked && !isSeries(entry))) return entry;
  return withScheduleRestored(entry, schedule, { lastTicked, until: date });
}
