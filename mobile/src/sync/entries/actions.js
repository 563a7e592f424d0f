import { entryChangeSchema, exceptionSchema } from '@family/rules/entries/entrySchemas';
import { TIME_FIELDS, hasFields, pickFields } from '@family/rules/entries/fieldSets';
import { findCompletion } from '@family/rules/entries/occurrenceStatus';
import { newId } from '../../device/ids';
import { useSession } from '../../stores/session';
import { deviceTimeZone } from '../../utils/time';
import { serverNow } from '../clock';
import { amendOperation, discardOperation, enqueue, flushQueue, getOperations, retryOperation } from '../queue';
import {
  ADD_IMAGE,
  ALL_KINDS,
  CHANGES,
  CHANGE_DATE,
  DELETE,
  REMOVE_IMAGE,
  SAVE,
  SKIP_RANGE,
  TICK,
  isFailed,
  operationsOn,
} from './kinds';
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

/**
 * Takes only the fields that changed, for all dates or those from `fromDate` on. `seen` is the entry as the member saw
 * it, whose times stand if the new ones clash with someone else's. An earlier edit that was refused is put right.
 */
export async function reviseEntry(entryId, fields, { fromDate, seen } = {}) {
  const entry = (await currentView()).entries.get(entryId);
  if (!entry) return;
  const refused = operationsOn(entryId, SAVE).filter(
    (operation) => isFailed(operation) && operation.payload.fromDate === fromDate,
  );
  const earlier = refused.map(({ payload }) => payload.changes);
  const changes = Object.assign({}, ...earlier, castFields(fields));
  const seenTimes = hasFields(pickFields(changes, TIME_FIELDS)) ? pickFields(seen ?? entry, TIME_FIELDS) : undefined;
  const edit = { entryId, changes, fromDate, seenTimes, changedAt: timeAfter(entry), changeId: newId() };

  if (refused.length > 0) {
    await amendOperation(refused[0].id, { ...refused[0].payload, ...edit });
    await discardAll(refused.slice(1));
    await retryEntry(entryId);
  } else if (hasFields(changes)) {
    await enqueue(SAVE, edit);
  }
}

/** Earlier changes still go first: one that is under way could otherwise land after the delete and make the entry. */
export async function removeEntry(entryId) {
  const moot = operationsOn(entryId, ...ALL_KINDS).filter((it) => it.kind === ADD_IMAGE || isFailed(it));
  await discardAll(moot);
  await enqueue(DELETE, { entryId });
}

const refusedOnDate = (entryId, date, kind) =>
  operationsOn(entryId, kind).filter((operation) => isFailed(operation) && operation.payload.date === date);

/** Gives one date of a repeat its own times or details, or sets whether it `isSkipped`. */
export async function changeDate({ entryId, date }, fields) {
  const entry = (await currentView()).entries.get(entryId);
  const changes = exceptionSchema.validateSync(fields, { stripUnknown: true });
  if (!entry || !hasFields(changes)) return;
  // A refused change to any of the same fields is put right by this one, which keeps the rest of it.
  const isPutRight = ({ payload }) => hasFields(pickFields(payload.changes, Object.keys(changes)));
  const refused = refusedOnDate(entryId, date, CHANGE_DATE).filter(isPutRight);
  const whole = Object.assign({}, ...refused.map(({ payload }) => payload.changes), changes);
  await enqueue(CHANGE_DATE, { entryId, date, changes: whole, changedAt: timeAfter(entry) });
  await discardAll(refused);
}

/** Sets whether an entry's dates `from` one day `to` another are skipped, for everyone or for one `memberId`. */
export async function skipRange(entryId, range) {
  const entry = (await currentView()).entries.get(entryId);
  if (entry) await enqueue(SKIP_RANGE, { entryId, range, changedAt: timeAfter(entry) });
}

export async function setOccurrenceStatus({ entryId, date }, status) {
  const { entries, completions } = await currentView();
  if (!entries.has(entryId)) return;
  const changedAt = timeAfter(findCompletion(entries.get(entryId), date, completions.get(entryId)));
  await discardAll(refusedOnDate(entryId, date, TICK));
  await enqueue(TICK, { entryId, date, status, changedAt });
}

/** Takes the key of a file from `keepUpload`. */
export const addImage = (entryId, key) => enqueue(ADD_IMAGE, { entryId, key });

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
