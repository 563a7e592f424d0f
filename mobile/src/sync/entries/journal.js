import orderBy from 'lodash/orderBy';
import { listFolder, readText, removeFile, removeFolder, writeText } from '../../device/files';
import { folderName } from '../../utils/folderName';
import { logFailure } from '../../utils/logFailure';

// The replica on disk: the server's pages of changes, each in a file named for the cursors that it spans. A file is
// written once, so a kill or a second browser tab can only leave a gap, which the next pull fills.
// Files, since AsyncStorage's 6 MB could not hold a large calendar and the queue needs its room.

const ROOT = 'entries';
const MAX_FILES = 100;

export const journalOf = ({ userId, familyId }) => `${ROOT}/${folderName(userId, familyId)}`;

async function listPages(journal) {
  const pages = (await listFolder(journal)).map((name) => {
    const [after, cursor] = name.split('-').map(Number);
    return { path: `${journal}/${name}`, after, cursor };
  });
  return orderBy(pages, ['after', 'cursor'], ['asc', 'desc']);
}

/** The saved pages that follow on from each other, in order. */
export async function readPages(journal) {
  const pages = [];
  for (const { path, after, cursor } of await listPages(journal)) {
    const reached = pages.at(-1)?.cursor;
    if (after > (reached ?? 0) || cursor <= reached) continue;
    const page = await readText(path).then(JSON.parse).catch(logFailure('read a page of the saved entries'));
    if (page) pages.push(page);
  }
  return pages;
}

const write = (journal, page) => writeText(`${journal}/${page.after}-${page.cursor}`, JSON.stringify(page));

/** Once there are many, `wholePage()` replaces them all with one. */
export async function savePage(journal, page, wholePage) {
  const saved = await listPages(journal);
  if (saved.length < MAX_FILES || page.hasMore) return write(journal, page);
  await write(journal, wholePage());
  for (const { path, cursor } of saved) if (cursor < page.cursor) await removeFile(path);
}

export const clearJournal = removeFolder;

export async function removeOtherJournals(kept) {
  const journals = (await listFolder(ROOT)).map((name) => `${ROOT}/${name}`);
  for (const journal of journals) if (journal !== kept) await removeFolder(journal);
}
