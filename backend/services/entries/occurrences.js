import { findCompletion, statusOf } from '@family/rules/entries/occurrenceStatus';
import { occurrencesBetween } from '@family/rules/entries/repeats';
import { isSeries } from '@family/rules/entries/series';
import { anchorOf } from '@family/rules/entries/times';
import { earlierOf, laterOf, startOfDay } from '@family/rules/time/days';
import { HOUR } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import lodash from 'lodash';
import { invalid } from '../../errors.js';
import { listCompletions } from '../../models/entries/completions.js';
import { entriesAround } from '../../models/entries/entries.js';
import { createPacer } from '../pacer.js';

// A few hundred daily repeats over the longest span. Any more would not fit the server's memory.
const MAX_OCCURRENCES = 100_000;
const OCCURRENCES_PER_BATCH = 500;

export function viewOccurrence(occurrence, completion, now) {
  const { entry, date, start, end, due } = occurrence;
  const { status, doneBy, doneAt } = statusOf(occurrence, completion, now);
  const { id: entryId, assigneeIds } = entry;
  return { entryId, date, start, end, due, assigneeIds, status, doneBy, doneAt: iso(doneAt) };
}

function timeOf({ entry: { type, allDay, timeZone }, day, start, end, due }) {
  const anchor = allDay ? null : anchorOf({ type, start, end, due });
  return anchor ? Date.parse(anchor) : startOfDay(day, timeZone);
}

/** Lists of `{entry, occurrences}`, each with few enough occurrences that their completions are quick to read. */
async function* batchesOf(pages, { from, to }, pace) {
  let [batch, size, total] = [[], 0, 0];
  for await (const entries of pages) {
    await pace();
    for (const entry of entries) {
      const occurrences = occurrencesBetween(entry, from, to);
      if (occurrences.length > 0) batch.push({ entry, occurrences });
      size += occurrences.length;
      total += occurrences.length;
      if (total > MAX_OCCURRENCES) throw invalid('There is too much in these days. Ask for fewer', 'to');
      if (isSeries(entry)) await pace();
      if (size < OCCURRENCES_PER_BATCH) continue;
      yield batch;
      [batch, size] = [[], 0];
      await pace();
    }
  }
  yield batch;
}

async function completionsByEntry(db, batch) {
  const todos = batch.flatMap(({ occurrences }) => occurrences.filter(({ entry }) => entry.type === 'todo'));
  if (todos.length === 0) return {};
  const dates = todos.map(({ date }) => date);
  const entryIds = [...new Set(todos.map(({ entry }) => entry.id))];
  const span = { from: dates.reduce(earlierOf), to: dates.reduce(laterOf) };
  return lodash.groupBy(await listCompletions(db, entryIds, span), 'entryId');
}

const inOrder = (a, b) => a.time - b.time || (a.view.entryId < b.view.entryId ? -1 : 1);

/**
 * The occurrences that touch the days `from` to `to`, each by its entry's own zone, oldest first. They come as one list
 * for each hour, so that neither sorting nor writing them is ever one long piece of work.
 */
export async function listOccurrences({ db }, user, days) {
  const [now, pace] = [Date.now(), createPacer()];
  const byHour = new Map();
  for await (const batch of batchesOf(entriesAround(db.read, user.familyId, days), days, pace)) {
    const stored = await completionsByEntry(db.read, batch);
    await pace();
    for (const { entry, occurrences } of batch) {
      const completions = stored[entry.id] && lodash.keyBy(stored[entry.id], 'occurrenceKey');
      for (const occurrence of occurrences) {
        const view = viewOccurrence(occurrence, findCompletion(entry, occurrence.date, completions), now);
        const time = timeOf(occurrence);
        const hour = Math.floor(time / HOUR);
        if (!byHour.has(hour)) byHour.set(hour, []);
        byHour.get(hour).push({ view, time });
      }
    }
  }
  return (function* hourByHour() {
    for (const hour of Int32Array.from(byHour.keys()).sort()) {
      yield byHour
        .get(hour)
        .sort(inOrder)
        .map(({ view }) => view);
    }
  })();
}
