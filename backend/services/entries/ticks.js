import { canBeTicked } from '@family/rules/entries/occurrenceStatus';
import { earnerOf, rankAmong, replayTicks } from '@family/rules/entries/scoring';
import { invalid } from '../../errors.js';
import { takeVersions } from '../../models/entries/calendars.js';
import { insertTick, listTicks, saveCompletion } from '../../models/entries/completions.js';
import { listMembers } from '../../models/accounts/users.js';
import { raiseAlert } from '../alerts/raise.js';
import { payPoints, reversePoints } from '../scores/points.js';
import { viewOccurrence } from './occurrences.js';

const isResent = (tick, earlier) =>
  tick.changeId
    ? earlier.changeId === tick.changeId
    : earlier.userId === tick.userId && earlier.status === tick.status && earlier.at === tick.at;

function requireTickable({ context, now }, entry, occurrence, changedAt) {
  if (occurrence.entry.type !== 'todo') throw invalid('Only a to-do can be ticked', 'status');
  if (canBeTicked(entry, occurrence.date, now)) return;
  // By a clock that is behind, today's date is early too, and the phone should try again.
  context.clock.refuseIfBehind(changedAt);
  throw invalid('It is too early to tick this date', 'date');
}

async function tellFamily(transaction, { title }, view) {
  const { context, family, member } = transaction;
  const { entryId, date, doneAt } = view;
  await raiseAlert(transaction, {
    key: [entryId, date, doneAt].join(),
    data: { kind: 'todo', userId: member.id, entryId, entryTitle: title, date },
  });
  const event = { ...view, userId: member.id, title };
  transaction.afterCommit(() => context.realtime.toFamily(family.id, 'todo:done', event));
}

/** Adds a tick to the earlier ones, moves the points to whoever has now earned them, and gives the new completion. */
async function addTick(transaction, occurrence, ticks, tick) {
  const { tx, now, family } = transaction;
  const { entryId, occurrenceKey } = tick;
  const paidBefore = replayTicks(ticks).paid;
  const { done, paid } = replayTicks([...ticks, tick]);
  const earnerId = paid?.earnerId ?? paid?.userId;
  if (paidBefore && paid !== paidBefore) await reversePoints(transaction, entryId, occurrenceKey);
  if (earnerId && paid !== paidBefore) await payPoints(transaction, occurrence, { ...paid, userId: earnerId });

  const completion = {
    ...{ entryId, occurrenceKey, familyId: family.id, date: occurrence.date },
    ...{ status: done ? 'done' : 'open', doneBy: done?.userId ?? null, doneAt: done?.at ?? null },
    changedAt: ticks.reduce((latest, { at }) => (at > latest && at <= now ? at : latest), tick.at),
    version: await takeVersions(tx, family.id, { now }),
  };
  await insertTick(tx, tick);
  await saveCompletion(tx, completion);
  transaction.announce('entries');
  return completion;
}

/** Ticks or un-ticks an occurrence for the transaction's member, and gives its completion. */
export async function applyTick(
  transaction,
  entry,
  { occurrence, occurrenceKey, completion: before },
  { changedAt, ...change },
) {
  const { tx, now, family, member } = transaction;
  const ticks = await listTicks(tx, entry.id, occurrenceKey);
  const tick = { ...change, entryId: entry.id, occurrenceKey, userId: member.id };
  if (ticks.some((earlier) => isResent(tick, earlier))) return before;
  if (tick.status === 'done') requireTickable(transaction, entry, occurrence, changedAt);

  const completion = await addTick(transaction, occurrence, ticks, {
    ...tick,
    rank: rankAmong(ticks, tick.at, now),
    earnerId: earnerOf(occurrence.entry, await listMembers(tx, family.id))?.id ?? null,
  });
  if (completion.status === 'done' && before?.status !== 'done') {
    await tellFamily(transaction, occurrence.entry, viewOccurrence(occurrence, completion, now));
  }
  return completion;
}
