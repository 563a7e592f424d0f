import { TIERS } from '@family/rules/billing/tiers';
import partition from 'lodash/partition';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { useStatus } from '../../../api/status';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { IconButton } from '../../../components/controls/IconButton';
import { MemberFilter } from '../../../components/members/MemberFilter';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { useNow } from '../../../hooks/useNow';
import { space } from '../../../theme';
import { dayOf } from '../../../utils/time';
import { DayOfRoutes } from './DayOfRoutes';
import { DayStrip } from './DayStrip';

function Routes({ members, userId, family, memberId }) {
  const { t } = useTranslation();
  const today = dayOf(useNow());
  const [date, setDate] = useState(today);
  const [chosenIds, setChosenIds] = useState(memberId ? [memberId] : []);
  const [fitKey, setFitKey] = useState(0);

  // Members always see their own history, and nobody else's while it is hidden.
  const [shown, hidden] = useMemo(() => {
    const chosen = members.filter(({ id }) => chosenIds.length === 0 || chosenIds.includes(id));
    return partition(chosen, ({ id, shareLocation }) => shareLocation || id === userId);
  }, [members, chosenIds, userId]);

  return (
    <Screen
      title={t('route.title')}
      subtitle={hidden.length > 0 && t('route.hidden', { names: hidden.map(({ nickname }) => nickname).join(', ') })}
      actions={<IconButton icon="scan" label={t('route.fit')} onPress={() => setFitKey(fitKey + 1)} />}
      scroll={false}
    >
      <DayOfRoutes members={shown} date={date} fitKey={fitKey}>
        <MemberFilter
          label={t('route.members')}
          members={members}
          value={chosenIds}
          onChange={setChosenIds}
          contentContainerStyle={{ paddingHorizontal: space.large }}
        />
        <DayStrip
          today={today}
          firstDay={dayOf(family.createdAt ?? 0)}
          retentionDays={family.plan.retentionDays}
          value={date}
          onChange={setDate}
        />
      </DayOfRoutes>
    </Screen>
  );
}

export function RouteViewer({ route, navigation }) {
  const { t } = useTranslation();
  const { user, family } = useMe();
  const status = useStatus();
  // iOS would take a drag of the slider to the right for the swipe that goes back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (status.data && family?.plan.hasRoute) {
    const memberId = route.params?.memberId;
    return <Routes members={status.data.members} userId={user.id} family={family} memberId={memberId} />;
  }
  return (
    <Screen title={t('route.title')}>
      <QueryState query={status}>
        <EmptyState
          icon="footsteps"
          title={t('route.locked.title')}
          message={t('route.locked.message', { days: TIERS.regular.retentionDays })}
          actionLabel={t('route.locked.action')}
          onAction={() => navigation.navigate('Plan')}
        />
      </QueryState>
    </Screen>
  );
}
