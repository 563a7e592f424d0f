import { iso } from '@family/rules/time/iso';
import { http } from './client';

const put = (path, { changedAt, ...body }) => http.put(path, { ...body, changedAt: iso(changedAt) });

export const fetchEntryChanges = async (cursor) => (await http.get('/entries/changes', { params: { cursor } })).data;

export const putEntry = (entryId, edit) => put(`/entries/${entryId}`, edit);

export const deleteEntry = (entryId) => http.delete(`/entries/${entryId}`);

export const putOccurrence = (entryId, change) => put(`/occurrences/${entryId}`, change);

export const putSkips = (entryId, range) => put(`/entries/${entryId}/skips`, range);

export const putEntryImage = (entryId, key, signal) => http.put(`/entries/${entryId}/images/${key}`, {}, { signal });

export const deleteEntryImage = (entryId, key) => http.delete(`/entries/${entryId}/images/${key}`);
