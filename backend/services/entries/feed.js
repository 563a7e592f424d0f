import { iso } from '@family/rules/time/iso';
import lodash from 'lodash';
import { findCalendar } from '../../models/entries/calendars.js';
import { listRecordsInVersions } from '../../models/entries/entries.js';
import { listCompletionsInVersions } from '../../models/entries/completions.js';
import { createPacer } from '../pacer.js';

const PAGE_SIZE = 500;

// `changedAt` lets a phone date its own change after every one that it has seen.
const viewRecord = ({ entry, history }) => ({ ...entry, changedAt: iso(Math.max(...Object.values(history.stamps))) });

const viewCompletion = ({ entryId, occurrenceKey, date, status, doneBy, doneAt, changedAt }) => ({
  ...{ entryId, slot: occurrenceKey, date, status, doneBy },
  doneAt: iso(doneAt),
  changedAt: iso(changedAt),
});

/**
 * The present state of all that changed after the version `cursor`. The reply's `after` repeats that version, or is 0
 * if the server has since been restored from a backup, and the phone must start again.
 */
export async function readChanges({ db: { read } }, { familyId }, cursor = 0) {
  // Read first: whatever changes during the next two queries moves past it, and comes with the next page.
  const { version: upTo, floor } = await findCalendar(read, familyId);
  const versions = { after: cursor > upTo || cursor < floor ? 0 : cursor, upTo, limit: PAGE_SIZE + 1 };
  const pace = createPacer();
  const records = await listRecordsInVersions(read, familyId, versions);
  await pace();
  const completions = await listCompletionsInVersions(read, familyId, versions);
  await pace();

  const hasMore = records.length + completions.length > PAGE_SIZE;
  const last = hasMore ? lodash.sortBy([...records, ...completions], 'version')[PAGE_SIZE - 1].version : upTo;
  const onPage = ({ version }) => version <= last;
  const changed = records.filter(onPage);
  return {
    entries: changed.filter(({ entry }) => entry).map(viewRecord),
    deletedIds: changed.filter(({ entry }) => !entry).map(({ id }) => id),
    marks: completions.filter(onPage).map(viewCompletion),
    after: versions.after,
    cursor: last,
    hasMore,
  };
}
