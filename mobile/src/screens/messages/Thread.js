import { EVERYONE } from '@family/rules/messages/messageSchemas';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers, useStatus } from '../../api/status';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState, Spinner } from '../../components/feedback/QueryState';
import { Hairline } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../stores/session';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ScheduledList } from './ScheduledList';
import { ThreadAvatar } from './ThreadAvatar';
import { useConversation } from './useConversation';
import { useReading } from './useReading';

/** `other` is the member at the other end, or undefined for Everyone. */
function OpenThread({ other }) {
  const { t } = useTranslation();
  const members = useMembers();
  const list = useRef(null);
  const threadId = other?.id ?? EVERYONE;
  const { query, messages, scheduled, newestSent } = useConversation(threadId);
  const whoSees = other ? t('messages.empty.direct', { nickname: other.nickname }) : t('messages.empty.everyone');
  useReading(threadId, newestSent);

  return (
    <Screen
      scroll={false}
      title={other?.nickname ?? t('common.everyone')}
      subtitle={!other && t('messages.memberCount', { count: members.length })}
      leading={<ThreadAvatar member={other} size={40} />}
      footer={
        <>
          {scheduled.length > 0 && <ScheduledList messages={scheduled} />}
          <Composer recipientId={other?.id ?? null} onQueued={() => list.current?.scrollToOffset({ offset: 0 })} />
        </>
      }
    >
      <Hairline />
      <MessageList
        ref={list}
        query={query}
        messages={messages}
        namesSenders={!other}
        empty={<EmptyState icon="chatbubbles-outline" title={t('messages.empty.title')} message={whoSees} />}
      />
    </Screen>
  );
}

export function Thread({ route }) {
  const { t } = useTranslation();
  const status = useStatus();
  const myId = useSession((session) => session.userId);
  const threadId = route.params.with;
  const other = useMembers().find(({ id }) => id === threadId && id !== myId);

  if (status.data && (other || threadId === EVERYONE)) return <OpenThread key={threadId} other={other} />;
  return (
    <Screen title={t('messages.title')}>
      <QueryState query={status}>
        {status.isFetching ? (
          <Spinner />
        ) : (
          <EmptyState icon="person-outline" title={t('messages.gone.title')} message={t('messages.gone.message')} />
        )}
      </QueryState>
    </Screen>
  );
}
