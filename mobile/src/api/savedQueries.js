// A phone that stays offline, or a screen that is never opened again, would otherwise keep what the server has erased.
import { DAY } from '@family/rules/time/durations';

// The free tier's history. It also applies to any query that is not named below.
const WHEREABOUTS_KEPT_MS = 3 * DAY;
const MESSAGES_KEPT_MS = 30 * DAY;

const KEPT_MS = {
  thread: MESSAGES_KEPT_MS,
  threads: MESSAGES_KEPT_MS,
  // These hold neither whereabouts nor messages.
  me: Infinity,
  spots: Infinity,
  billing: Infinity,
  invite: Infinity,
  leaderboard: Infinity,
  alertChoices: Infinity,
};

const NOWHERE = { location: null, heardAt: null, placeName: null, spot: null, lastSpotEvent: null };

/** The calendar and the threads need the members' names and colours, however old. */
function withoutWhereabouts({ state, ...query }) {
  const members = state.data.members.map((member) => ({ ...member, ...NOWHERE }));
  return { ...query, state: { ...state, data: { ...state.data, members } } };
}

/** The saved cache without what has gone too long unrefreshed, or the same cache if nothing has. */
export function withoutExpired(cache, now) {
  const isExpired = ({ queryKey: [name], state }) => now - state.dataUpdatedAt > (KEPT_MS[name] ?? WHEREABOUTS_KEPT_MS);
  if (!cache?.clientState.queries.some(isExpired)) return cache;
  const queries = cache.clientState.queries.flatMap((query) => {
    if (!isExpired(query)) return [query];
    return query.queryKey[0] === 'status' ? [withoutWhereabouts(query)] : [];
  });
  return { ...cache, clientState: { ...cache.clientState, queries } };
}
