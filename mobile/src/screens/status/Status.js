import { useScrollToTop } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useStatus } from '../../api/status';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { InviteCard, InviteDetails } from '../../components/members/InviteCard';
import { Column } from '../../components/layout/Layout';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { SharingBanner } from '../../components/sharing/SharingBanner';
import { Sheet } from '../../components/layout/Sheet';
import { useSession } from '../../stores/session';
import { InboxButton } from '../alerts/InboxButton';
import { OpenWarnings } from '../alerts/OpenWarnings';
import { CheckInButtons } from '../checkIns/CheckInButtons';
import { OpenCheckIns } from '../checkIns/OpenCheckIns';
import { FirstSteps } from '../onboarding/FirstSteps';
import { FirstSpotBanner } from './FirstSpotBanner';
import { MemberCard } from './MemberCard';
import { useFreshPositions } from './useFreshPositions';

function InviteButton() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="quiet" icon="person-add-outline" label={t('status.invite.open')} onPress={() => setOpen(true)} />
      <Sheet open={isOpen} onClose={() => setOpen(false)} title={t('status.invite.open')}>
        <InviteDetails />
      </Sheet>
    </>
  );
}

export function Status({ navigation }) {
  const { t } = useTranslation();
  const { family } = useMe();
  const userId = useSession((session) => session.userId);
  const status = useStatus();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  useFreshPositions();

  const actions = (
    <>
      <IconButton icon="location-outline" label={t('status.spots')} onPress={() => navigation.navigate('Spots')} />
      <IconButton
        icon="trophy-outline"
        label={t('status.leaderboard')}
        onPress={() => navigation.navigate('Leaderboard')}
      />
      <InboxButton />
    </>
  );

  return (
    <Screen
      title={t('status.title')}
      subtitle={family?.name}
      actions={actions}
      onRefresh={status.refetch}
      scrollRef={scrollRef}
    >
      <OpenCheckIns />
      <OpenWarnings />
      <SharingBanner />
      <CheckInButtons />
      <QueryState query={status}>
        {({ members }) => (
          <Column>
            <FirstSteps />
            {members.length === 1 && <InviteCard />}
            {/* People come here to see the others, so their own card is the last. */}
            {sortBy(members, ({ id }) => id === userId).map((member) => (
              <MemberCard key={member.id} member={member} isMe={member.id === userId} />
            ))}
            <FirstSpotBanner />
            {members.length > 1 && <InviteButton />}
          </Column>
        )}
      </QueryState>
    </Screen>
  );
}
