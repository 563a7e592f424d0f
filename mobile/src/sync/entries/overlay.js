import { ENTRY_DEFAULTS } from '@family/rules/entries/entrySchemas';
import { findMark, slotOf } from '@family/rules/entries/occurrenceStatus';
import { iso } from '@family/rules/time/iso';
import groupBy from 'lodash/groupBy';
import { ADD_IMAGE, DELETE, REMOVE_IMAGE, SAVE, TICK, isFailed } from './kinds';

const savedImage = (key) => ({ key, status: 'saved' });

// An entry that has not changed stays the same object, so its rows need not render again.
const shownEntries = new WeakMap();

function asShown(entry) {
  if (!shownEntries.has(entry))
    shownEntries.set(entry, { ...entry, sync: null, images: entry.imageKeys.map(savedImage) });
  return shownEntries.get(entry);
}

function withSave(entry, { entryId, isNew, changes, changedAt }, userId) {
  if (!entry && !isNew) return undefined;
  const base = entry ?? { ...ENTRY_DEFAULTS, id: entryId, createdBy: userId, createdAt: iso(changedAt), imageKeys: [] };
  // A creation that the replica already has is only waiting for its reply, and others may have edited it since.
  return entry && isNew ? entry : { ...base, ...changes, changedAt: iso(changedAt) };
}

function withTick(marks, entry, { date, status, changedAt }, userId) {
  const before = findMark(entry, date, marks);
  const slot = before?.slot ?? slotOf(entry, date);
  const done = before?.status === 'done' ? before : { doneBy: userId, doneAt: iso(changedAt) };
  const { doneBy = null, doneAt = null } = status === 'done' ? done : {};
  return { ...marks, [slot]: { slot, date, status, doneBy, doneAt, changedAt: iso(changedAt), isPending: true } };
}

function imagesOf({ imageKeys }, operations) {
  const images = new Map(imageKeys.map((key) => [key, savedImage(key)]));
  for (const { kind, payload, status, error } of operations) {
    const { key, hasStalled } = payload;
    const shownStatus = status === 'pending' && hasStalled ? 'stalled' : status;
    if (kind === ADD_IMAGE) images.set(key, { key, status: shownStatus, message: error?.message });
    if (kind === REMOVE_IMAGE && status !== 'failed') images.delete(key);
  }
  return [...images.values()];
}

/** An image shows its own state, and so does an unsent tick, which is on one date only. */
function syncOf(operations) {
  const refused = operations.find((operation) => operation.kind !== ADD_IMAGE && isFailed(operation));
  if (refused) return { status: 'failed', message: refused.error.message };
  return operations.some(({ kind }) => kind === SAVE || kind === REMOVE_IMAGE) ? { status: 'pending' } : null;
}

/** A refused edit stays in view, so that what was typed can be put right. A refused tick or delete does not. */
function applyAll({ entry, marks }, operations, userId) {
  for (const operation of operations) {
    const { kind, payload } = operation;
    if (kind === SAVE) entry = withSave(entry, payload, userId);
    if (!entry || isFailed(operation)) continue;
    if (kind === DELETE) return {};
    if (kind === TICK) marks = withTick(marks, entry, payload, userId);
  }
  return { entry: entry && { ...entry, sync: syncOf(operations), images: imagesOf(entry, operations) }, marks };
}

/** The `{entries, marks}` that the member sees: the replica with their unsent operations on top. */
export function overlay(replica, operations, userId) {
  const [entries, marks] = [new Map(), new Map(replica.marks)];
  replica.entries.forEach((entry, id) => entries.set(id, asShown(entry)));
  for (const [id, ofEntry] of Object.entries(groupBy(operations, 'payload.entryId'))) {
    const changed = applyAll({ entry: replica.entries.get(id), marks: marks.get(id) }, ofEntry, userId);
    if (changed.entry) entries.set(id, changed.entry);
    else entries.delete(id);
    marks.set(id, changed.marks);
  }
  return { entries, marks };
}
