import { setImmediate as letOthersRun } from 'node:timers/promises';
import { findMark, statusOf } from '@family/rules/entries/occurrenceStatus';
import { anchorOf, occurrencesBetween } from '@family/rules/entries/repeats';
import { startOfDay } from '@family/rules/time/days';
import { iso } from '@family/rules/time/iso';
import keyBy from 'lodash/keyBy.js';
import groupBy from 'lodash/groupBy.js';
import { invalid } from '../../errors.js';
import { listEntriesAround } from '../../models/entries/entries.js';
import { listMarksAround } from '../../models/entries/marks.js';

// A few hundred daily repeats over the longest span. Any more would not fit the server's memory.
const MAX_OCCURRENCES = 100_000;
// A long span of a large calendar would otherwise hold up every other request.
const OCCURRENCES_PER_TURN = 500;

export function viewOccurrence(entry, occurrence, mark, now) {
  const { date, start, end, due } = occurrence;
  const { status, doneBy, doneAt } = statusOf(entry, occurrence, mark, now);
  return { entryId: entry.id, date, start, end, due, status, doneBy, doneAt: iso(doneAt) };
}

function timeOf({ type, allDay, timeZone }, { date, start, end, due }) {
  const anchor = allDay ? null : anchorOf({ type, start, end, due });
  return anchor ? Date.parse(anchor) : startOfDay(date, timeZone);
}

const compareText = (a, b) => Number(a > b) - Number(a < b);

/** The occurrences that touch the days `from` to `to`, each by its entry's own zone, oldest first. */
export async function listOccurrences({ db }, user, days) {
  const now = Date.now();
  const [entries, marks] = await Promise.all([
    listEntriesAround(db.read, user.familyId, days),
    listMarksAround(db.read, user.familyId, days),
  ]);
  const marksByEntry = groupBy(marks, 'entryId');

  const found = [];
  let foundAtLastTurn = 0;
  for (const entry of entries) {
    const marksBySlot = keyBy(marksByEntry[entry.id], 'slot');
    for (const occurrence of occurrencesBetween(entry, days.from, days.to)) {
      const view = viewOccurrence(entry, occurrence, findMark(entry, occurrence.date, marksBySlot), now);
      found.push({ view, time: timeOf(entry, occurrence) });
    }
    if (found.length > MAX_OCCURRENCES) throw invalid('There is too much in these days. Ask for fewer', 'to');
    if (found.length - foundAtLastTurn >= OCCURRENCES_PER_TURN) {
      foundAtLastTurn = found.length;
      await letOthersRun();
    }
  }
  return found.sort((a, b) => a.time - b.time || compareText(a.view.entryId, b.view.entryId)).map(({ view }) => view);
}
