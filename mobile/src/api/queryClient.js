import { DAY, SECOND } from '@family/rules/time/durations';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import identity from 'lodash/identity';
import { readStored, removeStored, writeStored } from '../device/storage';
import { familyKey, familyScope } from '../stores/session';
import { backoffMs } from '../utils/backoff';
import { logFailure } from '../utils/logFailure';
import { withoutExpired } from './savedQueries';

export const ME_KEY = ['me'];

/**
 * A query says what it needs in `meta`: `persist: true` keeps it for a start with no network, and `topics` names the
 * server's `changed` topics that refetch it.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The socket says when data changes, and coming to the front or reconnecting refetches everything.
      staleTime: 30 * SECOND,
      refetchOnWindowFocus: false,
      // A query that is collected leaves the saved cache too.
      gcTime: 7 * DAY,
      // With no network a screen should show its error and a retry, not wait unseen.
      networkMode: 'always',
      retry: (failures, error) => Boolean(error.isTemporary) && failures < 2,
      retryDelay: backoffMs,
    },
    mutations: { networkMode: 'always' },
  },
});

export const refetchTopics = (topics) =>
  queryClient.invalidateQueries({ predicate: ({ meta }) => Boolean(meta?.topics?.some((it) => topics.includes(it))) });

export function dropQueries(session, before) {
  if (!before.userId) return;
  if (session.userId !== before.userId) queryClient.clear();
  else if (before.familyId) queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== ME_KEY[0] });
}

async function readSaved(key) {
  const saved = await readStored(key);
  const kept = withoutExpired(saved, Date.now());
  if (kept !== saved) await writeStored(key, kept).catch(logFailure('erase old saved data'));
  return kept;
}

const persistence = {
  queryClient,
  persister: createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: (name) => readSaved(familyKey(name)),
      setItem: async (name, cache) => familyScope() && writeStored(familyKey(name), cache),
      removeItem: (name) => removeStored([familyKey(name)]),
    },
    serialize: identity,
    deserialize: identity,
  }),
  // Old data with its age shown is better than an empty screen. savedQueries.js says what expires.
  maxAge: Infinity,
  dehydrateOptions: {
    // The default would drop a query whose last refetch failed, which is every query while offline.
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

export const restoreQueries = () => persistQueryClientRestore(persistence);

/** Saves the cache as it changes, until the returned function is called. */
export const persistQueries = () => persistQueryClientSubscribe(persistence);
