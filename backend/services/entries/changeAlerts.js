import { changeFor } from '@family/rules/entries/changeFor';
import { SCHEDULE_FIELDS, differs, pickFields } from '@family/rules/entries/fieldSets';
import { ONLY_KEY } from '@family/rules/entries/repeats';
import { isSeries, someVersion } from '@family/rules/entries/series';
import { MINUTE } from '@family/rules/time/durations';
import lodash from 'lodash';
import { listMembers } from '../../models/accounts/users.js';
import { listLastTicked } from '../../models/entries/completions.js';
import { findRecord } from '../../models/entries/entries.js';
import {
  deleteUntoldChange,
  listLongestWaits,
  saveUntoldChanges,
  takeUntoldChanges,
} from '../../models/entries/untoldChanges.js';
import { raiseAlerts } from '../alerts/raise.js';
import { setTimer } from '../timers/timers.js';
import { createPacer } from '../pacer.js';

// Several quick edits give one alert, about what they add up to.
const SETTLE_MS = MINUTE;
const LONGEST_WAIT_MS = 5 * MINUTE;
// More than this, as when a holiday is skipped in each of a child's plans, are told together.
const MOST_TOLD_SINGLY = 3;
const TOLD_FIELDS = [...SCHEDULE_FIELDS, 'assigneeIds', 'place', 'earlier', 'exceptions'];

const isOn = (entry, id) => Boolean(entry) && someVersion(entry, ({ assigneeIds }) => assigneeIds?.includes(id));

/** Tidying away a to-do that is done cancels nothing. */
async function isFinished(tx, entry) {
  if (!entry || isSeries(entry)) return false;
  const [ticked] = await listLastTicked(tx, entry.id);
  return ticked?.occurrenceKey === ONLY_KEY && ticked.status === 'done';
}

/** Notes that the transaction's member has changed an entry, so that its other assignees are told. Null is no entry. */
export async function noteChange(transaction, before, after) {
  const { tx, now, family, member } = transaction;
  if (before && after && !differs(before, pickFields(after, TOLD_FIELDS))) return;
  const entryId = (before ?? after).id;
  if (before) await deleteUntoldChange(tx, member.id, entryId);
  const readerIds = (await listMembers(tx, family.id))
    .filter(({ id, hasPhone }) => hasPhone && id !== member.id && (isOn(before, id) || isOn(after, id)))
    .map(({ id }) => id);
  if (readerIds.length === 0 || (await isFinished(tx, before))) return;

  const change = { entryId, changedBy: member.id, since: now, before };
  await saveUntoldChanges(
    tx,
    readerIds.map((readerId) => ({ ...change, readerId })),
  );
  for (const { readerId, since } of await listLongestWaits(tx, readerIds)) {
    const dueAt = Math.min(now + SETTLE_MS, since + LONGEST_WAIT_MS);
    await setTimer(transaction, { kind: 'entryChanges', key: readerId, userId: readerId, dueAt });
  }
}

function dataOf({ entryId, changedBy }, { type, occurrences, isWhole }) {
  const [{ entry, date, day, start, due }] = occurrences;
  return {
    ...{ kind: 'entry', type, userId: changedBy, entryId, entryTitle: entry.title },
    ...{ date, day, startsAt: entry.allDay ? null : (start ?? due), count: occurrences.length, isWhole },
    placeName: entry.place?.name,
  };
}

const together = (changes) =>
  changes.length > MOST_TOLD_SINGLY
    ? [{ kind: 'entry', type: 'several', userId: changes[0].userId, count: changes.length }]
    : changes;

/** The timer's handler: tells a member what others have changed since they were last told. */
export async function tellOfChanges(transaction, { userId }) {
  const { tx, now } = transaction;
  const [changes, pace] = [[], createPacer()];
  for (const untold of await takeUntoldChanges(tx, userId)) {
    const change = changeFor(userId, untold.before, (await findRecord(tx, untold.entryId)).entry, now);
    if (change) changes.push(dataOf(untold, change));
    await pace();
  }
  const told = Object.values(lodash.groupBy(changes, 'userId')).flatMap(together);
  await raiseAlerts(
    transaction,
    told.map((data) => ({ key: [data.entryId ?? data.userId, now].join(), to: [userId], data })),
  );
}

/** Tells a member that their edit's times clashed with another's, and were not kept. */
export const tellOfLostTime = (transaction, entry, userId) =>
  raiseAlerts(transaction, [
    {
      key: [entry.id, 'lost', entry.start ?? entry.due].join(),
      to: [userId],
      data: { kind: 'entry', type: 'timeLost', userId, entryId: entry.id, entryTitle: entry.title },
    },
  ]);
