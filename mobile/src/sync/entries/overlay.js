import { withAllDay } from '@family/rules/entries/entryMerge';
import { changesForRange, withExceptions } from '@family/rules/entries/exceptions';
import { withDefaults } from '@family/rules/entries/fieldSets';
import { completionKeyOf, lastTickedOf } from '@family/rules/entries/occurrenceStatus';
import { occurrenceKeyOf } from '@family/rules/entries/repeats';
import { withEdit } from '@family/rules/entries/series';
import { findTimeFault } from '@family/rules/entries/times';
import { iso } from '@family/rules/time/iso';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import { ADD_IMAGE, CHANGE_DATE, DELETE, REMOVE_IMAGE, SAVE, SKIP_RANGE, TICK, isFailed } from './kinds';

const savedImage = (key) => ({ key, status: 'saved' });

const ALL_SENT = { sync: null, syncByDate: {}, refusal: null };

// An entry that has not changed stays the same object, so its rows need not render again.
const shownEntries = new WeakMap();

function asShown(entry) {
  if (!shownEntries.has(entry))
    shownEntries.set(entry, { ...entry, ...ALL_SENT, images: entry.imageKeys.map(savedImage) });
  return shownEntries.get(entry);
}

function withSave({ entry, completions = {} }, payload, userId) {
  const { entryId, isNew, changes, fromDate, seenTimes, changedAt } = payload;
  // A creation that the replica already has is only waiting for its reply, and others may have edited it since.
  if (isNew) {
    const made = { id: entryId, createdBy: userId, createdAt: iso(changedAt), changedAt: iso(changedAt) };
    return entry ?? withDefaults({ ...made, imageKeys: [], ...changes });
  }
  if (!entry) return undefined;
  const ticked = Object.values(completions).filter(({ status }) => status === 'done');
  const lastTicked = lastTickedOf(entry, ticked);
  const edit = withAllDay(changes);
  const sound = findTimeFault({ ...entry, ...edit }) ? { ...seenTimes, ...edit } : edit;
  return { ...withEdit(entry, sound, { from: fromDate, lastTicked }), changedAt: iso(changedAt) };
}

function withDateChanges(entry, { date, changes, range, changedAt }) {
  const changesByKey = range ? changesForRange(entry, range) : { [occurrenceKeyOf(entry, date)]: changes };
  return { ...withExceptions(entry, changesByKey), changedAt: iso(changedAt) };
}

function withTick({ entry, completions }, { date, status, changedAt }, userId) {
  const occurrenceKey = completionKeyOf(entry, date, completions);
  const before = completions?.[occurrenceKey];
  const done = before?.status === 'done' ? before : { doneBy: userId, doneAt: iso(changedAt) };
  const { doneBy = null, doneAt = null } = status === 'done' ? done : {};
  return { ...completions, [occurrenceKey]: { date, status, doneBy, doneAt, changedAt: iso(changedAt) } };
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

const stateOf = ({ status, kind, payload: { date, isNew }, error }) =>
  status === 'failed' ? { status, kind, date, isNew, message: error.message } : { status: 'pending' };

/** The state of the first of some operations that was refused, or else of any that waits. */
const syncOf = (operations) => (operations.length > 0 ? stateOf(operations.find(isFailed) ?? operations[0]) : null);

/**
 * `sync` is the state of the changes to a whole entry, and `syncByDate` of those to one date. `refusal` is the first of
 * either that failed. An image shows its own state.
 */
function statesOf(operations) {
  const changes = operations.filter(({ kind }) => kind !== ADD_IMAGE);
  const [ofDates, ofEntry] = partition(changes, 'payload.date');
  return {
    sync: syncOf(ofEntry),
    syncByDate: mapValues(groupBy(ofDates, 'payload.date'), syncOf),
    refusal: syncOf(changes.filter(isFailed)),
  };
}

/** A refused edit stays in view, so that what was typed can be put right. A refused tick, skip or delete does not. */
function applyAll({ entry, completions }, operations, userId) {
  for (const operation of operations) {
    const { kind, payload } = operation;
    if (kind === SAVE) entry = withSave({ entry, completions }, payload, userId);
    if (!entry || isFailed(operation)) continue;
    if (kind === DELETE) return {};
    if (kind === TICK) completions = withTick({ entry, completions }, payload, userId);
    if (kind === CHANGE_DATE || kind === SKIP_RANGE) entry = withDateChanges(entry, payload);
  }
  return { entry: entry && { ...entry, ...statesOf(operations), images: imagesOf(entry, operations) }, completions };
}

/** The `{entries, completions}` that the member sees: the replica with their unsent operations on top. */
export function overlay(replica, operations, userId) {
  const [entries, completions] = [new Map(), new Map(replica.completions)];
  replica.entries.forEach((entry, id) => entries.set(id, asShown(entry)));
  for (const [id, ofEntry] of Object.entries(groupBy(operations, 'payload.entryId'))) {
    const changed = applyAll({ entry: replica.entries.get(id), completions: completions.get(id) }, ofEntry, userId);
    if (changed.entry) entries.set(id, changed.entry);
    else entries.delete(id);
    completions.set(id, changed.completions);
  }
  return { entries, completions };
}
