import { useSession } from '../../stores/session';
import { getOperations, onOperationsChange } from '../queue';
import { ALL_KINDS } from './kinds';
import { overlay } from './overlay';
import { loadReplica, useReplica } from './replica';

// Half a calendar gives wrong counts, as an entry can come pages before its tick, and each page would redraw it all.
const NOTHING_YET = { entries: new Map(), completions: new Map(), isComplete: false };

let last = { inputs: [] };

/**
 * `{entries, completions}` as the member sees them, and whether the whole calendar `isReady`, from disk or from the server.
 * It is the same object until something in it changes.
 */
export function getView() {
  const replica = useReplica.getState().isComplete ? useReplica.getState() : NOTHING_YET;
  const operations = getOperations(...ALL_KINDS);
  // An upload's progress is left out, or each step of it would redraw the calendar.
  const inputs = [replica.entries, ...operations.flatMap(({ payload, status }) => [payload, status])];
  if (inputs.length !== last.inputs.length || inputs.some((input, index) => input !== last.inputs[index])) {
    const view = { ...overlay(replica, operations, useSession.getState().userId), isReady: replica.isComplete };
    last = { inputs, view };
  }
  return last.view;
}

/** Calls `listener` after each sync or local change that alters the view, until the returned function is called. */
export function onEntriesChange(listener) {
  let seen = getView();
  function check() {
    if (getView() === seen) return;
    seen = getView();
    listener();
  }
  const stops = [useReplica.subscribe(check), onOperationsChange(check)];
  loadReplica();
  return () => stops.forEach((stop) => stop());
}
