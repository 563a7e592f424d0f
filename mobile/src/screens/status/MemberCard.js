import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { MemberSummary } from '../../components/MemberSummary';
import { Pill } from '../../components/Pill';
import { Hairline } from '../../components/RowGroup';
import { SharingSwitchRow } from '../../components/SharingSwitchRow';
import { Tappable } from '../../components/Tappable';
import { space } from '../../theme';
import { useSpotMaker } from './useSpotMaker';

export const MemberCard = memo(function MemberCard({ member, isMe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const makeSpot = useSpotMaker(member);
  return (
    <Card color={member.color} padded={false} role="group" aria-label={member.nickname}>
      <Tappable
        style={{ padding: space.base }}
        onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
      >
        <MemberSummary member={member} />
      </Tappable>
      {makeSpot && (
        <View style={{ alignItems: 'flex-end', marginTop: -space.snug, padding: space.tight }}>
          <Pill icon="add" label={t('status.makeSpot')} color={member.color} onPress={makeSpot} />
        </View>
      )}
      {isMe && (
        <>
          <Hairline />
          <SharingSwitchRow />
        </>
      )}
    </Card>
  );
});
