import { withWholeTimeGroup } from '@family/rules/entries/entryMerge';
import { entryChangeSchema } from '@family/rules/entries/entrySchemas';
import { findMark } from '@family/rules/entries/occurrenceStatus';
import { keepUpload, releaseUpload } from '../../api/media';
import { newId } from '../../device/ids';
import { useSession } from '../../stores/session';
import { deviceTimeZone } from '../../utils/time';
import { serverNow } from '../clock';
import { amendOperation, discardOperation, enqueue, flushQueue, getOperations, retryOperation } from '../queue';
import { ADD_IMAGE, ALL_KINDS, CHANGES, DELETE, REMOVE_IMAGE, SAVE, TICK, isFailed, operationsOn } from './kinds';
import { loadReplica } from './replica';
import { getView } from './view';

// Each action resolves once it is on the phone's disk, and shows at once. Sending follows by itself.

const fieldsSchema = entryChangeSchema.omit(['imageKeys']);
const castFields = (fields) => fieldsSchema.validateSync(fields, { stripUnknown: true });

/** A change comes after whatever the member had before their eyes, however wrong the phone's clock has become. */
const timeAfter = (seen) => Math.max(serverNow(), seen ? Date.parse(seen.changedAt) + 1 : 0);

async function currentView() {
  await loadReplica();
  return getView();
}

async function discardAll(operations) {
  for (const { id } of operations) await discardOperation(id);
}

/** Gives the new entry's id. */
export async function createEntry(fields) {
  const entryId = newId();
  const changes = { assigneeIds: [useSession.getState().userId], timeZone: deviceTimeZone(), ...castFields(fields) };
  await enqueue(SAVE, { entryId, isNew: true, changes, changedAt: serverNow(), changeId: newId() });
  return entryId;
}

/** Takes only the fields that changed. If an earlier edit was refused, this one puts it right and takes its place. */
export async function reviseEntry(entryId, fields) {
  const entry = (await currentView()).entries.get(entryId);
  if (!entry) return;
  const refused = operationsOn(entryId, SAVE).filter(isFailed);
  const earlier = refused.map(({ payload }) => payload.changes);
  const changes = Object.assign({}, ...earlier, withWholeTimeGroup(entry, castFields(fields)));
  const edit = { entryId, changes, changedAt: timeAfter(entry), changeId: newId() };

  if (refused.length > 0) {
    await amendOperation(refused[0].id, { ...refused[0].payload, ...edit });
    await discardAll(refused.slice(1));
    await retryEntry(entryId);
  } else if (Object.keys(changes).length > 0) {
    await enqueue(SAVE, edit);
  }
}

/** Earlier changes still go first: one that is under way could otherwise land after the delete and make the entry. */
export async function removeEntry(entryId) {
  const moot = operationsOn(entryId, ...ALL_KINDS).filter((it) => it.kind === ADD_IMAGE || isFailed(it));
  await discardAll(moot);
  await enqueue(DELETE, { entryId });
}

export async function setOccurrenceStatus({ entryId, date }, status) {
  const { entries, marks } = await currentView();
  if (!entries.has(entryId)) return;
  const changedAt = timeAfter(findMark(entries.get(entryId), date, marks.get(entryId)));
  await enqueue(TICK, { entryId, date, status, changedAt });
}

/** Gives the image's key. */
export async function addImage(entryId, uri) {
  const key = await keepUpload(uri);
  await enqueue(ADD_IMAGE, { entryId, key }).catch(async (error) => {
    await releaseUpload(key);
    throw error;
  });
  return key;
}

const uploadsOf = (key) => getOperations(ADD_IMAGE).filter(({ payload }) => payload.key === key);

/** The server is told even of an image that seems unsent, as only its reply may have been lost. */
export async function removeImage(entryId, key) {
  await discardAll(uploadsOf(key));
  await enqueue(REMOVE_IMAGE, { entryId, key });
}

export async function retryImage(key) {
  for (const { id } of uploadsOf(key)) await retryOperation(id);
  flushQueue(['uploads']);
}

export async function retryEntry(entryId) {
  for (const { id } of operationsOn(entryId, ...ALL_KINDS)) await retryOperation(id);
}

/** Gives up the refused changes. An entry that the server never took goes altogether. */
export function discardEntryChanges(entryId) {
  const refused = operationsOn(entryId, ...CHANGES).filter(isFailed);
  return discardAll(refused.some(({ payload }) => payload.isNew) ? operationsOn(entryId, ...ALL_KINDS) : refused);
}
