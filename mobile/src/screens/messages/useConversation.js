import { threadOf } from '@family/rules/messages/messageSchemas';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { useThreadQuery } from '../../api/messages';
import { CANCEL, SEND } from '../../sync/messages';
import { useOperations } from '../../sync/queue';

function combine(threadId, stored, operations) {
  const inThread = operations.filter(({ payload }) => threadOf(payload, payload.senderId) === threadId);
  const [cancels, sends] = partition(inThread, { kind: CANCEL });
  const unsent = sends
    .filter(({ payload }) => !stored.some(({ id }) => id === payload.id))
    .map((operation) => ({ ...operation.payload, operation }));
  // A refused one belongs in the thread, where it will be seen, whenever it was meant to go.
  const [later, soon] = partition(unsent, ({ sendAt, operation }) => sendAt && operation.status !== 'failed');
  const sent = stored.filter(({ status }) => status === 'sent');
  return {
    messages: [...soon.reverse().map((message) => ({ ...message, sendAt: message.writtenAt })), ...sent],
    scheduled: sortBy([...later, ...stored.filter(({ status }) => status === 'scheduled')], 'sendAt'),
    sent,
    cancels,
  };
}

/**
 * A thread as the server has it, with what this phone has yet to send: `messages` newest first, and `scheduled` soonest
 * first. One that is still in the queue carries its `operation`.
 */
export function useConversation(threadId) {
  const query = useThreadQuery(threadId);
  const operations = useOperations(SEND, CANCEL);
  return {
    query,
    ...useMemo(() => combine(threadId, query.data ?? [], operations), [threadId, query.data, operations]),
  };
}
