import { ONLY_SLOT, findMark, slotOf } from '@family/rules/entries/occurrenceStatus';
import { occurrenceOn, repeats } from '@family/rules/entries/repeats';
import { replayTicks } from '@family/rules/entries/scoring';
import keyBy from 'lodash/keyBy.js';
import { invalid } from '../../errors.js';
import { takeVersions } from '../../models/entries/calendars.js';
import { insertTick, listMarksInSlots, listTicks, saveMark } from '../../models/entries/marks.js';
import { inMemberTransaction } from '../transactions.js';
import { raiseAlert } from '../alerts/raise.js';
import { payPoints, reversePoints } from '../scores/points.js';
import { viewOccurrence } from './occurrences.js';
import { requireRecord, timeOfChange } from './records.js';

function requireOccurrence(entry, date) {
  if (entry.type !== 'todo') throw invalid('Only a to-do can be ticked', 'status');
  if (repeats(entry) && !date) throw invalid('Say which date of the repeat', 'date');
  const occurrence = occurrenceOn(entry, date);
  if (!occurrence) throw invalid('This to-do is no longer on that date', 'date');
  return occurrence;
}

const isResent = (tick, earlier) =>
  tick.changeId
    ? earlier.changeId === tick.changeId
    : earlier.userId === tick.userId && earlier.status === tick.status && earlier.at === tick.at;

async function tellFamily(transaction, entry, occurrence) {
  const { context, family, member } = transaction;
  await raiseAlert(transaction, {
    key: [entry.id, occurrence.date, occurrence.doneAt].join(),
    data: { kind: 'todo', userId: member.id, entryId: entry.id, entryTitle: entry.title, date: occurrence.date },
  });
  const event = { ...occurrence, userId: member.id, title: entry.title };
  transaction.afterCommit(() => context.realtime.toFamily(family.id, 'todo:done', event));
}

/** Adds a tick to the earlier ones, moves the points to whoever has now earned them, and gives the new mark. */
async function applyTick(transaction, { entry, occurrence, ticks }, tick) {
  const { tx, now, family } = transaction;
  const paidBefore = replayTicks(ticks).paid;
  const { done, paid } = replayTicks([...ticks, tick]);
  if (paidBefore && paid !== paidBefore) await reversePoints(transaction, entry.id, tick.slot);
  if (paid?.userId && paid !== paidBefore) await payPoints(transaction, entry, occurrence, paid);

  const mark = {
    ...{ entryId: entry.id, slot: tick.slot, familyId: family.id, date: occurrence.date },
    ...{ status: done ? 'done' : 'open', doneBy: done?.userId ?? null, doneAt: done?.at ?? null },
    changedAt: ticks.reduce((latest, { at }) => Math.max(latest, at), tick.at),
    version: await takeVersions(tx, family.id, { now }),
  };
  await insertTick(tx, tick);
  await saveMark(tx, mark);
  transaction.announce('entries');
  return mark;
}

export const setStatus = (context, user, entryId, { status, date, changedAt, changeId }) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now, family, member } = transaction;
    const { entry } = await requireRecord(tx, family.id, entryId);
    const occurrence = requireOccurrence(entry, date);
    const marks = keyBy(await listMarksInSlots(tx, entryId, [ONLY_SLOT, occurrence.date]), 'slot');
    const before = findMark(entry, occurrence.date, marks);

    const slot = before?.slot ?? slotOf(entry, occurrence.date);
    const ticks = await listTicks(tx, entryId, slot);
    const tick = { entryId, slot, userId: member.id, status, at: timeOfChange(changedAt, now), changeId };
    if (ticks.some((earlier) => isResent(tick, earlier))) return viewOccurrence(entry, occurrence, before, now);

    const mark = await applyTick(transaction, { entry, occurrence, ticks }, tick);
    const view = viewOccurrence(entry, occurrence, mark, now);
    if (mark.status === 'done' && before?.status !== 'done') await tellFamily(transaction, entry, view);
    return view;
  });
