import { iso } from '@family/rules/time/iso';
import { ApiError, http } from '../../api/client';
import { releaseUpload, sendUpload } from '../../api/media';
import { logFailure } from '../../utils/logFailure';
import { amendOperation, discardOperation, flushQueue, getOperations } from '../queue';
import { ADD_IMAGE, ALL_KINDS, CHANGES, DELETE, REMOVE_IMAGE, SAVE, TICK, isFailed, operationsOn } from './kinds';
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
  await http.put(`/entries/${payload.entryId}/images/${payload.key}`, {}, { signal });
});

export const ENTRY_OPERATIONS = {
  [SAVE]: {
    send: sending(({ entryId, changes, changedAt, changeId }) =>
      http.put(`/entries/${entryId}`, { ...changes, changedAt: iso(changedAt), changeId }),
    ),
  },
  [DELETE]: { send: sending(({ entryId }) => http.delete(`/entries/${entryId}`)) },
  [TICK]: {
    send: sending(({ entryId, date, status, changedAt }, { id }) =>
      http.put(`/occurrences/${entryId}`, { date, status, changedAt: iso(changedAt), changeId: id }),
    ),
  },
  [REMOVE_IMAGE]: { send: sending(({ entryId, key }) => http.delete(`/entries/${entryId}/images/${key}`)) },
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
