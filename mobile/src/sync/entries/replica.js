import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { create } from 'zustand';
import { http } from '../../api/client';
import { isInFamily, useSession } from '../../stores/session';
import { createListeners } from '../../utils/listeners';
import { logFailure } from '../../utils/logFailure';
import { withLock } from '../../utils/withLock';
import { clearJournal, journalOf, readPages, removeOtherJournals, savePage } from './journal';

const EMPTY = { entries: new Map(), marks: new Map(), cursor: 0, isLoaded: false, isComplete: false, error: null };

/** What the server has said: `entries` by id, and `marks` by entry id and then slot. Unsent changes are not in it. */
export const useReplica = create(() => EMPTY);

const deletions = createListeners('deleted entries');
export const onEntriesDeleted = deletions.add;

function withPages(replica, pages) {
  const [entries, marks] = [new Map(replica.entries), new Map(replica.marks)];
  let { cursor, isComplete } = replica;
  for (const page of pages) {
    if (page.after === 0) [entries, marks].forEach((map) => map.clear());
    for (const entry of page.entries) entries.set(entry.id, entry);
    for (const [entryId, ofEntry] of Object.entries(groupBy(page.marks, 'entryId'))) {
      marks.set(entryId, { ...marks.get(entryId), ...keyBy(ofEntry, 'slot') });
    }
    for (const id of page.deletedIds) [entries, marks].forEach((map) => map.delete(id));
    cursor = page.cursor;
    isComplete = (isComplete && page.after !== 0) || !page.hasMore;
  }
  return { entries, marks, cursor, isComplete };
}

const asOnePage = ({ entries, marks, cursor }) => ({
  entries: [...entries.values()],
  marks: [...marks.values()].flatMap(Object.values),
  ...{ deletedIds: [], after: 0, cursor, hasMore: false },
});

// Counts changes of family, as work that began for one may end after the phone has moved on to another.
let era = 0;

const inTurn = (work) =>
  withLock('entries', async () => {
    const began = era;
    if (isInFamily()) await work(journalOf(useSession.getState()), () => era === began);
  });

async function readFromDisk(journal, isCurrent) {
  if (useReplica.getState().isLoaded) return;
  const pages = (await readPages(journal).catch(logFailure('read the saved entries'))) ?? [];
  if (isCurrent()) useReplica.setState({ ...withPages(EMPTY, pages), isLoaded: true });
}

/** Only when entries are first needed, so that a background task does not read them for nothing. */
export const loadReplica = async () => useReplica.getState().isLoaded || inTurn(readFromDisk);

async function keep(journal, page) {
  const before = useReplica.getState();
  if (page.cursor === before.cursor && before.isComplete) return;
  const after = withPages(before, [page]);
  useReplica.setState(after);
  try {
    if (page.after !== before.cursor) await clearJournal(journal);
    await savePage(journal, page, () => asOnePage(after));
  } catch (error) {
    logFailure('save the entries')(error);
  }
  await deletions.notify(page.deletedIds);
}

async function fetchChanges(journal, isCurrent) {
  await readFromDisk(journal, isCurrent);
  let page;
  do {
    page = (await http.get('/entries/changes', { params: { cursor: useReplica.getState().cursor } })).data;
    if (isCurrent()) await keep(journal, page);
  } while (page.hasMore && isCurrent());
}

let nextPull;

/** Resolves once the replica holds all that the server had when this was called. Waiting callers share one pull. */
export function pullChanges() {
  nextPull ??= withLock('entries/pull', () => {
    nextPull = undefined;
    return inTurn(async (journal, isCurrent) => {
      useReplica.setState({ error: null });
      await fetchChanges(journal, isCurrent).catch((error) => {
        if (isCurrent()) useReplica.setState({ error });
        throw error;
      });
    });
  });
  return nextPull;
}

export function resetReplica() {
  era += 1;
  useReplica.setState(EMPTY);
}

export const eraseOtherReplicas = () => removeOtherJournals(journalOf(useSession.getState()));
