import { MINUTE } from '@family/rules/time/durations';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { refreshEntries } from '../sync/entries';
import { ADD_IMAGE } from '../sync/entries/kinds';
import { calendarIn, findOccurrence, occurrencesIn, todosIn } from '../sync/entries/occurrences';
import { useReplica } from '../sync/entries/replica';
import { getView, onEntriesChange } from '../sync/entries/view';
import { useOperations } from '../sync/queue';
import { useNow } from './useNow';

const RECENT_PLACES = 5;
const QUARTER_HOUR = 15 * MINUTE;

const useView = () => useSyncExternalStore(onEntriesChange, getView);

/** Time changes a status only at a midnight, and in every zone that falls on a quarter of an hour. */
function useQuarterHour() {
  const now = useNow(MINUTE);
  return now - (now % QUARTER_HOUR);
}

/** Every member's card asks the same of a view, so the callers of `derive(view, ...details, now)` share one answer. */
function shared(derive) {
  const answersByView = new WeakMap();
  return (view, now, ...details) => {
    // Each caller's clock ticks by itself, so one may still be in the quarter that another has left.
    if (!(answersByView.get(view)?.now >= now)) answersByView.set(view, { now, answers: new Map() });
    const { now: latest, answers } = answersByView.get(view);
    const question = details.join();
    if (!answers.has(question)) answers.set(question, derive(view, ...details, latest));
    return answers.get(question);
  };
}

const [sharedOccurrence, sharedOccurrences] = [findOccurrence, occurrencesIn].map(shared);
const [sharedCalendar, sharedTodos] = [calendarIn, todosIn].map(shared);

/** For `QueryState`: `data` is set once the calendar has come from the phone's disk or from the server. */
export function useEntriesQuery() {
  const { isReady } = useView();
  const error = useReplica((replica) => replica.error);
  const isMissing = useReplica(({ isLoaded, isComplete }) => isLoaded && !isComplete);
  useEffect(() => void (isMissing && refreshEntries()), [isMissing]);
  const isError = !isReady && Boolean(error);
  return { data: isReady || undefined, isPending: !isReady && !isError, isError, error, refetch: refreshEntries };
}

export const useEntriesById = () => useView().entries;

export const useEntry = (id) => useSyncExternalStore(onEntriesChange, () => getView().entries.get(id));

/** With no `date`, the next occurrence or the only one. */
export const useOccurrence = (entryId, date) => sharedOccurrence(useView(), useQuarterHour(), entryId, date);

/** Plans and dated to-dos that touch these days on this phone, in order. */
export const useOccurrences = (fromDay, toDay) => sharedOccurrences(useView(), useQuarterHour(), fromDay, toDay);

/** The same, with the skipped ones. */
export const useCalendar = (fromDay, toDay) => sharedCalendar(useView(), useQuarterHour(), fromDay, toDay);

/** `{today, upcoming, done}` */
export const useTodos = () => sharedTodos(useView(), useQuarterHour());

export function useRecentPlaces() {
  const { entries } = useView();
  return useMemo(() => {
    const placed = [...entries.values()].filter(({ place }) => place);
    const places = orderBy(placed, 'changedAt', 'desc').map(({ place }) => place);
    return uniqBy(places, 'name').slice(0, RECENT_PLACES);
  }, [entries]);
}

/** From 0 to 1 while the image is being sent. */
export const useImageProgress = (key) => useOperations(ADD_IMAGE).find(({ payload }) => payload.key === key)?.progress;
