import { getOperations } from '../queue';

// Every payload has the `entryId`.
export const SAVE = 'entry.save';
export const DELETE = 'entry.delete';
export const TICK = 'entry.tick';
export const CHANGE_DATE = 'entry.changeDate';
export const SKIP_RANGE = 'entry.skipRange';
export const ADD_IMAGE = 'entry.addImage';
export const REMOVE_IMAGE = 'entry.removeImage';

/** These share one lane, and so keep their order. An upload has another, as it may take minutes. */
export const CHANGES = [SAVE, DELETE, TICK, CHANGE_DATE, SKIP_RANGE, REMOVE_IMAGE];
export const ALL_KINDS = [...CHANGES, ADD_IMAGE];

export const operationsOn = (entryId, ...kinds) =>
  getOperations(...kinds).filter(({ payload }) => payload.entryId === entryId);

export const isFailed = ({ status }) => status === 'failed';
