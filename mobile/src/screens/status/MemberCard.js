import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { MemberSummary } from '../../components/members/MemberSummary';
import { Pane } from '../../components/layout/Pane';
import { Hairline } from '../../components/layout/RowGroup';
import { SharingSwitchRow } from '../../components/sharing/SharingSwitchRow';
import { Tappable } from '../../components/controls/Tappable';
import { space } from '../../theme';
import { Tallies } from './Tallies';
import { useSpotMaker } from './useSpotMaker';

export const MemberCard = memo(function MemberCard({ member, isMe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const makeSpot = useSpotMaker(member);
  return (
    <Pane color={member.color} padded={false} role="group" aria-label={member.nickname}>
      <Tappable
        style={{ paddingVertical: space.large, paddingHorizontal: space.medium }}
        onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
      >
        <MemberSummary member={member} aside={<Tallies member={member} isMe={isMe} />} />
      </Tappable>
      {makeSpot && (
        <>
          <Hairline />
          <Button compact kind="link" icon="add-circle-outline" label={t('status.makeSpot')} onPress={makeSpot} />
        </>
      )}
      {isMe && (
        <>
          <Hairline />
          <SharingSwitchRow />
        </>
      )}
    </Pane>
  );
});
