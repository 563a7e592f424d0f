import { withDefaults } from '@family/rules/entries/fieldSets';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { create } from 'zustand';
import { fetchEntryChanges } from '../../api/entries';
import { isInFamily, useSession } from '../../stores/session';
import { coalesce } from '../../utils/coalesce';
import { createListeners } from '../../utils/listeners';
import { logFailure } from '../../utils/logFailure';
import { withLock } from '../../utils/withLock';
import { clearJournal, journalOf, readPages, removeOtherJournals, savePage } from './journal';

const EMPTY = {
  entries: new Map(),
  completions: new Map(),
  cursor: 0,
  isLoaded: false,
  isComplete: false,
  error: null,
};

/** What the server has said: `entries` by id, and `completions` by entry id and then occurrence key. Unsent changes are not in it. */
export const useReplica = create(() => EMPTY);

const deletions = createListeners('deleted entries');
export const onEntriesDeleted = deletions.add;

function withPages(replica, pages) {
  const [entries, completions] = [new Map(replica.entries), new Map(replica.completions)];
  let { cursor, isComplete } = replica;
  for (const page of pages) {
    if (page.after === 0) [entries, completions].forEach((map) => map.clear());
    for (const entry of page.entries) entries.set(entry.id, withDefaults(entry));
    for (const [entryId, ofEntry] of Object.entries(groupBy(page.marks, 'entryId'))) {
      completions.set(entryId, { ...completions.get(entryId), ...keyBy(ofEntry, 'slot') });
    }
    for (const id of page.deletedIds) [entries, completions].forEach((map) => map.delete(id));
    cursor = page.cursor;
    isComplete = (isComplete && page.after !== 0) || !page.hasMore;
  }
  return { entries, completions, cursor, isComplete };
}

const asOnePage = ({ entries, completions, cursor }) => ({
  entries: [...entries.values()],
  marks: [...completions.values()].flatMap(Object.values),
  ...{ deletedIds: [], after: 0, cursor, hasMore: false },
});

// Counts changes of family, as work that began for one may end after the phone has moved on to another.
let familyChanges = 0;

const inTurn = (work) =>
  withLock('entries', async () => {
    const began = familyChanges;
    if (isInFamily()) await work(journalOf(useSession.getState()), () => familyChanges === began);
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
    page = await fetchEntryChanges(useReplica.getState().cursor);
    if (isCurrent()) await keep(journal, page);
  } while (page.hasMore && isCurrent());
}

/** Resolves once the replica holds all that the server had when this was called. Waiting callers share one pull. */
export const pullChanges = coalesce('entries/pull', () =>
  inTurn(async (journal, isCurrent) => {
    useReplica.setState({ error: null });
    await fetchChanges(journal, isCurrent).catch((error) => {
      if (isCurrent()) useReplica.setState({ error });
      throw error;
    });
  }),
);

export function resetReplica() {
  familyChanges += 1;
  useReplica.setState(EMPTY);
}

export const eraseOtherReplicas = () => removeOtherJournals(journalOf(useSession.getState()));
