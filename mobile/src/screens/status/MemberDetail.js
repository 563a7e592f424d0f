import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useMember, useStatus } from '../../api/status';
import { Button } from '../../components/Button';
import { Pane } from '../../components/Pane';
import { EmptyState } from '../../components/EmptyState';
import { MemberEntries } from '../../components/entries/MemberEntries';
import { Inline } from '../../components/Layout';
import { MemberSummary } from '../../components/MemberSummary';
import { QueryState, Spinner } from '../../components/QueryState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SharingSwitchRow } from '../../components/SharingSwitchRow';
import { MemberBadges } from '../badges/MemberBadges';
import { EventLog } from './EventLog';
import { useSpotMaker } from './useSpotMaker';

function Shortcuts({ member, isMe, navigation }) {
  const { t } = useTranslation();
  const { family } = useMe();
  const makeSpot = useSpotMaker(member);
  const params = { memberId: member.id };
  const shortcuts = [
    member.location && ['map-outline', 'showOnMap', () => navigation.popTo('Tabs', { screen: 'Map', params })],
    (isMe || member.shareLocation) && [
      'git-commit-outline',
      'route',
      () => (family?.plan.hasRoute ? navigation.navigate('RouteViewer', params) : navigation.navigate('Plan')),
    ],
    !isMe && ['chatbubble-outline', 'message', () => navigation.navigate('Thread', { with: member.id })],
    makeSpot && ['add-circle-outline', 'makeSpot', makeSpot],
  ].filter(Boolean);

  return (
    <Inline $wrap>
      {shortcuts.map(([icon, name, onPress]) => (
        <Button
          key={name}
          compact
          kind="quiet"
          icon={icon}
          label={t(`status.${name}`)}
          onPress={onPress}
          style={{ flexGrow: 1 }}
        />
      ))}
    </Inline>
  );
}

export function MemberDetail({ navigation, route }) {
  const { t } = useTranslation();
  const { user, family } = useMe();
  const status = useStatus();
  const member = useMember(route.params.memberId);

  if (!member) {
    return (
      <Screen title={t('status.gone.header')}>
        <QueryState query={status}>
          {status.isFetching ? (
            <Spinner />
          ) : (
            <EmptyState icon="person-outline" title={t('status.gone.title')} message={t('status.gone.message')} />
          )}
        </QueryState>
      </Screen>
    );
  }

  const isMe = member.id === user?.id;
  return (
    <Screen
      title={member.nickname}
      subtitle={member.id === family?.organiserId && t('status.organiser')}
      onRefresh={status.refetch}
    >
      <Pane color={member.color}>
        <MemberSummary member={member} />
        <Shortcuts member={member} isMe={isMe} navigation={navigation} />
      </Pane>
      {isMe && (
        <RowGroup>
          <SharingSwitchRow />
        </RowGroup>
      )}
      <EventLog key={member.id} member={member} />
      <MemberEntries member={member} />
      <MemberBadges memberId={member.id} />
    </Screen>
  );
}
