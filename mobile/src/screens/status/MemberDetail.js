import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { refetchMember, useMember, useStatus } from '../../api/status';
import { EmptyState } from '../../components/feedback/EmptyState';
import { MemberEntries } from '../../components/entries/MemberEntries';
import { Column } from '../../components/layout/Layout';
import { PresenceAvatar } from '../../components/members/PresenceAvatar';
import { QueryState, Spinner } from '../../components/feedback/QueryState';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { SharingSwitchRow } from '../../components/sharing/SharingSwitchRow';
import { Whereabouts } from '../../components/members/Whereabouts';
import { space } from '../../theme';
import { MyAlerts } from '../alerts/ChoicesRow';
import { MemberBadges } from '../badges/MemberBadges';
import { AskToCheckIn } from '../checkIns/AskToCheckIn';
import { GivePhoneButton } from '../settings/household/GivePhoneButton';
import { EventLog } from './EventLog';
import { Shortcuts } from './Shortcuts';

export function MemberDetail({ route }) {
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
      onRefresh={() => refetchMember(member.id)}
    >
      <Column style={{ alignItems: 'center', paddingTop: space.medium }}>
        <PresenceAvatar member={member} size={96} />
        <Whereabouts centred member={member} />
      </Column>
      {member.hasPhone === false ? <GivePhoneButton member={member} /> : <Shortcuts member={member} isMe={isMe} />}
      <AskToCheckIn member={member} />
      {isMe && (
        <RowGroup>
          <SharingSwitchRow />
        </RowGroup>
      )}
      {!isMe && member.hasPhone !== false && <MyAlerts memberId={member.id} />}
      {member.hasPhone !== false && <EventLog key={member.id} member={member} />}
      <MemberEntries member={member} />
      <MemberBadges memberId={member.id} />
    </Screen>
  );
}
