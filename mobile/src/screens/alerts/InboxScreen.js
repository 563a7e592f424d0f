import { kindOf } from '@family/rules/alerts/kinds';
import groupBy from 'lodash/groupBy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { trimInbox, useInbox } from '../../api/notifications';
import { useSpots } from '../../api/spots';
import { useMembers } from '../../api/status';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconButton } from '../../components/controls/IconButton';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { dayOf, formatDay } from '../../utils/time';
import { CrossingSheet } from './CrossingSheet';
import { InboxRow } from './InboxRow';
import { useNewAlerts } from './useNewAlerts';

const underDays = (alerts) =>
  Object.entries(groupBy(alerts, ({ createdAt }) => dayOf(createdAt))).flatMap(([day, ofDay]) => [
    { id: day, day },
    ...ofDay,
  ]);

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const inbox = useInbox();
  const members = useMembers();
  const { spots } = useSpots();
  const newIds = useNewAlerts(inbox);
  const [crossing, setCrossing] = useState(null);
  const now = useNow();
  const paddingBottom = useBottomClearance();
  useEffect(() => trimInbox, []);

  function renderItem({ item }) {
    if (item.day)
      return <SectionLabel style={{ paddingVertical: space.small }}>{formatDay(item.day, now)}</SectionLabel>;
    const { data } = item;
    const member = members.find(({ id }) => id === data.userId);
    const spot = spots.find(({ id }) => id === data.spotId);
    return (
      <InboxRow
        alert={item}
        member={member}
        isNew={newIds.includes(item.id)}
        now={now}
        onPress={() => navigation.navigate(...kindOf(data).opens(data))}
        onChoose={member && spot && (() => setCrossing({ member, spot, type: data.type }))}
      />
    );
  }

  const more = inbox.hasNextPage ? (
    <Button
      kind="quiet"
      label={t('common.showMore')}
      busy={inbox.isFetchingNextPage}
      onPress={() => inbox.fetchNextPage()}
    />
  ) : null;
  const empty = (
    <EmptyState
      icon="notifications-outline"
      title={t('alerts.inbox.emptyTitle')}
      message={t('alerts.inbox.emptyMessage')}
      actionLabel={t('alerts.inbox.emptyAction')}
      onAction={() => navigation.navigate('Spots')}
    />
  );
  const toggles = (
    <IconButton
      icon="options-outline"
      label={t('alerts.inbox.choose')}
      onPress={() => navigation.navigate('AlertToggles')}
    />
  );

  return (
    <Screen scroll={false} title={t('alerts.inbox.title')} actions={toggles}>
      <QueryState query={inbox}>
        {(alerts) => (
          // FlashList would reuse rows for new alerts, and a screen reader would then meet them out of order.
          <FlatList
            data={underDays(alerts)}
            keyExtractor={({ id }) => id}
            renderItem={renderItem}
            windowSize={5}
            ListEmptyComponent={empty}
            ListFooterComponent={more}
            contentContainerStyle={{ paddingHorizontal: space.large, paddingBottom }}
          />
        )}
      </QueryState>
      <CrossingSheet crossing={crossing} navigation={navigation} onClose={() => setCrossing(null)} />
    </Screen>
  );
}
