import { EVERYONE, threadOf } from '@family/rules/messages/messageSchemas';
import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../api/status';
import { Pane } from '../../components/layout/Pane';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { useThreads } from '../../hooks/useThreads';
import { SEND } from '../../sync/messages';
import { useOperations } from '../../sync/queue';
import { StrandedMessages } from './StrandedMessages';
import { ThreadRow } from './ThreadRow';

const isFor = (thread, message) => threadOf(message, message.senderId) === thread.with;

export function Threads() {
  const { t } = useTranslation();
  const { query, threads } = useThreads();
  const members = useMembers();
  const unsent = useOperations(SEND);

  function rowFor(thread) {
    const own = unsent.filter(({ payload }) => isFor(thread, payload));
    const operation = own.find(({ status }) => status === 'failed') ?? own.at(-1);
    return <ThreadRow key={thread.with} thread={thread} members={members} unsent={operation} />;
  }

  const direct = threads.filter((thread) => members.some(({ id }) => id === thread.with));
  const stranded = unsent.filter(
    ({ status, payload }) => status === 'failed' && !threads.some((thread) => isFor(thread, payload)),
  );
  const latestFirst = orderBy(direct, (thread) => thread.lastMessage?.sendAt ?? '', 'desc');
  return (
    <Screen title={t('messages.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        <Pane padded={false}>{threads.filter((thread) => thread.with === EVERYONE).map(rowFor)}</Pane>
        {direct.length > 0 && <RowGroup title={t('messages.members')}>{latestFirst.map(rowFor)}</RowGroup>}
        {stranded.length > 0 && <StrandedMessages operations={stranded} />}
        {members.length === 1 && (
          <EmptyState icon="people-outline" title={t('messages.alone.title')} message={t('messages.alone.message')} />
        )}
      </QueryState>
    </Screen>
  );
}
