import { EVERYONE } from '@family/rules/messages/messageSchemas';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useMembers, useStatus } from '../../api/status';
import { IconLine } from '../../components/content/IconLine';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState, Spinner } from '../../components/feedback/QueryState';
import { Inline } from '../../components/layout/Layout';
import { Hairline } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../stores/session';
import { space } from '../../theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ScheduledList } from './ScheduledList';
import { ThreadAvatar } from './ThreadAvatar';
import { UnfinishedCancels } from './UnfinishedCancels';
import { useConversation } from './useConversation';
import { useReading } from './useReading';

function UnreadAbove({ onMarkRead }) {
  const { t } = useTranslation();
  return (
    <Inline $wrap style={{ justifyContent: 'space-between', paddingLeft: space.large }}>
      <IconLine icon="arrow-up">{t('messages.unreadAbove')}</IconLine>
      <Button compact kind="link" label={t('messages.markRead')} onPress={onMarkRead} />
    </Inline>
  );
}

/** `other` is the member at the other end, or undefined for Everyone. */
function OpenThread({ other }) {
  const { t } = useTranslation();
  const members = useMembers();
  const { user } = useMe();
  const list = useRef(null);
  const threadId = other?.id ?? EVERYONE;
  const { query, messages, scheduled, sent, cancels } = useConversation(threadId);
  const whoSees = other ? t('messages.empty.direct', { nickname: other.nickname }) : t('messages.empty.everyone');
  const { onInView, hasUnreadAbove, markAllRead } = useReading(threadId, sent);

  return (
    <Screen
      scroll={false}
      title={other?.nickname ?? t('common.everyone')}
      subtitle={!other && t('messages.memberCount', { count: members.length })}
      leading={<ThreadAvatar member={other} size={40} />}
      footer={
        <>
          <UnfinishedCancels operations={cancels} />
          {scheduled.length > 0 && <ScheduledList messages={scheduled} />}
          <Composer recipientId={other?.id ?? null} onQueued={() => list.current?.scrollToOffset({ offset: 0 })} />
        </>
      }
    >
      <Hairline />
      {hasUnreadAbove && <UnreadAbove onMarkRead={markAllRead} />}
      <MessageList
        ref={list}
        query={query}
        messages={messages}
        onInView={onInView}
        note={other && user?.pairedAt && t('messages.beforePairing')}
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
  const closed = other?.hasPhone === false ? 'noPhone' : !other && threadId !== EVERYONE && 'gone';

  if (status.data && !closed) return <OpenThread key={threadId} other={other} />;
  return (
    <Screen title={t('messages.title')}>
      <QueryState query={status}>
        {status.isFetching || !closed ? (
          <Spinner />
        ) : (
          <EmptyState
            icon="person-outline"
            title={t(`messages.${closed}.title`)}
            message={t(`messages.${closed}.message`)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
