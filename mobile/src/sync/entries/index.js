import { ApiError } from '../../api/client';
import { deleteEntry, deleteEntryImage, putEntry, putEntryImage, putOccurrence, putSkips } from '../../api/entries';
import { releaseUpload, sendUpload } from '../../api/media';
import { logFailure } from '../../utils/logFailure';
import { amendOperation, discardOperation, flushQueue, getOperations } from '../queue';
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
import { pullChanges } from './replica';

/** What follows a refused creation fails with it, rather than make half an entry or be taken for a late edit. */
function requireCreated(entryId) {
  const refused = operationsOn(entryId, SAVE).find((operation) => operation.payload.isNew && isFailed(operation));
  if (refused) throw new ApiError(refused.error);
}

/** An operation leaves the queue only once the replica shows its outcome, so nothing flickers back to how it was. */
const sending = (request) => async (payload, attempt) => {
  requireCreated(payload.entryId);
  try {
    await request(payload, attempt);
  } catch (error) {
    // The entry was deleted, which beats any change.
    if (error.code !== 'not_found') throw error;
  }
  await pullChanges();
};

/** The entry must exist, and a removal must have made room, before an image can join it. */
async function waitForChanges(entryId) {
  const isWaiting = () => !operationsOn(entryId, ...CHANGES).every(isFailed);
  if (isWaiting()) await flushQueue(['changes']);
  if (isWaiting()) throw new ApiError({ code: 'waiting' });
}

const uploadAndAttach = sending(async (payload, { id, signal, onProgress }) => {
  await sendUpload(payload.key, { signal, onProgress }).catch(async (error) => {
    if (error.isTemporary && !payload.hasStalled) await amendOperation(id, { ...payload, hasStalled: true });
    throw error;
  });
  await putEntryImage(payload.entryId, payload.key, signal);
});

export const ENTRY_OPERATIONS = {
  [SAVE]: { send: sending(({ entryId, isNew: _, changes, ...edit }) => putEntry(entryId, { ...changes, ...edit })) },
  [DELETE]: { send: sending(({ entryId }) => deleteEntry(entryId)) },
  [TICK]: { send: sending(({ entryId, ...tick }, { id }) => putOccurrence(entryId, { ...tick, changeId: id })) },
  [CHANGE_DATE]: {
    send: sending(({ entryId, changes, ...when }, { id }) =>
      putOccurrence(entryId, { ...changes, ...when, changeId: id }),
    ),
  },
  [SKIP_RANGE]: {
    send: sending(({ entryId, range, changedAt }, { id }) => putSkips(entryId, { ...range, changedAt, changeId: id })),
  },
  [REMOVE_IMAGE]: { send: sending(({ entryId, key }) => deleteEntryImage(entryId, key)) },
  [ADD_IMAGE]: {
    lane: 'uploads',
    async send(payload, attempt) {
      await waitForChanges(payload.entryId);
      await uploadAndAttach(payload, attempt);
      await releaseUpload(payload.key);
    },
    onDiscard: ({ key }) => releaseUpload(key),
  },
};

export async function discardMootOperations(deletedIds) {
  const moot = getOperations(...ALL_KINDS).filter(({ payload }) => deletedIds.includes(payload.entryId));
  for (const { id } of moot) await discardOperation(id);
}

/** Having no network is no fault: the banner says so, and its return sets off a catch-up. */
export const refreshEntries = () =>
  pullChanges().catch((error) => error.isTemporary || logFailure('fetch the entries')(error));
