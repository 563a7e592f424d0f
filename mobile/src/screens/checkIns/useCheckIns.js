import { CHECK_IN_KINDS } from '@family/rules/checkIns/kinds';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useCheckInsQuery } from '../../api/checkIns';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../stores/session';
import { ANSWER, CALL, END, SAFE, SEND } from '../../sync/checkIns/operations';
import { useOperations } from '../../sync/queue';

const GRAVEST_FIRST = Object.keys(CHECK_IN_KINDS);

/**
 * The open check-ins, with what this phone has yet to send. `unsent` is the queued operation of one that the server does
 * not have, `answering` that of this member's answer, and `ending` that of its end.
 */
export function useCheckIns() {
  const now = useNow();
  const myId = useSession((session) => session.userId);
  const stored = (useCheckInsQuery().data ?? []).filter(({ shownUntil }) => Date.parse(shownUntil) > now);
  const operations = useOperations(CALL, SEND, ANSWER, SAFE, END);
  const find = (id, ...kinds) => operations.find(({ kind, payload }) => kinds.includes(kind) && payload.id === id);

  const queued = operations
    .filter(({ kind, payload }) => [CALL, SEND].includes(kind) && !stored.some(({ id }) => id === payload.id))
    .map((unsent) => ({ ...unsent.payload, userId: myId, receivedBy: [], unsent }))
    .reverse();
  // As on the server, a check-in takes the place of its sender's last of that kind.
  const latest = uniqBy([...queued, ...stored], ({ userId, kind, askedId }) => `${userId} ${kind} ${askedId ?? ''}`);
  return sortBy(latest, ({ kind }) => GRAVEST_FIRST.indexOf(kind)).map((checkIn) => ({
    ...checkIn,
    answering: find(checkIn.id, ANSWER),
    ending: find(checkIn.id, SAFE, END),
  }));
}
